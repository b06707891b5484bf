import { DAY_S, HOUR_S, MINUTE_S, WINDOW_S } from '@oddtrack/shared';
import { describe, expect, it } from 'vitest';
import { purgeExpired } from '../store/purge';
import { startApi } from '../test-utils/apiServer';
import { idsOf, newEvent, newFlight, NOW } from '../test-utils/records';
import { storedEvents } from '../test-utils/storedEvents';
import { storeFlights } from '../test-utils/storedFlights';

/** An event and its flight on each side of each cap. */
async function startWithEdges() {
  const api = await startApi();
  const [lastFree, firstPro, lastPro, tooOld] = [
    WINDOW_S.free,
    WINDOW_S.free + 1,
    WINDOW_S.pro,
    WINDOW_S.pro + 1,
  ].map((ageS) => newEvent('squawk', NOW - ageS));
  const events = [lastFree, firstPro, lastPro, tooOld];
  api.time.nowS = NOW - HOUR_S;
  await api.store(events);
  await storeFlights(
    api.db,
    events.map(({ flight }) => flight),
  );
  api.time.nowS = NOW;
  return { ...api, lastFree, firstPro, lastPro, tooOld };
}

const dayAround = (time) => ({ query: 'BA123', dayStart: time - DAY_S / 2, dayEnd: time + DAY_S / 2 });

describe('the 48-hour and 30-day caps', () => {
  it('hold on the feed to the second, whoever warmed the caches', async () => {
    const { free, pro, lastFree, firstPro, lastPro } = await startWithEdges();
    expect(await pro.feedPages()).toEqual([[lastFree, firstPro, lastPro]]);
    expect(await free.feedPages()).toEqual([[lastFree]]);
  });

  it.each([
    ['event', (event) => ({ eventId: event.id })],
    ['flight', (event) => ({ flightId: event.flight.id })],
  ])('hold on the %s by id', async (name, inputOf) => {
    const { free, pro, time, lastFree, firstPro, lastPro, tooOld } = await startWithEdges();
    for (const event of [lastFree, firstPro, lastPro]) await pro.ask(name, inputOf(event));
    await free.ask(name, inputOf(lastFree));
    expect(await free.refusal(name, inputOf(firstPro))).toBe('pro_required');
    expect(await free.refusal(name, inputOf(tooOld))).toBe('expired');
    expect(await pro.refusal(name, inputOf(tooOld))).toBe('expired');

    time.nowS += 1;
    expect(await free.refusal(name, inputOf(lastFree))).toBe('pro_required');
    expect(await pro.refusal(name, inputOf(lastPro))).toBe('expired');
  });

  it('refuse a cursor edited to reach past the cap', async () => {
    const { free, pro } = await startWithEdges();
    expect(await free.refusal('feed', { cursor: `${NOW - 5 * DAY_S}.z` })).toBe('pro_required');
    expect(await pro.refusal('feed', { cursor: `${NOW - 31 * DAY_S}.z` })).toBe('expired');
  });

  it('end the feed quietly for a cursor that has only just aged out, and ignore one from the future', async () => {
    const { free, lastFree } = await startWithEdges();
    expect(await free.feedPages({}, `${NOW - WINDOW_S.free - 1}.z`)).toEqual([[]]);
    expect(await free.feedPages({}, '9999999999.z')).toEqual([[lastFree]]);
  });

  it('cut a day of Find short, and refuse a day past the cap', async () => {
    const { free, pro, lastFree, firstPro, lastPro } = await startWithEdges();
    const freeEdge = dayAround(NOW - WINDOW_S.free);
    expect(await free.ask('find', freeEdge)).toEqual({ flights: [lastFree.flight], dayCutShort: true });
    expect(await pro.ask('find', freeEdge)).toEqual({
      flights: [firstPro.flight, lastFree.flight],
      dayCutShort: false,
    });
    expect(await pro.ask('find', dayAround(NOW - WINDOW_S.pro))).toEqual({
      flights: [lastPro.flight],
      dayCutShort: true,
    });
    expect(await free.refusal('find', dayAround(NOW - 5 * DAY_S))).toBe('pro_required');
    expect(await pro.refusal('find', dayAround(NOW - 32 * DAY_S))).toBe('expired');
  });

  it('leave out the older events of a flight that reaches into the window', async () => {
    const { db, store, free, pro } = await startApi();
    const edge = NOW - WINDOW_S.free;
    const flight = newFlight(edge + 600);
    const events = [
      newEvent('squawk', edge - 600, { flight }),
      newEvent('diversion', edge + 600, { flight }),
    ];
    await store(events.toReversed());
    await storeFlights(db, [flight]);
    expect((await pro.ask('flight', { flightId: flight.id })).events).toEqual(events);
    expect((await free.ask('flight', { flightId: flight.id })).events).toEqual(events.slice(1));
  });

  it('open the flight of a listed card, though its last position is past the cap', async () => {
    const { db, store, free } = await startApi();
    const flight = newFlight(NOW - WINDOW_S.free - 300);
    await store([newEvent('diversion', flight.lastSeen + 600, { flight })]);
    await storeFlights(db, [flight]);
    expect((await free.ask('flight', { flightId: flight.id })).flight).toEqual(flight);
  });

  it('hold on every list at once when the clock jumps', async () => {
    const { store, free, time } = await startApi();
    await store([newEvent('go_around', NOW)]);
    const listLengths = async () => [
      (await free.ask('feed')).events.length,
      (await free.ask('highlights')).highlights.length,
      (await free.ask('airportActivity', { icao: 'EGLL' })).events.length,
    ];
    expect(await listLengths()).toEqual([1, 1, 1]);
    time.nowS += WINDOW_S.free + 1;
    expect(await listLengths()).toEqual([0, 0, 0]);
  });
});

