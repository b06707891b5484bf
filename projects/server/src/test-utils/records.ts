import { eventIdOf, flightIdOf } from '@oddtrack/shared';
import { SAMPLE_TIME, sampleEvent, sampleFlight } from '@oddtrack/shared/test-utils/samples';

/** On the hour. */
export const NOW = SAMPLE_TIME;

export const idsOf = (records) => records.map(({ id }) => id);

let aircraftCount = 0;

/** An hour's landed leg of an aircraft that no other has. */
export function newFlight(lastSeen, { category = 'airliner', ...overrides } = {}) {
  const { icao24 = (0x400000 + ++aircraftCount).toString(16), firstSeen = lastSeen - 3_600 } = overrides;
  const aircraft = { ...sampleFlight().aircraft, icao24, category };
  return sampleFlight({
    id: flightIdOf(icao24, firstSeen),
    icao24,
    aircraft,
    firstSeen,
    lastSeen,
    ...overrides,
  });
}

/** An event near Heathrow whose five minutes end at `time`, on a flight of its own unless one is given. */
export function newEvent(
  ruleId,
  time,
  { flight = newFlight(time), occurrence = 0, state = 'confirmed', ...overrides } = {},
) {
  return sampleEvent(ruleId, {
    id: eventIdOf(flight?.id ?? `EGLL-${time - 300}`, ruleId, occurrence),
    flight,
    state,
    eventTime: time - 60,
    windowStart: time - 300,
    windowEnd: time,
    confirmedAt: state === 'confirmed' ? time : null,
    ...overrides,
  });
}

export function newCluster(time, members, overrides = {}) {
  const facts = { aircraftCount: members.length, eventIds: idsOf(members) };
  return newEvent('airport_cluster', time, { flight: null, facts, ...overrides });
}
