import type { PushMessage } from '@oddtrack/server/services/pushSender';
import ky from 'ky';
import type { ScenarioName } from '../sky/scenarios';
import type { OUTCOMES } from '../store/fakeStore';
import type { Injected } from './contract';

export type Controls = ReturnType<typeof controlsAt>;

/** The dev controls for tests and scripts. A store control without an `account` applies to every buyer. */
export function controlsAt(devServerUrl: string) {
  const http = ky.create({ prefixUrl: devServerUrl, timeout: false });
  const post = <T>(path: string, json: object) => http.post(path, { json }).json<T>();
  return {
    nowS: () => http.get('clock/now').json<number>(),
    inject: (name: ScenarioName) => post<Injected>('controls/scenarios', { name }),
    /** Answers when ingest has caught up. */
    advanceClock: (seconds: number) => post<{ nowS: number }>('controls/clock', { seconds }),
    setNextPurchase: (outcome: (typeof OUTCOMES)[number], account?: string) =>
      post('store/next-outcome', { outcome, account }),
    endPro: (how: 'expire' | 'refund', account?: string) =>
      post<{ ended: number }>('controls/end-pro', { how, account }),
    outbox: (token: string) => http.get('push/outbox', { searchParams: { token } }).json<PushMessage[]>(),
  };
}
