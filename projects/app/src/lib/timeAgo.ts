import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { minutesToHours } from 'date-fns/minutesToHours';
import { i18n } from '../i18n';

const HOURS_SHOWN_UP_TO = 48;

export function timeAgo(epochS: number, nowS: number): string {
  const minutes = differenceInMinutes(fromUnixTime(nowS), fromUnixTime(epochS));
  const hours = minutesToHours(minutes);
  if (minutes < 1) return i18n.t('ago.now');
  if (hours < 1) return i18n.t('ago.minutes', { count: minutes });
  if (hours < HOURS_SHOWN_UP_TO) return i18n.t('ago.hours', { count: hours });
  return i18n.t('ago.days', { count: Math.floor(hours / 24) });
}
