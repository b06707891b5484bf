import { DAY_S, distanceKm, HOUR_S, KM_PER_NM, MINUTE_S, travel } from '@oddtrack/shared';
import { describe, expect, it } from 'vitest';
import { CREDIT, startApi } from '../test-utils/apiServer';
import { newFlight, NOW } from '../test-utils/records';
import { blipAt, storeFlights, storeTick } from '../test-utils/storedFlights';

describe('a flight', () => {
  it('comes with its track and credits, or with only the points after a time', async () => {
    const { db, free } = await startApi();
    const flight = newFlight(NOW, { sourceIds: ['sample', 'retired'] });
    await storeFlights(db, [flight]);

    const whole = await free.ask('flight', { flightId: flight.id });
    expect(whole).toMatchObject({ flight, events: [], sources: [CREDIT, { name: 'retired' }] });
    expect(whole.track).toHaveLength(361);
    expect((await free.ask('flight', { flightId: flight.id, after: NOW - 20 })).track).toEqual(
      whole.track.slice(-2),
    );
  });
});

describe('Find', () => {
  const today = { dayStart: NOW - 10 * HOUR_S, dayEnd: NOW + 14 * HOUR_S };

  it('takes a number, a callsign or a registration however it is typed', async () => {
    const { db, free } = await startApi();
    const flight = newFlight(NOW);
    await storeFlights(db, [flight]);
    for (const query of ['ba 0123', 'BA123', ' BAW123 ', 'G-ZBKF', 'gzbkf', 'G ZBKF']) {
      expect((await free.ask('find', { query, ...today })).flights, query).toEqual([flight]);
    }
    for (const query of ['BA124', '--', '✈✈']) {
      expect((await free.ask('find', { query, ...today })).flights, query).toEqual([]);
    }
  });

  it('shows a leg across midnight on both days', async () => {
    const { db, free } = await startApi();
    const flight = newFlight(today.dayStart + 30 * MINUTE_S);
    await storeFlights(db, [flight]);
    for (const day of [today, { dayStart: today.dayStart - 25 * HOUR_S, dayEnd: today.dayStart }]) {
      expect((await free.ask('find', { query: 'BA123', ...day })).flights).toEqual([flight]);
    }
  });

  it('refuses a span that is no day', async () => {
    const { pro } = await startApi();
    for (const dayStart of [NOW, NOW + 1, NOW - 2 * DAY_S]) {
      expect(await pro.refusal('find', { query: 'BA123', dayStart, dayEnd: NOW })).toBe('invalid_request');
    }
  });
});

describe('radar', () => {
  it('covers the outer ring from the true position, however its rounding fell', async () => {
    const { db, free } = await startApi();
    const truly = { lat: 0.0499, lon: 179.9499 };
    const rounded = { lat: 0, lon: 179.9 };
    const onRing = blipAt(travel(truly, 45, 50 * KM_PER_NM), NOW, 'on-ring');
    await storeTick(db, NOW, { blips: [onRing, blipAt(travel(rounded, 45, 102), NOW, 'beyond')] });

    expect(distanceKm(rounded, onRing)).toBeGreaterThan(100);
    expect(await free.ask('radar', rounded)).toMatchObject({
      blips: [{ flightId: 'on-ring' }],
      freshness: { stale: false },
      sources: [CREDIT],
    });
  });

  it('empties once its aircraft have been unheard for ten minutes', async () => {
    const { db, free, time } = await startApi();
    const centre = { lat: 51.5, lon: -0.5 };
    await storeTick(db, NOW, { blips: [blipAt(centre, NOW, 'frozen')] });
    time.nowS += 10 * MINUTE_S;
    expect((await free.ask('radar', centre)).blips).toHaveLength(1);
    time.nowS += 1;
    expect(await free.ask('radar', centre)).toMatchObject({ blips: [], freshness: { stale: true } });
  });
});

it('serves a flight as lost after 10 minutes without a position, once ingest is down', async () => {
  const { db, time, free } = await startApi();
  const flight = newFlight(NOW, { status: 'airborne' });
  await storeFlights(db, [flight]);
  await storeTick(db, NOW);
  async function statusesAt(nowS) {
    time.nowS = nowS;
    const detail = await free.ask('flight', { flightId: flight.id });
    const found = await free.ask('find', { query: flight.callsign, dayStart: NOW - 60, dayEnd: NOW + 60 });
    return [detail.flight, ...found.flights].map(({ status }) => status);
  }
  expect(await statusesAt(NOW + 599)).toEqual(['airborne', 'airborne']);
  expect(await statusesAt(NOW + 600)).toEqual(['lost', 'lost']);

  // Under jamming, a running detector follows a flight that gives it no point to store.
  await storeTick(db, NOW + 700);
  expect(await statusesAt(NOW + 700)).toEqual(['airborne', 'airborne']);
});
