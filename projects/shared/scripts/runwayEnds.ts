import { bearingDeg, distanceKm, travel, wrapDeg } from '../src/lib/geo';
import type { RunwayEnd } from '../src/reference/runways';
import { sourceRunwayEnds, type SourceAirport, type SourceRunwayEnd } from './sources';

const KM_PER_FT = 0.0003048;
const MAX_KM_FROM_AIRPORT = 10;
const MIN_LENGTH_KM = 0.15;
const MAX_HEADING_ERROR_DEG = 20;
/** A runway's number is its magnetic heading, rounded to ten degrees. */
const MAX_NUMBER_ERROR_DEG = 30;
/** No runway end lies this far above or below its airport: such a figure is a slip. */
const MAX_ELEVATION_ERROR_FT = 300;

/** Leaves out helipads, water lanes and closed runways. */
const RUNWAY_IDENT = /^(\d\d?[LRCTG]?|[NS][EW]?|[EW])$/;

const endsByAirport = new Map<string, SourceRunwayEnd[]>();
for (const end of sourceRunwayEnds)
  endsByAirport.set(end.airportIdent, [...(endsByAirport.get(end.airportIdent) ?? []), end]);

export function runwayEndsAt(airport: SourceAirport): RunwayEnd[] {
  const ends = (endsByAirport.get(airport.ident) ?? []).filter(
    (end) => RUNWAY_IDENT.test(end.ident) && distanceKm(end, airport) <= MAX_KM_FROM_AIRPORT,
  );
  return ends.flatMap((end) => {
    const line = centreLineOf(
      end,
      ends.find((other) => other !== end && other.runwayId === end.runwayId),
    );
    if (!line || line.lengthKm < MIN_LENGTH_KM) return [];
    const statedDisplacedKm = (end.displacedFt ?? 0) * KM_PER_FT;
    const displacedKm = statedDisplacedKm < line.lengthKm / 2 ? statedDisplacedKm : 0;
    const elevationFt = end.elevationFt ?? airport.elevationFt;
    return {
      ident: end.ident.replace(/^\d(?!\d)/, '0$&'),
      ...travel(line.start, line.headingDeg, displacedKm),
      headingDeg: line.headingDeg,
      elevationFt:
        Math.abs(elevationFt - airport.elevationFt) <= MAX_ELEVATION_ERROR_FT
          ? elevationFt
          : airport.elevationFt,
      lengthKm: line.lengthKm - displacedKm,
    };
  });
}

/** The two ends' positions are trusted once the stated heading or the runway's number bears them out. */
function centreLineOf(end: SourceRunwayEnd, farEnd: SourceRunwayEnd | undefined) {
  if (!farEnd || distanceKm(end, farEnd) < MIN_LENGTH_KM) {
    return { start: end, headingDeg: end.headingDeg % 360, lengthKm: end.lengthFt * KM_PER_FT };
  }
  const lengthKm = distanceKm(end, farEnd);
  // Some runways have their ends' positions swapped.
  const lines = [
    { start: end, headingDeg: bearingDeg(end, farEnd), lengthKm },
    { start: farEnd, headingDeg: bearingDeg(farEnd, end), lengthKm },
  ];
  const lineAlong = (headingDeg: number, toleranceDeg: number) =>
    lines.find((line) => Math.abs(wrapDeg(line.headingDeg - headingDeg)) <= toleranceDeg);
  return (
    lineAlong(10 * parseInt(end.ident, 10), MAX_NUMBER_ERROR_DEG) ??
    lineAlong(end.headingDeg, MAX_HEADING_ERROR_DEG)
  );
}
