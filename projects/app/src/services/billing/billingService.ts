import { PLANS, type Entitlement, type Receipt } from '@oddtrack/shared';
import type { AppStore } from '../../store';
import { entitlementChecked } from '../../store/entitlement';
import type { Transport } from '../api/transport';
import type { BillingService, StorePort } from './types';

export function createBillingService(port: StorePort, send: Transport, store: AppStore): BillingService {
  let runningCheck: Promise<Entitlement> | null = null;

  async function exchange(receipt?: Receipt): Promise<Entitlement> {
    const entitlement = await send('entitlement', { receipt });
    store.dispatch(entitlementChecked(entitlement));
    return entitlement;
  }

  return {
    getPlans: async () => (port.available ? port.getPlans() : PLANS.map((plan) => ({ plan, price: null }))),

    async purchase(plan) {
      if (!port.available) return 'unavailable';
      try {
        const receipt = await port.purchase(plan);
        if (!receipt) return 'cancelled';
        return (await exchange(receipt)).pro ? 'purchased' : 'failed';
      } catch {
        return 'failed';
      }
    },

    async restore() {
      if (!port.available) return 'unavailable';
      try {
        const receipt = await port.restore();
        return receipt && (await exchange(receipt)).pro ? 'restored' : 'nothing_to_restore';
      } catch {
        return 'failed';
      }
    },

    getEntitlement: () => (runningCheck ??= exchange().finally(() => (runningCheck = null))),
  };
}
