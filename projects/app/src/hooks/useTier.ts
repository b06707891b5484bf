import type { Tier } from '@oddtrack/shared';
import { useStored } from '../store';
import { tierOf } from '../store/entitlement';
import { useFromClock } from './useFromClock';

export function useTier(): Tier {
  const cached = useStored((state) => state.entitlement.cached);
  return useFromClock((nowS) => tierOf(cached, nowS));
}
