import type { Plan } from '@oddtrack/shared';
import { useMutation, useQuery } from '@tanstack/react-query';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useServices } from '../../context/ServicesContext';
import type { BillingOutcome } from '../../services/billing/types';

export function grantsPro(outcome: BillingOutcome): boolean {
  return outcome === 'purchased' || outcome === 'restored';
}

export function usePlans() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans(), networkMode: 'always' });
}

/** Buys a plan or restores one. It never waits for a connection: a store sheet must not open by surprise later. */
export function useCheckout(onPro?: () => void) {
  const { billing } = useServices();
  const { mutate, data, variables, isPending } = useMutation({
    mutationFn: (order: Plan | 'restore') =>
      order === 'restore' ? billing.restore() : billing.purchase(order),
    networkMode: 'always',
  });

  function onSuccess(outcome: BillingOutcome) {
    if (!grantsPro(outcome)) return;
    void notificationAsync(NotificationFeedbackType.Success);
    onPro?.();
  }

  return {
    start: (order: Plan | 'restore') => mutate(order, { onSuccess }),
    running: isPending ? variables : null,
    outcome: data,
  };
}
