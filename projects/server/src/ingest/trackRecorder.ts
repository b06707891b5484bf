import { HOUR_S, type TrackPoint } from '@oddtrack/shared';
import { pageEndOf, type TrackChunk } from '../store/flights/flightWrites';
import type { OpenChunk } from '../store/flights/livePoints';
import { shardOf } from '../store/packing/shards';
import { TrackEncoder } from '../store/packing/trackCodec';

const MIN_OPEN_S = HOUR_S;
/** Keeps flights that began together from being flushed together. */
const OPEN_SPREAD_S = HOUR_S;

interface Recording {
  encoder: TrackEncoder;
  firstT: number;
  lastT: number;
  closesAt: number;
}

function closingTimeOf(flightId: string, firstT: number): number {
  return Math.min(firstT + MIN_OPEN_S + shardOf(flightId, OPEN_SPREAD_S), pageEndOf(flightId, firstT));
}

function toChunk(flightId: string, { encoder, firstT, lastT }: Recording): TrackChunk {
  return { flightId, firstT, lastT, bytes: encoder.toBytes() };
}

/** Gathers each flight's points into chunks. The same points always give the same chunks, also in a replay. */
export class TrackRecorder {
  private readonly recordings = new Map<string, Recording>();
  private readonly closed: TrackChunk[] = [];

  add(flightId: string, point: TrackPoint): void {
    const { t } = point;
    let recording = this.recordings.get(flightId);
    if (!recording || t >= recording.closesAt) {
      this.close(flightId);
      recording = { encoder: new TrackEncoder(), firstT: t, lastT: t, closesAt: closingTimeOf(flightId, t) };
      this.recordings.set(flightId, recording);
    }
    recording.encoder.add(point);
    recording.lastT = t;
  }

  close(flightId: string): void {
    const recording = this.recordings.get(flightId);
    if (recording) this.closed.push(toChunk(flightId, recording));
    this.recordings.delete(flightId);
  }

  takeClosedChunks(): TrackChunk[] {
    return this.closed.splice(0);
  }

  openChunks(): OpenChunk[] {
    return Array.from(this.recordings, ([flightId, recording]) => ({
      ...toChunk(flightId, recording),
      encoderState: recording.encoder.state(),
    }));
  }

  reopen(chunks: OpenChunk[]): void {
    for (const { flightId, firstT, lastT, bytes, encoderState } of chunks) {
      const encoder = TrackEncoder.resume(bytes, encoderState);
      this.recordings.set(flightId, { encoder, firstT, lastT, closesAt: closingTimeOf(flightId, firstT) });
    }
  }
}
