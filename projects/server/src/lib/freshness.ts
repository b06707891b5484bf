import { MINUTE_S, type Freshness } from '@oddtrack/shared';
import type { Manifest } from '../store/ticks/manifest';

/** Longer than the pause while one ingest run hands over to the next. */
const STALE_AFTER_S = 2 * MINUTE_S;

export function freshnessOf({ lastDataAt }: Manifest, nowS: number): Freshness {
  return { lastDataAt, stale: lastDataAt === null || nowS - lastDataAt > STALE_AFTER_S };
}
