import { MINUTE_S, type TrackPoint } from '@oddtrack/shared';
import { pageEndOf, type TrackChunk } from '../store/flightWrites';
import { shardOf } from '../store/packing/shards';
import { TrackEncoder } from '../store/packing/trackCodec';

// A chunk stays open for about an hour. The spread keeps flights that began together from being flushed together.
const MIN_OPEN_S = 45 * MINUTE_S;
const OPEN_SPREAD_S = 45 * MINUTE_S;

interface OpenChunk {
  encoder: TrackEncoder;
  firstT: number;
  lastT: number;
  closesAt: number;
}

function toChunk(flightId: string, { encoder, firstT, lastT }: OpenChunk): TrackChunk {
  return { flightId, firstT, lastT, bytes: encoder.toBytes() };
}

/** Gathers each flight's points into chunks. The same points always give the same chunks, also in a replay. */
export class TrackRecorder {
  private readonly open = new Map<string, OpenChunk>();
  private readonly closed: TrackChunk[] = [];

  add(flightId: string, point: TrackPoint): void {
    const { t } = point;
    let chunk = this.open.get(flightId);
    if (!chunk || t >= chunk.closesAt) {
      this.close(flightId);
      const closesAt = Math.min(t + MIN_OPEN_S + shardOf(flightId, OPEN_SPREAD_S), pageEndOf(flightId, t));
      chunk = { encoder: new TrackEncoder(), firstT: t, lastT: t, closesAt };
      this.open.set(flightId, chunk);
    }
    chunk.encoder.add(point);
    chunk.lastT = t;
  }

  close(flightId: string): void {
    const chunk = this.open.get(flightId);
    if (chunk) this.closed.push(toChunk(flightId, chunk));
    this.open.delete(flightId);
  }

  takeClosedChunks(): TrackChunk[] {
    return this.closed.splice(0);
  }

  openChunks(): TrackChunk[] {
    return Array.from(this.open, ([flightId, chunk]) => toChunk(flightId, chunk));
  }
}
