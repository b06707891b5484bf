import { DAY_S, THRESHOLDS } from '@oddtrack/shared';
import { HISTORY_S, type History } from './history';

const DAYS_KEY = 'counted days';
/** With more days of downtime than this leaves, a low count says more about us than about the type. */
const MIN_COUNTED_DAYS = 20;
/** Enough to tell that a type is not rare, besides the leg that asks. */
const KEPT_LEGS = THRESHOLDS.rare_type.fewerThanLegs + 1;

const typeKey = (typeCode: string) => `type ${typeCode}`;

/** Each counted day hands on the moment when counting began, which so outlives its own entry. */
export function countLeg(history: History, typeCode: string, icao24: string, firstSeen: number): void {
  history.tally(typeKey(typeCode), firstSeen, icao24, KEPT_LEGS);
  const beganAt = history.all(DAYS_KEY)[0]?.value ?? String(firstSeen);
  history.record(DAYS_KEY, firstSeen - (firstSeen % DAY_S), beganAt, HISTORY_S / DAY_S);
}

/** Legs of a type in the 30 days before this one, counted only as far as rarity needs. Null without a month of counts. */
export function priorLegsOfType(history: History, typeCode: string, firstSeen: number): number | null {
  const days = history.before(DAYS_KEY, firstSeen);
  if (days.length < MIN_COUNTED_DAYS || firstSeen - Number(days[0]?.value) < HISTORY_S) return null;
  // On a replay, later legs may have pushed the earlier ones out of a common type's log.
  const isFull =
    history.all(typeKey(typeCode)).filter(({ t }) => t >= firstSeen - HISTORY_S).length >= KEPT_LEGS;
  return isFull ? KEPT_LEGS - 1 : history.before(typeKey(typeCode), firstSeen).length;
}
