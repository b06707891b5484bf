import type { RuleId } from '@oddtrack/shared';
import type { Leg } from '../legs/leg';
import type { History } from './history';

/** The rules that a scheduled flight can meet every day, with the letter that stands for each in a log. */
const LETTERS: Partial<Record<RuleId, string>> = { low_cruise: 'L', widebody_short_hop: 'W' };
const RECENT_LEGS = 5;
const USUAL_LEGS = 3;

const habitKey = (callsign: string) => `habit ${callsign}`;

/** Nothing is kept for a callsign until it first meets one of these rules. */
export function learnHabits(history: History, { profile: { callsign }, findings, firstSeen }: Leg): void {
  if (callsign === null) return;
  const met = findings.map(({ ruleId, state }) => (state === 'confirmed' && LETTERS[ruleId]) || '').join('');
  if (met === '' && history.before(habitKey(callsign), firstSeen).length === 0) return;
  history.record(habitKey(callsign), firstSeen, met, RECENT_LEGS + 1);
}

export function isUsualForCallsign(
  history: History,
  { profile: { callsign }, firstSeen }: Leg,
  ruleId: RuleId,
): boolean {
  const letter = LETTERS[ruleId];
  if (callsign === null || letter === undefined) return false;
  const recent = history.before(habitKey(callsign), firstSeen).slice(0, RECENT_LEGS);
  return recent.filter(({ value }) => value.includes(letter)).length >= USUAL_LEGS;
}
