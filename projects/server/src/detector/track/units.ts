import { HOUR_S, KM_PER_NM, MINUTE_S } from '@oddtrack/shared';

export const kmFlown = (speedKt: number, durationS: number) => (speedKt * KM_PER_NM * durationS) / HOUR_S;
export const knotsOver = (lengthKm: number, durationS: number) =>
  (lengthKm * HOUR_S) / (KM_PER_NM * durationS);
export const feetClimbed = (rateFpm: number, durationS: number) => (rateFpm * durationS) / MINUTE_S;
export const fpmOver = (changeFt: number, durationS: number) => (changeFt * MINUTE_S) / durationS;
/** Altitudes are reported in steps and then interpolated, so finer figures would only look exact. */
export const floorToHundreds = (valueFt: number) => Math.floor(valueFt / 100) * 100;
export const toHundreds = (valueFt: number) => Math.round(valueFt / 100) * 100 + 0;
export const toTenths = (value: number) => Math.round(value * 10) / 10;

/** An aircraft that keeps a flight level reads a little above and below it, and is still at that level. */
export const HALF_FLIGHT_LEVEL_FT = 50;
