import { searchWordsOf } from '../src/reference/searchWords';
import { englishTownName } from './corrections/townNames';
import type { SourceAirport } from './sources';
import { townsNear } from './towns';

const SERVED_WITHIN_KM = 70;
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
const KIND_OF_FIELD =
  /(^| )(International|Intl\.?|Regional|Municipal|Domestic|Civil|Airport|Air ?[Ff]ield|Airstrip|A[eé]r[oó]drom[eo]( de)?|A[eé]roport( de)?|Aeroporto( de| di)?|Aeropuerto( de)?|Flugplatz)(?= |$)/gi;

const phraseOf = (text: string) => ` ${searchWordsOf(text).join(' ')} `;
const mentions = (text: string, name: string) => phraseOf(text).includes(phraseOf(name));

/** The source often gives the suburb that an airport lies in, while its name tells the city that it serves. */
export function cityOf(airport: SourceAirport): string | null {
  const municipality = englishTownName(airport.municipality?.replace(/ *([(,/;]| - ).*/, '').trim() ?? '');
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

export function populationServedBy(airport: SourceAirport, city: string | null): number {
  const towns = townsNear(airport, SERVED_WITHIN_KM, (town) => town.population >= CITY_POPULATION);
  return (
    towns.find((town) => city !== null && phraseOf(town.name) === phraseOf(city))?.population ??
    CITY_POPULATION / 2
  );
}

/** A city's main airport goes by the city. Any other goes by its own name, less words such as "Airport". */
export function shortNameOf(
  { name, city, hasScheduledService }: { name: string; city: string | null; hasScheduledService: boolean },
  isMainInCity: boolean,
): string {
  const firstName = MILITARY_ABBREVIATIONS.reduce(
    (text, [long, short]) => text.replace(long, short),
    name
      .replace(/ *(\(.*?\)|\[.*?\]|["“].*?["”])/g, '')
      .replace(/( \/|\/ |, | [-–] ).*/, '')
      .trim(),
  );
  const ownName = firstName.replace(KIND_OF_FIELD, '').replace(/\/.*/, '').trim() || firstName;
  if (MILITARY.test(firstName) && !hasScheduledService) return ownName;
  if (city === null) return ownName;
  if (!isMainInCity)
    return phraseOf(ownName) === phraseOf(city) ? firstName.replace(/(?<=al) Airport$/, '') : ownName;
  // One or two words are mostly a place (White Waltham); more are mostly a person.
  const isPlaceName = ownName.split(' ').length <= 2 && ownName.length <= MAX_SHORT_NAME_LENGTH;
  return hasScheduledService || mentions(name, city) || !isPlaceName ? city : ownName;
}
