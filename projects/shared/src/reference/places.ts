import { iso1A2Code } from '@rapideditor/country-coder';
import { bearingDeg, distanceKm } from '../lib/geo';
import { once } from '../lib/once';
import type { Airport } from '../models/airport';
import type { Place } from '../models/event';
import type { Continent, LatLon } from '../models/primitives';
import { countryName } from './countries';
import { airportsNear } from './nearby';
import { indexPoints } from './pointIndex';
import { isOverLand, seaAt } from './seas';
import { allTowns } from './towns';

/** Any farther, and "near" would mislead. */
const NEAR_KM = 80;
/** A country or an ocean is too vague a place while a town to measure from is this close. */
const LANDMARK_KM = 400;
const LANDMARK_STEP_KM = 10;
const OCEAN = /Atlantic|Pacific|Ocean/;
/** Keeps a village right below from outbidding the city next to it. */
const OVERHEAD_KM = 10;
/** A city's fame grows faster than its extent. */
const FAME_EXPONENT = 1.4;

/** Where the border data and the airport data disagree on a region: Crimea, and Western Sahara. */
const DISPUTED_WITH: Record<string, string> = { RU: 'UA', MA: 'EH' };
/** Codes that ISO merely reserves, and the countries that those places belong to. */
const PART_OF: Record<string, string> = {
  AC: 'SH',
  TA: 'SH',
  IC: 'ES',
  EA: 'ES',
  DG: 'IO',
  CQ: 'GG',
  CP: 'FR',
  FX: 'FR',
};

const NAMED_WITH_ARTICLE =
  /^(United|Netherlands|Philippines|Bahamas|Gambia|Maldives|Seychelles|Comoros|Isle)|Republic|^(?!Heard|South Georgia).*(Islands|Territor)/;

const townIndex = once(() => indexPoints(allTowns()));

/** Puts a position into words. At sea it has a country only while it is near a town. */
export function locate(point: LatLon): { place: Place; countryCode: string | null; continent: Continent } {
  const [airport] = airportsNear(point, Infinity, undefined, 1) as [Airport];
  const { continent } = airport;
  const overLand = isOverLand(point);
  const countryCode = countryAt(point, airport) ?? (overLand ? airport.countryCode : null);
  const town = bestKnownTownNear(point, NEAR_KM, countryCode);
  if (town)
    return {
      place: { relation: 'near', name: town.name },
      countryCode: countryCode ?? town.countryCode,
      continent,
    };
  // The border data takes in wide stretches of sea, such as half the Gulf of Mexico.
  if (countryCode !== null && overLand) {
    return { place: placeWithin(countryInSentence(countryCode), point, countryCode), countryCode, continent };
  }
  const name = seaAt(point);
  const place: Place = OCEAN.test(name) ? placeWithin(name, point, null) : { relation: 'over', name };
  return { place, countryCode: null, continent };
}

function placeWithin(name: string, point: LatLon, countryCode: string | null): Place {
  const town = bestKnownTownNear(point, LANDMARK_KM, countryCode);
  if (!town) return { relation: 'over', name };
  const from = {
    town: town.name,
    distanceKm: Math.round(distanceKm(town, point) / LANDMARK_STEP_KM) * LANDMARK_STEP_KM,
    bearingDeg: Math.floor(bearingDeg(town, point)),
  };
  return { relation: 'over', name, from };
}

function countryAt(point: LatLon, nearestAirport: Airport): string | null {
  const code = countryByBorders(point);
  const isDisputed =
    code !== null &&
    DISPUTED_WITH[code] === nearestAirport.countryCode &&
    countryByBorders(nearestAirport) === code;
  return isDisputed ? nearestAirport.countryCode : code;
}

function countryByBorders({ lat, lon }: LatLon): string | null {
  const code = iso1A2Code([lon, lat], { level: 'territory' });
  return code && (PART_OF[code] ?? code);
}

function bestKnownTownNear(point: LatLon, radiusKm: number, countryCode: string | null) {
  const ranked = townIndex()(point, radiusKm).map((town) => {
    // A card names the country too, so a town across the border reads oddly.
    const abroadFactor = countryCode === null || countryCode === town.countryCode ? 1 : 2;
    return {
      town,
      remoteness: (abroadFactor * (distanceKm(point, town) + OVERHEAD_KM)) / town.reachKm ** FAME_EXPONENT,
    };
  });
  return ranked.sort((a, b) => a.remoteness - b.remoteness)[0]?.town;
}

function countryInSentence(code: string): string {
  const name = countryName(code);
  return NAMED_WITH_ARTICLE.test(name) ? `the ${name}` : name;
}
