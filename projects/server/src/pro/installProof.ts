import { createHash } from 'node:crypto';
import { installSchema } from '@oddtrack/shared';
import { ApiError } from '../lib/apiError';

/** Who a request says it is. It counts once it matches the install's record, or a token that was signed for it. */
export interface InstallProof {
  id: string;
  secretHash: string;
}

export function installProofOf(credentials: { id?: string; secret?: string }): InstallProof {
  const { data } = installSchema.safeParse(credentials);
  if (!data) throw new ApiError('unknown_install', 'An install sends a UUID and a secret of 64 hex digits.');
  // The secret is 256 random bits, so a slow password hash would add nothing.
  return { id: data.id, secretHash: createHash('sha256').update(data.secret).digest('hex') };
}
