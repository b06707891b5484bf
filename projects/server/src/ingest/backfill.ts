import type { Flight, FlightEvent } from '@oddtrack/shared';
import type { ReportBatch } from '../detector/report';
import type { Database } from '../store/database';
import { planFlightWrites, type TrackChunk } from '../store/flights/flightWrites';
import { Lease } from '../store/ticks/lease';
import { editionAfter, withDataAt } from '../store/ticks/manifest';
import { planSky } from '../store/flights/sky';
import { Ingester } from './ingester';

/** Records gathered before they are written. Most flights and events then need one write, in their last form. */
const SLICE_RECORDS = 5_000;

/**
 * Loads an archive, oldest batch first, and leaves a checkpoint from which the scheduled function carries on.
 * It sends no alerts. If it is cut short, run it again from the start.
 */
export async function backfill(
  db: Database,
  batches: Iterable<ReportBatch> | AsyncIterable<ReportBatch>,
  onProgress?: (stored: { nowS: number; reportCount: number }) => void,
): Promise<void> {
  const lease = new Lease(db);
  await lease.take();
  const { pipeline, eventPlanner } = await Ingester.load(db, lease);

  let { manifest } = lease;
  let nowS = manifest.latest?.nowS;
  let reportCount = 0;
  const events = new Map<string, FlightEvent>();
  const flights = new Map<string, Flight>();
  const chunks: TrackChunk[] = [];

  async function writeSlice(untilS: number): Promise<void> {
    await lease.commit([
      ...planFlightWrites([...flights.values()], chunks.splice(0)),
      ...(await eventPlanner.plan([...events.values()], untilS)),
    ]);
    events.clear();
    flights.clear();
    onProgress?.({ nowS: untilS, reportCount });
  }

  for await (const batch of batches) {
    if (nowS !== undefined && batch.nowS < nowS) {
      throw new Error(`Cannot load a batch of ${batch.nowS} into a store that has reached ${nowS}.`);
    }
    nowS = batch.nowS;
    reportCount += batch.reports.length;
    if (batch.reports.length > 0) manifest = withDataAt(manifest, nowS);
    const step = pipeline.step(batch);
    for (const event of step.events) events.set(event.id, event);
    for (const flight of step.flights) flights.set(flight.id, flight);
    for (const chunk of step.chunks) chunks.push(chunk);
    if (events.size + chunks.length >= SLICE_RECORDS) await writeSlice(nowS);
  }
  if (nowS === undefined) return;
  await writeSlice(nowS);

  const sky = planSky(editionAfter(manifest.latest, nowS), pipeline.detector.blips());
  manifest = { ...manifest, latest: sky.edition };
  const checkpoint = pipeline.planCheckpoint(manifest);
  await lease.commit([...sky.writes, ...checkpoint.writes], checkpoint.publish(manifest));
}
