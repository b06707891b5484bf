import { createHmac } from 'node:crypto';
import { MINUTE_S } from '@oddtrack/shared';
import { errors, jwtVerify, SignJWT } from 'jose';
import { ApiError } from '../lib/apiError';
import type { InstallProof } from './installProof';

/** Checking a token reads nothing, so this is also how long one can outlive a refund. */
const LIFETIME_S = 15 * MINUTE_S;
const ALGORITHM = 'HS256';
const AUDIENCE = 'oddtrack-pro';

interface TokenContext {
  signingKey: string;
  install: InstallProof;
  nowS: number;
}

export async function signEntitlementToken(context: TokenContext, paidUntil: number) {
  const expiresAt = Math.min(context.nowS + LIFETIME_S, paidUntil);
  const jwt = await new SignJWT({ sub: context.install.id, aud: AUDIENCE, iat: context.nowS, exp: expiresAt })
    .setProtectedHeader({ alg: ALGORITHM })
    .sign(installKey(context));
  return { jwt, expiresAt };
}

export async function verifyEntitlementToken(context: TokenContext, jwt: string): Promise<void> {
  const key = installKey(context);
  try {
    await jwtVerify(jwt, key, {
      algorithms: [ALGORITHM],
      audience: AUDIENCE,
      requiredClaims: ['exp'],
      currentDate: new Date(context.nowS * 1000),
    });
  } catch (error) {
    const fault = error instanceof errors.JWTExpired ? 'has expired' : 'was not issued to this install';
    throw new ApiError('invalid_token', `The entitlement token ${fault}.`);
  }
}

/** Each install's tokens have a key of their own, so a token is worthless without that install's id and secret. */
function installKey({ signingKey, install }: TokenContext): Uint8Array {
  // A secret that is unset, or not bound to the function, reads as an empty string.
  if (!signingKey.trim()) throw new Error('The entitlement signing key is empty.');
  return createHmac('sha256', signingKey).update(`${install.id}:${install.secretHash}`).digest();
}
