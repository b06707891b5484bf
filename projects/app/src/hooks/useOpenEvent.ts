import type { FlightEvent } from '@oddtrack/shared';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { rememberTappedEvent } from './queries/tappedEvent';

/** A flight's event opens Flight detail, and a cluster opens its airport. */
export function useOpenEvent(): (event: FlightEvent) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return (event) => {
    const { id: eventId, flight, airportIcao } = event;
    rememberTappedEvent(queryClient, event);
    if (!flight && airportIcao) navigation.navigate('AirportActivity', { icao: airportIcao, eventId });
    else navigation.navigate('Event', { eventId });
  };
}
