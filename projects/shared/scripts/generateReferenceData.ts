import { writeFileSync } from 'node:fs';
import { getCountryDataList } from 'countries-list';
import type { RunwayEnd } from '../src/reference/runways';
import { FILLER_WORDS, searchWordsOf } from '../src/reference/searchWords';
import { buildAirports, type BuiltAirport } from './airports';
import { COUNTRY_NAMES, NOT_COUNTRIES } from './corrections/countryNames';
import { shoresByBand } from './shores';
import { landmarkTowns } from './towns';

function writeRows(name: string, rows: (string | number | null)[][]): void {
  const lines = rows.map((cells) => JSON.stringify(cells.join('|')));
  writeFileSync(
    new URL(`../src/reference/data/${name}.json`, import.meta.url),
    `[\n${lines.join(',\n')}\n]\n`,
  );
  console.log(`${name}.json: ${rows.length} rows`);
}

const rounded = (value: number, decimals: number) => Number(value.toFixed(decimals));
const regionOf = ({ countryCode, continent, timeZone }: BuiltAirport) =>
  [countryCode, continent, timeZone].join('|');

function runwayCell({ ident, lat, lon, headingDeg, elevationFt, lengthKm }: RunwayEnd): string {
  return [
    ident,
    rounded(lat, 5),
    rounded(lon, 5),
    rounded(headingDeg, 1) % 360,
    elevationFt,
    rounded(lengthKm, 2),
  ].join(' ');
}

function searchCells({
  icao,
  iata,
  shortName,
  city,
  otherNames,
  name,
  municipality,
}: BuiltAirport): string[] {
  const taken = new Set(FILLER_WORDS);
  const newWordsOf = (...texts: (string | null)[]) =>
    searchWordsOf(
      texts
        .join(' ')
        .replace(/\b(St|Saint)\b/g, 'St Saint')
        .replace(/(\p{L}+)['’](\p{L}{2,})/gu, '$& $2'),
    ).filter((word) => !taken.has(word) && taken.add(word));
  const codes = [icao, iata ?? []].flat().map((code) => code.toLowerCase());
  return [
    codes,
    newWordsOf(shortName, city, otherNames),
    newWordsOf(name, municipality?.replace(/,.*/, '') ?? null),
  ].map((words) => ['', ...words, ''].join(' '));
}

const airports = buildAirports();
const regions = [...new Set(airports.map(regionOf))].sort();

writeRows(
  'regions',
  regions.map((region) => [region]),
);
writeRows(
  'airports',
  airports.map((airport) => [
    airport.icao,
    airport.iata,
    airport.name,
    airport.shortName,
    airport.city === airport.shortName ? '=' : airport.city,
    airport.size.charAt(0).toUpperCase() + (airport.hasScheduledService ? '+' : ''),
    rounded(airport.lat, 4),
    rounded(airport.lon, 4),
    airport.elevationFt,
    regions.indexOf(regionOf(airport)),
  ]),
);
writeRows('airportSearch', airports.map(searchCells));
writeRows(
  'runways',
  airports
    .filter(({ runwayEnds }) => runwayEnds.length > 0)
    .map(({ icao, runwayEnds }) => [icao, ...runwayEnds.map(runwayCell)]),
);
writeRows(
  'towns',
  landmarkTowns().map(({ name, countryCode, lat, lon, reachKm }) => [
    name,
    countryCode,
    rounded(lat, 2),
    rounded(lon, 2),
    rounded(reachKm, 0),
  ]),
);
writeRows(
  'shores',
  shoresByBand().map((lons) => lons.map((lon) => rounded(lon, 1))),
);
writeRows(
  'countries',
  getCountryDataList()
    .filter(({ iso2 }) => !NOT_COUNTRIES.includes(iso2))
    .map(({ iso2, name, native }) => ({
      iso2,
      names: [...new Set([...(COUNTRY_NAMES[iso2] ?? []), name, native])],
    }))
    .sort((a, b) => String(a.names[0]).localeCompare(String(b.names[0]), 'en'))
    .map(({ iso2, names }) => [iso2, ...names.filter((name) => searchWordsOf(name).length > 0)]),
);
