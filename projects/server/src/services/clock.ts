import { setTimeout as sleep } from 'node:timers/promises';

export interface Clock {
  /** Epoch seconds, fractional. */
  nowS(): Promise<number>;
  sleepUntil(epochS: number): Promise<void>;
}

export const systemClock: Clock = {
  nowS: () => Promise.resolve(Date.now() / 1000),
  sleepUntil: (epochS) => sleep(Math.max(0, epochS * 1000 - Date.now())),
};
