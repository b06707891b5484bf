import { DAY_S, HOUR_S, MINUTE_S } from '@oddtrack/shared';
import { expect, it } from 'vitest';
import { startApi } from '../test-utils/apiServer';
import { idsOf, newCluster, newEvent, NOW } from '../test-utils/records';
import { storeFlights, storeTick } from '../test-utils/storedFlights';

const HEATHROW = { icao: 'egll' };
const holdsAt = (time, count, overrides = {}) =>
  Array.from({ length: count }, () => newEvent('hold', time, overrides));
const episodeOf = (newestFirst) => ({
  ...newCluster(newestFirst[0].confirmedAt, newestFirst),
  windowStart: newestFirst.at(-1).windowStart,
});

it('lists the last hour’s holds and go-arounds with their tracks, and counts each aircraft once', async () => {
  const { db, store, free, time } = await startApi();
  time.nowS = NOW + 30 * MINUTE_S;
  const first = newEvent('go_around', NOW + 10 * MINUTE_S);
  const second = newEvent('go_around', NOW + 6 * MINUTE_S, { flight: first.flight, occurrence: 1 });
  const longHold = newEvent('hold', NOW + MINUTE_S, {
    windowStart: NOW - 50 * MINUTE_S,
    confirmedAt: NOW - 40 * MINUTE_S,
  });
  const leftOut = [
    newEvent('hold', NOW - 5 * HOUR_S - MINUTE_S),
    newEvent('hold', NOW, { routineReason: 'light_aircraft' }),
    newEvent('hold', NOW, { airportIcao: 'EGKK' }),
    newEvent('squawk', NOW),
  ];
  await store([first, second, longHold, ...leftOut]);
  await storeFlights(db, [first.flight, longHold.flight]);

  const activity = await free.ask('airportActivity', HEATHROW);
  expect(activity).toMatchObject({
    airport: { icao: 'EGLL', iata: 'LHR', timeZone: 'Europe/London' },
    events: [first, second, longHold],
    lastHour: { holds: 1, goArounds: 1 },
    usual: null,
  });
  expect(activity.tracks.map(({ eventId }) => eventId)).toEqual(idsOf(activity.events));
  const times = activity.tracks[1].track.map(([t]) => t);
  expect([times[0], times.at(-1)]).toEqual([second.windowStart - 120, second.windowEnd + 120]);

  expect(activity.hours).toHaveLength(24);
  expect(activity.hours.at(-1).startsAt).toBe(NOW);
  expect(activity.hours.filter(({ holds, goArounds }) => holds + goArounds > 0)).toEqual([
    { startsAt: NOW - 6 * HOUR_S, holds: 1, goArounds: 0 },
    { startsAt: NOW - HOUR_S, holds: 1, goArounds: 0 },
    { startsAt: NOW, holds: 1, goArounds: 1 },
  ]);
});

it('gives the usual for this hour once there is a week of history, unmoved by one stormy day', async () => {
  const { db, store, free, time } = await startApi();
  const earlier = [2, 2, 30, 1, 2, 3, 0].flatMap((count, day) =>
    holdsAt(NOW - (day + 1) * DAY_S - 600, count),
  );
  await store([...earlier, ...holdsAt(NOW - DAY_S - 3 * HOUR_S, 9), ...holdsAt(NOW - 600, 7)]);
  await storeTick(db, NOW, { firstDataAt: NOW - 7 * DAY_S + MINUTE_S });
  expect((await free.ask('airportActivity', HEATHROW)).usual).toBeNull();

  time.nowS += MINUTE_S;
  expect(await free.ask('airportActivity', HEATHROW)).toMatchObject({
    lastHour: { holds: 7, goArounds: 0 },
    usual: { holds: 2, goArounds: 0 },
  });
});

