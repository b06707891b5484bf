import { TICK_S } from '@oddtrack/shared';
import type { ReportBatch } from '../detector/report';
import { planAlertWrites } from '../store/pro/alertJobs';
import type { PlannedCheckpoint } from '../store/ticks/checkpoints';
import type { Database } from '../store/database';
import { createEventPlanner } from '../store/events/eventWrites';
import { planFlightWrites } from '../store/flights/flightWrites';
import { planJournalWrites, readJournal } from '../store/ticks/journal';
import type { Lease } from '../store/ticks/lease';
import { planTail } from '../store/flights/livePoints';
import { editionAfter, withDataAt, type FeedPauses } from '../store/ticks/manifest';
import { planSky } from '../store/flights/sky';
import { Pipeline } from './pipeline';

// A checkpoint is taken after so many ticks, and written over the next few so that it holds none of them up.
// The second figure bounds a restart's replay and a live track's reads, and must stay under the journal's slots.
const CHECKPOINT_TAKEN_AT_TICK = 12;
const CHECKPOINT_WRITTEN_BY_TICK = 16;

/** A longer wait between two ticks is downtime. */
const MAX_TICK_GAP_S = 3 * TICK_S;

/** Turns batches into committed ticks. After any error its memory may be ahead of the store: load another. */
export class Ingester {
  readonly eventPlanner: ReturnType<typeof createEventPlanner>;
  private checkpoint: PlannedCheckpoint | undefined;

  constructor(
    db: Database,
    private readonly lease: Lease,
    readonly pipeline: Pipeline,
  ) {
    this.eventPlanner = createEventPlanner(db);
  }

  /** Carries on from wherever the last run stopped, finishing its tick if it was cut short. */
  static async load(db: Database, lease: Lease): Promise<Ingester> {
    await lease.refresh();
    const { latest, ticks, feedPauses } = lease.manifest;
    const ingester = new Ingester(db, lease, await Pipeline.restore(db, lease.manifest));
    if (ticks.length >= CHECKPOINT_WRITTEN_BY_TICK) await ingester.advanceCheckpoint();
    const unfinished = await readJournal(db, editionAfter(latest, 0));
    if (unfinished) await ingester.commitTick(unfinished, feedPauses);
    return ingester;
  }

  async tick(batch: ReportBatch, feedPauses: FeedPauses): Promise<void> {
    const { latest } = this.lease.manifest;
    if (latest && batch.nowS - latest.nowS > MAX_TICK_GAP_S) {
      // An empty batch tells the detector that nobody was listening, so that the silence lands nothing.
      await this.commitTick({ nowS: batch.nowS - TICK_S, reports: [] }, feedPauses);
    }
    await this.commitTick(batch, feedPauses);
  }

  private async commitTick(batch: ReportBatch, feedPauses: FeedPauses): Promise<void> {
    const { manifest } = this.lease;
    const { nowS } = batch;
    const tick = editionAfter(manifest.latest, nowS);
    const journal = planJournalWrites(tick, batch);
    const { events, flights, chunks, points } = this.pipeline.step(batch);
    const tail = planTail(tick, points);
    const sky = planSky(tick, this.pipeline.detector.blips());

    // The order matters where a tick needs several commits: nothing shows before the journal that can
    // finish it, no event before its flight, and no alert before its event.
    const writes = [
      ...journal,
      ...tail.writes,
      ...sky.writes,
      ...planFlightWrites(flights, chunks),
      ...(await this.eventPlanner.plan(events, nowS)),
      ...planAlertWrites(events, nowS),
    ];
    await this.lease.commit(writes, {
      ...(batch.reports.length > 0 ? withDataAt(manifest, nowS) : manifest),
      latest: sky.edition,
      ticks: [...manifest.ticks, tail.edition],
      feedPauses,
    });
    await this.advanceCheckpoint();
  }

  private async advanceCheckpoint(): Promise<void> {
    const { manifest } = this.lease;
    if (manifest.ticks.length < CHECKPOINT_TAKEN_AT_TICK) return;
    const { writes, publish } = (this.checkpoint ??= this.pipeline.planCheckpoint(manifest));
    const laterTicks = CHECKPOINT_WRITTEN_BY_TICK - manifest.ticks.length;
    if (laterTicks > 0)
      return this.lease.commit(writes.splice(0, Math.ceil(writes.length / (laterTicks + 1))));
    await this.lease.commit(writes, publish(manifest));
    this.checkpoint = undefined;
  }
}
