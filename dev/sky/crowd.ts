import type { ReportBatch } from '@oddtrack/server/detector/report';
import { MINUTE_S } from '@oddtrack/shared';
import { airframeOf } from './airframes';
import { FLEETS } from './fleets';
import { largeAirportCodes, runwayInUse } from './flight/airfields';
import { ordinaryFlight } from './flight/manoeuvres';
import { durationS, fixAt, type Path } from './flight/path';
import { inTurn, pick, seededRandom, type Random } from './random';
import { snapshotOf } from './readsb';
import { returnLegOf, sectorKm, type Route } from './routes';
import { reportOf } from './sortie';

const MAX_ROUTES = 600;
const TURNAROUND_S = 15 * MINUTE_S;
const MAX_FIX_AGE_S = 3;
/** The civil part of the United States block, which has room for 900,000 aircraft. */
const FIRST_ADDRESS = 0xa00001;

const AIRLINERS = FLEETS.filter(({ build, isMilitary }) => build === 'narrowbody' && !isMilitary);

function randomRoute(random: Random, airports: string[]): Route {
  for (;;) {
    const from = runwayInUse(pick(random, airports), 'departure');
    const to = runwayInUse(pick(random, airports), 'arrival');
    const route = { fleet: pick(random, AIRLINERS), flightNumber: null, from, to };
    if (sectorKm(route) > 500 && sectorKm(route) < 2500) return route;
  }
}

/** Out and back as one path, which ends where it began. Between the legs it taxis to the next runway. */
function roundTrip(route: Route, random: Random) {
  const delayed = (path: Path, byS: number) => path.map((fix) => ({ ...fix, atS: fix.atS + byS }));
  const out = ordinaryFlight(route, random);
  const back = delayed(ordinaryFlight(returnLegOf(route), random), durationS(out) + TURNAROUND_S);
  const path = [...out, ...back, ...delayed(out.slice(0, 1), durationS(back) + TURNAROUND_S)];
  return { fleet: route.fleet, path, turnsRoundAtS: durationS(out) + TURNAROUND_S / 2 };
}

/** For benchmarks: any number of airliners that shuttle between large airports for ever, and meet no rule. */
export function createCrowd({ aircraft, seed = 1 }: { aircraft: number; seed?: number }) {
  const random = seededRandom(seed);
  const airports = largeAirportCodes();
  const trips = Array.from({ length: Math.min(aircraft, MAX_ROUTES) }, () =>
    roundTrip(randomRoute(random, airports), random),
  );
  const members = Array.from({ length: aircraft }, (_, index) => {
    const { fleet, path, turnsRoundAtS } = inTurn(trips, index);
    const callsignOf = (leg: number) =>
      fleet.operator + (36 ** 3 + 2 * index + leg).toString(36).toUpperCase();
    return {
      airframe: { ...airframeOf(fleet, index), icao24: (FIRST_ADDRESS + index).toString(16) },
      outCallsign: callsignOf(0),
      backCallsign: callsignOf(1),
      path,
      turnsRoundAtS,
      phaseS: random() * durationS(path),
    };
  });

  function batchAt(nowS: number): ReportBatch {
    const reports = members.map(({ airframe, outCallsign, backCallsign, path, turnsRoundAtS, phaseS }) => {
      const fixedS = nowS - MAX_FIX_AGE_S * Math.sin(nowS + phaseS) ** 2;
      const atS = (fixedS + phaseS) % durationS(path);
      const callsign = atS < turnsRoundAtS ? outCallsign : backCallsign;
      return reportOf({ airframe, callsign, startS: fixedS - atS }, fixAt(path, atS));
    });
    return { nowS, reports };
  }

  return { batchAt, snapshotAt: (nowS: number) => snapshotOf(batchAt(nowS)) };
}
