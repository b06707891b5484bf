import { HOUR_S } from '@oddtrack/shared';
import { expect, test } from 'vitest';
import { createCrowd } from './crowd';
import { START_S, watch } from './test-utils/watch';

test('a seed gives one crowd, of exactly the size asked for', () => {
  const batchOf = (seed) => createCrowd({ aircraft: 30, seed }).batchAt(START_S);
  expect(new Set(batchOf(1).reports.map(({ icao24 }) => icao24)).size).toBe(30);
  expect(batchOf(1)).toEqual(batchOf(1));
  expect(batchOf(1)).not.toEqual(batchOf(2));
});

test('a crowd lands and departs again without meeting a rule', () => {
  const watcher = watch(createCrowd({ aircraft: 40 }));
  watcher.runUntil(START_S + 4 * HOUR_S);
  expect(watcher.flights().filter(({ status }) => status === 'landed').length).toBeGreaterThan(40);
  expect(watcher.events().map(({ headline }) => headline)).toEqual([]);
});
