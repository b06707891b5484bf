import type { Clock } from '@oddtrack/server/services/clock';
import type { PushOutcome, PushSender } from '@oddtrack/server/services/pushSender';
import ky from 'ky';

// The emulator runs functions in several processes, so the time and the outbox are kept by the dev server.

export function devClock(devServerUrl: string): Clock {
  const clock = ky.create({ prefixUrl: `${devServerUrl}/clock`, timeout: false });
  return {
    nowS: () => clock.get('now').json<number>(),
    async sleepUntil(epochS) {
      await clock.get(`until/${epochS}`);
    },
  };
}

export function devPushSender(devServerUrl: string): PushSender {
  return {
    send: (messages) => ky.post(`${devServerUrl}/push/send`, { json: messages }).json<PushOutcome[]>(),
  };
}
