import { distanceKm, MINUTE_S, THRESHOLDS, TICK_S } from '@oddtrack/shared';
import type { Runway } from '../flight/airfields';
import { cruiseFor, cruiseUntil, depart } from '../flight/manoeuvres';
import type { Pilot } from '../flight/pilot';
import { between, pick, type Random } from '../random';
import { sectorKm } from '../routes';
import { anywhere, eachOf, type Scenario } from './scenario';

const JET_STREAM_KT_PER_MINUTE = 8;
/** Eastbound from Newark, the way round with the wind is longer than the great circle over the pole. */
const BISCAY = { lat: 45, lon: -7 };

function rideJetStream(pilot: Pilot, toward: Runway, peakKt: number, random: Random): void {
  const { state } = pilot;
  while (state.gsKt < peakKt) {
    if (state.gsKt < THRESHOLDS.jet_stream.minSpeedKt) pilot.dueS = state.atS + 4 * TICK_S;
    pilot.assignedKt = state.gsKt + (JET_STREAM_KT_PER_MINUTE * TICK_S) / MINUTE_S;
    cruiseFor(pilot, toward, TICK_S);
  }
  pilot.cueS = pilot.dueS - 3 * MINUTE_S;
  cruiseFor(pilot, toward, between(random, 10, 25) * MINUTE_S);
  while (state.gsKt > 540) {
    pilot.assignedKt = state.gsKt - JET_STREAM_KT_PER_MINUTE;
    cruiseFor(pilot, toward, MINUTE_S);
  }
  pilot.assignedKt = null;
}

export const UNUSUAL_FLIGHTS = {
  low_cruise: {
    title: 'A jet cruising low',
    ruleIds: ['low_cruise'],
    cast: anywhere(['narrowbody', 'bizjet'], 700, 1200),
    fly(route, random) {
      const pilot = depart(route, random, pick(random, [14_000, 15_000, 17_000, 18_000, 19_000]));
      const isFarEnough = () => distanceKm(pilot.state, route.from) > THRESHOLDS.low_cruise.minSectorKm;
      cruiseUntil(pilot, route.to, isFarEnough);
      pilot.dueS = pilot.state.atS;
      pilot.land(route.to);
      return pilot;
    },
  },
  jet_stream: {
    title: 'Jet-stream speed, after a gap in coverage',
    ruleIds: ['jet_stream'],
    cast: eachOf(`ANA8 B77W RJTT KSFO, VIR26 B789 KJFK EGLL, FDX6 B77L KMEM LFPG, QFA64 A333 FAOR YPPH,
      BAW92 B77W CYYZ EGLL, UPS81 B748 RKSI PANC`),
    fly(route, random) {
      const pilot = depart(route, random);
      const cruiseToShare = (share: number) =>
        cruiseUntil(pilot, route.to, () => pilot.flownKm > share * sectorKm(route));
      cruiseToShare(0.25);
      pilot.state.reception = 'none';
      cruiseToShare(0.35);
      pilot.state.reception = 'adsb';
      cruiseToShare(0.4);
      rideJetStream(pilot, route.to, between(random, 665, 715), random);
      pilot.land(route.to);
      return pilot;
    },
  },
  longest_flight: {
    title: 'An 18-hour flight with a jet stream',
    ruleIds: ['jet_stream'],
    cast: eachOf('SIA21 A359 KEWR WSSS'),
    fly(route, random) {
      const pilot = depart(route, random, 33_000);
      const overBiscay = { ...route.to, ...BISCAY };
      cruiseFor(pilot, overBiscay, 120 * MINUTE_S);
      // Faster than any other, so that the day has one speed record for Highlights.
      rideJetStream(pilot, overBiscay, between(random, 718, 724), random);
      cruiseUntil(pilot, overBiscay, () => distanceKm(pilot.state, BISCAY) < 300);
      pilot.assignedKt = 490;
      // It climbs in steps as it burns fuel.
      while (pilot.clearedFt < 41_000) {
        pilot.clearedFt += 2000;
        cruiseFor(pilot, route.to, 170 * MINUTE_S);
      }
      pilot.assignedKt = null;
      pilot.land(route.to);
      return pilot;
    },
  },
  widebody_short_hop: {
    title: 'A wide-body on a short hop',
    ruleIds: ['widebody_short_hop'],
    cast: eachOf(`BAW9172 B77W EGLL EGFF, UAE2580 A388 OMDB OMAA, CLX9741 B748 ELLX EDDF, UAL2742 B789 KSFO KSMF,
      QFA6021 A333 YSSY YSCB, KLM9867 B789 EHAM EBBR, FDX9050 B763 KPHL KIAD, QTR8960 A359 OTHH OBBI`),
    fly(route, random) {
      const pilot = depart(route, random);
      pilot.land(route.to);
      pilot.dueS = pilot.state.atS;
      return pilot;
    },
  },
} satisfies Record<string, Scenario>;
