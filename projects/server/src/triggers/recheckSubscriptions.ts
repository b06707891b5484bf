import { onSchedule } from 'firebase-functions/v2/scheduler';
import { recheckDueSubscriptions } from '../pro/recheck';
import type { FunctionSetup } from './setup';

export function recheckSubscriptionsFunction({ services, secrets }: FunctionSetup) {
  return onSchedule(
    { schedule: 'every 10 minutes', memory: '512MiB', timeoutSeconds: 540, secrets },
    async () => {
      await recheckDueSubscriptions(services(), await services().clock.nowS());
    },
  );
}
