import { KM_PER_NM } from '../lib/geo';
import { once } from '../lib/once';
import { HOUR_S, MINUTE_S } from '../lib/time';
import type { Units } from '../models/settings';

export type Translate = (key: string | string[], values?: object) => string;

export const M_PER_FT = 0.3048;
const TENTHS_BELOW = 10;

const numberFormat = once(() => new Intl.NumberFormat('en-US'));

/** Adding zero turns a rounded -0 into 0. */
const whole = (value: number) => numberFormat().format(Math.round(value) + 0);
const tenths = (value: number) => numberFormat().format(Math.round(value * 10) / 10 + 0);
const length = (value: number) => (value < TENTHS_BELOW ? tenths(value) : whole(value));

/** Each takes the unit that facts are stored in, and words it in the user's. */
export function createQuantities(t: Translate, units: Units) {
  const say = (unit: string, figure: string | number): string => t(`unit.${unit}`, { figure });
  const inFeet = units.altitude === 'ft';
  const inKnots = units.speed === 'kt';

  function twoParts(total: number, largeUnit: string, smallUnit: string): string {
    const [large, small] = [Math.floor(total / 60), total % 60];
    if (large === 0) return say(smallUnit, small);
    return small === 0 ? say(largeUnit, large) : `${say(largeUnit, large)} ${say(smallUnit, small)}`;
  }
  const toSecond = (seconds: number) => twoParts(Math.round(seconds), 'min', 's');
  const toMinute = (seconds: number) => twoParts(Math.round(seconds / MINUTE_S), 'h', 'min');
  const altitude = (feet: number) => (inFeet ? say('ft', whole(feet)) : say('m', whole(feet * M_PER_FT)));
  const distance = (km: number) => say('km', length(km));

  return {
    number: whole,
    laps: (turnedDeg: number) => whole(turnedDeg / 360),
    altitude,
    /** "FL350", or metres for those who chose them. */
    level: (feet: number) =>
      inFeet
        ? say('flightLevel', String(Math.max(0, Math.round(feet / 100))).padStart(3, '0'))
        : altitude(feet),
    speed: (knots: number) => (inKnots ? say('kt', whole(knots)) : say('kmh', whole(knots * KM_PER_NM))),
    verticalRate: (fpm: number) =>
      inFeet ? say('fpm', whole(fpm)) : say('mps', tenths((fpm * M_PER_FT) / MINUTE_S)),
    /** The rules are stated in kilometres, so their distances are too. */
    distance,
    /** A radar range: nautical miles go with knots. */
    range: (km: number) => (inKnots ? say('nm', length(km / KM_PER_NM)) : distance(km)),
    duration: (seconds: number) => (seconds < MINUTE_S ? toSecond(seconds) : toMinute(seconds)),
    exactDuration: (seconds: number) => (seconds < HOUR_S ? toSecond(seconds) : toMinute(seconds)),
  };
}
export type Quantities = ReturnType<typeof createQuantities>;
