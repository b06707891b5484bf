import { once } from '@oddtrack/shared';
import { onRequest } from 'firebase-functions/v2/https';
import { createApi } from '../app';
import type { FunctionSetup } from './setup';

/** Each instance counts floods by itself, so this is also what bounds the bill. */
const MAX_INSTANCES = 20;

export function apiFunction({ services, secrets }: FunctionSetup) {
  const api = once(() => createApi(services()));
  return onRequest(
    // The loaded code and full caches would leave too little of 512 MiB for 80 requests at once.
    { invoker: 'public', memory: '1GiB', maxInstances: MAX_INSTANCES, secrets },
    (request, response) => {
      api()(request, response);
    },
  );
}
