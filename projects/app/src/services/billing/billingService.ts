import { PLANS, type Entitlement, type Receipt } from '@oddtrack/shared';
import type { AppStore } from '../../store';
import { entitlementChecked, unsentReceiptChanged } from '../../store/entitlement';
import { isFinalRefusal } from '../api/queryClient';
import type { Transport } from '../api/transport';
import type { BillingOutcome, BillingService, StorePort } from './types';

export function createBillingService(port: StorePort, send: Transport, store: AppStore): BillingService {
  let runningCheck: Promise<Entitlement> | null = null;

  async function check(): Promise<Entitlement> {
    const receipt = store.getState().entitlement.unsentReceipt ?? undefined;
    const forgetReceipt = () => receipt && store.dispatch(unsentReceiptChanged(null));
    try {
      const entitlement = await send('entitlement', { receipt });
      store.dispatch(entitlementChecked(entitlement));
      forgetReceipt();
      return entitlement;
    } catch (error) {
      if (isFinalRefusal(error)) forgetReceipt();
      throw error;
    }
  }

  const getEntitlement = () => (runningCheck ??= check().finally(() => (runningCheck = null)));

  async function redeem(
    fromStore: Promise<Receipt | null>,
    outcomes: Record<'pro' | 'notPro' | 'noReceipt', BillingOutcome>,
  ): Promise<BillingOutcome> {
    const receipt = await fromStore.catch(() => 'failed' as const);
    if (receipt === 'failed') return receipt;
    if (!receipt) return outcomes.noReceipt;

    store.dispatch(unsentReceiptChanged(receipt));
    // A check that is already under way knows nothing of this receipt.
    await Promise.allSettled([Promise.resolve(runningCheck)]);
    return getEntitlement().then(
      ({ pro }) => (pro ? outcomes.pro : outcomes.notPro),
      (error) => (isFinalRefusal(error) ? 'refused' : 'unconfirmed'),
    );
  }

  if (!port.available) {
    const unavailable = () => Promise.resolve('unavailable' as const);
    const getPlans = () => Promise.resolve(PLANS.map((plan) => ({ plan, price: null })));
    return { getPlans, purchase: unavailable, restore: unavailable, getEntitlement };
  }
  return {
    getPlans: () => port.getPlans(),
    purchase: (plan) =>
      redeem(port.purchase(plan), { pro: 'purchased', notPro: 'failed', noReceipt: 'cancelled' }),
    restore: () =>
      redeem(port.restore(), {
        pro: 'restored',
        notPro: 'nothing_to_restore',
        noReceipt: 'nothing_to_restore',
      }),
    getEntitlement,
  };
}
