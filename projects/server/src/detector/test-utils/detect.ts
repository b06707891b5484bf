import { eventSchema, type Flight, type FlightEvent, type RuleId, type TrackPoint } from '@oddtrack/shared';
import { createDetector } from '..';
import { batchesOf } from '../../feed/recordings';
import type { Report, ReportBatch } from '../report';
import type { DetectorChanges } from '../types';
import type { Pilot } from './pilot';

type Track = Pilot | Report[];

export function reportsOf(...tracks: Track[]): Report[] {
  return tracks
    .flatMap((track) => ('reports' in track ? track.reports : track))
    .sort((a, b) => a.heardAt - b.heardAt);
}

/** Each record's last form, and every form of the events as it was published. */
export function outcomeOf(steps: DetectorChanges[]) {
  const latest = <T extends Flight | FlightEvent>(records: T[]) => [
    ...new Map(records.map((record) => [record.id, record])).values(),
  ];
  const published = steps.flatMap(({ events }) => events);
  const events = latest(published).map((event) => eventSchema.parse(event));
  return {
    published,
    events,
    confirmed: events.filter(({ state }) => state === 'confirmed'),
    flights: latest(steps.flatMap(({ flights }) => flights)),
  };
}

export function detectBatches(batches: Iterable<ReportBatch>) {
  const points: TrackPoint[] = [];
  const detector = createDetector({ onPoint: (_flightId, point) => points.push({ ...point }) });
  return {
    ...outcomeOf([...Array.from(batches, (batch) => detector.step(batch)), detector.finish()]),
    points,
  };
}

export const detect = (...tracks: Track[]) => detectBatches(batchesOf(reportsOf(...tracks)));

/** The events of one rule that end up confirmed. */
export const confirmedOf = (ruleId: RuleId, ...tracks: Track[]) =>
  detect(...tracks).confirmed.filter((event) => event.ruleId === ruleId);

/** The states that one rule's events pass through. */
export function statesOf(ruleId: RuleId, ...tracks: Track[]) {
  const states = detect(...tracks)
    .published.filter((event) => event.ruleId === ruleId)
    .map(({ state }) => state);
  return states.filter((state, index) => state !== states[index - 1]);
}
