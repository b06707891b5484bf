import { HOUR_S, KM_PER_NM, MINUTE_S, travel, wrapDeg } from '@oddtrack/shared';
import type { Runway } from './airfields';
import type { Fix, Path } from './path';
import type { Performance } from './performance';

const STEP_S = 5;
const RATE_ONE_DEG_PER_S = 3;
/** Divided by the speed in knots, this is the rate of turn at 25° of bank. */
const BANK_LIMIT = 509;
const AIRBORNE_KT_PER_S = 1;
const ROLLING_KT_PER_S = 4;
const FPM_PER_S = 250;
/** An altitude error is closed with this time constant, which rounds off each level-off. */
export const ALTITUDE_LAG_S = 15;

export interface Command {
  trackDeg: number;
  gsKt: number;
  altFt: number;
  maxDescentFpm: number;
}

const clamp = (value: number, least: number, most: number) => Math.min(most, Math.max(least, value));
const limit = (value: number, size: number) => clamp(value, -size, size);

/** A point mass that follows commands within an aircraft's limits, and records where it went. */
export class Aeroplane {
  readonly state: Fix;
  readonly path: Path;
  flownKm = 0;

  constructor(
    readonly performance: Performance,
    { lat, lon, elevationFt, headingDeg }: Runway,
  ) {
    this.state = {
      atS: 0,
      lat,
      lon,
      altFt: elevationFt,
      onGround: true,
      gsKt: 0,
      trackDeg: headingDeg,
      vsFpm: 0,
      emergencyCode: null,
      reception: 'adsb',
    };
    this.path = [{ ...this.state }];
  }

  /** Moves on by one step, and answers with the degrees turned to the right. */
  step({ trackDeg, gsKt, altFt, maxDescentFpm }: Command): number {
    const { state } = this;
    const maxTurnDeg = STEP_S * Math.min(RATE_ONE_DEG_PER_S, BANK_LIMIT / state.gsKt);
    const turnDeg = limit(wrapDeg(trackDeg - state.trackDeg), maxTurnDeg);
    const gainKt = limit(gsKt - state.gsKt, STEP_S * (state.onGround ? ROLLING_KT_PER_S : AIRBORNE_KT_PER_S));
    const maxClimbFpm = this.performance.climbFpm * Math.max(0.3, 1 - state.altFt / 55_000);
    const wantedFpm = clamp(((altFt - state.altFt) / ALTITUDE_LAG_S) * MINUTE_S, -maxDescentFpm, maxClimbFpm);
    const gainFpm = limit(wantedFpm - state.vsFpm, STEP_S * FPM_PER_S);

    const stepKm = ((state.gsKt + gainKt / 2) * KM_PER_NM * STEP_S) / HOUR_S;
    ({ lat: state.lat, lon: state.lon } = travel(state, state.trackDeg + turnDeg / 2, stepKm));
    state.altFt += ((state.vsFpm + gainFpm / 2) * STEP_S) / MINUTE_S;
    state.trackDeg = (state.trackDeg + turnDeg + 360) % 360;
    state.gsKt += gainKt;
    state.vsFpm += gainFpm;
    state.atS += STEP_S;
    this.flownKm += stepKm;

    const isManoeuvring = Math.abs(turnDeg) > 1 || Math.abs(gainFpm) > 200 || state.onGround;
    this.recordEvery(isManoeuvring ? 10 : Math.abs(state.vsFpm) > 300 ? 25 : 50);
    return turnDeg;
  }

  private recordEvery(intervalS: number): void {
    const { state, path } = this;
    const last = path.at(-1)!;
    const hasSwitched =
      last.onGround !== state.onGround ||
      last.emergencyCode !== state.emergencyCode ||
      last.reception !== state.reception;
    if (hasSwitched || state.atS - last.atS >= intervalS) path.push({ ...state });
  }
}
