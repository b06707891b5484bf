import { once } from '../lib/once';
import countryRows from './data/countries.json';
import { cellsOf } from './packedRows';
import { searchWordsOf } from './searchWords';

export interface Country {
  /** ISO 3166 alpha-2. */
  code: string;
  name: string;
}

const entries = once(() =>
  countryRows
    .map(cellsOf)
    .map(([code = '', name = '', ...otherNames]) => ({ country: { code, name }, otherNames })),
);
const namesByCode = once(() => new Map(entries().map(({ country }) => [country.code, country.name])));
const searchEntries = once(() =>
  entries().map(({ country, otherNames }) => ({
    country,
    name: phraseOf(country.name),
    otherNames: otherNames.map(phraseOf),
  })),
);

/** A space leads each word, so that `includes` matches only the start of one. */
const phraseOf = (text: string) =>
  ` ${searchWordsOf(text.replace(/\./g, '').replace(/&/g, ' and ')).join(' ')}`;

/** In English; the code itself when it is unknown. */
export function countryName(code: string): string {
  return namesByCode().get(code) ?? code;
}

/** In alphabetical order. */
export function allCountries(): Country[] {
  return entries().map(({ country }) => country);
}

/** By English, native or everyday name, or by code. An empty query gives every country. */
export function searchCountries(query: string): Country[] {
  if (query.trim() === '') return allCountries();
  const phrase = phraseOf(query);
  if (phrase === ' ') return [];
  const all = searchEntries();
  const bestFirst = [
    ...all.filter(({ name, otherNames }) => name === phrase || otherNames.includes(phrase)),
    ...all.filter(({ name }) => name.startsWith(phrase)),
    ...all.filter(({ country }) => country.code === phrase.trim().toUpperCase()),
    ...all.filter(({ name }) => name.includes(phrase)),
    ...all.filter(({ otherNames }) => otherNames.some((name) => name.includes(phrase))),
  ];
  return [...new Set(bestFirst)].map(({ country }) => country);
}
