import { ENDPOINTS, type EndpointName, type RequestOf, type ResponseOf } from '@oddtrack/shared';
import type { APIRequestContext } from '@playwright/test';

export type Api = <N extends EndpointName>(name: N, input: RequestOf<N>) => Promise<ResponseOf<N>>;

/** Calls the API as an anonymous free user, and holds each reply to the contract. */
export function apiThrough(request: APIRequestContext): Api {
  return async (name, input) => {
    const { method, path, response } = ENDPOINTS[name];
    const fields = { ...input } as Record<string, string>;
    const filledPath = path.replace(/:(\w+)/g, (_match, field) => encodeURIComponent(fields[field]!));
    const reply = await request.fetch(`/api${filledPath}`, {
      method,
      failOnStatusCode: true,
      ...(method === 'get' ? { params: fields } : { data: fields }),
    });
    return response.parse(await reply.json()) as ResponseOf<typeof name>;
  };
}