describe('a shared link', () => {
  it('says that it has expired after the purge, and that a made-up one names nothing', async () => {
    const { db, free, tooOld } = await startWithEdges();
    await purgeExpired(db, NOW);
    expect(idsOf(await storedEvents(db))).not.toContain(tooOld.id);
    expect(await free.refusal('event', { eventId: tooOld.id })).toBe('expired');
    expect(await free.refusal('flight', { flightId: tooOld.flight.id })).toBe('expired');
    expect(await free.refusal('event', { eventId: `abcdef-${NOW}-hold-0` })).toBe('not_found');
    expect(await free.refusal('event', { eventId: 'nonsense' })).toBe('not_found');
    expect(await free.refusal('flight', { flightId: 'nonsense' })).toBe('not_found');
  });
});

describe('events that are not confirmed', () => {
  async function startWithUnconfirmed() {
    const api = await startApi();
    const flight = newFlight(NOW);
    const provisional = newEvent('hold', NOW, { flight, state: 'provisional' });
    const withdrawn = newEvent('go_around', NOW, { flight, state: 'withdrawn' });
    await api.store([provisional, { ...withdrawn, state: 'provisional' }]);
    await api.store([withdrawn]);
    await storeFlights(api.db, [flight]);
    return { ...api, flightId: flight.id, provisional, withdrawn };
  }

  it('reach Pro while provisional, and a free install by no route', async () => {
    const { free, pro, flightId, provisional, withdrawn } = await startWithUnconfirmed();
    expect((await pro.ask('happening')).events).toEqual([provisional]);
    expect((await pro.ask('flight', { flightId })).events).toEqual([provisional]);
    expect((await pro.ask('event', { eventId: provisional.id })).event).toEqual(provisional);

    expect(await free.refusal('happening')).toBe('pro_required');
    expect(await free.refusal('event', { eventId: provisional.id })).toBe('pro_required');
    expect((await free.ask('flight', { flightId })).events).toEqual([]);

    const filter = { includeRoutine: true };
    for (const client of [pro, free]) {
      expect(await client.refusal('event', { eventId: withdrawn.id })).toBe('expired');
      expect((await client.ask('feed', { filter })).events).toEqual([]);
      expect((await client.ask('highlights', { filter })).highlights).toEqual([]);
      expect(await client.ask('airportActivity', { icao: 'EGLL' })).toMatchObject({
        events: [],
        tracks: [],
        lastHour: { holds: 0, goArounds: 0 },
      });
    }
  });

  it('obey the filter in Happening now', async () => {
    const { pro, provisional } = await startWithUnconfirmed();
    expect((await pro.ask('happening', { filter: { ruleIds: ['hold'] } })).events).toEqual([provisional]);
    expect((await pro.ask('happening', { filter: { categories: ['military'] } })).events).toEqual([]);
  });

  it('move from Happening now into the feed when confirmed, and open as soon as they are listed', async () => {
    const { store, free, pro, time, provisional } = await startWithUnconfirmed();
    await pro.ask('event', { eventId: provisional.id });
    const confirmed = { ...provisional, state: 'confirmed', confirmedAt: ++time.nowS };
    await store([confirmed]);
    expect((await pro.ask('happening')).events).toEqual([]);
    expect((await free.ask('feed')).events).toEqual([confirmed]);
    expect((await free.ask('event', { eventId: confirmed.id })).event).toEqual(confirmed);
  });

  it('leave Happening now after 15 minutes, even while ingest is down', async () => {
    const { pro, time } = await startWithUnconfirmed();
    time.nowS += 15 * MINUTE_S - 1;
    expect((await pro.ask('happening')).events).toHaveLength(1);
    time.nowS += 1;
    expect((await pro.ask('happening')).events).toEqual([]);
  });
});
