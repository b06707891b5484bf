import { TZDate } from '@date-fns/tz';
import { HOUR_S } from '@oddtrack/shared';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { daySpan, earliestDay, shiftDay } from './findDays';

it.each([
  ['Europe/London', [2027, 2, 28], 23],
  ['Europe/London', [2027, 9, 31], 25],
  ['America/Havana', [2027, 2, 14], 23],
  ['Australia/Lord_Howe', [2027, 3, 4], 24.5],
  ['Asia/Kathmandu', [2027, 0, 7], 24],
])('gives the day in %s on %j its %d hours, with no gap to its neighbours', (zone, date, hours) => {
  const day = startOfDay(new TZDate(...date, 12, zone));
  const { dayStart, dayEnd } = daySpan(day);
  expect((dayEnd - dayStart) / HOUR_S).toBe(hours);
  expect(daySpan(shiftDay(day, -1)).dayEnd).toBe(dayStart);
  expect(daySpan(shiftDay(day, 1)).dayStart).toBe(dayEnd);
});

it('reaches back 2 dates for free and 30 for Pro, across a change of clocks', () => {
  const today = new TZDate(2027, 2, 29, 'Europe/London');
  expect(format(earliestDay(today, 'free'), 'd MMM HH:mm')).toBe('27 Mar 00:00');
  expect(format(earliestDay(today, 'pro'), 'd MMM HH:mm')).toBe('27 Feb 00:00');
});
