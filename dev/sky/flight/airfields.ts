import { wrapDeg } from '@oddtrack/shared';
import { allAirports } from '@oddtrack/shared/reference/airports';
import { runwayEndsOf, type RunwayEnd } from '@oddtrack/shared/reference/runways';

const WIND_FROM_DEG = 275;
const MAIN_RUNWAY_LENGTH_SHARE = 0.75;

export interface Runway extends RunwayEnd {
  airportIcao: string;
}

/** The main runway that points most nearly into the wind. Of parallel ones, departures and arrivals take one each. */
export function runwayInUse(icao: string, use: 'departure' | 'arrival'): Runway {
  const ends = runwayEndsOf({ icao });
  const longestKm = Math.max(...ends.map(({ lengthKm }) => lengthKm));
  const mainEnds = ends.filter(({ lengthKm }) => lengthKm >= MAIN_RUNWAY_LENGTH_SHARE * longestKm);
  const offWindDeg = ({ headingDeg }: RunwayEnd) => Math.abs(wrapDeg(headingDeg - WIND_FROM_DEG));
  const bestDeg = Math.min(...mainEnds.map(offWindDeg));
  const end = mainEnds.filter((each) => offWindDeg(each) < bestDeg + 3).at(use === 'arrival' ? 0 : -1);
  if (!end) throw new Error(`No runway is known at ${icao}.`);
  return { ...end, airportIcao: icao };
}

export function largeAirportCodes(): string[] {
  return allAirports()
    .filter(
      (airport) =>
        airport.size === 'large' && airport.hasScheduledService && runwayEndsOf(airport).length > 0,
    )
    .map(({ icao }) => icao);
}
