import { eventSchema, type FlightEvent } from '@oddtrack/shared';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { isAlertDue } from '../../alerts/dueTime';
import { purgeTimeOf, type PlannedWrite } from '../database';

/** A job has its event's id, and only its creation starts the sender, so an event that comes again starts nothing. */
export function planAlertWrites(events: FlightEvent[], nowS: number): PlannedWrite[] {
  const purgeAt = purgeTimeOf(nowS);
  return events
    .filter((event) => isAlertDue(event, nowS))
    .map((event) => {
      // As JSON, because Firestore would refuse the whole tick over one undefined field.
      const data = { event: JSON.stringify(event), purgeAt };
      return { collection: 'alertJobs', id: event.id, kind: 'set', data };
    });
}

export function eventOfAlertJob(job: DocumentSnapshot): FlightEvent {
  return eventSchema.parse(JSON.parse(job.get('event') as string));
}
