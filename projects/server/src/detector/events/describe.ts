import { distanceKm, eventIdOf, once, RULE_FAMILY, type FlightEvent } from '@oddtrack/shared';
import { locate } from '@oddtrack/shared/reference/places';
import type { UnwordedEvent } from '@oddtrack/shared/wording/forms';
import { englishWording } from '@oddtrack/shared/wording/index';
import { airportOf, flightOf, type Leg, type Pin } from '../legs/leg';
import type { Finding } from './finding';

/** A hold farther than this from its airport is named after the place below it. */
const NEAR_AIRPORT_KM = 80;

const wording = once(() => englishWording());
/** An event is published many times, and its pin seldom moves. */
const locations = new WeakMap<Pin, ReturnType<typeof locate>>();

function whereaboutsOf({ ruleId, pin, airport: eventAirport }: Finding): ReturnType<typeof locate> {
  const airport = eventAirport?.certainty === 'sure' ? airportOf(eventAirport.icao) : null;
  if (airport && distanceKm(airport, pin) <= NEAR_AIRPORT_KM) {
    const { shortName, countryCode, continent } = airport;
    return {
      place: { relation: ruleId === 'hold' ? 'near' : 'at', name: shortName },
      countryCode,
      continent,
    };
  }
  const location = locations.get(pin) ?? locate(pin);
  locations.set(pin, location);
  return location;
}

export function withWords(event: UnwordedEvent): FlightEvent {
  return Object.assign(event, {
    headline: wording().headline(event),
    contextLine: wording().contextLine(event),
  });
}

export function eventOf(leg: Leg, finding: Finding): FlightEvent {
  const { ruleId, pin } = finding;
  const others = leg.findings.filter(
    (other) => other !== finding && other.state === 'confirmed' && other.routineReason === null,
  );
  // The cast restores the tie between `ruleId` and `facts`.
  return withWords({
    id: eventIdOf(leg.id, ruleId, finding.occurrence),
    ruleId,
    family: RULE_FAMILY[ruleId],
    state: finding.state,
    facts: finding.facts,
    eventTime: pin.t,
    lat: pin.lat,
    lon: pin.lon,
    windowStart: finding.windowStart,
    windowEnd: finding.windowEnd,
    airportIcao: finding.airport?.icao ?? null,
    confirmedAt: finding.confirmedAt,
    routineReason: finding.routineReason,
    caveats: finding.caveats,
    flight: flightOf(leg),
    otherRuleIds: [...new Set(others.map((other) => other.ruleId))],
    ...whereaboutsOf(finding),
  } as UnwordedEvent);
}