it('moves a hold to the airport where it landed, and drops the cluster that it made', async () => {
  const { store, free, time } = await startApi();
  const holds = holdsAt(NOW, 3);
  const cluster = newCluster(NOW, holds);
  await store([...holds, cluster]);
  expect((await free.ask('airportActivity', HEATHROW)).lastHour.holds).toBe(3);

  time.nowS += 600;
  await store([
    { ...holds[0], airportIcao: 'EGKK' },
    { ...cluster, state: 'withdrawn' },
  ]);
  expect((await free.ask('airportActivity', HEATHROW)).lastHour.holds).toBe(2);
  expect(idsOf((await free.ask('airportActivity', { icao: 'EGKK' })).events)).toEqual([holds[0].id]);
  expect(idsOf((await free.ask('feed')).events)).not.toContain(cluster.id);
  expect(await free.refusal('event', { eventId: cluster.id })).toBe('expired');
});

it('keeps an airport’s daily holding out of Highlights, and lets in the same holding elsewhere', async () => {
  const { db, store, free } = await startApi();
  const daily = Array.from({ length: 8 }, (_, day) => holdsAt(NOW - day * DAY_S - 20 * HOUR_S, 4));
  const atGatwick = newEvent('hold', NOW - 20 * HOUR_S, { airportIcao: 'EGKK' });
  const routine = newEvent('squawk', NOW, { routineReason: 'light_aircraft' });
  await store([...daily.flat(), newCluster(NOW - 20 * HOUR_S, daily[0]), atGatwick, routine]);
  await storeTick(db, NOW, { firstDataAt: NOW - 30 * DAY_S });

  expect((await free.ask('highlights', { filter: { includeRoutine: true } })).highlights).toEqual([
    { event: atGatwick, reason: { kind: 'rare_rule', eventCount: 5 } },
  ]);
  expect((await free.ask('highlights', { filter: { categories: ['cargo'] } })).highlights).toEqual([]);
});

it('adds an old episode with all of its events, and gives its tracks in place of the last hour’s', async () => {
  const { db, store, free } = await startApi();
  const members = Array.from({ length: 60 }, (_, index) =>
    newEvent('hold', NOW - 20 * HOUR_S - index * MINUTE_S),
  );
  const cluster = episodeOf(members);
  const [bystander, current] = [newEvent('hold', NOW - 19 * HOUR_S), newEvent('hold', NOW - 600)];
  await store([...members, cluster, bystander, current]);
  await storeFlights(db, [members[0].flight, members[1].flight, current.flight]);

  const { episode, events, tracks } = await free.ask('airportActivity', { ...HEATHROW, eventId: cluster.id });
  expect(episode.event.id).toBe(cluster.id);
  expect(idsOf(episode.events)).toEqual(idsOf(members));
  expect(tracks.map(({ eventId }) => eventId)).toEqual(idsOf(members.slice(0, 2)));
  expect(idsOf(events)).toEqual([current.id]);
});

it('gives an episode only within the caller’s window, and only a cluster of that airport', async () => {
  const { store, free, pro } = await startApi();
  const old = holdsAt(NOW - 20 * DAY_S, 3);
  const straddling = [600, 300, -600].map((offsetS) => newEvent('hold', NOW - 48 * HOUR_S + offsetS));
  const [oldCluster, straddlingCluster] = [episodeOf(old), episodeOf(straddling)];
  await store([...old, ...straddling, oldCluster, straddlingCluster]);
  const episodeFor = async (caller, eventId, icao = 'EGLL') =>
    (await caller.ask('airportActivity', { icao, eventId })).episode;

  expect((await episodeFor(pro, oldCluster.id)).events).toHaveLength(3);
  expect(await episodeFor(free, oldCluster.id)).toBeNull();
  expect(idsOf((await episodeFor(free, straddlingCluster.id)).events)).toEqual(idsOf(straddling.slice(0, 2)));
  expect(await episodeFor(pro, oldCluster.id, 'EGKK')).toBeNull();
  expect(await episodeFor(pro, old[0].id)).toBeNull();
  expect(await episodeFor(pro, 'nothing')).toBeNull();
});

it('says when there is no such airport', async () => {
  const { free } = await startApi();
  expect(await free.refusal('airportActivity', { icao: 'QQQQ' })).toBe('not_found');
});
