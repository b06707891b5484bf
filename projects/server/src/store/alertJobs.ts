import { eventSchema, WINDOW_S, type FlightEvent } from '@oddtrack/shared';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { isAlertDue } from '../alerts/dueTime';
import type { PlannedWrite } from './database';

/** A job has its event's id, and only its creation starts the sender, so an event that comes again starts nothing. */
export function planAlertWrites(events: FlightEvent[], nowS: number): PlannedWrite[] {
  const purgeAt = Math.floor(nowS) + WINDOW_S.pro;
  return events
    .filter((event) => isAlertDue(event, nowS))
    .map((event) => ({ collection: 'alertJobs', id: event.id, kind: 'set', data: { event, purgeAt } }));
}

export function eventOfAlertJob(job: DocumentSnapshot): FlightEvent {
  return eventSchema.parse(job.get('event'));
}
