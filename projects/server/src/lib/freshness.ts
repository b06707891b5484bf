import { MINUTE_S, type Freshness } from '@oddtrack/shared';

/** Longer than the pause while one ingest run hands over to the next. */
const STALE_AFTER_S = 2 * MINUTE_S;

export function freshnessOf(status: { lastDataAt: number | null } | null, nowS: number): Freshness {
  if (!status?.lastDataAt) return { lastDataAt: null, stale: true };
  const lastDataAt = Math.floor(status.lastDataAt);
  return { lastDataAt, stale: nowS - lastDataAt > STALE_AFTER_S };
}
