import { DAY_S, WINDOW_S, type Tier } from '@oddtrack/shared';
import { addDays } from 'date-fns/addDays';
import { getUnixTime } from 'date-fns/getUnixTime';
import { startOfDay } from 'date-fns/startOfDay';

// A day is the first moment of a local date. It can last 23 or 25 hours, and need not begin at midnight.

export function shiftDay(day: Date, days: number): Date {
  return startOfDay(addDays(day, days));
}

export function earliestDay(today: Date, tier: Tier): Date {
  return shiftDay(today, -WINDOW_S[tier] / DAY_S);
}

export function daySpan(day: Date): { dayStart: number; dayEnd: number } {
  return { dayStart: getUnixTime(day), dayEnd: getUnixTime(shiftDay(day, 1)) };
}
