import { DAY_S, HOUR_S, MINUTE_S } from '@oddtrack/shared';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { i18n } from '../i18n';

const UNIT_S = { minutes: MINUTE_S, hours: HOUR_S, days: DAY_S };
const DAYS_FROM_S = 2 * DAY_S;

function ageOf(epochS: number, nowS: number): { unit: keyof typeof UNIT_S; count: number } {
  const ageS = Math.max(0, differenceInSeconds(fromUnixTime(nowS), fromUnixTime(epochS)));
  const unit = ageS < HOUR_S ? 'minutes' : ageS < DAYS_FROM_S ? 'hours' : 'days';
  return { unit, count: Math.floor(ageS / UNIT_S[unit]) };
}

export function timeAgo(epochS: number, nowS: number): string {
  const { unit, count } = ageOf(epochS, nowS);
  return count === 0 ? i18n.t('ago.now') : i18n.t(`ago.${unit}`, { count });
}

/** The age as `timeAgo` words it, rounded down to its unit. */
export function statedAgeS(epochS: number, nowS: number): number {
  const { unit, count } = ageOf(epochS, nowS);
  return count * UNIT_S[unit];
}
