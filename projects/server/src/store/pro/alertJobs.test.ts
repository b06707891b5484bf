import { HOUR_S, MINUTE_S } from '@oddtrack/shared';
import { SAMPLE_TIME as NOW, sampleEvent } from '@oddtrack/shared/test-utils/samples';
import { expect, test } from 'vitest';
import { planAlertWrites } from './alertJobs';

const jobsFor = (ruleId, overrides) =>
  planAlertWrites([sampleEvent(ruleId, { confirmedAt: NOW, windowEnd: NOW, ...overrides })], NOW);

test.each([
  ['a 7700 at its second report', 'squawk', { facts: { heldS: 10 } }],
  ['a 7600 at its second report', 'squawk', { facts: { code: '7600', heldS: 10 } }],
  ['a 7500 held for 90 s', 'squawk', { facts: { code: '7500', heldS: 90 } }],
  [
    'a 7500 that returns and reaches 90 s',
    'squawk',
    { confirmedAt: NOW - HOUR_S, facts: { code: '7500', heldS: 95 } },
  ],
  [
    'a descent that is marked long after it was confirmed',
    'steep_descent',
    { confirmedAt: NOW - HOUR_S, facts: { markedAt: NOW } },
  ],
  [
    'an old event that has just stopped being routine',
    'hold',
    { eventTime: NOW - HOUR_S, windowEnd: NOW - HOUR_S },
  ],
  ['an event confirmed 15 min ago', 'hold', { confirmedAt: NOW - 15 * MINUTE_S }],
  ['an airport cluster', 'airport_cluster', {}],
])('%s gets a job', (_name, ruleId, overrides) => {
  expect(jobsFor(ruleId, overrides)).toMatchObject([
    { collection: 'alertJobs', data: { event: expect.stringContaining(`"ruleId":"${ruleId}"`) } },
  ]);
});

test.each([
  ['a provisional event', 'squawk', { state: 'provisional', confirmedAt: null }],
  ['a withdrawn event', 'squawk', { state: 'withdrawn' }],
  ['a routine event', 'hold', { routineReason: 'light_aircraft' }],
  ['a 7500 held for 89 s', 'squawk', { facts: { code: '7500', heldS: 89 } }],
  [
    'a 7500 that reached 90 s long ago',
    'squawk',
    { confirmedAt: NOW - HOUR_S, facts: { code: '7500', heldS: HOUR_S } },
  ],
  ['an unmarked descent', 'steep_descent', {}],
  ['an event confirmed over 15 min ago', 'squawk', { confirmedAt: NOW - 15 * MINUTE_S - 1 }],
])('%s gets none', (_name, ruleId, overrides) => {
  expect(jobsFor(ruleId, overrides)).toEqual([]);
});

test('an event keeps one job as it grows', () => {
  const [early] = jobsFor('squawk', { facts: { heldS: 10 } });
  expect(jobsFor('squawk', { facts: { heldS: 70 } })).toMatchObject([{ id: early.id }]);
});
