import { MINUTE_S, TICK_S } from '@oddtrack/shared';
import * as logger from 'firebase-functions/logger';
import type { ServerServices } from '../services/types';
import { Lease, LeaseLostError } from '../store/lease';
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
      await runMinute(services, memory);
      idle = memory;
    } catch (error) {
      if (!(error instanceof LeaseLostError)) throw error;
      logger.warn(error.message);
    }
  };
}

async function runMinute(services: IngestServices, memory: Memory): Promise<void> {
  const { db, clock } = services;
  const { lease } = memory;
  const poller = (memory.poller ??= new FeedPoller(services, lease.manifest.feedPauses));
  const beatAfter = async (epochS: number) =>
    Math.max(beatAtOrBefore(epochS) + TICK_S, beatAtOrBefore(await clock.nowS()));

  let beat = await beatAfter(lease.manifest.latest?.nowS ?? 0);
  const endS = (Math.floor(beat / MINUTE_S) + 1) * MINUTE_S;
  let failure: Error | undefined;
  for (; beat < endS; beat = await beatAfter(beat)) {
    try {
      memory.ingester ??= await Ingester.load(db, lease);
      await clock.sleepUntil(beat);
      await memory.ingester.tick(await poller.poll(beat), poller.pauses());
      failure = undefined;
    } catch (error) {
      if (error instanceof LeaseLostError) throw error;
      logger.error('A tick failed', error);
      failure = new Error('Ingest ended on a failed tick.', { cause: error });
      memory.ingester = undefined;
      await clock.sleepUntil(beat);
    }
  }
  if (failure) throw failure;
}
