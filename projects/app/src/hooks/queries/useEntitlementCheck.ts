import { HOUR_S, TICK_S } from '@oddtrack/shared';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useStored } from '../../store';

/** Checks the entitlement at launch, on coming back to the app or online, and until a receipt has gone through. */
export function useEntitlementCheck(active = true): void {
  const { billing } = useServices();
  const { cached, unsentReceipt } = useStored((state) => state.entitlement);
  useQuery({
    queryKey: ['entitlement'],
    queryFn: () => billing.getEntitlement(),
    subscribed: active,
    refetchInterval: unsentReceipt !== null && TICK_S * 1000,
    ...(!cached?.pro && { staleTime: HOUR_S * 1000 }),
  });
}
