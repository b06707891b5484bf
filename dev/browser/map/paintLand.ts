import { northingOf } from '@oddtrack/app/src/components/map/mercator';
import { wrapDeg } from '@oddtrack/shared';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'world-atlas/countries-50m.json';
import type { Chart } from './chart';

const MIN_STEP_PX = 1.2;

function ringOf(corners: number[][]) {
  const ring = { west: Infinity, east: -Infinity, south: Infinity, north: -Infinity };
  let lon = 0;
  const points = corners.map(([cornerLon = 0, lat = 0]) => {
    // Unwrapped, so that a country astride 180° does not smear across the world.
    lon += wrapDeg(cornerLon - lon);
    const northing = northingOf(lat);
    ring.west = Math.min(ring.west, lon);
    ring.east = Math.max(ring.east, lon);
    ring.south = Math.min(ring.south, northing);
    ring.north = Math.max(ring.north, northing);
    return { lon, northing };
  });
  return { ...ring, points };
}

const topology = atlas as unknown as Topology<{ countries: GeometryCollection }>;
const RINGS = feature(topology, topology.objects.countries)
  .features.flatMap(({ geometry }) => {
    if (geometry.type === 'MultiPolygon') return geometry.coordinates.flat();
    return geometry.type === 'Polygon' ? geometry.coordinates : [];
  })
  .map(ringOf);

export function paintLand({ pen, colors, edges, pxPerDeg }: Chart): void {
  pen.fillStyle = colors.land;
  pen.strokeStyle = colors.outline;
  // A hairline is stroked many times faster than any wider line.
  pen.lineWidth = 1 / devicePixelRatio;

  for (const ring of RINGS) {
    if (ring.south > edges.north || ring.north < edges.south) continue;
    const firstTurnDeg = 360 * Math.ceil((edges.west - ring.east) / 360);
    for (let turnDeg = firstTurnDeg; ring.west + turnDeg < edges.east; turnDeg += 360) {
      let [lastX, lastY] = [Infinity, Infinity];
      pen.beginPath();
      for (const { lon, northing } of ring.points) {
        const x = (lon + turnDeg - edges.west) * pxPerDeg;
        const y = (edges.north - northing) * pxPerDeg;
        if (Math.abs(x - lastX) + Math.abs(y - lastY) < MIN_STEP_PX) continue;
        pen.lineTo(x, y);
        [lastX, lastY] = [x, y];
      }
      pen.closePath();
      pen.fill();
      pen.stroke();
    }
  }
}
