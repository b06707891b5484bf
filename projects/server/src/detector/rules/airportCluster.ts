/**
 * Airport cluster: three distinct aircraft hold or go around at one airport within 30 min, counting only events
 * that are not routine. One event for the episode, which grows until 30 min pass with nobody holding or going around.
 */
import { DAY_S, eventIdOf, THRESHOLDS, type Facts } from '@oddtrack/shared';
import type { Finding } from '../events/finding';
import type { Leg } from '../legs/leg';

const { minAircraft, windowS } = THRESHOLDS.airport_cluster;
/** An airport that never pauses gets a new card each day, not one without end. */
const MAX_EPISODE_S = DAY_S;

/** A hold or go-around, as far as clusters care. */
export interface Member {
  eventId: string;
  icao24: string;
  isHold: boolean;
  /** Null when it counts nowhere. */
  airportIcao: string | null;
  t: number;
  endT: number;
}

export function memberOf(leg: Leg, finding: Finding): Member | null {
  const { ruleId, airport } = finding;
  if (ruleId !== 'hold' && ruleId !== 'go_around') return null;
  // Between rival airports the nearest is wrong more often than right, so such a hold waits for its landing.
  const isPlaced = airport && (airport.certainty !== 'guess' || leg.status !== 'airborne');
  const counts = isPlaced && finding.state === 'confirmed' && finding.routineReason === null;
  return {
    eventId: eventIdOf(leg.id, ruleId, finding.occurrence),
    icao24: leg.profile.icao24,
    isHold: ruleId === 'hold',
    airportIcao: counts ? airport.icao : null,
    t: finding.pin.t,
    endT: finding.windowEnd,
  };
}

function aircraftCountOf(members: Member[]): number {
  return new Set(members.map(({ icao24 }) => icao24)).size;
}

/** The episodes among one airport's members, each in time order. */
export function episodesAmong(members: Member[]): Member[][] {
  const episodes: Member[][] = [];
  let run: Member[] = [];
  for (const member of members.toSorted((a, b) => a.t - b.t || (a.eventId < b.eventId ? -1 : 1))) {
    const sinceS = (earlier = member) => member.t - earlier.t;
    if (run !== episodes.at(-1)) run = run.filter((earlier) => sinceS(earlier) <= windowS);
    else if (run.every(({ endT }) => member.t - endT > windowS) || sinceS(run[0]) > MAX_EPISODE_S) run = [];
    run.push(member);
    if (run !== episodes.at(-1) && aircraftCountOf(run) >= minAircraft) episodes.push(run);
  }
  return episodes;
}

export function factsOfEpisode(members: Member[]): Facts<'airport_cluster'> {
  const holdCount = members.filter(({ isHold }) => isHold).length;
  return {
    aircraftCount: aircraftCountOf(members),
    holdCount,
    goAroundCount: members.length - holdCount,
    eventIds: members.map(({ eventId }) => eventId),
  };
}
