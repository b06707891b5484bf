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
  const [picked, setPicked] = useState<Date | null>(null);
  // A locked day that was tapped, which takes over if Pro is then bought.
  const [wished, setWished] = useState<Date | null>(null);
  const wanted = wished && wished >= earliest ? wished : (picked ?? today);

  function pickDay(day: Date) {
    setWished(null);
    setPicked(day);
  }

  return {
    day: clamp(startOfDay(wanted), { start: earliest, end: today }),
    earliest,
    today,
    pickDay,
    wishForDay: setWished,
  };
}
