import { HOUR_S, MINUTE_S, TICK_S, toTrackRow, type FlightEvent, type TrackRow } from '@oddtrack/shared';
import { storyIdOf } from '../../events/storyId';
import { createBriefCache } from '../../lib/briefCache';
import type { Database } from '../database';
import { readFlight } from '../flights/flightReader';

/** Shows how the aircraft came to the event and how it left. */
const AROUND_S = 2 * MINUTE_S;
/** A position is stored within this long of being flown. */
const SETTLED_AFTER_S = 2 * MINUTE_S;

/** Reads the stretch of track around an event. */
export function createEventTrackReader(db: Database) {
  const growing = createBriefCache<TrackRow[]>({ lifeS: TICK_S, maxKeys: 200 });
  const settled = createBriefCache<TrackRow[]>({ lifeS: HOUR_S, maxKeys: 500 });

  return (event: FlightEvent, nowS: number): Promise<TrackRow[]> => {
    const fromS = event.windowStart - AROUND_S;
    const toS = event.windowEnd + AROUND_S;
    const cache = nowS - toS > SETTLED_AFTER_S ? settled : growing;
    return cache(`${event.id} ${fromS} ${toS}`, nowS, async () => {
      const stored = await readFlight(db, storyIdOf(event.id), fromS - 1);
      return stored?.track.filter(({ t }) => t <= toS).map(toTrackRow) ?? [];
    });
  };
}
