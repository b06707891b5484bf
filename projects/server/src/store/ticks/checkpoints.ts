import { HOUR_S } from '@oddtrack/shared';
import type { Detector, SavedState } from '../../detector/types';
import type { Database, PlannedWrite } from '../database';
import { planOpenChunks, type OpenChunk } from '../flights/livePoints';
import { editionAfter, type Manifest } from './manifest';
import { planBlobWrites, readBlob, type BlobAddress, type Edition } from '../packing/blobs';
import { shardOf } from '../packing/shards';

/** State is saved and restored a slice at a time, so that there is never a second whole copy in memory. */
const SLICES = [0, 1, 2, 3, 4, 5, 6, 7];
/** The history is large and changes slowly. A checkpoint renews one slice of it at most, and holds the others' changes. */
const HISTORY_EVERY_S = HOUR_S;

interface StateSlice {
  aircraft: SavedState;
  newHistory: SavedState;
}

/** The whole state at one moment. It takes effect when its writes are in and `publish` has changed the manifest. */
export interface PlannedCheckpoint {
  writes: PlannedWrite[];
  publish: (manifest: Manifest) => Manifest;
}

function sliceAddress(collection: 'checkpoints' | 'history', edition: Edition, slice: number): BlobAddress {
  return { collection, edition, name: `slice${slice}` };
}

function commonAddress(edition: Edition): BlobAddress {
  return { collection: 'checkpoints', edition, name: 'common' };
}

/** The detector and the open chunks must stand as the manifest's latest tick left them. */
export function planCheckpoint(
  manifest: Manifest,
  detector: Detector,
  openChunks: OpenChunk[],
): PlannedCheckpoint {
  const { serial: lastTick, nowS } = manifest.latest!;
  const { edition: checkpoint, writes } = planOpenChunks(editionAfter(manifest.checkpoint, nowS), openChunks);
  const dueSlice = manifest.history.findIndex((saved) => nowS - saved.nowS >= HISTORY_EVERY_S);
  const history = SLICES.map((slice) => {
    const saved = manifest.history[slice] ?? null;
    return saved && slice !== dueSlice ? saved : editionAfter(saved, nowS);
  });

  writes.push(...planBlobWrites(commonAddress(checkpoint), detector.saveCommon()));
  for (const [slice, edition] of history.entries()) {
    const belongs = (key: string) => shardOf(key, SLICES.length) === slice;
    const state: StateSlice = {
      aircraft: detector.saveAircraft(belongs),
      newHistory: detector.saveHistory((key, changedAt) => changedAt >= edition.nowS && belongs(key)),
    };
    writes.push(...planBlobWrites(sliceAddress('checkpoints', checkpoint, slice), state));
    if (edition !== manifest.history[slice]) {
      writes.push(...planBlobWrites(sliceAddress('history', edition, slice), detector.saveHistory(belongs)));
    }
  }

  return {
    writes,
    publish: (later) => ({
      ...later,
      history,
      checkpoint,
      ticks: later.ticks.filter(({ serial }) => serial > lastTick),
    }),
  };
}

/** Fills a fresh detector. A blob is missing only when ingest stood still for so long that it was purged. */
export async function restoreCheckpoint(
  db: Database,
  { history, checkpoint }: Manifest,
  detector: Detector,
): Promise<void> {
  if (!checkpoint) return;
  for (const [slice, edition] of history.entries()) {
    const [oldHistory, state] = await Promise.all([
      readBlob<SavedState>(db, sliceAddress('history', edition, slice)),
      readBlob<StateSlice>(db, sliceAddress('checkpoints', checkpoint, slice)),
    ]);
    if (oldHistory) detector.restoreHistory(oldHistory);
    if (!state) continue;
    detector.restoreHistory(state.newHistory);
    detector.restoreAircraft(state.aircraft);
  }
  const common = await readBlob<SavedState>(db, commonAddress(checkpoint));
  if (common) detector.restoreCommon(common);
}
