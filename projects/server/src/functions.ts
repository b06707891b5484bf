import { once } from '@oddtrack/shared';
import { apiFunction } from './triggers/api';
import { ingestFunction } from './triggers/ingest';
import { purgeFunction } from './triggers/purge';
import { recheckSubscriptionsFunction } from './triggers/recheckSubscriptions';
import { sendAlertsFunction } from './triggers/sendAlerts';
import type { FunctionSetup } from './triggers/setup';

/** Every Cloud Function of the product. An entry point exports each under its name here. */
export function createFunctions({ services, secrets }: FunctionSetup) {
  const setup = { services: once(services), secrets };
  return {
    api: apiFunction(setup),
    ingest: ingestFunction(setup),
    purge: purgeFunction(setup),
    sendAlerts: sendAlertsFunction(setup),
    recheckSubscriptions: recheckSubscriptionsFunction(setup),
  };
}
