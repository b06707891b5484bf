import {
  AIRCRAFT_CATEGORIES,
  CONTINENTS,
  DAY_S,
  distanceKm,
  FILTER_RADII_KM,
  HOUR_S,
  RULE_IDS,
  WINDOW_S,
} from '@oddtrack/shared';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createEventPlanner } from '../store/events/eventWrites';
import { startApi } from '../test-utils/apiServer';
import { idsOf, newCluster, newEvent, newFlight, NOW } from '../test-utils/records';
import { randomEvents } from '../test-utils/eventWorld';
import { commitWrites } from '../test-utils/storedEvents';

function bruteForce(events, { ruleIds, categories, area, includeRoutine }, fromS) {
  return events
    .filter((event) => event.state === 'confirmed' && event.confirmedAt >= fromS)
    .filter((event) => includeRoutine || !event.routineReason)
    .filter((event) => !ruleIds.length || ruleIds.includes(event.ruleId))
    .filter((event) => !categories.length || categories.includes(event.flight.aircraft.category))
    .filter((event) => area.continents?.includes(event.continent) ?? true)
    .filter((event) => area.countries?.includes(event.countryCode) ?? true)
    .filter((event) => !area.radiusKm || distanceKm(area, event) <= area.radiusKm)
    .sort((a, b) => b.confirmedAt - a.confirmedAt || (a.id < b.id ? 1 : -1));
}

function filtersOver(events) {
  const noneOrSome = (values) => fc.oneof(fc.constant([]), fc.subarray([...values]));
  const countries = [...new Set(events.flatMap(({ countryCode }) => countryCode ?? []))];
  const centres = events
    .slice(0, 200)
    .map(({ lat, lon }) => ({ lat: +lat.toFixed(1), lon: +lon.toFixed(1) }));
  return fc.record({
    ruleIds: noneOrSome(RULE_IDS),
    categories: noneOrSome(AIRCRAFT_CATEGORIES),
    includeRoutine: fc.boolean(),
    area: fc.oneof(
      fc.constant({ kind: 'anywhere' }),
      fc
        .subarray([...CONTINENTS], { minLength: 1 })
        .map((continents) => ({ kind: 'continents', continents })),
      fc.subarray(countries, { minLength: 1 }).map((countries) => ({ kind: 'countries', countries })),
      fc
        .tuple(fc.constantFrom(...centres), fc.constantFrom(...FILTER_RADII_KM))
        .map(([centre, radiusKm]) => ({ kind: 'circle', ...centre, radiusKm })),
    ),
  });
}

const LATER_CHANGES = [
  (event) => ({ ...event, routineReason: null, confirmedAt: Math.min(NOW, event.confirmedAt + 9 * HOUR_S) }),
  (event) => ({ ...event, routineReason: 'reversed_again' }),
  (event) => ({ ...event, state: 'withdrawn', confirmedAt: null }),
  (event) => ({ ...event, airportIcao: 'EIDW', countryCode: 'IE', continent: 'EU' }),
  (event) => ({ ...event, flight: { ...event.flight, status: 'lost' } }),
];

const holdsBefore = (time, count) =>
  Array.from({ length: count }, (_, index) => newEvent('hold', time - 60 * index));

