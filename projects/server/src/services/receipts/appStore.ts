import { MINUTE_S } from '@oddtrack/shared';
import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import { readSigned } from './appStoreSignature';
import { callStore } from './storeApi';
import type { ReceiptChecker } from './types';
import { paidUntilOf, planOf, refusal, testPurchaseRefusal } from './verdict';

export interface AppStoreSettings {
  bundleId: string;
  /** In lower-case hex. */
  rootSha256: string;
  apiUrls: { Production: string; Sandbox: string };
  /** An In-App Purchase key from App Store Connect. `privateKey` is the text of its .p8 file. */
  apiKey: { issuerId: string; keyId: string; privateKey: string };
  acceptTestPurchases: boolean;
}

export const APP_STORE_STATUS = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 };

const transactionSchema = z.object({
  originalTransactionId: z.string().regex(/^\d+$/),
  bundleId: z.string(),
  productId: z.string(),
  type: z.string(),
  environment: z.enum(['Production', 'Sandbox']),
  expiresDate: z.number().optional(),
  revocationDate: z.number().optional(),
});
const renewalSchema = z.object({ gracePeriodExpiresDate: z.number().optional() });
const statusSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
const statusesSchema = z
  .object({ data: z.array(z.object({ lastTransactions: z.array(statusSchema) })) })
  .transform(({ data }) => data.flatMap((group) => group.lastTransactions));

export function appStoreChecker(settings: AppStoreSettings): ReceiptChecker<'app_store'> {
  return {
    async purchaseOf({ signedTransaction }) {
      const { originalTransactionId, environment } = await readTransaction(signedTransaction, settings);
      return { store: 'app_store', originalTransactionId, environment };
    },

    async standingOf({ originalTransactionId, environment }, nowS) {
      const statuses = await callStore({
        storeName: 'The App Store',
        method: 'get',
        url: `${settings.apiUrls[environment]}/inApps/v1/subscriptions/${originalTransactionId}`,
        bearerToken: () => signApiToken(settings, nowS),
        reply: statusesSchema,
      });
      const latest = statuses.find((status) => status.originalTransactionId === originalTransactionId);
      if (!latest) throw refusal('The App Store knows no such purchase.');

      const { plan, expiresDate, revocationDate } = await readTransaction(
        latest.signedTransactionInfo,
        settings,
      );
      const endsAtMs =
        revocationDate === undefined ? await grantEndOf(latest, expiresDate, settings) : undefined;
      return { plan, paidUntil: paidUntilOf(endsAtMs, nowS), replaces: null };
    },
  };
}

async function readTransaction(jws: string, { rootSha256, bundleId, acceptTestPurchases }: AppStoreSettings) {
  const transaction = await readSigned(jws, transactionSchema, rootSha256);
  if (transaction.bundleId !== bundleId) throw refusal('The receipt is for another app.');
  if (transaction.type !== 'Auto-Renewable Subscription')
    throw refusal('The receipt is not for a subscription.');
  if (transaction.environment === 'Sandbox' && !acceptTestPurchases) throw testPurchaseRefusal();
  return { ...transaction, plan: planOf(transaction.productId) };
}

async function grantEndOf(
  { status, signedRenewalInfo }: z.infer<typeof statusSchema>,
  expiresDate: number | undefined,
  { rootSha256 }: AppStoreSettings,
): Promise<number | undefined> {
  if (status === APP_STORE_STATUS.active) return expiresDate;
  if (status !== APP_STORE_STATUS.gracePeriod) return undefined;
  return (await readSigned(signedRenewalInfo, renewalSchema, rootSha256)).gracePeriodExpiresDate;
}

async function signApiToken({ bundleId, apiKey }: AppStoreSettings, nowS: number): Promise<string> {
  const claims = {
    iss: apiKey.issuerId,
    aud: 'appstoreconnect-v1',
    bid: bundleId,
    iat: nowS,
    exp: nowS + 5 * MINUTE_S,
  };
  return new SignJWT(claims)
    .setProtectedHeader({ alg: 'ES256', kid: apiKey.keyId, typ: 'JWT' })
    .sign(await importPKCS8(apiKey.privateKey, 'ES256'));
}
