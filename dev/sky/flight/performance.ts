export interface Performance {
  /** ADS-B emitter category. */
  emitter: string;
  approachKt: number;
  cruiseKt: number;
  /** The highest that it cruises on an ordinary day. */
  ceilingFt: number;
  /** Near the ground. It falls off with height. */
  climbFpm: number;
  /** How far out it joins the runway's line. */
  finalKm: number;
}

export const PERFORMANCE = {
  narrowbody: {
    emitter: 'A3',
    approachKt: 138,
    cruiseKt: 450,
    ceilingFt: 37_000,
    climbFpm: 2800,
    finalKm: 20,
  },
  widebody: { emitter: 'A5', approachKt: 150, cruiseKt: 490, ceilingFt: 39_000, climbFpm: 2500, finalKm: 22 },
  bizjet: { emitter: 'A2', approachKt: 122, cruiseKt: 465, ceilingFt: 43_000, climbFpm: 3400, finalKm: 18 },
  turboprop: {
    emitter: 'A2',
    approachKt: 112,
    cruiseKt: 285,
    ceilingFt: 23_000,
    climbFpm: 1700,
    finalKm: 15,
  },
  spyplane: { emitter: 'A2', approachKt: 95, cruiseKt: 360, ceilingFt: 45_000, climbFpm: 4200, finalKm: 15 },
  light: { emitter: 'A1', approachKt: 65, cruiseKt: 112, ceilingFt: 2_400, climbFpm: 700, finalKm: 5 },
  helicopter: { emitter: 'A7', approachKt: 50, cruiseKt: 125, ceilingFt: 1_700, climbFpm: 800, finalKm: 3 },
} satisfies Record<string, Performance>;
