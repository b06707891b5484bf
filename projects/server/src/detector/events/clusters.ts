import { eventIdOf, HOUR_S, RULE_FAMILY, type FlightEvent } from '@oddtrack/shared';
import { airportOf } from '../legs/leg';
import { episodesAmong, factsOfEpisode, type Member } from '../rules/airportCluster';
import { withWords } from './describe';

/** By now every hold of an episode has landed or been lost, and nothing about it can change. */
const SETTLED_AFTER_S = 3 * HOUR_S;

interface Cluster {
  id: string;
  confirmedAt: number;
  members: Member[];
}

interface AirportActivity {
  icao: string;
  members: Member[];
  clusters: Cluster[];
}

export type SavedClusters = AirportActivity[];

const endOf = (members: Member[]) => Math.max(...members.map(({ endT }) => endT));
const holds = (members: Member[], { eventId }: Member) =>
  members.some((member) => member.eventId === eventId);

function clusterEvent(icao: string, { id, confirmedAt, members }: Cluster, stands: boolean): FlightEvent[] {
  const airport = airportOf(icao);
  if (!airport) return [];
  const windowStart = Math.min(...members.map(({ t }) => t));
  const event = withWords({
    id,
    ruleId: 'airport_cluster',
    family: RULE_FAMILY.airport_cluster,
    state: stands ? 'confirmed' : 'withdrawn',
    facts: factsOfEpisode(members),
    eventTime: windowStart,
    lat: airport.lat,
    lon: airport.lon,
    windowStart,
    windowEnd: endOf(members),
    place: { relation: 'at', name: airport.shortName },
    airportIcao: icao,
    countryCode: airport.countryCode,
    continent: airport.continent,
    confirmedAt: stands ? confirmedAt : null,
    routineReason: null,
    caveats: [],
    flight: null,
    otherRuleIds: [],
  });
  return [event];
}

/** Keeps each airport's recent holds and go-arounds, and one event for each episode among them. */
export class Clusters {
  constructor(private airports: SavedClusters = []) {}

  /** Applies news of members in order, and returns the clusters that formed, changed or dissolved. */
  update(news: { member: Member; atS: number }[]): FlightEvent[] {
    const changed = new Map<string, [AirportActivity, Cluster]>();
    for (const { member, atS } of news) {
      const { airportIcao } = member;
      if (airportIcao !== null && !this.airports.some(({ icao }) => icao === airportIcao)) {
        this.airports.push({ icao: airportIcao, members: [], clusters: [] });
      }
      for (const airport of this.airports) {
        if (airport.icao !== airportIcao && !holds(airport.members, member)) continue;
        airport.members = airport.members.filter(({ eventId }) => eventId !== member.eventId);
        if (airport.icao === airportIcao) airport.members.push(member);
        for (const cluster of regroup(airport, atS)) changed.set(cluster.id, [airport, cluster]);
      }
    }
    return [...changed.values()].flatMap(([{ icao, clusters }, cluster]) =>
      clusterEvent(icao, cluster, clusters.includes(cluster)),
    );
  }

  forgetSettled(nowS: number): void {
    for (const airport of this.airports) {
      airport.clusters = airport.clusters.filter(({ members }) => endOf(members) > nowS - SETTLED_AFTER_S);
      airport.members = airport.members.filter(
        (member) =>
          member.endT > nowS - SETTLED_AFTER_S ||
          airport.clusters.some(({ members }) => holds(members, member)),
      );
    }
    this.airports = this.airports.filter(({ members }) => members.length > 0);
  }

  save(): SavedClusters {
    return this.airports;
  }
}

/** An episode keeps the id under which it was first published, even when a late correction moves its start. */
function regroup(airport: AirportActivity, atS: number): Cluster[] {
  const unclaimed = new Set(airport.clusters);
  const changed: Cluster[] = [];
  const takenIds = new Set(airport.clusters.map(({ id }) => id));
  airport.clusters = episodesAmong(airport.members).map((members) => {
    const before = [...unclaimed].find((cluster) => members.some((member) => holds(cluster.members, member)));
    if (before) unclaimed.delete(before);
    if (before && JSON.stringify(before.members) === JSON.stringify(members)) return before;
    const cluster = {
      id: before?.id ?? newId(airport.icao, members, takenIds),
      confirmedAt: before?.confirmedAt ?? atS,
      members,
    };
    changed.push(cluster);
    return cluster;
  });
  return [...unclaimed, ...changed];
}

function newId(icao: string, members: Member[], takenIds: Set<string>, occurrence = 0): string {
  const id = eventIdOf(`${icao}-${members[0]?.t}`, 'airport_cluster', occurrence);
  return takenIds.has(id) ? newId(icao, members, takenIds, occurrence + 1) : id;
}
