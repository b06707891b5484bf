import { distanceKm, MINUTE_S, THRESHOLDS } from '@oddtrack/shared';
import {
  cruiseUntil,
  depart,
  HOLD_LEG_KM,
  HOLDING_KT,
  joinStack,
  missedApproach,
  racetrackLap,
} from '../flight/manoeuvres';
import { HEATHROW_ARRIVALS } from '../network';
import { between, inTurn, type Random } from '../random';
import { parseRoutes, type Route } from '../routes';
import { anywhere, eachOf, type Scenario } from './scenario';

const CLUSTERS = [
  'DAL2140 A321 KMCO KATL, SWA1877 B738 KBNA KATL, DAL1562 A321 KRDU KATL',
  'EIN2605 A320 EHAM EIDW, RYR1557 B738 EGSS EIDW, KLM1139 E190 EHAM EIDW',
  'IBE3105 A21N LPPT LEMD, RYR5995 B738 LEPA LEMD, IBE1412 A21N LEBL LEMD',
].map(parseRoutes);

const anyArrival = anywhere(['narrowbody', 'widebody', 'turboprop'], 300, 1400);

function goAround(times: number): Scenario['fly'] {
  return (route, random) => {
    const pilot = depart(route, random);
    for (let attempt = 0; attempt < times; attempt++) {
      pilot.approach(route.to, between(random, 250, 650));
      if (attempt === 0) pilot.cueS = pilot.state.atS - 2.5 * MINUTE_S;
      pilot.dueS = pilot.state.atS + MINUTE_S;
      missedApproach(pilot, route.to);
    }
    pilot.land(route.to);
    return pilot;
  };
}

function hold(route: Route, random: Random, place: number) {
  const pilot = depart(route, random);
  joinStack(pilot, route.to, 7000 + 1000 * place);
  pilot.cueS = pilot.state.atS - MINUTE_S / 2;
  const laps = Math.floor(between(random, 3, 7));
  for (let lap = 1; lap <= laps; lap++) {
    if (lap === laps) pilot.clearedFt -= 1000 * place;
    racetrackLap(pilot, HOLD_LEG_KM);
    if (lap === THRESHOLDS.hold.minTurns) pilot.dueS = pilot.state.atS;
  }
  pilot.assignedKt = null;
  pilot.land(route.to);
  return pilot;
}

export const AIRPORT_EVENTS = {
  go_around: { title: 'Go-around', ruleIds: ['go_around'], cast: anyArrival, fly: goAround(1) },
  repeated_approaches: {
    title: 'Two go-arounds',
    ruleIds: ['go_around', 'repeated_approaches'],
    cast: anyArrival,
    fly: goAround(2),
  },
  circuit_training: {
    title: 'Circuit training (routine)',
    ruleIds: ['go_around', 'repeated_approaches'],
    cast: eachOf('N C172 KSFB KDAB, G P28A EGTK EGBJ, N C172 KDVT KIWA'),
    fly: goAround(3),
  },
  hold: { title: 'Hold', ruleIds: ['hold'], cast: anyArrival, fly: hold },
  heathrow_hold: {
    title: 'Hold at Heathrow',
    ruleIds: ['hold'],
    cast: (showing) => [inTurn(HEATHROW_ARRIVALS, showing)],
    fly: hold,
  },
  heathrow_cluster: {
    title: 'Five aircraft holding at Heathrow',
    ruleIds: ['hold', 'airport_cluster'],
    cast: (showing) => [0, 1, 2, 3, 4].map((place) => inTurn(HEATHROW_ARRIVALS, 5 * showing + place)),
    fly(route, random, place) {
      const pilot = hold(route, random, place);
      // First heard in the hold, a flight has no known route, so the cluster has to wait for the landings.
      if (place > 0) pilot.dueS = pilot.state.atS;
      return pilot;
    },
  },
  airport_cluster: {
    title: 'Three aircraft holding at one airport',
    ruleIds: ['hold', 'airport_cluster'],
    cast: (showing) => inTurn(CLUSTERS, showing),
    fly: hold,
  },
  partial_hold: {
    title: 'Part of a hold (provisional, never confirmed)',
    ruleIds: [],
    cast: anywhere(['narrowbody'], 600, 900),
    fly(route, random) {
      const pilot = depart(route, random);
      // Far enough out to be still airborne when the provisional event is withdrawn.
      const isWithin = (rangeKm: number) => () => distanceKm(pilot.state, route.to) < rangeKm;
      cruiseUntil(pilot, route.to, isWithin(320));
      pilot.clearedFt = 22_000;
      cruiseUntil(pilot, route.to, isWithin(205));
      pilot.assignedKt = HOLDING_KT;
      cruiseUntil(pilot, route.to, isWithin(175));
      pilot.cueS = pilot.state.atS - MINUTE_S / 2;
      racetrackLap(pilot, HOLD_LEG_KM / 2);
      pilot.turn(100);
      pilot.dueS = pilot.state.atS;
      pilot.turn(-100);
      pilot.assignedKt = null;
      pilot.land(route.to);
      return pilot;
    },
  },
} satisfies Record<string, Scenario>;
