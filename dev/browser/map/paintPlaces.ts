import { FONT } from '@oddtrack/app/src/theme/typography';
import { travel, type Airport, type LatLon } from '@oddtrack/shared';
import { allAirports } from '@oddtrack/shared/reference/airports';
import { runwayEndsOf } from '@oddtrack/shared/reference/runways';
import { allTowns } from '@oddtrack/shared/reference/towns';
import type { Chart } from './chart';

/** The scale from which each size of airport is drawn. */
const FROM_PX_PER_KM: Record<Airport['size'], number> = { large: 1.6, medium: 3.5, small: 7 };
/** The outlines are too coarse for an airport on the shore, so each brings its own land. */
const AIRPORT_LAND_KM = 3;
const APRON_KM = 0.7;
const RUNWAY_KM = 0.06;
/** The share of a town's reach that is drawn as built up. */
const BUILT_UP_SHARE = 0.3;
const MIN_BUILT_UP_PX = 12;
const MAX_TOWNS = 120;
const NAME_GAP_PX = 22;
const LABEL_CLEARANCE_PX = { x: 30, y: 44 };

const airportsOn = ({ pxPerKm, isNear }: Chart) =>
  pxPerKm < FROM_PX_PER_KM.large
    ? []
    : allAirports().filter((airport) => pxPerKm >= FROM_PX_PER_KM[airport.size] && isNear(airport));

export function paintPlaces(chart: Chart): void {
  const airports = airportsOn(chart);
  const towns = allTowns().filter(chart.isNear).slice(0, MAX_TOWNS);
  for (const town of towns) paintBuiltUpArea(chart, town, town.reachKm * BUILT_UP_SHARE);
  paintRunways(chart, airports);

  const label = labeller(chart);
  for (const airport of airports) {
    label(airport.shortName, ...besideRunways(chart, airport), chart.colors.airportName);
  }
  for (const { name, lat, lon } of towns) label(name, chart.xOf(lon), chart.yOf(lat), chart.colors.townName);
}

/** Tracks run along the runways, so an airport's name goes to one side of them. */
function besideRunways({ pen, xOf, yOf }: Chart, airport: Airport): [x: number, y: number] {
  const corners = [airport, ...runwayEndsOf(airport)];
  const [xs, ys] = [corners.map(({ lon }) => xOf(lon)), corners.map(({ lat }) => yOf(lat))];
  const [right, bottom] = [Math.max(...xs), Math.max(...ys)];
  return bottom - Math.min(...ys) > right - Math.min(...xs)
    ? [right + NAME_GAP_PX + pen.measureText(airport.shortName).width / 2, yOf(airport.lat)]
    : [xOf(airport.lon), bottom + NAME_GAP_PX];
}

function paintBuiltUpArea({ pen, colors, pxPerKm, xOf, yOf }: Chart, { lat, lon }: LatLon, radiusKm: number) {
  const [x, y, radius] = [xOf(lon), yOf(lat), radiusKm * pxPerKm];
  if (radius < MIN_BUILT_UP_PX) return;
  const haze = pen.createRadialGradient(x, y, radius / 2, x, y, radius);
  haze.addColorStop(0, colors.town);
  haze.addColorStop(1, `${colors.town}00`);
  pen.save();
  // The sea is bare canvas, so this keeps a town on its land.
  pen.globalCompositeOperation = 'source-atop';
  pen.fillStyle = haze;
  pen.fillRect(x - radius, y - radius, 2 * radius, 2 * radius);
  pen.restore();
}

function paintRunways({ pen, colors, pxPerKm, xOf, yOf }: Chart, airports: Airport[]) {
  pen.beginPath();
  for (const threshold of airports.flatMap(runwayEndsOf)) {
    const farEnd = travel(threshold, threshold.headingDeg, threshold.lengthKm);
    pen.moveTo(xOf(threshold.lon), yOf(threshold.lat));
    pen.lineTo(xOf(farEnd.lon), yOf(farEnd.lat));
  }
  const stroke = (color: string, widthKm: number, cap: CanvasLineCap) => {
    pen.strokeStyle = color;
    pen.lineWidth = Math.max(1.75, widthKm * pxPerKm);
    pen.lineCap = cap;
    pen.stroke();
  };
  pen.globalCompositeOperation = 'destination-over';
  stroke(colors.land, AIRPORT_LAND_KM, 'round');
  pen.globalCompositeOperation = 'source-over';
  stroke(colors.apron, APRON_KM, 'round');
  stroke(colors.runway, RUNWAY_KM, 'butt');
}

/** Writes each name once, and leaves out any that would crowd an earlier one. */
function labeller({ pen, colors }: Chart) {
  const placed: { text: string; x: number; y: number; halfWidth: number }[] = [];
  pen.font = `11px ${FONT.medium}`;
  pen.textAlign = 'center';
  pen.textBaseline = 'middle';
  pen.lineJoin = 'round';
  pen.lineWidth = 2.5;
  pen.strokeStyle = colors.land;

  return (text: string, x: number, y: number, color: string) => {
    const halfWidth = pen.measureText(text).width / 2;
    const isCrowded = placed.some(
      (other) =>
        other.text === text ||
        (Math.abs(other.y - y) < LABEL_CLEARANCE_PX.y &&
          Math.abs(other.x - x) < other.halfWidth + halfWidth + LABEL_CLEARANCE_PX.x),
    );
    if (isCrowded) return;
    placed.push({ text, x, y, halfWidth });
    pen.fillStyle = color;
    pen.strokeText(text, x, y);
    pen.fillText(text, x, y);
  };
}
