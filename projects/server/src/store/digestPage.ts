import { constants, deflateSync, inflateSync } from 'node:zlib';
import {
  comparePositions,
  type DigestEntry,
  type EventTraits,
  type ListPosition,
} from '../events/digestEntry';
import type { Selection } from '../events/selection';

/** A run of digest entries, oldest first, in columns: a month of the world is scanned without an object for each. */
export interface DigestPage {
  /** Each distinct combination once. */
  traits: EventTraits[];
  /** Joined by spaces. */
  ids: string;
  /** Unsigned 32-bit numbers, little-endian, one whole column after another. */
  numbers: DataView;
}

export interface PackedPage {
  format: 1;
  text: Buffer;
  numbers: Buffer;
}

/** Entries from `fromS` on, and older than `before`. */
export interface DigestQuery {
  selection: Selection;
  fromS: number;
  before?: ListPosition;
}

const COLUMN = {
  listedAt: 0,
  traits: 1,
  lat: 2,
  lon: 3,
  windowStart: 4,
  windowEnd: 5,
  margin: 6,
  writtenAt: 7,
};
const NUMBER_BYTES = 4;
const ROW_BYTES = Object.keys(COLUMN).length * NUMBER_BYTES;
const STEPS_PER_DEG = 1e5;
const STEPS_PER_MARGIN_UNIT = 100;

const toSteps = (angleDeg: number) => (angleDeg + 180) * STEPS_PER_DEG;
const toDeg = (steps: number) => (steps - 180 * STEPS_PER_DEG) / STEPS_PER_DEG;

export function packPage(entries: DigestEntry[]): PackedPage {
  const numbers = new DataView(new ArrayBuffer(entries.length * ROW_BYTES));
  const traits: EventTraits[] = [];
  const traitIndexes = new Map<string, number>();

  entries.forEach((entry, row) => {
    const { ruleId, categories, continent, countryCode, airportIcao } = entry.traits;
    const traitsKey = `${ruleId} ${categories.join()} ${continent} ${countryCode} ${airportIcao}`;
    const traitIndex = traitIndexes.get(traitsKey) ?? traits.push(entry.traits) - 1;
    traitIndexes.set(traitsKey, traitIndex);

    const write = (column: number, value: number) =>
      numbers.setUint32((column * entries.length + row) * NUMBER_BYTES, Math.round(value), true);
    write(COLUMN.listedAt, entry.listedAt);
    write(COLUMN.traits, traitIndex);
    write(COLUMN.lat, toSteps(entry.lat));
    write(COLUMN.lon, toSteps(entry.lon));
    write(COLUMN.windowStart, entry.windowStart);
    write(COLUMN.windowEnd, entry.windowEnd);
    write(COLUMN.margin, entry.margin * STEPS_PER_MARGIN_UNIT);
    write(COLUMN.writtenAt, entry.writtenAt);
  });

  // The newest page is packed again at every tick.
  const quickly = { level: constants.Z_BEST_SPEED };
  const text = JSON.stringify({ traits, ids: entries.map(({ id }) => id).join(' ') });
  return { format: 1, text: deflateSync(text, quickly), numbers: deflateSync(numbers, quickly) };
}

export function unpackPage(packed: PackedPage): DigestPage {
  const text = JSON.parse(inflateSync(packed.text).toString()) as Omit<DigestPage, 'numbers'>;
  const { buffer, byteOffset, byteLength } = inflateSync(packed.numbers);
  return { ...text, numbers: new DataView(buffer, byteOffset, byteLength) };
}

/** The page's first `limit` matches, newest first. */
export function scanPage(
  page: DigestPage,
  { selection, fromS, before }: DigestQuery,
  limit = Infinity,
): DigestEntry[] {
  const rowCount = page.numbers.byteLength / ROW_BYTES;
  const read = (column: number, row: number) =>
    page.numbers.getUint32((column * rowCount + row) * NUMBER_BYTES, true);
  const acceptedTraits = page.traits.map((traits) => (selection.acceptsTraits(traits) ? traits : null));
  const matches: DigestEntry[] = [];
  if (!acceptedTraits.some(Boolean)) return matches;

  let ids: string[] | undefined;
  for (let row = rowCount - 1; row >= 0 && matches.length < limit; row--) {
    const listedAt = read(COLUMN.listedAt, row);
    if (listedAt < fromS) break;
    const traits = acceptedTraits[read(COLUMN.traits, row)];
    if (!traits || (before && listedAt > before.listedAt)) continue;
    const lat = toDeg(read(COLUMN.lat, row));
    const lon = toDeg(read(COLUMN.lon, row));
    if (!selection.acceptsPlace(lat, lon)) continue;

    ids ??= page.ids.split(' ');
    const entry: DigestEntry = {
      listedAt,
      id: ids[row] ?? '',
      traits,
      lat,
      lon,
      windowStart: read(COLUMN.windowStart, row),
      windowEnd: read(COLUMN.windowEnd, row),
      margin: read(COLUMN.margin, row) / STEPS_PER_MARGIN_UNIT,
      writtenAt: read(COLUMN.writtenAt, row),
    };
    if (!before || comparePositions(entry, before) < 0) matches.push(entry);
  }
  return matches;
}
