import { getCountryData, getCountryDataList, type TCountryCode } from 'countries-list';
import { distanceKm } from '../src/lib/geo';
import { indexPoints } from '../src/reference/pointIndex';
import { englishTownName } from './corrections/townNames';
import { sourceTowns } from './sources';

/** GeoNames' codes for districts, and for places that are abandoned, destroyed or historical. */
const NOT_A_TOWN = /^PPL(X|Q|W|H|CH)$/;
/** Numbered settlements, district offices, and names in mixed scripts or too long for a headline. */
const NOT_A_NAME = /[\d\u0600-\u06ff]|^‘Alaqahdari|.{27}/;
const FAMOUS_POPULATION = 200_000;
const WELL_KNOWN_POPULATION = 40_000;
/** A smaller town is named only where no larger one is this close. */
const REMOTE_KM = 50;
/** The share of a city's reach within which smaller towns are its suburbs. */
const SUBURB_SHARE = 0.55;

/** How far a town lends its name: 8 km for 10,000 people, 60 km for London. */
const reachKmOf = (population: number) => 8 * (Math.max(population, 1000) / 10_000) ** 0.3;

/** Drops the macrons and dots of scholarly transliteration (Thāne), save where they are the local spelling. */
function plainSpelling(name: string, countryCode: string): string {
  if (['LV', 'LT', 'NZ'].includes(countryCode)) return name;
  const letters = name.normalize('NFD');
  const hasForeignCedilla =
    !['RO', 'MD', 'TR', 'AZ', 'TM'].includes(countryCode) && /[st]\u0327/i.test(letters);
  const isTransliterated =
    ['GR', 'VN'].includes(countryCode) ||
    hasForeignCedilla ||
    /[\u0304\u0323\u0331]|[HhZz]\u0327/.test(letters);
  return isTransliterated ? letters.replace(/\p{Mark}/gu, '').replaceAll('Đ', 'D') : name;
}

const towns = sourceTowns
  .filter(({ featureCode }) => !NOT_A_TOWN.test(featureCode))
  .map(({ name, country, adminCode, featureCode, population, loc }) => ({
    name: englishTownName(plainSpelling(name.replace(/ *[(,/].*/, ''), country)),
    countryCode: country,
    region: country === 'US' ? adminCode : getCountryData(country as TCountryCode).name,
    isCapital: featureCode === 'PPLC',
    population,
    reachKm: reachKmOf(population),
    lon: loc.coordinates[0],
    lat: loc.coordinates[1],
  }))
  .filter(({ name }) => /^['’‘]?\p{Script=Latin}/u.test(name) && !NOT_A_NAME.test(name))
  .sort((a, b) => b.population - a.population);
type Town = (typeof towns)[number];

export const townsNear = indexPoints(towns);

/** The towns by which people would describe a position. */
export function landmarkTowns(): Town[] {
  const kept = new Set<Town>();
  for (const town of towns) {
    const larger = townsNear(
      town,
      REMOTE_KM,
      (other) => kept.has(other) && other.countryCode === town.countryCode,
    );
    const isSuburb = larger.some((city) => distanceKm(city, town) < SUBURB_SHARE * city.reachKm);
    if (town.isCapital || larger.length === 0 || (town.population >= WELL_KNOWN_POPULATION && !isSuburb))
      kept.add(town);
  }
  return tellNamesakesApart([...kept]);
}

/** "Near Paris" must not mean Texas, nor "near Liberia" Costa Rica. A small American town is known by its state. */
function tellNamesakesApart(landmarks: Town[]): Town[] {
  const countryNames = new Set(getCountryDataList().map(({ name }) => name));
  const famous = landmarks.filter(({ population }) => population >= FAMOUS_POPULATION);
  return landmarks.map((town) => {
    const isOvershadowed =
      (town.countryCode === 'US' && town.population < FAMOUS_POPULATION) ||
      countryNames.has(town.name) ||
      famous.some(
        ({ name, region, population }) =>
          name === town.name && region !== town.region && population > 4 * town.population,
      );
    return isOvershadowed && !town.isCapital ? { ...town, name: `${town.name}, ${town.region}` } : town;
  });
}
