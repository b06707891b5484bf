import { DAY_S, entitlementSchema, HOUR_S, MINUTE_S, PRODUCT_IDS } from '@oddtrack/shared';
import express from 'express';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { DEV_BUNDLE_ID, transactionOf } from '../../../../dev/store/ledger';
import { createSigner } from '../../../../dev/store/signer';
import {
  appStoreApiKey,
  playReceipt,
  playSubscription,
  scriptedStore,
} from '../../../../dev/store/test-utils/scriptedStore';
import { proSettingsSchema } from '../pro/proSettings';
import { appStoreChecker } from '../services/receipts/appStore';
import { playChecker } from '../services/receipts/play';
import { storeReceiptChecker } from '../services/receipts/storeReceipts';
import { newInstall } from '../test-utils/installs';
import { startProServer } from '../test-utils/proServer';
import { serve } from '../test-utils/serve';

const FREE = { pro: false, plan: null, expiresAt: null, token: null };
const isPro = async (phone, receipt?) => (await phone.check({ receipt }).expect(200)).body.pro;

test('an install that has bought nothing is free, and costs no document', async () => {
  const phone = (await startProServer()).newPhone();
  expect((await phone.check().expect(200)).body).toMatchObject(FREE);
  expect(await phone.stored()).toBeUndefined();
});

test.each([
  ['monthly', 30],
  ['yearly', 365],
])('a %s purchase grants Pro at once', async (plan, days) => {
  const { newSubscriber, world } = await startProServer();
  const { entitlement, usePro } = await newSubscriber({}, plan);
  expect(entitlementSchema.parse(entitlement)).toMatchObject({
    pro: true,
    plan,
    expiresAt: world.nowS + days * DAY_S,
  });
  await usePro(entitlement.token.jwt).expect(200);
});

test('a subscriber’s install id alone gets no token', async () => {
  const { newSubscriber, newPhone, http } = await startProServer();
  const { id, receipt } = await newSubscriber();
  await newPhone(newInstall({ id }))
    .check()
    .expect(401, /unknown_install/);
  await http
    .post('/entitlement')
    .send({ receipt })
    .expect(401, /unknown_install/);
});

test('a renewal needs no new receipt, and the first receipt still restores on a new phone', async () => {
  const { newSubscriber, newPhone, world } = await startProServer();
  const { check, receipt, entitlement } = await newSubscriber();
  world.nowS += 31 * DAY_S;
  const renewed = { pro: true, expiresAt: entitlement.expiresAt + 30 * DAY_S };
  expect((await check()).body).toMatchObject(renewed);
  expect((await newPhone().check({ receipt })).body).toMatchObject(renewed);
});

test.each(['expire', 'refund'])(
  '%s ends Pro on every install, and the old receipt brings nothing back',
  async (end) => {
    const { newSubscriber, newPhone, store, alert } = await startProServer();
    const [first, second] = [await newSubscriber(), newPhone()];
    expect(await isPro(second, first.receipt)).toBe(true);
    await store(end);

    expect((await second.check()).body).toMatchObject(FREE);
    await alert();
    expect(await isPro(first, first.receipt)).toBe(false);

    expect(await isPro(first, await first.buy())).toBe(true);
    expect(await isPro(first, first.receipt)).toBe(true);
    expect([await alert()]).toEqual(first.alerts());
  },
);

test('a purchase whose payment is pending becomes Pro by itself', async () => {
  const { newPhone, services } = await startProServer();
  const phone = newPhone();
  vi.spyOn(services.receipts, 'standingOf').mockResolvedValueOnce({
    plan: 'monthly',
    paidUntil: null,
    replaces: null,
  });
  expect(await isPro(phone, await phone.buy())).toBe(false);
  expect(await isPro(phone)).toBe(true);
});

test('a store’s outage keeps a paid period, and decides nothing else', async () => {
  const { newSubscriber, newPhone, world } = await startProServer();
  const phone = await newSubscriber();
  world.isStoreDown = true;
  expect(await isPro(phone)).toBe(true);
  await newPhone()
    .check({ receipt: phone.receipt })
    .expect(503, /upstream_unavailable/);
  world.nowS = phone.entitlement.expiresAt;
  await phone.check().expect(503, /upstream_unavailable/);
  world.isStoreDown = false;
  expect(await isPro(phone)).toBe(true);
});

