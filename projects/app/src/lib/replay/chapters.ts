import type { AirportLabel, Flight, FlightEvent, LatLon, TrackPoint } from '@oddtrack/shared';
import type { Wording } from '@oddtrack/shared/wording/index';
import { i18n } from '../../i18n';

export interface Chapter extends LatLon {
  id: string;
  kind: 'departed' | 'first_heard' | 'event' | Flight['status'];
  title: string;
  timeS: number;
  airport?: AirportLabel | null;
  event?: FlightEvent;
}

/** A flight's story: how it began, each event in order, and how it ended or where it is now. */
export function chaptersOf(
  flight: Flight,
  events: FlightEvent[],
  track: TrackPoint[],
  wording: Wording,
  shownEventId?: string,
): Chapter[] {
  const middle = eventChapters(events, wording, shownEventId);
  const [first, last] = [track[0], track.at(-1)];
  if (!first || !last) return middle;

  const start: Chapter = {
    id: 'start',
    kind: flight.origin ? 'departed' : 'first_heard',
    title: openingTitle(flight, first, wording),
    airport: flight.origin,
    ...placeOf(first),
  };
  const end: Chapter = {
    id: 'end',
    kind: flight.status,
    title: wording.outcome(flight) ?? i18n.t('flight:story.flying'),
    airport: flight.destination,
    ...placeOf(last),
  };
  return [start, ...middle, end];
}

/** A patrol turns back every few minutes, so each rule's routine events are told once, with a count. */
function eventChapters(events: FlightEvent[], wording: Wording, shownEventId?: string): Chapter[] {
  const inOrder = [...events].sort((a, b) => a.eventTime - b.eventTime);
  const routine = inOrder.filter(({ id, routineReason }) => routineReason !== null && id !== shownEventId);

  return inOrder.flatMap((event): Chapter[] => {
    const { id, ruleId, lat, lon, eventTime } = event;
    const [first, ...repeats] = routine.includes(event)
      ? routine.filter((other) => other.ruleId === ruleId)
      : [event];
    if (first !== event) return [];
    const title = i18n.t('flight:story.event', { title: wording.chapter(event), count: repeats.length });
    return [{ id, kind: 'event', title, timeS: eventTime, lat, lon, event }];
  });
}

const placeOf = ({ t, lat, lon }: TrackPoint) => ({ timeS: t, lat, lon });

function openingTitle({ origin }: Flight, { altFt }: TrackPoint, wording: Wording): string {
  if (origin) return i18n.t('flight:story.departed', { airport: origin.shortName });
  if (altFt === null) return i18n.t('flight:story.firstHeard');
  return i18n.t('flight:story.firstHeardAt', { altitude: wording.altitude(altFt) });
}
