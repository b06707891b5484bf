import { bearingDeg, distanceKm, TICK_S, travel, wrapDeg, type LatLon } from '@oddtrack/shared';
import { runwayEndsOf } from '@oddtrack/shared/reference/runways';
import type { Report } from '../report';
import { offsetFrom } from '../track/airfields';
import { kmFlown } from '../track/units';

/** Noon, UTC. */
export const START_S = 1_800_014_400;
/** Far from any airport. */
export const MID_ATLANTIC = { lat: 45, lon: -35 };

const GLIDE_FT_PER_KM = 172;

/** Report fields hold from then on. `t`, the position, `altFt`, `gsKt` and `trackDeg` are where the flight starts. */
export type Setup = Partial<Report>;

interface Manoeuvre {
  toFt?: number;
  toKt?: number;
  turnDeg?: number;
  /** Laid over each report of this stretch. */
  says?: Partial<Report>;
  unheard?: boolean;
}

const towards = (value: number, goal: number, step: number) =>
  value + Math.max(-step, Math.min(step, goal - value));
const longestRunwayOf = (icao: string) =>
  runwayEndsOf({ icao }).toSorted((a, b) => b.lengthKm - a.lengthKm)[0];

/** Flies a made-up airliner second by second, and reports every tick. */
export class Pilot {
  readonly reports: Report[] = [];
  readonly now: Report & LatLon & { altFt: number; gsKt: number; trackDeg: number };

  constructor(setup: Setup = {}) {
    this.now = {
      icao24: '400abc',
      t: START_S,
      heardAt: 0,
      ...MID_ATLANTIC,
      altFt: 35_000,
      altIsGeometric: false,
      onGround: false,
      gsKt: 450,
      trackDeg: 90,
      vsFpm: 0,
      qnhHpa: null,
      squawk: '2000',
      callsign: 'BAW123',
      emitter: null,
      positionSource: 'adsb',
      gpsLost: false,
      registration: null,
      typeCode: 'A320',
      flaggedMilitary: false,
      sourceId: 'test',
      ...setup,
    };
    this.report({});
  }

  set(change: Setup) {
    Object.assign(this.now, change);
    return this;
  }

  fly(durationS: number, manoeuvre: Manoeuvre = {}) {
    const { altFt, gsKt, trackDeg } = this.now;
    const { toFt = altFt, toKt = gsKt, turnDeg = 0 } = manoeuvre;
    for (let second = 1; second <= durationS; second++) {
      const share = second / durationS;
      this.advance(
        altFt + (toFt - altFt) * share,
        gsKt + (toKt - gsKt) * share,
        trackDeg + turnDeg * share,
        manoeuvre,
      );
    }
    return this;
  }

  /** Each half is a half turn and a straight leg. */
  racetrack(halves: number, legS = 60, manoeuvre: Manoeuvre = {}) {
    for (let half = 0; half < halves; half++)
      this.fly(60, { turnDeg: 180, ...manoeuvre }).fly(legS, { ...manoeuvre, turnDeg: 0 });
    return this;
  }

  /** Flies to the longest runway's centre line and down its glide path, until `heightFt` above it. */
  approach(icao: string, heightFt: number, cruiseFt = this.now.altFt) {
    const runway = longestRunwayOf(icao);
    const outKm = () => -offsetFrom(runway, runway.headingDeg, this.now).alongKm;
    const onLine = (km: number) => travel(runway, runway.headingDeg, -km);
    const glideFt = (km: number) => runway.elevationFt + GLIDE_FT_PER_KM * km;
    const gate = onLine(30);
    for (let km; (km = distanceKm(this.now, gate)) > 8;) {
      this.steer(gate, Math.max(glideFt(20), Math.min(cruiseFt, glideFt(0.7 * km))), km > 60 ? 400 : 220);
    }
    while (outKm() > heightFt / GLIDE_FT_PER_KM)
      this.steer(onLine(outKm() - 3), glideFt(Math.min(20, outKm())), 140);
    return this;
  }

  landAt(icao: string, cruiseFt?: number) {
    return this.approach(icao, 0, cruiseFt).set({ onGround: true }).fly(40, { toKt: 15 }).fly(30);
  }

  private steer(aim: LatLon, goalFt: number, goalKt: number) {
    const { altFt, gsKt, trackDeg } = this.now;
    const turnDeg = towards(0, wrapDeg(bearingDeg(this.now, aim) - trackDeg), 3);
    this.advance(towards(altFt, goalFt, 40), towards(gsKt, goalKt, 2), trackDeg + turnDeg, {});
  }

  private advance(altFt: number, gsKt: number, trackDeg: number, { says = {}, unheard }: Manoeuvre) {
    const { now } = this;
    const vsFpm = Math.round((altFt - now.altFt) * 60);
    this.set({
      ...travel(now, trackDeg, kmFlown(gsKt, 1)),
      t: now.t + 1,
      altFt,
      gsKt,
      vsFpm,
      trackDeg: wrapDeg(trackDeg - 180) + 180,
    });
    if (!unheard && now.t % TICK_S === 0) this.report(says);
  }

  private report(says: Partial<Report>) {
    const { now } = this;
    this.reports.push({
      ...now,
      heardAt: now.t,
      altFt: now.onGround ? null : Math.round(now.altFt),
      ...says,
    });
  }
}

export const cruising = (setup?: Setup) => new Pilot(setup);

/** Rolls down the longest runway, lifts off 60 s after the start, and climbs to 3,000 ft above it. */
export function departing(icao: string, setup: Setup = {}) {
  const { lat, lon, headingDeg, elevationFt } = longestRunwayOf(icao);
  return new Pilot({ lat, lon, altFt: elevationFt, trackDeg: headingDeg, gsKt: 5, onGround: true, ...setup })
    .fly(20)
    .fly(40, { toKt: 150 })
    .set({ onGround: false })
    .fly(90, { toFt: elevationFt + 3_000, toKt: 190 });
}

/** Starts on the centre line at 140 kt, `outKm` before the threshold and `heightFt` above it. */
export function onFinal(icao: string, outKm: number, heightFt: number, setup: Setup = {}) {
  const runway = longestRunwayOf(icao);
  const start = travel(runway, runway.headingDeg, -outKm);
  return new Pilot({
    ...start,
    altFt: runway.elevationFt + heightFt,
    trackDeg: bearingDeg(start, runway),
    gsKt: 140,
    ...setup,
  });
}

/** Comes down the glide path to `heightFt` above the runway. */
export function descendingTo(icao: string, heightFt: number, setup: Setup = {}) {
  const pilot = onFinal(icao, (heightFt + 1_500) / GLIDE_FT_PER_KM, heightFt + 1_500, setup);
  return pilot.fly(120, { toFt: pilot.now.altFt - 1_500 });
}

export function goingAround(icao: string, setup: Setup = {}, heightFt = 400, climbFt = 2_400) {
  const pilot = descendingTo(icao, heightFt, setup);
  return pilot.fly(60, { toFt: pilot.now.altFt + climbFt }).fly(60);
}
