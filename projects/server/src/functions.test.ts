import { expect, test } from 'vitest';
import { createFunctions } from './functions';

// The emulator ignores these options, so nothing else would notice their loss.
const functions = createFunctions({ services: () => ({}), secrets: [] });

test.each(Object.keys(functions))(
  '%s has more memory than the default, which the code half fills',
  (name) => {
    expect(functions[name].__endpoint.availableMemoryMb).toBeGreaterThan(256);
  },
);

test('ingest runs alone, and a failed alert job is run again', () => {
  expect(functions.ingest.__endpoint).toMatchObject({ maxInstances: 1, concurrency: 1 });
  expect(functions.sendAlerts.__endpoint.eventTrigger.retry).toBe(true);
});
