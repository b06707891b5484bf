import type { ReportBatch } from '@oddtrack/server/detector/report';
import { readRecordings } from '@oddtrack/server/feed/recordings';
import { TICK_S } from '@oddtrack/shared';
import { Sky } from '../sky/sky';
import { SIMULATED_SOURCE_ID } from '../sky/sortie';
import { replayOf } from './replay';

/** What the dev server plays in place of a receiver network. */
export interface Traffic {
  dataLabel: 'Simulated data' | 'Replayed recording';
  sourceId: string;
  sourceName: string;
  /** Where its history ends. */
  startS: number;
  player: { history(): Iterable<ReportBatch>; batchAt(nowS: number): ReportBatch };
  sky: Sky | null;
}

const lastTickBy = (epochS: number) => Math.floor(epochS / TICK_S) * TICK_S;

export function simulatedTraffic(nowS: number): Traffic {
  const startS = lastTickBy(nowS);
  const sky = new Sky({ startS });
  const source = { sourceId: SIMULATED_SOURCE_ID, sourceName: 'Simulated sky' };
  return { dataLabel: 'Simulated data', ...source, startS, player: sky, sky };
}

export async function replayedTraffic(files: string[], nowS: number): Promise<Traffic> {
  const startS = lastTickBy(nowS);
  const reports = await readRecordings(files);
  const player = replayOf(reports, startS);
  const source = { sourceId: reports[0]!.sourceId, sourceName: 'Replayed recording' };
  return { dataLabel: 'Replayed recording', ...source, startS, player, sky: null };
}

/** The history, and then the ticks that pass until ingest is ready to take over, so that tracks have no gap. */
export async function* batchesUntilHandover(
  { player, startS }: Traffic,
  ingestReady: Promise<unknown>,
  nowS: () => number,
): AsyncIterable<ReportBatch> {
  yield* player.history();
  await ingestReady;
  for (let tickS = startS + TICK_S; tickS <= nowS(); tickS += TICK_S) yield player.batchAt(tickS);
}
