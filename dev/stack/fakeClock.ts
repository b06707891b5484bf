import { EventEmitter, once } from 'node:events';
import { clearTimeout, setTimeout } from 'node:timers';
import { Router } from 'express';

interface Sleeper {
  untilS: number;
  wake: () => void;
}

/** Runs at the real rate, and can be moved on. Only ingest sleeps on it, so a sleeper means that ingest is idle. */
export class FakeClock {
  private offsetS = 0;
  private sleepers: Sleeper[] = [];
  private timer?: NodeJS.Timeout;
  private readonly events = new EventEmitter();

  readonly nowS = (): number => Date.now() / 1000 + this.offsetS;

  sleepUntil(untilS: number): Promise<void> {
    return new Promise((wake) => {
      this.sleepers.push({ untilS, wake });
      this.wakeDueSleepers();
      this.events.emit('sleep');
    });
  }

  /** Moves on from one tick to the next, as fast as ingest can follow, so that no flight is broken. */
  async fastForward(byS: number): Promise<void> {
    const targetS = this.nowS() + byS;
    await this.untilIdle();
    while (this.nowS() < targetS) await this.jump(Math.min(targetS, this.nextWakeS()) - this.nowS());
  }

  /** Moves on at once, as if the server had been down. Answers when ingest has caught up. */
  async jump(byS: number): Promise<void> {
    if (this.sleepers.length === 0) await this.untilIdle();
    this.offsetS += Math.max(0, byS) + 0.001;
    this.wakeDueSleepers();
    await this.untilIdle();
  }

  async untilIdle(): Promise<void> {
    while (this.sleepers.length === 0) await once(this.events, 'sleep');
  }

  private nextWakeS(): number {
    return Math.min(...this.sleepers.map(({ untilS }) => untilS));
  }

  private wakeDueSleepers(): void {
    const nowS = this.nowS();
    for (const { untilS, wake } of this.sleepers) if (untilS <= nowS) wake();
    this.sleepers = this.sleepers.filter(({ untilS }) => untilS > nowS);
    clearTimeout(this.timer);
    if (this.sleepers.length === 0) return;
    this.timer = setTimeout(() => this.wakeDueSleepers(), (this.nextWakeS() - nowS) * 1000).unref();
  }
}

export function createClockRouter(clock: FakeClock): Router {
  return Router()
    .get('/now', (_request, response) => void response.json(clock.nowS()))
    .get('/until/:epochS', async (request, response) => {
      await clock.sleepUntil(Number(request.params.epochS) || 0);
      response.end();
    });
}
