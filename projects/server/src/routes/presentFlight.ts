import { LOST_AFTER_S, type Flight } from '@oddtrack/shared';
import { freshnessOf } from '../lib/freshness';
import type { Readers } from '../store/readers';

/** While ingest is down, nothing else ends a silent flight. While it runs, the detector knows better. */
export async function presentFlight(flight: Flight, readers: Readers, nowS: number): Promise<Flight> {
  const isOverdue = flight.status === 'airborne' && nowS - flight.lastSeen >= LOST_AFTER_S;
  return isOverdue && freshnessOf(await readers.manifest(nowS), nowS).stale
    ? { ...flight, status: 'lost' }
    : flight;
}
