import { useEffect } from 'react';
import { FlightDetail } from '../components/flight/FlightDetail';
import { NoFlight } from '../components/flight/NoFlight';
import { useEventFlight } from '../hooks/queries/useEventFlight';
import type { StackScreenProps } from '../navigation/types';

export function EventScreen({ route, navigation }: StackScreenProps<'Event'>) {
  const { eventId } = route.params;
  const { event, record, origin, refusal, openableFlightId, unreachable } = useEventFlight(eventId);

  // A cluster has no flight of its own, so its link leads on to its airport.
  const clusterIcao = event?.flight === null ? event.airportIcao : null;
  useEffect(() => {
    if (clusterIcao !== null) navigation.replace('AirportActivity', { icao: clusterIcao, eventId });
  }, [navigation, clusterIcao, eventId]);

  if (refusal || !record) {
    return <NoFlight refusal={refusal} openableFlightId={openableFlightId} unreachable={unreachable} />;
  }
  return <FlightDetail record={record} eventId={eventId} origin={origin} unreachable={unreachable} />;
}
