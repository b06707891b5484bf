import { timingSafeEqual } from 'node:crypto';
import { ApiError } from '../lib/apiError';
import type { Draft } from '../store/pro/draft';
import type { InstallProof } from './installProof';
import type { Install } from './types';

/** The caller's own record, or a blank one while the id is unclaimed: the first write claims it. */
export async function ownInstall(draft: Draft, proof: InstallProof): Promise<Install> {
  const install = await draft.get('installs', proof.id);
  if (!install) return { ...proof, settings: null, home: null, subscriptionId: null, paidUntil: null };
  if (!timingSafeEqual(Buffer.from(install.secretHash), Buffer.from(proof.secretHash))) {
    throw new ApiError('unknown_install', 'The secret is not this install’s.');
  }
  return install;
}
