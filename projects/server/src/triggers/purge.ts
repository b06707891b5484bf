import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { purgeExpired } from '../store/purge';
import type { FunctionSetup } from './setup';

export function purgeFunction({ services, secrets }: FunctionSetup) {
  return onSchedule(
    { schedule: '30 * * * *', memory: '512MiB', timeoutSeconds: 1_800, maxInstances: 1, secrets },
    async () => {
      const { db, clock } = services();
      logger.info('Purged expired documents', { count: await purgeExpired(db, await clock.nowS()) });
    },
  );
}
