import type { Collection } from '@oddtrack/shared';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { sendAlert } from '../alerts/sendAlert';
import { eventOfAlertJob } from '../store/pro/alertJobs';
import type { FunctionSetup } from './setup';

const JOB_PATH = 'alertJobs/{eventId}' satisfies `${Collection}/${string}`;

/** The platform runs a failed job again, with a growing pause, until its alert is too old to send. */
export function sendAlertsFunction({ services, secrets }: FunctionSetup) {
  return onDocumentCreated(
    { document: JOB_PATH, retry: true, memory: '512MiB', timeoutSeconds: 540, concurrency: 8, secrets },
    async ({ data: job }) => {
      if (job) await sendAlert(services(), eventOfAlertJob(job));
    },
  );
}
