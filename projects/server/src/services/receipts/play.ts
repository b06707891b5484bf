import { PRODUCT_IDS } from '@oddtrack/shared';
import { z } from 'zod';
import { callStore } from './storeApi';
import type { ReceiptChecker } from './types';
import { paidUntilOf, planOf, refusal, testPurchaseRefusal } from './verdict';

interface PlaySettings {
  packageName: string;
  apiUrl: string;
  accessToken: () => Promise<string>;
  acceptTestPurchases: boolean;
}

/** A cancelled subscription runs to the end of what was paid for. */
const GRANTING_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'].map(
  (state) => `SUBSCRIPTION_STATE_${state}`,
);
/** A token becomes one segment of a path that is called with our credentials. */
const TOKEN_PATTERN = /^\w[\w.-]*$/;

const lineItemSchema = z
  .object({ productId: z.string(), expiryTime: z.iso.datetime({ offset: true }).optional() })
  .transform(({ productId, expiryTime }) => ({
    productId,
    endsAtMs: expiryTime ? Date.parse(expiryTime) : 0,
  }));
const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(lineItemSchema),
  linkedPurchaseToken: z.string().nullish(),
  testPurchase: z.object({}).nullish(),
});

export function playChecker(settings: PlaySettings): ReceiptChecker<'play'> {
  const purchasesUrl = `${settings.apiUrl}/androidpublisher/v3/applications/${settings.packageName}/purchases`;
  const call = <T>(method: 'get' | 'post', path: string, reply: z.ZodType<T>) =>
    callStore({
      storeName: 'Google Play',
      method,
      url: `${purchasesUrl}/${path}`,
      bearerToken: settings.accessToken,
      reply,
    });

  return {
    purchaseOf: ({ purchaseToken }) =>
      TOKEN_PATTERN.test(purchaseToken)
        ? Promise.resolve({ store: 'play', purchaseToken })
        : Promise.reject(refusal('The receipt is not a Google Play purchase token.')),

    async standingOf({ purchaseToken }, nowS) {
      const subscription = await call('get', `subscriptionsv2/tokens/${purchaseToken}`, subscriptionSchema);
      if (subscription.testPurchase && !settings.acceptTestPurchases) throw testPurchaseRefusal();

      // A deferred change of plan lists both plans, and the one in force ends last.
      const [item] = subscription.lineItems.sort((a, b) => b.endsAtMs - a.endsAtMs);
      const plan = planOf(item?.productId);
      const isGranting = GRANTING_STATES.includes(subscription.subscriptionState);
      const paidUntil = isGranting ? paidUntilOf(item?.endsAtMs, nowS) : null;

      // Play refunds a purchase that stays unacknowledged for three days.
      if (paidUntil !== null && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
        await call(
          'post',
          `subscriptions/${PRODUCT_IDS[plan]}/tokens/${purchaseToken}:acknowledge`,
          z.unknown(),
        );
      }

      const linked = subscription.linkedPurchaseToken;
      return { plan, paidUntil, replaces: linked ? { store: 'play', purchaseToken: linked } : null };
    },
  };
}
