import { MINUTE_S, THRESHOLDS, TICK_S } from '@oddtrack/shared';
import { cruiseFor, dive, settleInCruise } from '../flight/manoeuvres';
import type { Pilot } from '../flight/pilot';
import { between, type Random } from '../random';
import { anywhere, eachOf, type Scenario } from './scenario';

function squawk(pilot: Pilot, code: string): void {
  pilot.state.emergencyCode = code;
  pilot.fly(pilot.state.trackDeg);
  pilot.cueS = pilot.state.atS;
  pilot.dueS = pilot.cueS + THRESHOLDS.squawk.minReports * TICK_S;
}

function squawkAndCarryOn(code: string): Scenario['fly'] {
  return (route, random) => {
    const pilot = settleInCruise(route, random);
    squawk(pilot, code);
    pilot.land(route.to);
    return pilot;
  };
}

function diveToBreathableAir(pilot: Pilot, random: Random): number {
  return dive(pilot, 10_000, between(random, 5600, 6600), THRESHOLDS.steep_descent.minLossFt);
}

export const EMERGENCIES = {
  squawk_7700: {
    title: 'Squawk 7700',
    ruleIds: ['squawk'],
    cast: anywhere(['narrowbody', 'widebody'], 800, 2000),
    fly: squawkAndCarryOn('7700'),
  },
  squawk_7600: {
    title: 'Squawk 7600',
    ruleIds: ['squawk'],
    cast: anywhere(['narrowbody', 'widebody', 'bizjet'], 2000, 4000),
    fly: squawkAndCarryOn('7600'),
  },
  squawk_7500: {
    title: 'Squawk 7500',
    ruleIds: ['squawk'],
    cast: anywhere(['bizjet'], 800, 2500),
    fly: squawkAndCarryOn('7500'),
  },
  steep_descent: {
    title: 'Steep descent',
    ruleIds: ['steep_descent'],
    cast: anywhere(['narrowbody'], 640, 900),
    fly(route, random) {
      const pilot = settleInCruise(route, random);
      pilot.cueS = pilot.state.atS - 3 * TICK_S;
      pilot.dueS = diveToBreathableAir(pilot, random);
      pilot.land(route.to);
      return pilot;
    },
  },
  emergency_return: {
    title: '7700, turn-back, steep descent and return',
    ruleIds: ['squawk', 'turn_back', 'steep_descent', 'return_to_origin'],
    cast: eachOf(`QFA41 A333 YSSY WIII, AFR22 A359 LFPG KJFK, DAL2871 A321 KATL KLAS,
      THY1983 A321 LTFM EGLL, ETH60 B789 HAAB FAOR, LAN80 B789 SCEL NZAA`),
    fly(route, random) {
      const pilot = settleInCruise(route, random);
      pilot.state.emergencyCode = '7700';
      cruiseFor(pilot, route.to, MINUTE_S);
      cruiseFor(pilot, route.from, 4 * MINUTE_S);
      diveToBreathableAir(pilot, random);
      pilot.land(route.from);
      pilot.dueS = pilot.state.atS;
      return pilot;
    },
  },
} satisfies Record<string, Scenario>;
