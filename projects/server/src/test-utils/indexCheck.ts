import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import type { QueryFilter, StructuredQuery } from './interceptRequests';

interface Mode {
  order?: string;
  arrayConfig?: string;
}

interface IndexFile {
  indexes: { collectionGroup: string; fields: (Mode & { fieldPath: string })[] }[];
  fieldOverrides: { collectionGroup: string; fieldPath: string; indexes: Mode[] }[];
}

export const DECLARED_INDEXES = JSON.parse(
  readFileSync(new URL('../../../../firestore.indexes.json', import.meta.url), 'utf8'),
) as IndexFile;

const MODE_OF_EQUALITY: Record<string, string> = {
  EQUAL: 'ASCENDING',
  IN: 'ASCENDING',
  IS_NULL: 'ASCENDING',
  ARRAY_CONTAINS: 'CONTAINS',
  ARRAY_CONTAINS_ANY: 'CONTAINS',
};

type Column = [fieldPath: string, mode: string | undefined];

const modeOf = ({ order, arrayConfig }: Mode) => order ?? arrayConfig;

function conditionsOf({ compositeFilter, fieldFilter, unaryFilter }: QueryFilter): Column[] {
  if (compositeFilter?.op === 'OR') throw new Error('The index check does not know OR queries.');
  const filter = fieldFilter ?? unaryFilter;
  if (filter) return [[filter.field.fieldPath, MODE_OF_EQUALITY[filter.op]]];
  return compositeFilter?.filters.flatMap(conditionsOf) ?? [];
}

/** Throws where the real Firestore would ask for an index. The emulator never does. */
export function assertIndexed(query: StructuredQuery): void {
  const { collectionId, allDescendants } = query.from[0]!;
  if (allDescendants) throw new Error('The index check does not know collection group queries.');

  const isField = ([fieldPath]: Column) => fieldPath !== '__name__';
  const conditions = conditionsOf(query.where ?? {})
    .filter(isField)
    .sort();
  const equalities = conditions.filter(([, mode]) => mode);
  const order = (query.orderBy ?? [])
    .map(({ field, direction }): Column => [field.fieldPath, direction])
    .filter(isField);
  for (const [fieldPath] of conditions.filter(([, mode]) => !mode)) {
    if (!order.some(([ordered]) => ordered === fieldPath))
      order.push([fieldPath, order.at(-1)?.[1] ?? 'ASCENDING']);
  }
  const needed = [...equalities, ...order];

  const overrideOf = (path: string) =>
    DECLARED_INDEXES.fieldOverrides.find(
      ({ collectionGroup, fieldPath }) => collectionGroup === collectionId && fieldPath === path,
    );
  const hasOwnIndex = ([fieldPath, mode]: Column) =>
    (overrideOf(fieldPath) ?? overrideOf('*'))?.indexes.some((index) => modeOf(index) === mode) ?? true;
  if ((order.length === 0 || needed.length === 1) && needed.every(hasOwnIndex)) return;

  const hasComposite = DECLARED_INDEXES.indexes.some(({ collectionGroup, fields }) => {
    const columns = fields.map((field): Column => [field.fieldPath, modeOf(field)]);
    const comparable = [...columns.slice(0, equalities.length).sort(), ...columns.slice(equalities.length)];
    return collectionGroup === collectionId && isDeepStrictEqual(comparable, needed);
  });
  if (hasComposite) return;
  throw new Error(
    `firestore.indexes.json has no index on ${collectionId} (${needed.map((column) => column.join(' ')).join(', ')}).`,
  );
}
