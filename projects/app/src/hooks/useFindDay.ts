import { clamp } from 'date-fns/clamp';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';
import { earliestDay } from '../lib/findDays';
import { useFromClock } from './useFromClock';
import { useTier } from './useTier';

/** The day to search: today until another is picked, and within the tier's limits as midnights pass or Pro ends. */
export function useFindDay() {
  const today = new Date(useFromClock((nowS) => startOfDay(fromUnixTime(nowS)).getTime()));
  const earliest = earliestDay(today, useTier());
  const [picked, pickDay] = useState<Date | null>(null);
  const day = clamp(startOfDay(picked ?? today), { start: earliest, end: today });
  return { day, earliest, today, pickDay };
}
