import { expect, it } from 'vitest';
import { allCountries, countryName, searchCountries } from './countries';

it('names a country, or falls back on its code', () => {
  expect(['GB', 'XK', 'QQ'].map(countryName)).toEqual(['United Kingdom', 'Kosovo', 'QQ']);
});

it.each([
  ['uk', 'GB'],
  ['U.S.A.', 'US'],
  ['turkey', 'TR'],
  ['TÜRK', 'TR'],
  ["cote d'ivoire", 'CI'],
  ['zealand', 'NZ'],
  ['deutschland', 'DE'],
  ['niger', 'NE'],
  ['trinidad & tobago', 'TT'],
])('gives %j %s first', (query, code) => {
  expect(searchCountries(query)[0].code).toBe(code);
});

it('lists every country until something is typed', () => {
  expect(searchCountries(' ')).toEqual(allCountries());
  expect(allCountries()[0]).toEqual({ code: 'AF', name: 'Afghanistan' });
  expect(searchCountries('?')).toEqual([]);
});
