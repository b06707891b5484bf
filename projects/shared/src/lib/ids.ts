import type { RuleId } from '../models/rules';

export function flightIdOf(icao24: string, firstSeen: number): string {
  return `${icao24}-${firstSeen}`;
}

/** `subjectId` is a flight's id, or `<airport>-<windowStart>` for a cluster. */
export function eventIdOf(subjectId: string, ruleId: RuleId, occurrence: string | number): string {
  return `${subjectId}-${ruleId}-${occurrence}`;
}

/** The address (or airport) and start time with which a flight or event id begins. */
export function parseRecordId(id: string): { subject: string; startedAt: number } | null {
  const [, subject, startedAt] = /^(.+?)-(\d{9,10})(?:-|$)/.exec(id) ?? [];
  return subject === undefined ? null : { subject, startedAt: Number(startedAt) };
}
