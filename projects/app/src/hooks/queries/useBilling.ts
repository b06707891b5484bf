import type { Plan } from '@oddtrack/shared';
import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback } from 'react';
import { useServices } from '../../context/ServicesContext';
import { grantsPro, outcomeToShow } from '../../services/billing/outcomes';
import type { BillingOutcome } from '../../services/billing/types';
import { useStored } from '../../store';
import { useTier } from '../useTier';

export function usePlans() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans(), networkMode: 'always' });
}

/** Buys a plan or restores one. It never waits for a connection: a store sheet must not open by surprise later. */
export function useCheckout(onDone?: () => void) {
  const { billing } = useServices();
  const hasPro = useTier() === 'pro';
  const hasUnsentReceipt = useStored((state) => state.entitlement.unsentReceipt !== null);
  const { mutate, data, variables, isPending, reset } = useMutation({
    mutationFn: (order: Plan | 'restore') =>
      order === 'restore' ? billing.restore() : billing.purchase(order),
    networkMode: 'always',
  });

  useFocusEffect(useCallback(() => reset, [reset]));

  function onSuccess(outcome: BillingOutcome) {
    if (grantsPro(outcome)) void notificationAsync(NotificationFeedbackType.Success);
    if (grantsPro(outcome) || outcome === 'cancelled') onDone?.();
  }

  return {
    start: (order: Plan | 'restore') => mutate(order, { onSuccess }),
    running: isPending ? variables : null,
    outcome: isPending ? undefined : outcomeToShow(data, { hasPro, hasUnsentReceipt }),
  };
}
