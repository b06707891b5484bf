import type { FlightEvent } from '@oddtrack/shared';
import type { ReportBatch } from '../detector/report';
import type { Detector, DetectorChanges } from '../detector/types';

/** Plays a recording to its end, and gives the events that then stand confirmed, oldest first. */
export function confirmedEvents(
  detector: Pick<Detector, 'step' | 'finish'>,
  batches: Iterable<ReportBatch>,
): FlightEvent[] {
  const confirmed = new Map<string, FlightEvent>();
  const apply = ({ events }: DetectorChanges) => {
    for (const event of events) {
      if (event.state === 'confirmed') confirmed.set(event.id, event);
      else confirmed.delete(event.id);
    }
  };
  for (const batch of batches) apply(detector.step(batch));
  apply(detector.finish());
  return [...confirmed.values()].sort((a, b) => a.eventTime - b.eventTime || (a.id < b.id ? -1 : 1));
}
