import { flightIdOf, parseRecordId, TICK_S, WINDOW_S } from '@oddtrack/shared';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { refusalOf, type LinkRefusal } from '../../lib/linkRefusal';
import { isOpenTo } from '../../store/entitlement';
import { useFromClock } from '../useFromClock';
import { useTier } from '../useTier';
import { recallTappedEvent } from './tappedEvent';
import { useApiQuery } from './useApiQuery';
import { useFlight, type FlightRecord } from './useFlight';
import { useIsUnreachable } from './useIsUnreachable';

const AIRCRAFT_ADDRESS = /^~?[0-9a-f]{6}$/;

/**
 * An event with its flight. The id names the flight, and the flight brings its events, so one request does.
 * The event is asked for by itself only when that fails, to learn why.
 */
export function useEventFlight(eventId: string) {
  const queryClient = useQueryClient();
  const [tapped] = useState(() => recallTappedEvent(queryClient, eventId));
  const { subject, startedAt } = parseRecordId(eventId) ?? { subject: '', startedAt: 0 };
  const flightId = AIRCRAFT_ADDRESS.test(subject) ? flightIdOf(subject, startedAt) : null;

  const flight = useFlight(flightId);
  const listed = flight.record?.events.find(({ id }) => id === eventId);
  const isMissing = flightId === null || (flight.origin === 'server' && !listed);
  const asked = useApiQuery('event', isMissing ? { eventId } : null, { pollEveryS: TICK_S });
  const isAskingInVain = useIsUnreachable(asked);
  const tier = useTier();
  const event = listed ?? asked.data?.event ?? (tapped && isOpenTo(tier, tapped) ? tapped : undefined);

  // The server calls both "expired": an event past 30 days, and a younger one that was withdrawn.
  const isStillKept = useFromClock((nowS) => startedAt > nowS - WINDOW_S.pro);
  const reason = flight.refusal ?? refusalOf(asked.error);
  const refusal: LinkRefusal | null = reason === 'expired' && isStillKept ? 'withdrawn' : reason;

  const record = useMemo((): FlightRecord | undefined => {
    if (!event?.flight) return undefined;
    const known = flight.record ?? { flight: event.flight, events: [], track: [], sources: [] };
    return listed ? known : { ...known, events: [...known.events, event] };
  }, [event, listed, flight.record]);

  return {
    event,
    record,
    origin: flight.record ? flight.origin : ('card' as const),
    refusal,
    /** Set once the flight itself can be shown, whatever became of the event. */
    openableFlightId: flight.record?.flight.id,
    unreachable: flight.unreachable || isAskingInVain,
  };
}
