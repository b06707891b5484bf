import { format } from 'date-fns/format';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { lightFormat } from 'date-fns/lightFormat';

/** On the phone's own clock. */
export function clockTime(epochS: number, precision: 'minute' | 'second' = 'minute'): string {
  return lightFormat(fromUnixTime(epochS), precision === 'minute' ? 'HH:mm' : 'HH:mm:ss');
}

export function calendarDay(epochS: number): string {
  return format(fromUnixTime(epochS), 'EEE d MMM');
}
