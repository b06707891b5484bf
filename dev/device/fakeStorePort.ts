import type { StorePort } from '@oddtrack/app/src/services/billing/types';
import type { Receipt } from '@oddtrack/shared';
import { devAccount } from './devAccount';
import { callDevServer, keepPolling } from './devServerCall';
import { watched } from './watched';

const POLL_MS = 2_000;

/** The phone's half of the fake store. The dev controls choose whether it grants, cancels or fails, and when Pro ends. */
export function fakeStorePort(devServerUrl: string): StorePort {
  const endings = watched(0);
  let isSubscribed = false;

  const ask = async (action: string, fields?: object) =>
    callDevServer<{ outcome?: string; receipt?: Receipt | null }>(`${devServerUrl}/store/${action}`, {
      account: await devAccount(),
      ...fields,
    });
  const restore = async () => (await ask('restore')).receipt ?? null;

  keepPolling(async () => {
    const wasSubscribed = isSubscribed;
    if (await restore()) {
      isSubscribed = true;
    } else if (wasSubscribed) {
      isSubscribed = false;
      endings.set(endings.get() + 1);
    }
  }, POLL_MS);

  return {
    available: true,
    getPlans: () => callDevServer(`${devServerUrl}/store/plans`),
    async purchase(plan) {
      const { outcome, receipt = null } = await ask('purchase', { plan });
      if (outcome === 'failed') throw new Error('The fake store was told to fail.');
      isSubscribed ||= receipt !== null;
      return receipt;
    },
    restore,
    onChange: endings.subscribe,
  };
}
