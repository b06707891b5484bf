import { getCountryData, type TCountryCode } from 'countries-list';
import { indexPoints } from '../src/reference/pointIndex';
import { cityOf, populationOf, shortNameOf } from './airportNames';
import { AIRPORT_NAMES } from './corrections/airportNames';
import { BEST_KNOWN, GAINED_SERVICE, LOST_SERVICE, MISSING_AIRPORTS } from './corrections/airports';
import { runwayEndsAt } from './runwayEnds';
import { sourceAirports, sourceServices, type SourceAirport } from './sources';
import { timeZoneOf } from './timeZones';

const NOT_IN_USE = /\b(duplicate|closed|under construction|spam|delete)\b|\(old\)/i;
/** An island or a resort has more passengers than its nearest town suggests. */
const MIN_POPULATION_SERVED = 25_000;
const URALS_LON = 60;
const SAME_CITY_KM = 100;
const SIZE_ORDER = { large: 4, medium: 2, small: 0 };
/** Scheduled service counts for a little more than one step in size. */
const SCHEDULED_ORDER = 3;

const sources = [...sourceAirports, ...MISSING_AIRPORTS].filter(({ name }) => !NOT_IN_USE.test(name));
const idents = new Set(sources.map(({ ident }) => ident));
const servicesByIdent = new Map(sourceServices.map((row) => [row.ident, row]));
const servicesByIata = new Map(sourceServices.map((row) => [row.iata_code, row]));

function serviceOf({ ident, iata, countryCode }: SourceAirport) {
  const service = servicesByIdent.get(ident) ?? (iata ? servicesByIata.get(iata) : undefined);
  return service?.iso_country === countryCode ? service : undefined;
}

/** The source keeps an airport's first ident for ever, and puts its current ICAO code in another column. */
function icaoOf({ ident, gpsCode }: SourceAirport): string {
  return gpsCode && /^[A-Z]{4}$/.test(gpsCode) && !idents.has(gpsCode) ? gpsCode : ident;
}

const listedNear = indexPoints(sources.filter(serviceOf));

/** Some countries span two continents, so a neighbour in the same country is asked before the country. */
function continentOf(airport: SourceAirport) {
  // The source puts parts of Siberia in Europe, and some Greek islands in Asia.
  if (airport.countryCode === 'GR') return 'EU';
  if (airport.countryCode === 'RU') return Math.abs(airport.lon) > URALS_LON ? 'AS' : 'EU';
  const [listed = airport] = listedNear(
    airport,
    Infinity,
    (other) => other.countryCode === airport.countryCode,
    1,
  );
  return serviceOf(listed)?.continent ?? getCountryData(airport.countryCode as TCountryCode).continent;
}

function describe(source: SourceAirport) {
  const icao = icaoOf(source);
  const city = AIRPORT_NAMES.get(icao)?.city ?? cityOf(source);
  const runwayEnds = runwayEndsAt(source);
  const hasScheduledService =
    GAINED_SERVICE.includes(icao) ||
    (serviceOf(source)?.scheduled_service === 'yes' && !LOST_SERVICE.includes(icao));
  const population = populationOf(city, source);
  const runwayKm = Math.max(
    4,
    runwayEnds.reduce((sum, end) => sum + end.lengthKm, 0),
  );
  return {
    ...source,
    icao,
    iata: source.iata && /^[A-Z]{3}$/.test(source.iata) ? source.iata : null,
    name: source.name.replace(/[\s|]+/g, ' ').trim(),
    city,
    runwayEnds,
    hasScheduledService,
    continent: continentOf(source),
    timeZone: timeZoneOf(source),
    otherNames: AIRPORT_NAMES.get(icao)?.otherNames ?? '',
    population,
    fameRank: BEST_KNOWN.includes(icao) ? BEST_KNOWN.indexOf(icao) : BEST_KNOWN.length,
    tier: SIZE_ORDER[source.size] + (hasScheduledService ? SCHEDULED_ORDER : 0),
    // The sources have no traffic figures. Runways and the city's size stand in for them.
    weight: runwayKm * Math.max(population, MIN_POPULATION_SERVED) ** 0.3,
  };
}

/** The most important first. */
export function buildAirports() {
  const airports = sources
    .map(describe)
    .sort(
      (a, b) =>
        a.fameRank - b.fameRank || b.tier - a.tier || b.weight - a.weight || (a.icao < b.icao ? -1 : 1),
    );
  const airportsNear = indexPoints(airports.map((airport, rank) => ({ ...airport, rank })));
  return airports.map((airport, rank) => {
    const isMainInCity =
      airportsNear(airport, SAME_CITY_KM, (other) => other.city === airport.city && other.rank < rank)
        .length === 0;
    return {
      ...airport,
      shortName: AIRPORT_NAMES.get(airport.icao)?.shortName ?? shortNameOf(airport, isMainInCity),
    };
  });
}
export type BuiltAirport = ReturnType<typeof buildAirports>[number];
