import { ENDPOINTS, type Endpoint, type EndpointName, type ResponseOf } from '@oddtrack/shared';
import { Router } from 'express';
import type { z } from 'zod';
import { ApiError } from '../lib/apiError';
import { identifyCaller, type Caller } from '../middleware/caller';
import type { ServerServices } from '../services/types';
import type { Readers } from '../store/readers';

export type RouteFactory = (services: ServerServices, readers: Readers) => Router;

type Input<N extends EndpointName> = z.output<(typeof ENDPOINTS)[N]['request']>;

/** Serves one endpoint of the shared contract, with its input validated and its caller known. */
export function route<N extends EndpointName>(
  services: ServerServices,
  name: N,
  answer: (input: Input<N>, caller: Caller) => Promise<ResponseOf<N>> | ResponseOf<N>,
): Router {
  const endpoint: Endpoint = ENDPOINTS[name];
  return Router()[endpoint.method](endpoint.path, async (request, response) => {
    const fields = (endpoint.method === 'get' ? request.query : request.body) as object | undefined;
    const input = endpoint.request.safeParse({ ...fields, ...request.params });
    if (!input.success) throw new ApiError('invalid_request', describeFirstIssue(input.error));
    response.json(await answer(input.data as Input<N>, await identifyCaller(request, services)));
  });
}

function describeFirstIssue({ issues: [issue] }: z.ZodError): string {
  return `${issue?.path.join('.') || 'request'}: ${issue?.message}`;
}
