import type { StorePort } from '@oddtrack/app/src/services/billing/types';
import type { Receipt } from '@oddtrack/shared';
import { devAccount } from './devAccount';
import { callDevServer } from './devServerCall';

/** The phone's half of the fake store. The dev controls choose whether it grants, cancels or fails. */
export function fakeStorePort(devServerUrl: string): StorePort {
  const ask = async (action: string, fields?: object) =>
    callDevServer<{ outcome?: string; receipt?: Receipt | null }>(`${devServerUrl}/store/${action}`, {
      account: await devAccount(),
      ...fields,
    });

  return {
    available: true,
    getPlans: () => callDevServer(`${devServerUrl}/store/plans`),
    async purchase(plan) {
      const { outcome, receipt = null } = await ask('purchase', { plan });
      if (outcome === 'failed') throw new Error('The fake store was told to fail.');
      return receipt;
    },
    restore: async () => (await ask('restore')).receipt ?? null,
  };
}
