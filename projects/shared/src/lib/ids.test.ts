import { expect, it } from 'vitest';
import { eventIdOf, flightIdOf, parseRecordId, recordId, RULE_IDS } from '../index';

it.each(['406f78', '~a1b2c3', '123456', 'EGLL', 'IN-0276'])('reads back every id made for %s', (subject) => {
  const flightId = flightIdOf(subject, 1_800_000_000);
  for (const id of [flightId, ...RULE_IDS.map((ruleId) => eventIdOf(flightId, ruleId, 7700))]) {
    expect(parseRecordId(recordId.parse(id))).toEqual({ subject, startedAt: 1_800_000_000 });
  }
});

it('refuses what is not an id', () => {
  expect(parseRecordId('nonsense')).toBeNull();
  for (const id of ['', '../events', '__name__', 'a'.repeat(65)])
    expect(recordId.safeParse(id).success).toBe(false);
});
