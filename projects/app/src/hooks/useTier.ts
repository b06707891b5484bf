import type { Tier } from '@oddtrack/shared';
import { WINDOW_S } from '@oddtrack/shared';
import { useStored } from '../store';
import { tierOf } from '../store/entitlement';
import { useFromClock } from './useFromClock';

export function useTier(): Tier {
  const cached = useStored((state) => state.entitlement.cached);
  return useFromClock((nowS) => tierOf(cached, nowS));
}

/** Whatever is older was out of the tier's reach at the last check, even if the phone still holds it. */
export function useWindowStartS(): number {
  const checkedAt = useStored((state) => state.entitlement.cached?.checkedAt ?? 0);
  return checkedAt - WINDOW_S[useTier()];
}
