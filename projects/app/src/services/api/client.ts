import type { EndpointName, Entitlement, RequestOf, ResponseOf } from '@oddtrack/shared';
import { Refusal, type Transport } from './transport';

export type ApiClient = <N extends EndpointName>(name: N, input: RequestOf<N>) => Promise<ResponseOf<N>>;

interface TokenSource {
  cached: () => Entitlement | null;
  recheck: () => Promise<Entitlement>;
  nowS: () => number;
}

/** Sends the entitlement token with every call. After a 401 or 403 it checks the entitlement once, and carries on with the answer. */
export function createApiClient(send: Transport, { cached, recheck, nowS }: TokenSource): ApiClient {
  return async (name, input) => {
    let token = cached()?.token;
    if (token && token.expiresAt <= nowS()) ({ token } = await recheck());
    try {
      return await send(name, input, token?.jwt);
    } catch (error) {
      if (!(error instanceof Refusal) || ![401, 403].includes(error.status)) throw error;
      const fresh = (await recheck()).token;
      if (!token && !fresh) throw error;
      return send(name, input, fresh?.jwt);
    }
  };
}
