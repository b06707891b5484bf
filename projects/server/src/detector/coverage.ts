import { TICK_S, TRACK_GAP_S } from '@oddtrack/shared';
import type { Leg, LiveTrack } from './legs/leg';
import type { Report, ReportBatch } from './report';

interface FeedCoverage {
  sourceId: string;
  servedAt: number;
  /** The latest batch held nothing from this feed. */
  absent: boolean;
  /** When its last outage ended. */
  backSince: number;
}

/** Which feeds were listening when. Silence means something only if somebody could have heard. */
export type Coverage = FeedCoverage[];

export function noteBatch(coverage: Coverage, { nowS, reports }: ReportBatch): void {
  const serving = new Set<string>();
  let latest: string | undefined;
  for (const { sourceId } of reports) if (sourceId !== latest) serving.add((latest = sourceId));

  for (const feed of coverage) {
    const serves = serving.delete(feed.sourceId);
    if (serves && feed.absent && nowS - feed.servedAt > TRACK_GAP_S) feed.backSince = nowS;
    if (serves) feed.servedAt = nowS;
    feed.absent = !serves;
  }
  for (const sourceId of serving) coverage.push({ sourceId, servedAt: nowS, absent: false, backSince: 0 });
}

export function noteSource({ sourceIds }: Leg, live: LiveTrack, { sourceId, heardAt }: Report): void {
  const index = sourceIds.indexOf(sourceId);
  live.servedAt[index < 0 ? sourceIds.push(sourceId) - 1 : index] = Math.floor(heardAt);
}

/** Whether a feed that served the leg to its end has been listening ever since. */
export function couldHaveHeard(coverage: Coverage, { sourceIds, lastSeen }: Leg, live: LiveTrack): boolean {
  return coverage.some(({ sourceId, absent, backSince }) => {
    const servedAt = live.servedAt[sourceIds.indexOf(sourceId)] ?? 0;
    return servedAt >= lastSeen - TRACK_GAP_S && !absent && backSince <= servedAt + TICK_S;
  });
}
