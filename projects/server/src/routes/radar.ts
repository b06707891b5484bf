import { LOST_AFTER_S, KM_PER_DEG, KM_PER_NM, RADAR_RANGE_NM } from '@oddtrack/shared';
import { freshnessOf } from '../lib/freshness';
import { creditsOf } from '../services/credits';
import { createSkyReader } from '../store/flights/sky';
import { route, type RouteFactory } from './route';

/** Rounding to 0.1° moves the centre by up to half of that, north and east at once. */
const ROUNDING_KM = 0.05 * Math.SQRT2 * KM_PER_DEG;
const REACH_KM = RADAR_RANGE_NM * KM_PER_NM + ROUNDING_KM;

export const radarRoute: RouteFactory = (services, readers) => {
  const readSky = createSkyReader(services.db);
  return route(services, 'radar', async (centre, { nowS }) => {
    const manifest = await readers.manifest(nowS);
    const blips = await readSky(manifest, centre, REACH_KM);
    return {
      // While ingest is down the stored sky stands still.
      blips: blips.filter(({ t }) => nowS - t <= LOST_AFTER_S),
      freshness: freshnessOf(manifest, nowS),
      sources: creditsOf(services.feeds),
    };
  });
};
