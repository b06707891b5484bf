import { constants, deflateSync, inflateSync } from 'node:zlib';
import {
  comparePositions,
  type DigestEntry,
  type EventTraits,
  type ListPosition,
} from '../../events/digestEntry';
import type { Selection } from '../../events/selection';

/** A run of digest entries, oldest first, in columns: a month of the world is scanned without an object for each. */
export interface DigestPage {
  /** Each distinct combination once. */
  traits: EventTraits[];
  /** End to end. The `idLength` column says where each stops. */
  ids: string;
  columns: ReturnType<typeof columnsOf>;
}

export interface PackedPage {
  format: 1;
  /** Deflated JSON of the traits and ids. */
  text: Buffer;
  /** Deflated unsigned 32-bit numbers, little-endian, one whole column after another. */
  numbers: Buffer;
}

/** Entries from `fromS` on, and older than `before`. */
export interface DigestQuery {
  selection: Selection;
  fromS: number;
  before?: ListPosition;
}

const COLUMN_COUNT = 9;
const STEPS_PER_DEG = 1e5;
const STEPS_PER_MARGIN_UNIT = 100;

const toSteps = (angleDeg: number) => Math.round((angleDeg + 180) * STEPS_PER_DEG);
const toDeg = (steps: number) => (steps - 180 * STEPS_PER_DEG) / STEPS_PER_DEG;

function columnsOf(numbers: Uint32Array) {
  const rowCount = numbers.length / COLUMN_COUNT;
  const column = (index: number) => numbers.subarray(index * rowCount, (index + 1) * rowCount);
  return {
    listedAt: column(0),
    idLength: column(1),
    traitsIndex: column(2),
    lat: column(3),
    lon: column(4),
    windowStart: column(5),
    windowEnd: column(6),
    margin: column(7),
    writtenAt: column(8),
  };
}

export function packPage(entries: DigestEntry[]): PackedPage {
  const numbers = new Uint32Array(entries.length * COLUMN_COUNT);
  const columns = columnsOf(numbers);
  const traits: EventTraits[] = [];
  const traitsIndexes = new Map<string, number>();

  entries.forEach((entry, row) => {
    const { ruleId, categories, continent, countryCode, airportIcao } = entry.traits;
    const traitsKey = `${ruleId} ${categories.join()} ${continent} ${countryCode} ${airportIcao}`;
    const traitsIndex = traitsIndexes.get(traitsKey) ?? traits.push(entry.traits) - 1;
    traitsIndexes.set(traitsKey, traitsIndex);

    columns.listedAt[row] = entry.listedAt;
    columns.idLength[row] = entry.id.length;
    columns.traitsIndex[row] = traitsIndex;
    columns.lat[row] = toSteps(entry.lat);
    columns.lon[row] = toSteps(entry.lon);
    columns.windowStart[row] = entry.windowStart;
    columns.windowEnd[row] = entry.windowEnd;
    columns.margin[row] = Math.round(entry.margin * STEPS_PER_MARGIN_UNIT);
    columns.writtenAt[row] = entry.writtenAt;
  });

  // The newest page is packed again at every tick.
  const quickly = { level: constants.Z_BEST_SPEED };
  const text = JSON.stringify({ traits, ids: entries.map(({ id }) => id).join('') });
  return { format: 1, text: deflateSync(text, quickly), numbers: deflateSync(numbers, quickly) };
}

export function unpackPage(packed: PackedPage): DigestPage {
  const { traits, ids } = JSON.parse(inflateSync(packed.text).toString()) as Omit<DigestPage, 'columns'>;
  // Copied, because a Buffer need not start on a multiple of four bytes.
  const { buffer } = new Uint8Array(inflateSync(packed.numbers));
  return { traits, ids, columns: columnsOf(new Uint32Array(buffer)) };
}

/** The page's first `limit` matches, newest first. */
export function scanPage(
  page: DigestPage,
  { selection, fromS, before }: DigestQuery,
  limit = Infinity,
): DigestEntry[] {
  const { ids, columns } = page;
  const acceptedTraits = page.traits.map((traits) => (selection.acceptsTraits(traits) ? traits : null));
  const matches: DigestEntry[] = [];
  if (!acceptedTraits.some(Boolean)) return matches;

  let idStart = ids.length;
  for (let row = columns.listedAt.length - 1; row >= 0 && matches.length < limit; row--) {
    const idEnd = idStart;
    idStart -= columns.idLength[row]!;
    const listedAt = columns.listedAt[row]!;
    if (listedAt < fromS) break;
    const traits = acceptedTraits[columns.traitsIndex[row]!];
    if (!traits || (before && listedAt > before.listedAt)) continue;
    const lat = toDeg(columns.lat[row]!);
    const lon = toDeg(columns.lon[row]!);
    if (!selection.acceptsPlace(lat, lon)) continue;

    const entry: DigestEntry = {
      listedAt,
      id: ids.slice(idStart, idEnd),
      traits,
      lat,
      lon,
      windowStart: columns.windowStart[row]!,
      windowEnd: columns.windowEnd[row]!,
      margin: columns.margin[row]! / STEPS_PER_MARGIN_UNIT,
      writtenAt: columns.writtenAt[row]!,
    };
    if (!before || comparePositions(entry, before) < 0) matches.push(entry);
  }
  return matches;
}
