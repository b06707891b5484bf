import { createStore } from '../store';
import { createApiClient } from './api/client';
import { createQueryClient } from './api/queryClient';
import { createTransport } from './api/transport';
import { createBillingService } from './billing/billingService';
import { installIn } from './install';
import type { DeviceServices } from './types';

/** Builds the app's own services on those that the entry point handed in. */
export function assembleServices(device: DeviceServices) {
  const { store, persistor } = createStore();
  const getInstall = installIn(device.vault);
  const send = createTransport(device.apiUrl, getInstall);
  const billing = createBillingService(device.storePort, send, store);
  const api = createApiClient(send, {
    cached: () => store.getState().entitlement.cached,
    recheck: () => billing.getEntitlement(),
    nowS: device.nowS,
  });
  return { ...device, store, persistor, queryClient: createQueryClient(), getInstall, billing, api };
}

export type Services = ReturnType<typeof assembleServices>;
