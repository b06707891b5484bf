import { MINUTE_S, TICK_S } from '@oddtrack/shared';
import * as logger from 'firebase-functions/logger';
import type { ServerServices } from '../services/types';
import { Lease, LeaseLostError } from '../store/ticks/lease';
import { FeedPoller } from './feedPoller';
import { Ingester } from './ingester';

type IngestServices = Pick<ServerServices, 'db' | 'clock' | 'feeds' | 'userAgent'>;

/** What one run hands to the next on the same instance. It is only a cache of the store. */
interface Memory {
  lease: Lease;
  ingester?: Ingester;
  poller?: FeedPoller;
}

const beatAtOrBefore = (epochS: number) => Math.floor(epochS / TICK_S) * TICK_S;

/** Each run ticks from the first beat that nobody has served to the last beat of that minute. */
export function createMinuteRunner(services: IngestServices): () => Promise<void> {
  let idle: Memory | undefined;

  return async () => {
    let memory = idle ?? { lease: new Lease(services.db) };
    // A run that overlaps this one must not share its memory.
    idle = undefined;
    try {
      const { othersWrote } = await memory.lease.take();
      if (othersWrote) memory = { lease: memory.lease };
      const failures = await runMinute(services, memory);
      idle = memory;
      if (failures.length > 0)
        throw new AggregateError(failures, `${failures.length} of this run's ticks failed.`);
    } catch (error) {
      if (!(error instanceof LeaseLostError)) throw error;
      logger.warn(error.message);
    }
  };
}

/** Goes on after a failed tick, and returns the errors. */
async function runMinute(services: IngestServices, memory: Memory): Promise<unknown[]> {
  const { db, clock } = services;
  const { lease } = memory;
  const poller = (memory.poller ??= new FeedPoller(services, lease.manifest.feedPauses));
  const beatAfter = async (epochS: number) =>
    Math.max(beatAtOrBefore(epochS) + TICK_S, beatAtOrBefore(await clock.nowS()));

  let beat = await beatAfter(lease.manifest.latest?.nowS ?? 0);
  const endS = (Math.floor(beat / MINUTE_S) + 1) * MINUTE_S;
  const failures: unknown[] = [];
  for (; beat < endS; beat = await beatAfter(beat)) {
    try {
      memory.ingester ??= await Ingester.load(db, lease);
      await clock.sleepUntil(beat);
      await memory.ingester.tick(await poller.poll(beat), poller.pauses());
    } catch (error) {
      if (error instanceof LeaseLostError) throw error;
      logger.error('A tick failed', error);
      failures.push(error);
      memory.ingester = undefined;
      await clock.sleepUntil(beat);
    }
  }
  await poller.finishCalls();
  return failures;
}
