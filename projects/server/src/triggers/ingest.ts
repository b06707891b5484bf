import { once } from '@oddtrack/shared';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { createMinuteRunner } from '../ingest/minuteRunner';
import type { FunctionSetup } from './setup';

export function ingestFunction({ services, secrets }: FunctionSetup) {
  const runner = once(() => createMinuteRunner(services()));
  return onSchedule(
    {
      schedule: '* * * * *',
      timeoutSeconds: 540,
      memory: '1GiB',
      cpu: 1,
      maxInstances: 1,
      concurrency: 1,
      secrets,
    },
    () => runner()(),
  );
}
