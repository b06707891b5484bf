import { createTapRelay } from '@oddtrack/app/src/services/push/tapRelay';
import type { PushService } from '@oddtrack/app/src/services/push/types';
import type { PushMessage } from '@oddtrack/server/services/pushSender';
import { once } from '@oddtrack/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { devAccount } from './devAccount';
import { callDevServer, keepPolling } from './devServerCall';
import { DEV_STORAGE_KEYS, pushTokenOf } from './identity';
import { watched } from './watched';

const POLL_MS = 1_000;
const LAST_DELIVERED_KEY = 'oddtrack.dev.lastDelivered';

/** Has a fixed token, and puts in `tray` whatever the fake sender sent to it, also while the app was closed. */
export function createFakePush(devServerUrl: string) {
  const taps = createTapRelay();
  const tray = watched<PushMessage[]>([]);

  async function deliver(token: string): Promise<void> {
    const sent = await callDevServer<PushMessage[]>(`${devServerUrl}/push/outbox?token=${token}`);
    const lastDeliveredId = await AsyncStorage.getItem(LAST_DELIVERED_KEY);
    const fresh = sent.slice(sent.map(({ eventId }) => eventId).lastIndexOf(lastDeliveredId ?? '') + 1);
    for (const message of fresh) {
      tray.set([message, ...tray.get()]);
      await AsyncStorage.setItem(LAST_DELIVERED_KEY, message.eventId);
    }
  }

  const service: PushService = {
    requestPermission: async () => (await AsyncStorage.getItem(DEV_STORAGE_KEYS.refusePush)) === null,
    getToken: once(async () => {
      const token = pushTokenOf(await devAccount());
      keepPolling(() => deliver(token), POLL_MS);
      return token;
    }),
    onTokenChange: () => () => {},
    onOpen: taps.onOpen,
  };

  const dismiss = (eventId: string) => tray.set(tray.get().filter((message) => message.eventId !== eventId));
  const open = (eventId: string) => {
    dismiss(eventId);
    taps.report(eventId);
  };

  return { service, tray, dismiss, open };
}

export type FakePush = ReturnType<typeof createFakePush>;