describe('filters', () => {
  it('pages to the end as a brute-force filter does, with every page but the last full', async () => {
    const api = await startApi({ pageEntries: 40 });
    const first = [
      ...randomEvents({ seed: 1, count: 600, fromS: NOW - 31 * DAY_S, toS: NOW, routineShare: 0.6 }),
      ...randomEvents({ seed: 2, count: 500, fromS: NOW - 3 * DAY_S, toS: NOW, routineShare: 0.6 }),
    ];
    const latest = first.map((event, index) => LATER_CHANGES[index % 40]?.(event) ?? event);
    await api.store(first.slice(0, 550));
    await api.store(first.slice(550));
    // The caches are warm before the changes come, and a planner that remembers nothing makes them.
    await api.pro.feedPages({ includeRoutine: true });
    const changed = latest.filter((event, index) => event !== first[index]);
    await commitWrites(api.db, await createEventPlanner(api.db, 40).plan(changed, ++api.time.nowS));

    const everything = { ruleIds: [], categories: [], area: { kind: 'anywhere' }, includeRoutine: true };
    expect((await api.pro.feedPages(everything)).flat()).toEqual(
      bruteForce(latest, everything, NOW + 1 - WINDOW_S.pro),
    );

    let severalPages = 0;
    const cases = fc.tuple(filtersOver(first), fc.constantFrom('free', 'pro'));
    for (const [filter, tier] of fc.sample(cases, { seed: 7, numRuns: 80 })) {
      const pages = await api[tier].feedPages(filter);
      const expected = bruteForce(latest, filter, api.time.nowS - WINDOW_S[tier]);
      expect(idsOf(pages.flat()), JSON.stringify({ tier, filter })).toEqual(idsOf(expected));
      expect(pages).toHaveLength(Math.max(1, Math.ceil(expected.length / 50)));
      expect(pages.slice(0, -1).every((page) => page.length === 50)).toBe(true);
      if (pages.length > 1) severalPages++;
    }
    expect(severalPages).toBeGreaterThan(20);
  });

  it('reaches across 180° with a circle', async () => {
    const { store, free } = await startApi();
    const [east, west, far] = [179.8, -179.8, -179.2].map((lon, index) =>
      newEvent('hold', NOW - index, { lat: -17, lon }),
    );
    await store([east, west, far]);
    const area = { kind: 'circle', lat: -17, lon: 179.9, radiusKm: 50 };
    expect((await free.ask('feed', { filter: { area } })).events).toEqual([east, west]);
  });

  it('lists a cluster under the categories of its aircraft', async () => {
    const { store, free } = await startApi();
    const members = ['airliner', 'airliner', 'cargo'].map((category) =>
      newEvent('hold', NOW, { flight: newFlight(NOW, { category }) }),
    );
    const cluster = newCluster(NOW, members);
    await store(members.slice(0, 2));
    await store([cluster, members[2]]);

    const clustersUnder = async (category) =>
      (await free.ask('feed', { filter: { ruleIds: ['airport_cluster'], categories: [category] } })).events;
    expect(await clustersUnder('airliner')).toEqual([cluster]);
    expect(await clustersUnder('cargo')).toEqual([cluster]);
    expect(await clustersUnder('military')).toEqual([]);
  });
});

describe('paging', () => {
  it('answers an empty store with an empty last page', async () => {
    const { free } = await startApi();
    expect(await free.ask('feed')).toMatchObject({ events: [], nextCursor: null });
  });

  it('splits events of one second between pages, and offers no empty page after a full one', async () => {
    const { store, free } = await startApi({ pageEntries: 30 });
    const events = Array.from({ length: 100 }, () => newEvent('hold', NOW));
    await store(events);
    const pages = await free.feedPages();
    expect(pages.map((page) => page.length)).toEqual([50, 50]);
    expect(idsOf(pages.flat())).toEqual(idsOf(events).sort().reverse());
  });

  it('neither repeats nor skips when events arrive, move and go between two pages', async () => {
    const { store, free, time } = await startApi({ pageEntries: 30 });
    const events = holdsBefore(NOW, 80);
    await store(events);
    const { nextCursor } = await free.ask('feed');

    time.nowS += HOUR_S;
    const lastShown = { ...events[49], routineReason: 'light_aircraft' };
    await store([...holdsBefore(time.nowS, 40), lastShown, { ...events[10], confirmedAt: time.nowS }]);
    expect((await free.feedPages({}, nextCursor)).flat()).toEqual(events.slice(50));
  });

  it('fills a page when events have changed since the digest was read', async () => {
    const { store, free } = await startApi();
    const events = holdsBefore(NOW, 60);
    await store(events);
    await free.ask('feed', { filter: { ruleIds: ['squawk'] } });
    await store([
      { ...events[0], state: 'withdrawn' },
      { ...events[1], routineReason: 'light_aircraft' },
    ]);
    expect(await free.feedPages()).toEqual([events.slice(2, 52), events.slice(52)]);
  });

  it('shows a flight’s landing on its card within a second', async () => {
    const { store, free, time } = await startApi();
    const landed = newEvent('squawk', NOW);
    await store([{ ...landed, flight: { ...landed.flight, status: 'airborne' } }]);
    expect((await free.ask('feed')).events[0].flight.status).toBe('airborne');
    await store([landed]);
    time.nowS += 1;
    expect((await free.ask('feed')).events).toEqual([landed]);
  });
});
