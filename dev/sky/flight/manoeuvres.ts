import { bearingDeg, distanceKm, MINUTE_S, travel, wrapDeg } from '@oddtrack/shared';
import { between, type Random } from '../random';
import type { Route } from '../routes';
import type { Runway } from './airfields';
import { abeamDeg, descentKm } from './arrival';
import type { Path } from './path';
import { ORDINARY_DESCENT_FPM, Pilot } from './pilot';

const STACK_DISTANCE_KM = 15;
export const HOLD_LEG_KM = 7;
export const HOLDING_KT = 235;

/** Higher on a longer sector; odd thousands eastbound and even ones westbound. */
function cruiseFt({ fleet, from, to }: Route, random: Random): number {
  const { ceilingFt } = fleet.performance;
  const fieldFt = Math.max(from.elevationFt, to.elevationFt);
  if (ceilingFt < 10_000) return 100 * Math.round((ceilingFt + fieldFt) / 100);
  const bestFt = Math.min(ceilingFt, fieldFt + 6000 + 55 * distanceKm(from, to)) - between(random, 0, 2500);
  return 2000 * Math.floor(bestFt / 2000) + (bearingDeg(from, to) < 180 ? 1000 : 0);
}

/** Takes off and flies the departure, whose end lies a little off the direct line, as a real one's does. */
export function depart(route: Route, random: Random, clearedFt = cruiseFt(route, random)): Pilot {
  const { fleet, from, to } = route;
  const pilot = new Pilot(fleet.performance, from);
  pilot.clearedFt = clearedFt;
  pilot.takeOff();
  const exitKm = Math.min(distanceKm(from, to) / 3, between(random, 50, 110));
  const exit = travel(from, bearingDeg(from, to) + between(random, -22, 22), exitKm);
  if (exitKm > 25) pilot.flyTo(exit, to, distanceKm(exit, to));
  return pilot;
}

export function ordinaryFlight(route: Route, random: Random): Path {
  const pilot = depart(route, random);
  pilot.land(route.to);
  return pilot.path;
}

/** Heads for the runway until `isDone`, or until it is time to join the arrival. */
export function cruiseUntil(pilot: Pilot, runway: Runway, isDone: () => boolean): void {
  pilot.flyTo(runway, runway, 0, () => isDone() || distanceKm(pilot.state, runway) < 70);
}

export function cruiseFor(pilot: Pilot, runway: Runway, durationS: number): void {
  const endS = pilot.state.atS + durationS;
  cruiseUntil(pilot, runway, () => pilot.state.atS >= endS);
}

function levelOff(pilot: Pilot, runway: Runway): void {
  cruiseUntil(pilot, runway, () => Math.abs(pilot.state.altFt - pilot.clearedFt) < 50);
}

export function settleInCruise(route: Route, random: Random): Pilot {
  const pilot = depart(route, random);
  levelOff(pilot, route.to);
  cruiseFor(pilot, route.to, between(random, 7, 14) * MINUTE_S);
  return pilot;
}

/** Dives straight ahead, and answers with the moment at which `noteLossFt` had been lost. */
export function dive(pilot: Pilot, toFt: number, rateFpm: number, noteLossFt: number): number {
  const { state } = pilot;
  const noteAtFt = state.altFt - noteLossFt;
  let notedS = state.atS;
  pilot.clearedFt = toFt;
  pilot.maxDescentFpm = rateFpm;
  while (state.altFt > toFt + 50) {
    pilot.fly(state.trackDeg);
    if (state.altFt > noteAtFt) notedS = state.atS;
  }
  pilot.maxDescentFpm = ORDINARY_DESCENT_FPM;
  return notedS;
}

export function racetrackLap(pilot: Pilot, legKm: number, hand: 1 | -1 = 1): void {
  for (let half = 0; half < 2; half++) {
    pilot.turn(180 * hand);
    pilot.straight(legKm);
  }
}

/** Descends to a holding fix abeam the runway, on the side from which the flight arrives, and turns parallel. */
export function joinStack(pilot: Pilot, runway: Runway, heightFt: number): void {
  const fix = travel(runway, abeamDeg(runway, pilot.state), STACK_DISTANCE_KM);
  pilot.flyTo(fix, runway, descentKm(heightFt), () => distanceKm(pilot.state, fix) < 20);
  pilot.assignedKt = Math.min(HOLDING_KT, pilot.performance.cruiseKt);
  pilot.clearedFt = Math.min(pilot.clearedFt, 1000 * Math.round((runway.elevationFt + heightFt) / 1000));
  pilot.flyTo(fix, runway, descentKm(heightFt));
  pilot.turn(wrapDeg(2 * (runway.headingDeg - pilot.state.trackDeg)) / 2);
}

/** Climbs away along the runway's line and turns downwind for another approach. */
export function missedApproach(pilot: Pilot, runway: Runway): void {
  const { approachKt, finalKm } = pilot.performance;
  pilot.clearedFt = 500 * Math.ceil((runway.elevationFt + 800 + 110 * finalKm) / 500);
  pilot.assignedKt = approachKt * 1.4;
  pilot.straight(finalKm * 0.45);
  pilot.turn(-90);
  pilot.straight(finalKm * 0.2);
  pilot.assignedKt = null;
}
