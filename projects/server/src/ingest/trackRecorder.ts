import { HOUR_S, type TrackPoint } from '@oddtrack/shared';
import { pageEndOf, type TrackChunk } from '../store/flights/flightWrites';
import type { OpenChunk } from '../store/flights/livePoints';
import { shardOf } from '../store/packing/shards';
import { TrackEncoder } from '../store/packing/trackCodec';

const MIN_OPEN_S = HOUR_S;
/** Keeps flights that began together from being flushed together. */
const OPEN_SPREAD_S = HOUR_S;

interface Recording extends OpenChunk {
  closesAt: number;
}

function recordingOf({ flightId, firstT, lastT, encoder }: OpenChunk): Recording {
  const dueAt = firstT + MIN_OPEN_S + shardOf(flightId, OPEN_SPREAD_S);
  return { flightId, firstT, lastT, encoder, closesAt: Math.min(dueAt, pageEndOf(flightId, firstT)) };
}

function toChunk({ flightId, firstT, lastT, encoder }: Recording): TrackChunk {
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
      recording = recordingOf({ flightId, firstT: t, lastT: t, encoder: new TrackEncoder() });
      this.recordings.set(flightId, recording);
    }
    recording.encoder.add(point);
    recording.lastT = t;
  }

  close(flightId: string): void {
    const recording = this.recordings.get(flightId);
    if (recording) this.closed.push(toChunk(recording));
    this.recordings.delete(flightId);
  }

  takeClosedChunks(): TrackChunk[] {
    return this.closed.splice(0);
  }

  openChunks(): OpenChunk[] {
    return [...this.recordings.values()];
  }

  reopen(chunks: OpenChunk[]): void {
    for (const chunk of chunks) this.recordings.set(chunk.flightId, recordingOf(chunk));
  }
}
