import {
  DAY_S,
  exceedsSwing,
  MINUTE_S,
  parseRecordId,
  type AirportActivity,
  type RuleId,
} from '@oddtrack/shared';
import type { DigestEntry } from './digestEntry';

type ActivityCounts = AirportActivity['lastHour'];

/** An odd number, so that the median is a count that really occurred. */
const BASELINE_DAYS = 7;
/** How far back a log must reach to judge any event of the last 24 hours. */
export const AIRPORT_LOG_SPAN_S = (BASELINE_DAYS + 2) * DAY_S;

/** An event is judged with the traffic this long before and after it. */
const SURROUNDING_S = 30 * MINUTE_S;
/** A hold this many times the week's longest is news even in an ordinary hour. */
const LONG_HOLD_FACTOR = 1.5;

/** One airport's notable events, and when the first position anywhere was heard. */
export interface AirportLog {
  entries: DigestEntry[];
  firstDataAt: number | null;
}

/** Whether the event's stretch of track reaches into the span, whose end is left out. */
export function reachesInto(entry: DigestEntry, fromS: number, toS: number): boolean {
  return entry.windowEnd >= fromS && entry.windowStart < toS;
}

function entriesOf({ entries }: AirportLog, ruleId: RuleId, fromS: number, toS: number): DigestEntry[] {
  return entries.filter((entry) => reachesInto(entry, fromS, toS) && entry.traits.ruleId === ruleId);
}

export function countAircraft(log: AirportLog, fromS: number, toS: number): ActivityCounts {
  const count = (ruleId: RuleId) =>
    new Set(entriesOf(log, ruleId, fromS, toS).map(({ id }) => parseRecordId(id)?.subject)).size;
  return { holds: count('hold'), goArounds: count('go_around') };
}

/** The median of the same span on each of the seven days before, which one stormy day or outage does not move. */
export function usualAircraft(log: AirportLog, fromS: number, toS: number): ActivityCounts | null {
  if (log.firstDataAt === null || toS - log.firstDataAt < BASELINE_DAYS * DAY_S) return null;
  const days = Array.from({ length: BASELINE_DAYS }, (_, index) => {
    const backS = (index + 1) * DAY_S;
    return countAircraft(log, fromS - backS, toS - backS);
  });
  const median = (kind: keyof ActivityCounts) =>
    days.map((day) => day[kind]).sort((a, b) => a - b)[(BASELINE_DAYS - 1) / 2] ?? 0;
  return { holds: median('holds'), goArounds: median('goArounds') };
}

/** Whether a hold, or a cluster of holds, is what this airport does at that time on most days. */
export function isOrdinaryHolding(log: AirportLog, entry: DigestEntry): boolean {
  const { ruleId } = entry.traits;
  if (ruleId !== 'hold' && ruleId !== 'airport_cluster') return false;

  const fromS = entry.windowStart - SURROUNDING_S;
  const toS = entry.windowEnd + SURROUNDING_S;
  const usual = usualAircraft(log, fromS, toS);
  if (!usual?.holds) return false;

  const actual = countAircraft(log, fromS, toS);
  if (exceedsSwing(actual.holds, usual.holds)) return false;
  if (ruleId === 'airport_cluster') return !exceedsSwing(actual.goArounds, usual.goArounds);

  const weekBefore = entriesOf(log, 'hold', fromS - BASELINE_DAYS * DAY_S, toS - DAY_S);
  return weekBefore.some(({ margin }) => entry.margin <= margin * LONG_HOLD_FACTOR);
}
