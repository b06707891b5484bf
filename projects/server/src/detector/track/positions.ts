import { distanceKm, TRACK_GAP_S, type LatLon } from '@oddtrack/shared';
import { kmFlown } from './units';

/** Faster than anything that flies with its transponder on. */
export const MAX_SPEED_KT = 1_000;
/** Receivers stamp a position up to this late. */
const CLOCK_ERROR_S = 4;
/** How far multilateration and rebroadcast radar can be out. */
const COARSE_ERROR_KM = 4;
/** No headwind holds a jet at cruise height below this. Spoofed GPS does. */
const CRAWL_KT = 100;
/** Rejected positions become the track once they have agreed for this long, with the old track silent. */
const TAKEOVER_S = 60;
const TAKEOVER_REPORTS = 3;

interface Sighting extends LatLon {
  t: number;
}

/** The last good position, and the run of rejected ones that may prove to be the truth. */
export interface PositionFilter extends Sighting {
  rival: (Sighting & { since: number; count: number }) | null;
}

export type PositionVerdict = 'good' | 'taken_over' | 'unreachable' | 'spoofed';

export function startPositionFilter({ t, lat, lon }: Sighting): PositionFilter {
  return { t, lat, lon, rival: null };
}

function canReach(from: Sighting, to: Sighting, coarse: boolean): boolean {
  const reachKm = kmFlown(MAX_SPEED_KT, to.t - from.t + CLOCK_ERROR_S);
  return distanceKm(from, to) <= reachKm + (coarse ? COARSE_ERROR_KM : 0);
}

function isCrawling(from: Sighting, to: Sighting & { gsKt: number | null }): boolean {
  const elapsedS = to.t - from.t;
  const claimsCrawl = to.gsKt !== null && to.gsKt < CRAWL_KT;
  if (elapsedS <= 0 || elapsedS > TRACK_GAP_S) return claimsCrawl;
  return distanceKm(from, to) < kmFlown(CRAWL_KT, claimsCrawl ? elapsedS + 1 : elapsedS - 1);
}

/** `mustBeFast` says that this is a fast aircraft at cruise height. */
export function judgePosition(
  filter: PositionFilter,
  seen: Sighting & { gsKt: number | null },
  coarse: boolean,
  mustBeFast: boolean,
): PositionVerdict {
  const { t, lat, lon } = seen;
  const { rival } = filter;
  if (mustBeFast && !coarse && isCrawling(rival ?? filter, seen)) {
    filter.rival = { t, lat, lon, since: t, count: 0 };
    return 'spoofed';
  }

  const reachable = canReach(filter, seen, coarse);
  if (!reachable) {
    const continues = rival !== null && canReach(rival, seen, coarse);
    const since = continues ? rival.since : t;
    const count = continues ? rival.count + 1 : 1;
    if (t - since < TAKEOVER_S || count < TAKEOVER_REPORTS) {
      filter.rival = { t, lat, lon, since, count };
      return 'unreachable';
    }
  }
  filter.t = t;
  filter.lat = lat;
  filter.lon = lon;
  filter.rival = null;
  return reachable ? 'good' : 'taken_over';
}
