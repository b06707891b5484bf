import type { Airport } from '../models/airport';
import { findAirport } from './airports';
import searchRows from './data/airportSearch.json';
import { cellsOf } from './packedRows';
import { FILLER_WORDS, searchWordsOf } from './searchWords';

// A row is ` icao iata | words of its city and short name | other words `, the most important airport first.
// With a space before each word, a plain `includes` finds words by their start, and no index is built.

const MAX_QUERY_LENGTH = 80;
/** A letter or two match thousands of airports, of which only the most important can be wanted. */
const MAX_CANDIDATES = 200;
const MIN_LENGTH_FOR_TYPO = 4;

/** By code, name or city, best first. One typo in a word is forgiven when nothing matches as typed. */
export function searchAirports(query: string, limit = 20): Airport[] {
  const terms = termsOf(query.slice(0, MAX_QUERY_LENGTH));
  return [...new Set(rowsMatching(terms))]
    .slice(0, limit)
    .flatMap((row) => findAirport(row.slice(1, row.indexOf(' ', 1)).toUpperCase()) ?? []);
}

function termsOf(query: string): string[] {
  // After the first word, a filler is dropped even while it is still being typed.
  return searchWordsOf(query).filter(
    (word, index) =>
      !FILLER_WORDS.some((filler) =>
        index > 0 && word.length > 2 ? filler.startsWith(word) : filler === word,
      ),
  );
}

function rowsMatching(terms: string[]): string[] {
  if (terms.length === 0) return [];
  const asTyped = [...rowsWithCode(terms.join('')), ...rowsWithWords(terms)];
  const rows = asTyped.length > 0 ? asTyped : rowsDespiteTypos(terms);
  // People add a state or a country ("portland oregon"), which the rows do not hold.
  return rows.length > 0 || terms.length === 1 ? rows : rowsWithWords(terms.slice(0, -1));
}

function rowsWithCode(code: string): string[] {
  if (code.length !== 3 && code.length !== 4) return [];
  const word = ` ${code} `;
  return searchRows.filter((row) => row.includes(word) && row.indexOf(word) < row.indexOf('|'));
}

function rowsWithWords(terms: string[]): string[] {
  const starts = terms.map((term) => ` ${term}`);
  const candidates: { row: string; cost: number }[] = [];
  searchRows.some((row, rank) => {
    if (starts.every((start) => row.includes(start)))
      candidates.push({ row, cost: (rank + 10) * looseness(row, starts) });
    return candidates.length === MAX_CANDIDATES;
  });
  return candidates.sort((a, b) => a.cost - b.cost).map(({ row }) => row);
}

/** How many times better known an airport must be to come before one whose city is typed in full. */
function looseness(row: string, starts: string[]): number {
  const [, mainWords = ''] = cellsOf(row);
  const inMainWords = starts.every((start) => mainWords.includes(start));
  const inFull = starts.every((start) => start.length > 3 && row.includes(`${start} `));
  return (inMainWords ? 1 : 30) * (inFull ? 1 : 10);
}

function rowsDespiteTypos(terms: string[]): string[] {
  return terms.reduce((rows, term) => {
    const pattern = new RegExp(` (?:${spellingsOf(term).join('|')})`);
    return rows.filter((row) => row.includes(` ${term.charAt(0)}`) && pattern.test(row));
  }, searchRows);
}

/** Patterns for the term with a letter wrong, extra, missing or swapped. The first letter is taken as right. */
function spellingsOf(term: string): string[] {
  if (term.length < MIN_LENGTH_FOR_TYPO) return [term];
  return [...term.slice(1)].flatMap((letter, index) => {
    const before = term.slice(0, index + 1);
    const after = term.slice(index + 2);
    return [
      `${before}\\w?${after}`,
      `${before}\\w${letter}${after}`,
      before + after.charAt(0) + letter + after.slice(1),
    ];
  });
}
