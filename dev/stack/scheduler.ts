import { HOUR_S, MINUTE_S } from '@oddtrack/shared';
import ky from 'ky';
import type { FakeClock } from './fakeClock';

const OCCASIONAL_FUNCTIONS = [
  { name: 'recheckSubscriptions', everyS: 10 * MINUTE_S },
  { name: 'purge', everyS: HOUR_S },
];

interface SchedulerOptions {
  functionsUrl: string;
  clock: FakeClock;
  signal: AbortSignal;
  log: (line: string) => void;
}

/** Stands in for Cloud Scheduler, since schedules never fire in the emulator. */
export async function runSchedules({ functionsUrl, clock, signal, log }: SchedulerOptions): Promise<void> {
  async function run(name: string): Promise<void> {
    try {
      await ky.post(`${functionsUrl}/${name}-0`, { timeout: false }).text();
    } catch (error) {
      if (!signal.aborted) log(`${name}: ${(error as Error).message}`);
    }
  }

  const occasional = OCCASIONAL_FUNCTIONS.map((job) => ({ ...job, lastRunS: clock.nowS() }));
  while (!signal.aborted) {
    const nowS = clock.nowS();
    for (const job of occasional.filter(({ lastRunS, everyS }) => lastRunS + everyS <= nowS)) {
      job.lastRunS = nowS;
      void run(job.name);
    }
    await run('ingest');
    await clock.sleepUntil((Math.floor(nowS / MINUTE_S) + 1) * MINUTE_S);
  }
}
