import {
  exceedsSwing,
  HOUR_S,
  MINUTE_S,
  TICK_S,
  type AirportActivity,
  type FlightEvent,
} from '@oddtrack/shared';

type Counts = AirportActivity['lastHour'];

export const ACTIVITY_KINDS = ['holds', 'goArounds'] as const;

export function againstUsual(lastHour: Counts, usual: Counts): 'busier' | 'quieter' | 'ordinary' {
  const exceeds = (a: Counts, b: Counts) => ACTIVITY_KINDS.some((kind) => exceedsSwing(a[kind], b[kind]));
  if (exceeds(lastHour, usual)) return 'busier';
  return exceeds(usual, lastHour) ? 'quieter' : 'ordinary';
}

interface EventGroup {
  title: 'lastHour.list' | 'episode.earlier' | 'episode.all';
  data: FlightEvent[];
}

/** The last hour's events, then those of the episode that are not among them. No group is empty. */
export function eventGroups({ events, episode }: AirportActivity): EventGroup[] {
  const listed = new Set(events.map(({ id }) => id));
  const ofEpisode = episode?.events ?? [];
  const rest = ofEpisode.filter(({ id }) => !listed.has(id));
  const groups: EventGroup[] = [
    { title: 'lastHour.list', data: events },
    { title: rest.length < ofEpisode.length ? 'episode.earlier' : 'episode.all', data: rest },
  ];
  return groups.filter(({ data }) => data.length > 0);
}

/** A lap of a hold takes minutes, and each reply carries many tracks. Those of an episode that is over never change. */
export function refreshEveryS(activity?: AirportActivity): number {
  const thisHourS = activity?.hours.at(-1)?.startsAt ?? 0;
  const isOver = activity?.episode && activity.episode.event.windowEnd < thisHourS - HOUR_S;
  return isOver ? 5 * MINUTE_S : 3 * TICK_S;
}

export function totalOf({ holds, goArounds }: Counts): number {
  return holds + goArounds;
}

/** How many of the episode's events lie before the user's window, or beyond what one reply holds. */
export function unlistedCount({ episode }: AirportActivity): number {
  return episode?.event.ruleId === 'airport_cluster'
    ? episode.event.facts.eventIds.length - episode.events.length
    : 0;
}
