import { HOUR_S } from '@oddtrack/shared';
import type { Fleet } from './fleets';

const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';
const SYMBOLS: Record<string, string> = { '?': LETTERS, '#': '123456789' };
/** Shares no factor with any fleet's size, so that stepping by it visits every airframe. */
const FLEET_STRIDE = 131;
/** Long enough to have been flown to wherever its next flight begins. */
const REST_S = 6 * HOUR_S;

export interface Airframe {
  fleet: Fleet;
  icao24: string;
  registration: string;
  squawk: string;
}

/** The FAA numbers its registry in dictionary order. This covers N, three digits and two letters. */
function addressOfNNumber(registration: string): number {
  const digit = (index: number) => Number(registration[index]);
  const letter = (index: number) => LETTERS.indexOf(registration[index]!);
  const digits = (digit(1) - 1) * 101_711 + (601 + digit(2) * 10_111) + (601 + digit(3) * 951);
  return 0xa00001 + digits + letter(4) * 25 + letter(5) + 2;
}

export function airframeOf(fleet: Fleet, serial: number): Airframe {
  let fleetSize = 1;
  const registration = fleet.registrationPattern.replace(/[?#]/g, (mark) => {
    const symbols = SYMBOLS[mark]!;
    const symbol = symbols[Math.floor(serial / fleetSize) % symbols.length]!;
    fleetSize *= symbols.length;
    return symbol;
  });
  const address =
    fleet.firstAddress === null ? addressOfNNumber(registration) : fleet.firstAddress + (serial % fleetSize);
  // From 2000 to 6777, clear of the emergency codes.
  const squawk = (0o2000 + ((address * FLEET_STRIDE) % 0o5000)).toString(8);
  return { fleet, icao24: address.toString(16).padStart(6, '0'), registration, squawk };
}

/** Hands out airframes so that none flies two flights at once. */
export class Hangar {
  private readonly booked = new Map<string, { airframe: Airframe; untilS: number }>();
  private serial = 0;

  book(fleet: Fleet, fromS: number, untilS: number): Airframe {
    const tried = new Set<string>();
    for (;;) {
      const airframe = airframeOf(fleet, (this.serial += FLEET_STRIDE));
      if (tried.has(airframe.icao24)) throw new Error(`Every ${fleet.operator} ${fleet.typeCode} is flying.`);
      tried.add(airframe.icao24);
      if ((this.booked.get(airframe.icao24)?.untilS ?? -Infinity) + REST_S > fromS) continue;
      this.booked.set(airframe.icao24, { airframe, untilS });
      return airframe;
    }
  }

  find(icao24: string): Airframe | undefined {
    return this.booked.get(icao24)?.airframe;
  }
}
