import { englishWording, type Wording } from '@oddtrack/shared/wording/index';
import { useMemo } from 'react';
import { useStored } from '../store';

/** Events and measurements in words, in the user's units. */
export function useWording(): Wording {
  const units = useStored((state) => state.settings.units);
  return useMemo(() => englishWording(units), [units]);
}
