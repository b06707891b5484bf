import { createDetector } from '@oddtrack/server/detector/index';
import type { ReportBatch } from '@oddtrack/server/detector/report';
import { TICK_S, type Flight, type FlightEvent } from '@oddtrack/shared';

export const START_S = Date.UTC(2027, 0, 7, 14) / 1000;

/** The real detector, with the latest form of everything that it has reported. */
export function watch(player: { batchAt(nowS: number): ReportBatch }, history: ReportBatch[] = []) {
  const detector = createDetector();
  const events = new Map<string, FlightEvent>();
  const flights = new Map<string, Flight>();
  let nowS = START_S;

  function step(batch: ReportBatch) {
    const changes = detector.step(batch);
    for (const event of changes.events) events.set(event.id, event);
    for (const flight of changes.flights) flights.set(flight.id, flight);
  }
  history.forEach(step);

  return {
    events: () => [...events.values()],
    flights: () => [...flights.values()],
    runUntil(untilS: number) {
      while (nowS < untilS) step(player.batchAt((nowS += TICK_S)));
    },
  };
}
