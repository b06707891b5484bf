import { toTrackRow, type Flight, type FlightEvent } from '@oddtrack/shared';
import { createDetector } from '../detector';
import type { ReportBatch } from '../detector/report';
import { planCheckpoint, restoreCheckpoint, type PlannedCheckpoint } from '../store/ticks/checkpoints';
import type { Database } from '../store/database';
import type { TrackChunk } from '../store/flights/flightWrites';
import { readJournal } from '../store/ticks/journal';
import { readOpenChunks, type FlightPoint } from '../store/flights/livePoints';
import type { Manifest } from '../store/ticks/manifest';
import { TrackRecorder } from './trackRecorder';

interface StepResult {
  events: FlightEvent[];
  /** Those that changed, and those that closed a chunk. */
  flights: Flight[];
  chunks: TrackChunk[];
  points: FlightPoint[];
}

/** All that ingest holds in memory: the detector, and the points that are not in a flight's document yet. */
export class Pipeline {
  private readonly recorder = new TrackRecorder();
  private readonly points: FlightPoint[] = [];
  readonly detector = createDetector({
    onPoint: (flightId, point) => {
      this.recorder.add(flightId, point);
      this.points.push([flightId, toTrackRow(point)]);
    },
  });

  /** Rebuilds the memory of the last finished tick: its checkpoint, then the same batches over again. */
  static async restore(db: Database, manifest: Manifest): Promise<Pipeline> {
    const pipeline = new Pipeline();
    await restoreCheckpoint(db, manifest, pipeline.detector);
    if (manifest.checkpoint) pipeline.recorder.reopen(await readOpenChunks(db, manifest.checkpoint));
    for (const tick of manifest.ticks) {
      const batch = await readJournal(db, tick);
      // What these steps give was committed when they first ran.
      if (batch) pipeline.step(batch);
    }
    return pipeline;
  }

  step(batch: ReportBatch): StepResult {
    const { events, flights: changed } = this.detector.step(batch);
    for (const { id, status } of changed) if (status !== 'airborne') this.recorder.close(id);
    const chunks = this.recorder.takeClosedChunks();
    const flushed = chunks.flatMap(({ flightId }) => this.detector.flight(flightId) ?? []);
    const flights = new Map([...flushed, ...changed].map((flight) => [flight.id, flight]));
    return { events, flights: [...flights.values()], chunks, points: this.points.splice(0) };
  }

  planCheckpoint(manifest: Manifest): PlannedCheckpoint {
    return planCheckpoint(manifest, this.detector, this.recorder.openChunks());
  }
}
