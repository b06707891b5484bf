import { HOUR_S, TICK_S } from '@oddtrack/shared';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useStored } from '../../store';

const QUERY_KEY = ['entitlement'];

/** Checks the entitlement at launch, on coming back to the app or online, and until a receipt has gone through. */
export function useEntitlementCheck(active = true): void {
  const { billing } = useServices();
  const { cached, unsentReceipt } = useStored((state) => state.entitlement);
  useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => billing.getEntitlement(),
    subscribed: active,
    refetchInterval: unsentReceipt !== null && TICK_S * 1000,
    ...(!cached?.pro && { staleTime: HOUR_S * 1000 }),
  });
}

/** A token outlives a refund by minutes, so word from the store brings a check at once. */
export function useCheckOnStoreChange(): void {
  const { storePort, queryClient } = useServices();
  useEffect(() => {
    if (storePort.available)
      return storePort.onChange(() => void queryClient.invalidateQueries({ queryKey: QUERY_KEY }));
  }, [storePort, queryClient]);
}
