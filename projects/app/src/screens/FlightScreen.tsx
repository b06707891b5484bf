import { FlightDetail } from '../components/flight/FlightDetail';
import { NoFlight } from '../components/flight/NoFlight';
import { useFlight } from '../hooks/queries/useFlight';
import type { StackScreenProps } from '../navigation/types';

export function FlightScreen({ route }: StackScreenProps<'Flight'>) {
  const { record, origin, refusal, unreachable } = useFlight(route.params.flightId);
  if (!record) return <NoFlight refusal={refusal} unreachable={unreachable} />;
  return <FlightDetail record={record} origin={origin} unreachable={unreachable} />;
}
