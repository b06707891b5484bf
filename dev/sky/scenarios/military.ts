import { HOUR_S, MINUTE_S, THRESHOLDS, TICK_S } from '@oddtrack/shared';
import { cruiseUntil, depart, racetrackLap } from '../flight/manoeuvres';
import { between, inTurn } from '../random';
import { parseRoute } from '../routes';
import { eachOf, type Scenario } from './scenario';

const STATIONS = [
  { route: parseRoute('QID24 K35R EGUN EGUN'), lat: 54.6, lon: 2.4 },
  { route: parseRoute('HOMER31 R135 RODN RODN'), lat: 29.2, lon: 126 },
  { route: parseRoute('VVRC45 P8 LICZ LICZ'), lat: 35.6, lon: 18.2 },
  { route: parseRoute('QID88 K35R KIAB KIAB'), lat: 39.4, lon: -100.6 },
  { route: parseRoute('ASY372 P8 YPED YPED'), lat: -36.4, lon: 135.2 },
];

export const MILITARY_ACTIVITY = {
  on_station: {
    title: 'A tanker or patrol aircraft on station',
    ruleIds: ['on_station'],
    cast: (showing) => [inTurn(STATIONS, showing).route],
    fly(route, random) {
      const { lat, lon } = STATIONS.find((station) => station.route === route)!;
      const station = { ...route.to, lat, lon };
      const pilot = depart({ ...route, to: station }, random, 1000 * Math.round(between(random, 26, 29)));
      pilot.flyTo(station, route.to, Infinity);
      pilot.cueS = pilot.state.atS - MINUTE_S;
      pilot.dueS = pilot.state.atS + THRESHOLDS.on_station.minDurationS;
      const leaveAtS = pilot.state.atS + between(random, 2.5, 3) * HOUR_S;
      const legKm = between(random, 38, 50);
      pilot.assignedKt = 380;
      while (pilot.state.atS < leaveAtS) racetrackLap(pilot, legKm, -1);
      pilot.assignedKt = null;
      pilot.land(route.to);
      return pilot;
    },
  },
  high_flyer: {
    title: 'A very high flyer, tracked by MLAT',
    ruleIds: ['high_flyer'],
    cast: eachOf(`DRAGON86 U2 KBAB KWRB, FORTE10 Q4 LICZ LCRA, DRAGON21 U2 RKSO RODN, FORTE12 Q4 KRDR KEDW`),
    fly(route, random) {
      const pilot = depart(route, random, 1000 * Math.round(between(random, 53, 60)));
      pilot.state.reception = 'mlat';
      cruiseUntil(pilot, route.to, () => pilot.state.altFt > THRESHOLDS.high_flyer.minAltFt);
      pilot.cueS = pilot.state.atS - TICK_S;
      pilot.dueS = pilot.state.atS + 4 * TICK_S;
      cruiseUntil(pilot, route.to, () => pilot.state.altFt < 30_000);
      pilot.state.reception = 'adsb';
      pilot.land(route.to);
      return pilot;
    },
  },
  rare_type: {
    title: 'A rarely seen type',
    ruleIds: ['rare_type'],
    cast: eachOf(`ADB3417 A124 EDDP LEZG, BGA121 A3ST LFBO EDHI, GTI4512 BLCF KCHS KIAB, CUB470 IL96 MUHA SVMI,
      CVK7043 AN12 LKMT EGNX`),
    fly(route, random) {
      const pilot = depart(route, random);
      pilot.dueS = 2 * MINUTE_S;
      pilot.land(route.to);
      return pilot;
    },
  },
} satisfies Record<string, Scenario>;
