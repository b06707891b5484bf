import { createRequire } from 'node:module';
import { feature } from 'topojson-client';
import { z } from 'zod';
import { wrapDeg } from '../src/lib/geo';

const BANDS = 720;
/** South of here no coast crosses a band, since all of it is Antarctica. */
const ALL_LAND_BELOW_LAT = -80;

const atlas = createRequire(import.meta.url)('world-atlas/land-50m.json') as Parameters<typeof feature>[0];
const ringSchema = z.array(z.tuple([z.number(), z.number()]));
const coastEdges = z
  .object({
    features: z.array(z.object({ geometry: z.object({ coordinates: z.array(z.array(ringSchema)) }) })),
  })
  .parse(feature(atlas, 'land'))
  .features.flatMap(({ geometry }) => geometry.coordinates.flat())
  .flatMap((ring) => ring.map((from, index) => ({ from, to: ring[index + 1] ?? from })));

/** For each band of latitude from the south pole up, the longitudes at which land starts and ends in turn. */
export function shoresByBand(): number[][] {
  return Array.from({ length: BANDS }, (_, band) => shoresAlong(-90 + (180 * (band + 0.5)) / BANDS));
}

function shoresAlong(lat: number): number[] {
  const crossings = coastEdges
    .filter(({ from, to }) => from[1] > lat !== to[1] > lat)
    .map(({ from: [fromLon, fromLat], to: [toLon, toLat] }) => ({
      lon: wrapDeg(fromLon + (wrapDeg(toLon - fromLon) * (lat - fromLat)) / (toLat - fromLat)),
      // Rings run clockwise, so a coast that heads north has its land to the east.
      startsLand: toLat > fromLat,
    }))
    // An island cut at 180° ends there before it starts again.
    .sort((a, b) => a.lon - b.lon || Number(a.startsLand) - Number(b.startsLand));
  const beginsOnLand = crossings[0] ? !crossings[0].startsLand : lat < ALL_LAND_BELOW_LAT;
  return [...(beginsOnLand ? [-180] : []), ...crossings.map(({ lon }) => lon)];
}
