import {
  bearingDeg,
  distanceKm,
  HOUR_S,
  KM_PER_NM,
  RAD_PER_DEG,
  travel,
  type LatLon,
} from '@oddtrack/shared';
import { Aeroplane, ALTITUDE_LAG_S } from './aeroplane';
import type { Runway } from './airfields';
import { circuitFixes, glidePathFt } from './arrival';

export const ORDINARY_DESCENT_FPM = 2300;
const WEST_WIND_KT_PER_FT = 45 / 35_000;
const LINE_UP_S = 30;
const ROLL_OUT_S = 130;
const TAXI_KT = 10;

/** Flies one aircraft by the book. A scenario changes its clearances, or takes over for a manoeuvre. */
export class Pilot extends Aeroplane {
  clearedFt = 0;
  maxDescentFpm = ORDINARY_DESCENT_FPM;
  /** A ground speed to keep in place of the usual one for the height. */
  assignedKt: number | null = null;
  /** The last moment at which a receiver can first hear the flight, if its rule is still to be met. */
  cueS = 0;
  /** About when its rule is met. */
  dueS = 0;

  takeOff(): void {
    const { state, performance } = this;
    const fieldFt = state.altFt;
    while (state.atS < LINE_UP_S) this.roll(TAXI_KT);
    while (state.gsKt < performance.approachKt) this.roll(performance.approachKt + 10);
    state.onGround = false;
    const turnAtFt = Math.min(fieldFt + 2000, this.clearedFt - 600);
    while (state.altFt < turnAtFt) this.fly(state.trackDeg, this.clearedFt, performance.approachKt + 25);
  }

  /** One step in the air. Answers with the degrees turned to the right. */
  fly(trackDeg: number, altFt = this.clearedFt, maxKt = Infinity): number {
    const gsKt = Math.min(maxKt, this.assignedKt ?? this.usualKt());
    return this.step({ trackDeg, altFt, gsKt, maxDescentFpm: this.maxDescentFpm });
  }

  /** Positive is to the right. */
  turn(turnDeg: number): void {
    for (let leftDeg = turnDeg; Math.abs(leftDeg) > 0.01;) {
      leftDeg -= this.fly(this.state.trackDeg + Math.sign(leftDeg) * Math.min(90, Math.abs(leftDeg)));
    }
  }

  straight(lengthKm: number): void {
    const endKm = this.flownKm + lengthKm;
    while (this.flownKm < endKm) this.fly(this.state.trackDeg);
  }

  /** Flies to `fix`, descending as a runway that lies `beyondKm` further on demands. */
  flyTo(fix: LatLon, runway: Runway, beyondKm: number, isDone?: () => boolean): void {
    const { state } = this;
    // The turn at a fix begins ahead of it, by about the turn's radius.
    for (let fixKm; (fixKm = distanceKm(state, fix)) > 1 + (state.gsKt / 135) ** 2 && !isDone?.();) {
      this.flyInbound(bearingDeg(state, fix), runway, fixKm + beyondKm);
    }
  }

  /** Joins the circuit, and follows the runway's line and a 3° slope down to `heightFt`. */
  approach(runway: Runway, heightFt: number): void {
    const { state } = this;
    for (const fix of circuitFixes(state, runway, this.performance.finalKm)) {
      this.flyTo(fix, runway, fix.toGoKm);
    }
    while (state.altFt > runway.elevationFt + heightFt) {
      const offLine = (bearingDeg(state, runway) - runway.headingDeg) * RAD_PER_DEG;
      const toGoKm = distanceKm(state, runway) * Math.cos(offLine);
      const aim = travel(runway, runway.headingDeg, state.gsKt / 90 - toGoKm);
      this.flyInbound(bearingDeg(state, aim), runway, toGoKm);
    }
  }

  land(runway: Runway): void {
    const { state } = this;
    this.approach(runway, 30);
    Object.assign(state, { onGround: true, altFt: runway.elevationFt, vsFpm: 0 });
    const endS = state.atS + ROLL_OUT_S;
    while (state.atS < endS) this.roll(TAXI_KT);
  }

  private flyInbound(trackDeg: number, runway: Runway, toGoKm: number): void {
    const leadKm = (this.state.gsKt * KM_PER_NM * ALTITUDE_LAG_S) / HOUR_S;
    const altFt = Math.min(this.clearedFt, runway.elevationFt + glidePathFt(toGoKm - leadKm));
    // A descent, once begun, is not taken back.
    if (altFt < this.state.altFt) this.clearedFt = altFt;
    this.fly(trackDeg, altFt, this.performance.approachKt + 2.5 * Math.max(0, toGoKm - 7));
  }

  private roll(gsKt: number): void {
    this.step({ trackDeg: this.state.trackDeg, altFt: this.state.altFt, gsKt, maxDescentFpm: 0 });
  }

  private usualKt(): number {
    const { altFt, trackDeg } = this.state;
    const indicatedKt = altFt < 10_500 ? 245 : 290;
    const trueKt = Math.min(this.performance.cruiseKt, indicatedKt * (1 + altFt / 53_000));
    return trueKt + altFt * WEST_WIND_KT_PER_FT * Math.sin(trackDeg * RAD_PER_DEG);
  }
}
