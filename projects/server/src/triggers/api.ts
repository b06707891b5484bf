import { once } from '@oddtrack/shared';
import { onRequest } from 'firebase-functions/v2/https';
import { createApi } from '../app';
import type { FunctionSetup } from './setup';

export function apiFunction({ services, secrets }: FunctionSetup) {
  const api = once(() => createApi(services()));
  return onRequest({ invoker: 'public', memory: '512MiB', secrets }, (request, response) => {
    api()(request, response);
  });
}
