import { DAY_S, eventFilterSchema, HOUR_S, MINUTE_S, selectionOf } from '@oddtrack/shared';
import { describe, expect, it } from 'vitest';
import { idsOf, newCluster, newEvent, newFlight, NOW } from '../test-utils/records';
import { digestEntryOf } from './digestEntry';
import { pickHighlights, rankEvents } from './highlights';

function highlightsOf(events, { filter = {}, historyDays = 30 } = {}) {
  const ranking = rankEvents(
    events.map((event) => digestEntryOf(event, [], NOW)),
    NOW,
    NOW - historyDays * DAY_S,
  );
  return pickHighlights(ranking, selectionOf(eventFilterSchema.parse(filter))).map(
    ({ entry, score, reason }) => ({ id: entry.id, score, reason }),
  );
}

const several = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const fastFlights = (count) =>
  several(count, (index) => newEvent('jet_stream', NOW, { facts: { peakKt: 750 - index } }));

describe('the ranking', () => {
  it('scores as documented, gives each its reason, and stops at 20', () => {
    const fast = fastFlights(30);
    const squawks = [600, 60].map((heldS) => newEvent('squawk', NOW, { facts: { heldS } }));
    const highlights = highlightsOf([...fast, ...squawks]);

    expect(highlights).toHaveLength(20);
    expect(highlights.slice(0, 4)).toEqual([
      { id: squawks[0].id, score: expect.closeTo(4.8), reason: { kind: 'record' } },
      { id: fast[0].id, score: expect.closeTo(4.02), reason: { kind: 'record' } },
      { id: squawks[1].id, score: 4, reason: { kind: 'rare_rule', eventCount: 2 } },
      { id: fast[1].id, score: expect.closeTo(3.22), reason: { kind: 'rank', rank: 2, eventCount: 30 } },
    ]);
  });

  it.each([
    ['go_around', { lowestHeightFt: 50 }],
    ['widebody_short_hop', { sectorKm: 40 }],
    ['steep_descent', { averageFpm: 6_000 }],
    ['hold', { durationS: 3_000 }],
  ])('gives the %s record to %j', (ruleId, facts) => {
    const record = newEvent(ruleId, NOW - 60, { facts });
    expect(highlightsOf([newEvent(ruleId, NOW), record])[0]).toMatchObject({
      id: record.id,
      reason: { kind: 'record' },
    });
  });

  it('calls no tie a record, and puts the newer first in any input order', () => {
    const tied = [newEvent('high_flyer', NOW), newEvent('high_flyer', NOW - 60)];
    const expected = tied.map(({ id }) => ({ id, reason: { kind: 'rare_rule', eventCount: 2 } }));
    expect(highlightsOf(tied)).toMatchObject(expected);
    expect(highlightsOf(tied.toReversed())).toMatchObject(expected);
  });

  it('looks back 24 hours and no further', () => {
    const [inside, outside] = [DAY_S, DAY_S + 1].map((ageS) => newEvent('squawk', NOW - ageS));
    expect(highlightsOf([inside, outside])).toMatchObject([
      { id: inside.id, reason: { kind: 'rare_rule', eventCount: 1 } },
    ]);
  });

  it('measures against the whole world under a filter', () => {
    const overJapan = newEvent('jet_stream', NOW, { continent: 'AS', facts: { peakKt: 651 } });
    const filter = { area: { kind: 'continents', continents: ['AS'] } };
    expect(highlightsOf([...fastFlights(30), overJapan], { filter })).toMatchObject([
      { id: overJapan.id, reason: { kind: 'rank', rank: 31, eventCount: 31 } },
    ]);
  });
});

describe('a story', () => {
  const flight = newFlight(NOW);
  const [squawk, turnBack, hold] = ['squawk', 'turn_back', 'hold'].map((ruleId) =>
    newEvent(ruleId, NOW, { flight }),
  );
  const others = ['high_flyer', 'turn_back', 'hold'].map((ruleId) => newEvent(ruleId, NOW));

  it('appears once, led by its rarest event, ahead of single events', () => {
    const highlights = highlightsOf([...others, hold, turnBack, squawk]);
    expect(highlights).toHaveLength(4);
    expect(highlights[0]).toEqual({
      id: squawk.id,
      score: Math.log2(6) + 4,
      reason: { kind: 'several_rules', ruleCount: 3 },
    });
  });

  it('is led by an event that the filter lets through', () => {
    const highlights = highlightsOf([...others, hold, turnBack, squawk], { filter: { ruleIds: ['hold'] } });
    expect(idsOf(highlights)).toEqual([hold.id, others[2].id]);
  });

  it('gains nothing from the go-arounds that make up its repeated approaches', () => {
    const goArounds = several(2, (occurrence) => newEvent('go_around', NOW, { flight, occurrence }));
    const repeated = newEvent('repeated_approaches', NOW, { flight });
    expect(highlightsOf([...goArounds, repeated])).toMatchObject([{ id: repeated.id, score: Math.log2(3) }]);
  });
});

describe('holding at an airport where four aircraft hold every morning', () => {
  const MORNING = NOW - 6 * HOUR_S;
  const holdsAt = (time, count) => several(count, (index) => newEvent('hold', time + index * MINUTE_S));
  const week = several(7, (day) => holdsAt(MORNING - (day + 1) * DAY_S + (day - 3) * 5 * MINUTE_S, 4)).flat();
  const episode = (time, members) => [...members, newCluster(time, members)];

  it('is left out, with its cluster, up to twice the usual', () => {
    expect(highlightsOf([...week, ...episode(MORNING, holdsAt(MORNING, 8))])).toEqual([]);
    expect(highlightsOf([...week, ...episode(MORNING, holdsAt(MORNING, 9))])).toHaveLength(10);
  });

  it('counts at another time of day', () => {
    expect(highlightsOf([...week, ...episode(NOW - HOUR_S, holdsAt(NOW - HOUR_S, 4))])).toHaveLength(5);
  });

  it('counts until there is a week of history', () => {
    expect(highlightsOf([...week.slice(0, 20), ...holdsAt(MORNING, 4)], { historyDays: 6 })).toHaveLength(4);
  });

  it('counts for a hold far longer than any of that week', () => {
    const long = newEvent('hold', MORNING, { facts: { durationS: 40 * MINUTE_S } });
    expect(idsOf(highlightsOf([...week, ...holdsAt(MORNING, 3), long]))).toEqual([long.id]);
  });

  it('counts for a cluster that go-arounds set apart', () => {
    const goArounds = several(3, () => newEvent('go_around', MORNING));
    const today = episode(MORNING, [...holdsAt(MORNING, 4), ...goArounds]);
    expect(idsOf(highlightsOf([...week, ...today])).sort()).toEqual(idsOf(today.slice(4)).sort());
  });

  it('adds nothing to its flight’s story', () => {
    const [hold] = holdsAt(MORNING, 1);
    const fast = newEvent('jet_stream', MORNING - HOUR_S, { flight: hold.flight });
    expect(highlightsOf([...week, hold, fast])).toEqual([
      { id: fast.id, score: 1, reason: { kind: 'rare_rule', eventCount: 1 } },
    ]);
  });
});
