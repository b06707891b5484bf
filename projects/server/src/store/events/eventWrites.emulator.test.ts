import { DAY_S, HOUR_S, MINUTE_S, WINDOW_S } from '@oddtrack/shared';
import { describe, expect, it } from 'vitest';
import { EVENT_LISTS } from '../../events/digestEntry';
import { EVERY_EVENT } from '../../events/selection';
import { idsOf, newEvent, newFlight, NOW } from '../../test-utils/records';
import { emulatorDatabase } from '../../test-utils/emulatorDatabase';
import { commitWrites, storedEvents, storeEvents } from '../../test-utils/storedEvents';
import { readDigestIndex, readDigestPages } from './digestDocuments';
import { scanPage } from './digestPage';
import { createEventReader } from './eventReader';
import { createEventPlanner } from './eventWrites';
import { purgeExpired } from '../purge';

const EVERYTHING = { selection: EVERY_EVENT, fromS: 0 };

/** The ids in each list of the digest, newest first. */
async function digestOf(db) {
  const reader = createEventReader(db);
  const lists = EVENT_LISTS.map(async (list) => [list, idsOf(await reader.entries([list], EVERYTHING, NOW))]);
  return Object.fromEntries(await Promise.all(lists));
}

function startPlanner(pageEntries?) {
  const db = emulatorDatabase();
  const planner = createEventPlanner(db, pageEntries);
  async function tick(events, nowS) {
    const writes = await planner.plan(events, nowS);
    await commitWrites(db, writes);
    return writes;
  }
  return { db, planner, tick };
}

describe('planning again', () => {
  it('doubles nothing, in the same planner or a new one', async () => {
    const { db, tick } = startPlanner();
    const events = [newEvent('hold', NOW), newEvent('hold', NOW, { routineReason: 'light_aircraft' })];
    await tick([...events, ...events], NOW);
    await tick(events, NOW);
    await storeEvents(db, events, NOW);
    expect(await storedEvents(db)).toEqual(events);
    expect(await digestOf(db)).toEqual({ notable: [events[0].id], routine: [events[1].id], provisional: [] });
  });

  it('mends a tick that was cut short after any of its writes, for a reader who looked in between too', async () => {
    const [old, confirmed, surfaced, fresh] = [40, 30, 20, 10].map((ageS) => newEvent('hold', NOW - ageS));
    const before = [
      old,
      { ...confirmed, state: 'provisional', confirmedAt: null },
      { ...surfaced, routineReason: 'light_aircraft', confirmedAt: NOW - 600 },
    ];
    const changes = [confirmed, surfaced, fresh];

    for (let cut = 0, writeCount = 0; cut <= writeCount; cut++) {
      const { db, planner, tick } = startPlanner(2);
      await tick(before, NOW - 10);
      const writes = await planner.plan(changes, NOW);
      writeCount = writes.length;
      await commitWrites(db, writes.slice(0, cut));

      const reader = createEventReader(db);
      const readFeed = async (nowS) =>
        reader.eventsOf(['notable'], await reader.entries(['notable'], EVERYTHING, nowS));
      expect(await readFeed(NOW)).toContainEqual(old);

      await commitWrites(db, await createEventPlanner(db, 2).plan(changes, NOW));
      const expected = [fresh, surfaced, confirmed, old];
      expect(await digestOf(db), `cut at ${cut}`).toEqual({
        notable: idsOf(expected),
        routine: [],
        provisional: [],
      });
      expect(await readFeed(NOW + 1)).toEqual(expected);
    }
  });
});

describe('writes', () => {
  it('are none for a quiet tick', async () => {
    const { tick } = startPlanner();
    await tick([newEvent('hold', NOW)], NOW);
    expect(await tick([], NOW + 10)).toEqual([]);
  });

  it('are one for all of a flight’s events, beside the page and the index', async () => {
    const { db, tick } = startPlanner();
    const flight = newFlight(NOW);
    const circuits = Array.from({ length: 9 }, (_, occurrence) =>
      newEvent('go_around', NOW, { flight, occurrence }),
    );
    expect(await tick(circuits.slice(1), NOW)).toHaveLength(3);
    await storeEvents(db, circuits.slice(0, 1), NOW);
    expect(await storedEvents(db)).toEqual(circuits);
  });

  it('hold nothing back that a restart would lose', async () => {
    const { db, tick } = startPlanner();
    const routine = newEvent('hold', NOW, { routineReason: 'light_aircraft' });
    const grown = { ...routine, windowEnd: NOW + MINUTE_S };
    await tick([routine], NOW);
    await tick([grown], NOW + MINUTE_S);
    expect(await storedEvents(db)).toEqual([grown]);
  });
});

describe('pages', () => {
  it('stay whole for a reader who holds the index from before a cut, and go within the hour', async () => {
    const { db, tick } = startPlanner(10);
    const events = Array.from({ length: 12 }, (_, index) => newEvent('hold', NOW - index));
    await tick(events.slice(1), NOW);
    const [{ id }] = (await readDigestIndex(db)).lists.notable;
    await tick(events.slice(0, 1), NOW + 10);

    expect((await readDigestIndex(db)).lists.notable).toHaveLength(2);
    expect(idsOf(scanPage((await readDigestPages(db, [id])).get(id), EVERYTHING))).toEqual(
      idsOf(events.slice(1)),
    );

    await purgeExpired(db, NOW + HOUR_S);
    expect((await readDigestPages(db, [id])).size).toBe(0);
    expect((await digestOf(db)).notable).toEqual(idsOf(events));
  });

  it('shed entries older than 30 days and nothing newer, until the purge leaves no document', async () => {
    const { db, tick } = startPlanner();
    const [older, newer] = [newEvent('hold', NOW - DAY_S), newEvent('hold', NOW)];
    await tick([older, newer, newEvent('hold', NOW - DAY_S, { routineReason: 'light_aircraft' })], NOW);

    const laterS = NOW + WINDOW_S.pro - 22 * HOUR_S;
    await purgeExpired(db, laterS);
    await storeEvents(db, [], laterS);
    expect(await storedEvents(db)).toEqual([newer]);
    expect(await digestOf(db)).toEqual({ notable: [newer.id], routine: [], provisional: [] });
    expect((await readDigestIndex(db)).lists.routine).toEqual([]);

    await purgeExpired(db, laterS + WINDOW_S.pro + 1);
    expect(await storedEvents(db)).toEqual([]);
    expect(await db.collection('eventDigests').listDocuments()).toEqual([]);
  });
});