describe('one purchase serves five installs', () => {
  test('also when more restore it at the same moment', async () => {
    const { newPhone } = await startProServer();
    const receipt = await newPhone().buy();
    const replies = await Promise.all(Array.from({ length: 8 }, () => newPhone().check({ receipt })));
    expect(replies.filter(({ body }) => body.pro)).toHaveLength(5);
    expect(replies.filter(({ body }) => /in use on 5 devices/.test(body.error?.message))).toHaveLength(3);
  });

  test('and a sixth takes the place of one unused for a day', async () => {
    const { newSubscriber, newPhone, world, alert } = await startProServer();
    const idle = await newSubscriber();
    const [sixth, ...others] = Array.from({ length: 5 }, () => newPhone());
    world.nowS += DAY_S - MINUTE_S;
    for (const phone of others) await isPro(phone, idle.receipt);
    await sixth.check({ receipt: idle.receipt }).expect(422);

    world.nowS += MINUTE_S;
    expect(await isPro(sixth, idle.receipt)).toBe(true);
    await alert();
    expect(idle.alerts()).toEqual([]);
    expect(await isPro(idle)).toBe(false);
    for (const phone of others) expect(await isPro(phone)).toBe(true);
  });
});

test('a change of plan on Play moves every install, and retires the old token', async () => {
  const { services, newPhone, world } = await startProServer();
  const [monthly, yearly] = [playReceipt('monthly'), playReceipt('yearly')];
  const endsAt = world.nowS + HOUR_S;
  const purchases = {
    [monthly.purchaseToken]: playSubscription({ endsAt }),
    [yearly.purchaseToken]: playSubscription({
      endsAt,
      productId: PRODUCT_IDS.yearly,
      linkedPurchaseToken: monthly.purchaseToken,
    }),
  };
  const apiUrl = await serve(
    express().use(({ path }, response) => response.json(purchases[path.split('/').at(-1)])),
  );
  services.receipts = playChecker({ packageName: 'app', apiUrl, accessToken: async () => 'access' });

  const [phone, tablet] = [newPhone(), newPhone()];
  for (const device of [phone, tablet]) expect(await isPro(device, monthly)).toBe(true);
  expect(await isPro(phone, yearly)).toBe(true);
  expect((await tablet.check()).body).toMatchObject({ pro: true, plan: 'yearly' });
  expect(await isPro(newPhone(), monthly)).toBe(false);
});

describe('a receipt is refused, and nothing is written,', () => {
  async function expectRefusal({ newPhone, services }, receipt, reason) {
    const { body } = await newPhone().check({ receipt }).expect(422);
    expect(body.error).toEqual({ code: 'receipt_refused', message: expect.stringMatching(reason) });
    expect(await services.db.listCollections()).toEqual([]);
  }

  test.each([
    ['the wrong root', { rootSha256: '0'.repeat(64) }, /root certificate/],
    ['the wrong OID on its leaf', { flaws: { leaf: { oid: '1.2.840.113635.100.6.1.2' } } }, /not those for/],
    ['no OID on its intermediate', { flaws: { intermediate: { oid: null } } }, /not those for/],
    ['the wrong bundle', { fields: { bundleId: 'another.app' } }, /another app/],
    ['the wrong product', { fields: { productId: 'oddtrack.tip' } }, /another product/],
  ])('with %s', async (_fault, { flaws, fields, rootSha256 }, reason) => {
    const server = await startProServer();
    const signer = await createSigner(flaws);
    const { url } = await scriptedStore({});
    server.services.receipts = appStoreChecker({
      ...(await appStoreApiKey()),
      bundleId: DEV_BUNDLE_ID,
      rootSha256: rootSha256 ?? signer.rootSha256,
      apiUrls: { Sandbox: url },
      acceptTestPurchases: true,
    });
    const { nowS } = server.world;
    const signedTransaction = await signer.sign({
      ...transactionOf({ id: '1', plan: 'monthly', soldAt: nowS }, nowS),
      ...fields,
    });
    await expectRefusal(server, { store: 'app_store', signedTransaction }, reason);
  });

  test('when it is a dev receipt at the release server, whatever its settings', async () => {
    const server = await startProServer();
    const receipt = await server.newPhone().buy();
    const fetch = vi
      .spyOn(globalThis, 'fetch')
      .mockRejectedValue(new Error('No test may reach a real store.'));
    onTestFinished(() => fetch.mockRestore());
    const release = (settings) =>
      storeReceiptChecker(
        proSettingsSchema.parse({ ENTITLEMENT_SIGNING_KEY: server.services.signingKey, ...settings }),
      );

    const { apiKey } = await appStoreApiKey();
    server.services.receipts = release({
      APP_STORE_BUNDLE_ID: DEV_BUNDLE_ID,
      APP_STORE_ISSUER_ID: apiKey.issuerId,
      APP_STORE_KEY_ID: apiKey.keyId,
      APP_STORE_PRIVATE_KEY: apiKey.privateKey,
      ACCEPT_TEST_PURCHASES: 'true',
    });
    await expectRefusal(server, receipt, /root certificate/);

    server.services.receipts = release({});
    await expectRefusal(server, receipt, /not set up for App Store/);
    await expectRefusal(server, playReceipt(), /not set up for Google Play/);
    expect(fetch).not.toHaveBeenCalled();
  });
});
