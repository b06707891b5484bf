import { northingOf } from '@oddtrack/app/src/components/map/mercator';
import { wrapDeg } from '@oddtrack/shared';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'world-atlas/countries-50m.json';
import type { Chart } from './chart';

const MIN_STEP_PX = 1.5;
/** Out of sight, an outline only has to stay out of sight. */
const UNSEEN_STEP_PX = 60;

function outlineOf(corners: number[][]) {
  const reach = { west: Infinity, east: -Infinity, south: Infinity, north: -Infinity };
  let lon = 0;
  const points = corners.map(([cornerLon = 0, lat = 0]) => {
    // Unwrapped, so that land astride 180° does not smear across the world.
    lon += wrapDeg(cornerLon - lon);
    const northing = northingOf(lat);
    reach.west = Math.min(reach.west, lon);
    reach.east = Math.max(reach.east, lon);
    reach.south = Math.min(reach.south, northing);
    reach.north = Math.max(reach.north, northing);
    return { lon, northing };
  });
  return { ...reach, points };
}
type Outline = ReturnType<typeof outlineOf>;

const topology = atlas as unknown as Topology<Record<'land' | 'countries', GeometryCollection>>;
const COASTS = feature(topology, topology.objects.land)
  .features.flatMap(({ geometry }) => (geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : []))
  .map(outlineOf);
const BORDERS = mesh(topology, topology.objects.countries, (one, other) => one !== other).coordinates.map(
  outlineOf,
);

export function paintLand(chart: Chart): void {
  const { pen, colors } = chart;
  pen.fillStyle = colors.land;
  pen.strokeStyle = colors.outline;
  // A hairline is stroked many times faster than any wider line.
  pen.lineWidth = 1 / devicePixelRatio;
  for (const coast of pathsInView(chart, COASTS)) {
    pen.fill(coast);
    pen.stroke(coast);
  }
  for (const border of pathsInView(chart, BORDERS)) pen.stroke(border);
}

function* pathsInView(chart: Chart, outlines: Outline[]): Iterable<Path2D> {
  const { edges } = chart;
  for (const outline of outlines) {
    if (outline.south > edges.north || outline.north < edges.south) continue;
    const firstTurnDeg = 360 * Math.ceil((edges.west - outline.east) / 360);
    for (let turnDeg = firstTurnDeg; outline.west + turnDeg < edges.east; turnDeg += 360) {
      yield roundedPath(chart, outline, turnDeg);
    }
  }
}

/** Close up, the corners are kilometres apart. Rounded off, they still read as a coast. */
function roundedPath(
  { edges, pxPerDeg, width, height }: Chart,
  { points }: Outline,
  turnDeg: number,
): Path2D {
  const path = new Path2D();
  let last: { x: number; y: number } | undefined;
  for (const { lon, northing } of points) {
    const x = (lon + turnDeg - edges.west) * pxPerDeg;
    const y = (edges.north - northing) * pxPerDeg;
    const offEdgePx = Math.max(-x, -y, x - width, y - height);
    const stepPx = offEdgePx > 2 * UNSEEN_STEP_PX ? UNSEEN_STEP_PX : MIN_STEP_PX;
    if (!last) path.moveTo(x, y);
    else if (Math.abs(x - last.x) + Math.abs(y - last.y) < stepPx) continue;
    else path.quadraticCurveTo(last.x, last.y, (last.x + x) / 2, (last.y + y) / 2);
    last = { x, y };
  }
  if (last) path.lineTo(last.x, last.y);
  return path;
}
