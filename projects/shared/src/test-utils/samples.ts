import { eventIdOf, flightIdOf, RULE_FAMILY, type Flight, type FlightEvent, type RuleId } from '../index';
import { englishWording } from '../wording/index';

export const SAMPLE_TIME = 1_800_000_000;

const HEATHROW = { icao: 'EGLL', iata: 'LHR', shortName: 'Heathrow' };
const DUBLIN = { icao: 'EIDW', iata: 'DUB', shortName: 'Dublin' };
const SHANNON = { icao: 'EINN', iata: 'SNN', shortName: 'Shannon' };
const CARDIFF = { icao: 'EGFF', iata: 'CWL', shortName: 'Cardiff' };

const SAMPLE_FACTS = {
  squawk: { code: '7700', reportCount: 25, heldS: 240, altFt: 31_000 },
  steep_descent: { fromFt: 37_000, lossFt: 9_800, durationS: 170, averageFpm: 3_459, markedAt: null },
  diversion: {
    origin: HEATHROW,
    expected: DUBLIN,
    landed: SHANNON,
    distanceKm: 195,
    usualLegs: 9,
    knownLegs: 9,
  },
  return_to_origin: { airborneS: 3_120, distanceKm: 1.4, farthestKm: 180 },
  turn_back: { turnDeg: 172, altFt: 22_000, heldS: 300 },
  go_around: { lowestHeightFt: 250, thresholdKm: 1.2, climbFt: 2_700, runway: '27L' },
  hold: { turnedDeg: 1_440, durationS: 1_320, radiusKm: 8.4, altFt: 9_000 },
  repeated_approaches: { goAroundCount: 2 },
  airport_cluster: { aircraftCount: 7, holdCount: 7, goAroundCount: 0, eventIds: [] },
  low_cruise: { altFt: 10_000, levelS: 2_700, sectorKm: 820 },
  jet_stream: { peakKt: 702, altFt: 35_000 },
  widebody_short_hop: { origin: HEATHROW, landed: CARDIFF, sectorKm: 200 },
  on_station: { role: 'tanker', durationS: 4_200, altFt: 24_000 },
  high_flyer: { peakFt: 60_000 },
  rare_type: { priorLegs: 0 },
};

export function sampleFlight(overrides: Partial<Flight> = {}): Flight {
  return {
    id: flightIdOf('406f78', SAMPLE_TIME - 1_800),
    icao24: '406f78',
    aircraft: {
      icao24: '406f78',
      registration: 'G-ZBKF',
      typeCode: 'B789',
      typeName: 'Boeing 787-9',
      category: 'airliner',
      silhouette: 'widebody',
      operator: 'British Airways',
      countryOfRegistry: 'GB',
    },
    callsign: 'BAW123',
    flightNumber: 'BA123',
    origin: HEATHROW,
    destination: SHANNON,
    landingInferred: false,
    firstSeen: SAMPLE_TIME - 1_800,
    lastSeen: SAMPLE_TIME + 2_460,
    lastAltFt: null,
    status: 'landed',
    sourceIds: ['sample'],
    ...overrides,
  };
}

export function sampleEvent(
  ruleId: RuleId,
  { facts, ...overrides }: Partial<Omit<FlightEvent, 'facts'>> & { facts?: object } = {},
): FlightEvent {
  const flight = ruleId === 'airport_cluster' ? null : sampleFlight();
  const event = {
    id: eventIdOf(flight?.id ?? `EGLL-${SAMPLE_TIME}`, ruleId, 0),
    ruleId,
    facts: { ...SAMPLE_FACTS[ruleId], ...facts },
    family: RULE_FAMILY[ruleId],
    state: 'confirmed',
    eventTime: SAMPLE_TIME,
    lat: 51.47,
    lon: -0.45,
    windowStart: SAMPLE_TIME - 60,
    windowEnd: SAMPLE_TIME + 180,
    place: { relation: 'near', name: 'Heathrow' },
    airportIcao: 'EGLL',
    countryCode: 'GB',
    continent: 'EU',
    confirmedAt: SAMPLE_TIME + 180,
    routineReason: null,
    caveats: [],
    flight,
    otherRuleIds: [],
    ...overrides,
  } as FlightEvent;
  const wording = englishWording();
  return { ...event, headline: wording.headline(event), contextLine: wording.contextLine(event) };
}
