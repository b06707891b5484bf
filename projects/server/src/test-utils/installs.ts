import { randomBytes, randomUUID } from 'node:crypto';
import { INSTALL_HEADERS } from '@oddtrack/shared';
import { signEntitlementToken } from '../pro/entitlementToken';
import { installProofOf } from '../pro/installProof';

/** What a phone makes on its first launch. */
export function newInstall({ id = randomUUID() as string, secret = randomBytes(32).toString('hex') } = {}) {
  return {
    id,
    proof: installProofOf({ id, secret }),
    headers: { [INSTALL_HEADERS.id]: id, [INSTALL_HEADERS.secret]: secret },
  };
}

/** The headers of a Pro request, good for 15 minutes from `nowS`. */
export async function proHeaders(signingKey: string, nowS: number, install = newInstall()) {
  const context = { signingKey, install: install.proof, nowS: Math.floor(nowS) };
  const { jwt } = await signEntitlementToken(context, Infinity);
  return { ...install.headers, authorization: `Bearer ${jwt}` };
}
