import {
  AIRCRAFT_CATEGORIES,
  eventIdOf,
  eventSchema,
  flightIdOf,
  once,
  RULE_IDS,
  travel,
  type FlightEvent,
  type RuleId,
} from '@oddtrack/shared';
import { allAirports } from '@oddtrack/shared/reference/airports';
import { sampleEvent } from '@oddtrack/shared/test-utils/samples';
import { randomLcg } from 'd3-random';

const FLIGHT_RULE_IDS = RULE_IDS.filter((ruleId) => ruleId !== 'airport_cluster');
/** Holds and go-arounds are most of the real world's events. */
const RULE_MIX = [
  ...FLIGHT_RULE_IDS,
  ...Array<RuleId>(10).fill('hold'),
  ...Array<RuleId>(8).fill('go_around'),
];

const templates = once(() => RULE_MIX.map((ruleId) => eventSchema.parse(sampleEvent(ruleId))));

interface WorldOptions {
  seed: number;
  count: number;
  fromS: number;
  toS: number;
  routineShare: number;
}

/** Confirmed events in no order, two to a flight at most, around real airports of which a few are far busier than the rest. */
export function randomEvents({ seed, count, fromS, toS, routineShare }: WorldOptions): FlightEvent[] {
  const random = randomLcg(seed);
  const below = (limit: number) => Math.floor(random() * limit);
  const pick = <T>(items: readonly T[], skew = 1) => items[Math.floor(random() ** skew * items.length)]!;
  const rounded = (angleDeg: number) => Math.round(angleDeg * 1e5) / 1e5;

  const events: FlightEvent[] = [];
  while (events.length < count) {
    const airport = pick(allAirports(), 6);
    // Whole minutes, so that many events share their second.
    const confirmedAt = fromS + 60 * below((toS - fromS) / 60);
    const icao24 = below(2 ** 24)
      .toString(16)
      .padStart(6, '0');
    const firstSeen = confirmedAt - 1_800 - below(7_200);
    const category = pick(AIRCRAFT_CATEGORIES, 2);

    for (let left = random() < 0.1 ? 2 : 1; left > 0; left--) {
      const template = pick(templates());
      const { lat, lon } = travel(airport, below(360), below(150));
      const id = flightIdOf(icao24, firstSeen);
      const aircraft = { ...template.flight!.aircraft, icao24, category };
      events.push({
        ...template,
        id: eventIdOf(id, template.ruleId, left),
        flight: { ...template.flight!, id, icao24, aircraft, firstSeen, lastSeen: confirmedAt },
        eventTime: confirmedAt - 120,
        windowStart: confirmedAt - 120 - below(900),
        windowEnd: confirmedAt,
        confirmedAt,
        lat: rounded(lat),
        lon: rounded(lon),
        airportIcao: airport.icao,
        countryCode: random() < 0.05 ? null : airport.countryCode,
        continent: airport.continent,
        routineReason: random() < routineShare ? 'light_aircraft' : null,
      });
    }
  }
  return events.slice(0, count);
}
