import type { FlightEvent } from '@oddtrack/shared';
import { useNavigation } from '@react-navigation/native';

/** A flight's event opens Flight detail, and a cluster opens its airport. */
export function useOpenEvent(): (event: FlightEvent) => void {
  const navigation = useNavigation();
  return ({ id: eventId, flight, airportIcao }) => {
    if (!flight && airportIcao) navigation.navigate('AirportActivity', { icao: airportIcao, eventId });
    else navigation.navigate('Event', { eventId });
  };
}
