import {
  ENDPOINTS,
  errorBodySchema,
  INSTALL_HEADERS,
  type Endpoint,
  type EndpointName,
  type ErrorCode,
  type RequestOf,
  type ResponseOf,
} from '@oddtrack/shared';
import type { Install } from '../install';

/** Long enough for a function's cold start. */
const TIMEOUT_MS = 12_000;

/** The server answered, and said no. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export type Transport = <N extends EndpointName>(
  name: N,
  input: RequestOf<N>,
  jwt?: string,
) => Promise<ResponseOf<N>>;

export function createTransport(apiUrl: string, getInstall: () => Promise<Install>): Transport {
  return async (name, input, jwt) => {
    const endpoint: Endpoint = ENDPOINTS[name];
    const { target, body } = placeFields(endpoint, input);
    const install = await getInstall();
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
    try {
      const response = await fetch(apiUrl + target, {
        method: endpoint.method.toUpperCase(),
        headers: {
          [INSTALL_HEADERS.id]: install.id,
          [INSTALL_HEADERS.secret]: install.secret,
          ...(body && { 'content-type': 'application/json' }),
          ...(jwt && { authorization: `Bearer ${jwt}` }),
        },
        body,
        signal: deadline.signal,
      });
      const reply: unknown = await response.json();
      if (response.ok) return endpoint.response.parse(reply) as ResponseOf<typeof name>;
      const { error } = errorBodySchema.parse(reply);
      throw new Refusal(response.status, error.code, error.message);
    } finally {
      clearTimeout(timer);
    }
  };
}

function placeFields({ method, path }: Endpoint, input: object): { target: string; body?: string } {
  const fields = new Map<string, unknown>(Object.entries(input).filter(([, value]) => value !== undefined));
  const target = path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = String(fields.get(name));
    fields.delete(name);
    return encodeURIComponent(value);
  });
  if (method !== 'get') return { target, body: JSON.stringify(Object.fromEntries(fields)) };
  const query = new URLSearchParams([...fields].map(([name, value]) => [name, String(value)])).toString();
  return { target: query ? `${target}?${query}` : target };
}
