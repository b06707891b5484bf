import { COLLECTIONS } from '@oddtrack/shared';
import { expect, test } from 'vitest';
import { assertIndexed, DECLARED_INDEXES } from './indexCheck';

function query(collectionId, filters, order = {}) {
  const conditions = Object.entries(filters).map(([fieldPath, op]) => ({
    fieldFilter: { field: { fieldPath }, op },
  }));
  return {
    from: [{ collectionId }],
    where: { compositeFilter: { op: 'AND', filters: conditions } },
    orderBy: Object.entries(order).map(([fieldPath, direction]) => ({ field: { fieldPath }, direction })),
  };
}

const FIND = { searchKeys: 'ARRAY_CONTAINS_ANY', seenUntil: 'GREATER_THAN', firstSeen: 'LESS_THAN' };

test.each([
  ['a whole collection', query('flights', {}, { __name__: 'ASCENDING' })],
  ['a field with its own index', query('flights', { purgeAt: 'LESS_THAN' })],
  ['a composite index', query('flights', FIND)],
])('a query on %s passes', (_, shape) => {
  expect(() => assertIndexed(shape)).not.toThrow();
});

test.each([
  ['an exempt field', query('flights', { firstSeen: 'EQUAL' })],
  ['an index in the other direction', query('flights', {}, { purgeAt: 'DESCENDING' })],
  ['a composite index in another order', query('flights', FIND, { seenUntil: 'ASCENDING' })],
  ["another collection's composite index", query('events', FIND)],
])('a query on %s is refused', (_, shape) => {
  expect(() => assertIndexed(shape)).toThrow('firestore.indexes.json has no index on');
});

test('every collection indexes only the fields that it names', () => {
  const exempt = DECLARED_INDEXES.fieldOverrides.filter(
    ({ fieldPath, indexes }) => fieldPath === '*' && !indexes.length,
  );
  expect(exempt.map(({ collectionGroup }) => collectionGroup).sort()).toEqual(COLLECTIONS.toSorted());
});
