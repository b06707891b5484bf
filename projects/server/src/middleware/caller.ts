import { INSTALL_HEADERS, type Tier } from '@oddtrack/shared';
import type { Request } from 'express';
import { ApiError } from '../lib/apiError';
import { verifyEntitlementToken } from '../pro/entitlementToken';
import { installProofOf, type InstallProof } from '../pro/installProof';
import type { ServerServices } from '../services/types';

export interface Caller {
  /** Whole epoch seconds. */
  nowS: number;
  tier: Tier;
  install: InstallProof | null;
}

/** Works from the headers alone: it reads no document. */
export async function identifyCaller(request: Request, services: ServerServices): Promise<Caller> {
  const nowS = Math.floor(await services.clock.nowS());
  const id = request.get(INSTALL_HEADERS.id);
  const secret = request.get(INSTALL_HEADERS.secret);
  const install = id || secret ? installProofOf({ id, secret }) : null;

  const authorization = request.get('authorization');
  if (!authorization) return { nowS, tier: 'free', install };

  const [, jwt] = /^Bearer +(\S+)$/i.exec(authorization) ?? [];
  if (!jwt || !install) {
    throw new ApiError(
      'invalid_token',
      'Send the token as "Bearer <token>", with its install’s id and secret.',
    );
  }
  await verifyEntitlementToken({ signingKey: services.signingKey, install, nowS }, jwt);
  return { nowS, tier: 'pro', install };
}

export function requireInstall({ install }: Caller): InstallProof {
  if (install) return install;
  throw new ApiError(
    'unknown_install',
    `Send the ${INSTALL_HEADERS.id} and ${INSTALL_HEADERS.secret} headers.`,
  );
}
