import { once } from '../lib/once';
import { rowsOf } from './packedRows';
import { MILITARY_BLOCKS } from './tables/militaryBlocks';
import { REGISTRIES } from './tables/registries';

/** Registers of their own whose aircraft take addresses from another country's block. */
const DEPENDENT_REGISTERS: Record<string, string[]> = {
  GB: ['BM', 'KY', 'TC', 'AI', 'FK', 'VG', 'MS', 'IM', 'GG', 'JE'],
  NL: ['AW', 'CW'],
  CN: ['HK', 'MO'],
};

const blockOf = (countryCode = '', first = '', last = '') => ({
  countryCode,
  first: parseInt(first, 16),
  last: parseInt(last, 16),
});

const countryBlocks = once(() =>
  rowsOf(REGISTRIES).flatMap(([code, , first, last]) => (first ? blockOf(code, first, last) : [])),
);
const militaryBlocks = once(() => rowsOf(MILITARY_BLOCKS).map((cells) => blockOf(...cells)));
const countriesByPrefix = once(
  () =>
    new Map(
      rowsOf(REGISTRIES).flatMap(([code = '', prefixes]) =>
        prefixes ? prefixes.split(' ').map((prefix) => [prefix, code] as const) : [],
      ),
    ),
);

function blockHolding(icao24: string, blocks: ReturnType<typeof blockOf>[]) {
  // A `~` address parses to NaN, and so lies in no block.
  const address = parseInt(icao24, 16);
  return blocks.find(({ first, last }) => address >= first && address <= last);
}

function countryOfRegistration(registration: string): string | undefined {
  // Few registers write no hyphen. Anything else without one is a military serial, such as ZK316.
  const [, prefix, nextLetter] =
    /^(\w+)-(\w)/.exec(registration) ?? /^(N|JA|HL|HI|YV|UK)\d/.exec(registration) ?? [];
  if (prefix === undefined) return undefined;
  return countriesByPrefix().get(`${prefix}-${nextLetter}`) ?? countriesByPrefix().get(prefix);
}

/** The address decides, since the aircraft itself sends it, while a registration comes from a database. */
export function countryOfRegistry(icao24: string, registration: string | null): string | null {
  if (icao24.startsWith('~')) return null;
  const byAddress = blockHolding(icao24, countryBlocks())?.countryCode;
  const byRegistration = registration ? countryOfRegistration(registration) : undefined;
  if (byAddress && byRegistration && DEPENDENT_REGISTERS[byAddress]?.includes(byRegistration))
    return byRegistration;
  return byAddress ?? byRegistration ?? null;
}

export function isMilitaryAddress(icao24: string): boolean {
  return blockHolding(icao24, militaryBlocks()) !== undefined;
}
