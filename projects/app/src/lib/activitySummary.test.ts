import { againstUsual, eventGroups, refreshEveryS, unlistedCount } from './activitySummary';
import { airportClock } from './airportClock';

it.each([
  [[7, 0], [2, 0], 'busier'],
  [[0, 3], [9, 0], 'busier'],
  [[2, 1], [0, 0], 'ordinary'],
  [[14, 0], [8, 0], 'ordinary'],
  [[1, 0], [9, 0], 'quieter'],
])('calls %j holds and go-arounds, against a usual %j, %s', (now, usual, verdict) => {
  const counts = ([holds, goArounds]) => ({ holds, goArounds });
  expect(againstUsual(counts(now), counts(usual))).toBe(verdict);
});

it('lists an event once, though it is in both the episode and the last hour', () => {
  const [recent, earlier] = [{ id: 'recent' }, { id: 'earlier' }];
  expect(eventGroups({ events: [recent], episode: { events: [recent, earlier] } })).toEqual([
    { title: 'lastHour.list', data: [recent] },
    { title: 'episode.earlier', data: [earlier] },
  ]);
  expect(eventGroups({ events: [], episode: { events: [earlier] } })).toEqual([
    { title: 'episode.all', data: [earlier] },
  ]);
  expect(eventGroups({ events: [], episode: null })).toEqual([]);
});

it('refreshes every 30 s, but every 5 min for an episode that is long over', () => {
  const endingAt = (windowEnd) => ({ hours: [{ startsAt: 7_200 }], episode: { event: { windowEnd } } });
  expect(
    [undefined, { hours: [], episode: null }, endingAt(3_600), endingAt(3_599)].map(refreshEveryS),
  ).toEqual([30, 30, 30, 300]);
});

it('counts the events of an episode that the reply left out', () => {
  const event = { ruleId: 'airport_cluster', facts: { eventIds: ['a', 'b', 'c'] } };
  expect(unlistedCount({ episode: { event, events: [{ id: 'c' }] } })).toBe(2);
  expect(unlistedCount({ episode: null })).toBe(0);
});

it('tells the airport’s own time, or UTC where the phone does not know its zone', () => {
  const epochS = Date.UTC(2027, 0, 7, 18, 30) / 1000;
  const [delhi, unknown] = [airportClock('Asia/Kolkata'), airportClock('Atlantis/Harbour')];
  expect([delhi.day(epochS), delhi.time(epochS), delhi.zone]).toEqual(['Fri 8 Jan', '00:00', 'local']);
  expect([unknown.time(epochS), unknown.zone]).toEqual(['18:30', 'utc']);
});
