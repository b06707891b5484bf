import { HOUR_S, MINUTE_S } from '@oddtrack/shared';
import { expect, test } from 'vitest';
import { SCENARIO_NAMES, SCENARIOS } from '.';
import { Sky } from '../sky';
import { START_S, watch } from '../test-utils/watch';

const sky = new Sky({ startS: START_S, seed: 2, withScenarios: false });
const watcher = watch(sky, sky.history());
const showings = Object.fromEntries(SCENARIO_NAMES.map((name) => [name, sky.inject(name, START_S)]));
watcher.runUntil(START_S + 2 * HOUR_S);

function isPartOf(name, { flight, airportIcao }) {
  if (!flight) return name === (airportIcao === 'EGLL' ? 'heathrow_cluster' : 'airport_cluster');
  return showings[name].sorties.some(({ airframe }) => airframe.icao24 === flight.icao24);
}
const eventsOf = (name) => watcher.events().filter((event) => isPartOf(name, event));

test.each(SCENARIO_NAMES)('%s, once injected, meets its rules and no other, about when it says', (name) => {
  const confirmed = eventsOf(name).filter(
    ({ state, routineReason }) => state === 'confirmed' && routineReason !== 'military_activity',
  );
  expect(new Set(confirmed.map(({ ruleId }) => ruleId))).toEqual(new Set(SCENARIOS[name].ruleIds));
  for (const { routineReason, confirmedAt } of confirmed) {
    expect(routineReason).toBe(name === 'circuit_training' ? 'light_aircraft' : null);
    expect(confirmedAt - showings[name].dueS).toBeLessThan(2 * MINUTE_S);
  }
});

test('a partial hold is listed and then withdrawn', () => {
  expect(eventsOf('partial_hold')).toMatchObject([{ ruleId: 'hold', state: 'withdrawn' }]);
});

test('ordinary flights meet no rule, not even in part', () => {
  const stray = watcher.events().filter((event) => !SCENARIO_NAMES.some((name) => isPartOf(name, event)));
  expect(stray.map(({ flight, headline }) => `${flight.callsign}: ${headline}`)).toEqual([]);
});

test('ordinary flights are seen to take off and to land', () => {
  const ended = watcher
    .flights()
    .filter(({ status, firstSeen }) => status !== 'airborne' && firstSeen < START_S);
  expect(ended.length).toBeGreaterThan(500);
  expect(ended.filter(({ origin, destination }) => !origin || !destination)).toEqual([]);
});
