import { DAY_S, PRODUCT_IDS } from '@oddtrack/shared';
import { expect, test, vi } from 'vitest';
import {
  playReceipt,
  playSubscription,
  scriptedStore,
} from '../../../../../dev/store/test-utils/scriptedStore';
import { playChecker } from './play';

vi.mock('firebase-functions/logger');

const NOW = 1_800_000_000;
const ENDS_AT = NOW + DAY_S;
const UNACKNOWLEDGED = { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' };

async function playSaying(fields, { acceptTestPurchases = false, ...statuses } = {}) {
  const { url, calls } = await scriptedStore(playSubscription({ endsAt: ENDS_AT, ...fields }), statuses);
  const checker = playChecker({
    packageName: 'app.id',
    apiUrl: url,
    accessToken: async () => 'access',
    acceptTestPurchases,
  });
  return {
    calls,
    check: async (receipt = playReceipt()) => checker.standingOf(await checker.purchaseOf(receipt), NOW),
  };
}

test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])('%s grants until it expires', async (state) => {
  const { check, calls } = await playSaying({ state });
  expect(await check()).toEqual({ plan: 'monthly', paidUntil: ENDS_AT, replaces: null });
  expect(calls).toHaveLength(1);
  expect(await (await playSaying({ state, endsAt: NOW })).check()).toMatchObject({ paidUntil: null });
});

test.each(['PENDING', 'PAUSED', 'ON_HOLD', 'EXPIRED', 'PENDING_PURCHASE_CANCELED', 'UNSPECIFIED'])(
  '%s grants nothing and is not acknowledged',
  async (state) => {
    const { check, calls } = await playSaying({ state, ...UNACKNOWLEDGED });
    expect(await check()).toMatchObject({ paidUntil: null });
    expect(calls).toHaveLength(1);
  },
);

test.each([200, 204])('a new purchase is acknowledged, to an empty reply of %i', async (postStatus) => {
  const { check, calls } = await playSaying(UNACKNOWLEDGED, { postStatus });
  await check();
  const base = '/androidpublisher/v3/applications/app.id/purchases';
  const token = playReceipt().purchaseToken;
  expect(calls.map(({ method, path, authorization }) => [method, path, authorization])).toEqual([
    ['GET', `${base}/subscriptionsv2/tokens/${token}`, 'Bearer access'],
    ['POST', `${base}/subscriptions/oddtrack.pro.monthly/tokens/${token}:acknowledge`, 'Bearer access'],
  ]);
});

test('a deferred change of plan keeps the plan in force', async () => {
  const lineItems = [{ productId: PRODUCT_IDS.yearly }, ...playSubscription({ endsAt: ENDS_AT }).lineItems];
  expect(await (await playSaying({ lineItems })).check()).toMatchObject({
    plan: 'monthly',
    paidUntil: ENDS_AT,
  });
});

test('a test purchase counts where the settings allow it', async () => {
  const { check } = await playSaying({ testPurchase: {} }, { acceptTestPurchases: true });
  expect(await check()).toMatchObject({ paidUntil: ENDS_AT });
});

test.each([
  ['a test purchase', 'receipt_refused', { testPurchase: {} }, {}],
  ['another product', 'receipt_refused', { productId: 'oddtrack.tip' }, {}],
  ['a token that Play does not know', 'receipt_refused', {}, { getStatus: 400 }],
  ['a token that Play has forgotten', 'receipt_refused', {}, { getStatus: 410 }],
  ['a refusal of our credentials', 'upstream_unavailable', {}, { getStatus: 403 }],
  ['a failed acknowledgement', 'upstream_unavailable', UNACKNOWLEDGED, { postStatus: 503 }],
])('%s is %s', async (_name, code, fields, statuses) => {
  await expect((await playSaying(fields, statuses)).check()).rejects.toMatchObject({ code });
});

test.each(['..', 'a/../b', 'a:refund', 'a?b', 'a#b', 'a b'])(
  'the token %j never reaches Play',
  async (purchaseToken) => {
    const { check, calls } = await playSaying({});
    await expect(check({ store: 'play', purchaseToken })).rejects.toMatchObject({ code: 'receipt_refused' });
    expect(calls).toEqual([]);
  },
);
