import { searchWordsOf } from '../src/reference/searchWords';
import { englishTownName } from './corrections/townNames';
import type { SourceAirport } from './sources';
import { townsNear } from './towns';

const SERVED_WITHIN_KM = 70;
const TOWN_POPULATION = 5_000;
const CITY_POPULATION = 50_000;
const MAX_SHORT_NAME_LENGTH = 26;

const MILITARY_ABBREVIATIONS: [RegExp, string][] = [
  [/Air Force Base/, 'AFB'],
  [/Air National Guard Base/, 'ANGB'],
  [/Air Reserve Base/, 'ARB'],
  [/Air Force Station/, 'AFS'],
  [/Space Force Base/, 'SFB'],
  [/Army Air ?[Ff]ield/, 'AAF'],
  [/Marine Corps Air Station/, 'MCAS'],
  [/Naval Air Station/, 'NAS'],
  [/Naval Air Facility/, 'NAF'],
  [/Naval Outlying (Landing )?Field/, 'NOLF'],
  [/Joint Reserve Base/, 'JRB'],
  [/Canadian Forces Base/, 'CFB'],
];
const MILITARY =
  /\b(AFB|ANGB|ARB|AFS|SFB|AAF|MCAS|NAS|NAF|NOLF|CFB|RAA?F|RNAS|RNZAF|Air ?[Bb]ase|Joint Base)\b/;
const ASIDE = / *(\(.*?\)|\[.*?\]|["“].*?["”])/g;
const SECOND_NAME = /( \/|\/ |, | [-–] |(?<=Airport|Station|Base)-).*/;
const KIND_OF_FIELD =
  /(^| )(International|Intl\.?|Regional|Municipal|Domestic|Military|General Aviation|Civil|Airport|Air ?[Ff]ield|Airstrip|A[eé]r[oó]drom[eo]( de)?|A[eé]roport( de)?|Aeroporto( de| di)?|Aeropuerto( de)?|Flugplatz)(?= |$)/gi;

const phraseOf = (text: string) => ` ${searchWordsOf(text).join(' ')} `;
const mentions = (text: string, name: string) => phraseOf(text).includes(phraseOf(name));

/** The source often gives the suburb that an airport lies in, while its name tells the city that it serves. */
export function cityOf(airport: SourceAirport): string | null {
  const municipality = englishTownName(
    airport.municipality?.replace(/ *([(,/;]| - |-\w+ Island$).*/, '').trim() ?? '',
  );
  if (municipality && mentions(airport.name, municipality)) return municipality;
  const [namesake] = townsNear(
    airport,
    SERVED_WITHIN_KM,
    (town) => town.population >= CITY_POPULATION || !municipality,
  )
    .filter((town) => mentions(airport.name, town.name))
    .sort((a, b) => b.population - a.population);
  return namesake?.name ?? (municipality || null);
}

/** Zero when no town of that name is known in the area. */
export function populationOf(city: string | null, airport: SourceAirport): number {
  const phrase = phraseOf(city ?? '');
  const towns = townsNear(airport, SERVED_WITHIN_KM, (town) => town.population >= TOWN_POPULATION);
  return towns.find((town) => phraseOf(town.name) === phrase)?.population ?? 0;
}

interface Named {
  name: string;
  city: string | null;
  population: number;
  size: SourceAirport['size'];
  hasScheduledService: boolean;
}

/** A city's main airport goes by the city. Any other goes by its own name, less words such as "Airport". */
export function shortNameOf(
  { name, city, population, size, hasScheduledService }: Named,
  isMainInCity: boolean,
): string {
  const firstName = MILITARY_ABBREVIATIONS.reduce(
    (text, [long, short]) => text.replace(long, short),
    name.replace(ASIDE, '').replace(SECOND_NAME, '').trim(),
  );
  const ownName = firstName.replace(KIND_OF_FIELD, '').replace(/\/.*/, '').trim() || firstName;
  const isTooLong = ownName.length > MAX_SHORT_NAME_LENGTH;
  if (city === null) return ownName;
  const kindOfBase = hasScheduledService ? undefined : MILITARY.exec(firstName)?.[0];
  if (kindOfBase) return isTooLong && mentions(name, city) ? `${city} ${kindOfBase}` : ownName;
  if (!isMainInCity)
    return phraseOf(ownName) === phraseOf(city) ? firstName.replace(/(?<=al|\/.*) Airport$/, '') : ownName;
  if (size === 'large' || isTooLong || mentions(name, city)) return city;
  // One or two words are mostly a place (White Waltham), and more are mostly a person.
  const prefersCity = hasScheduledService || ownName.split(' ').length > 2;
  return prefersCity && (population > 0 || (hasScheduledService && ownName.includes(' '))) ? city : ownName;
}
