import { DAY_S } from '@oddtrack/shared';
import fc from 'fast-check';
import { base64url, decodeProtectedHeader, jwtVerify } from 'jose';
import { describe, expect, test, vi } from 'vitest';
import { DEV_BUNDLE_ID, renewalOf, transactionOf } from '../../../../../dev/store/ledger';
import { createSigner } from '../../../../../dev/store/signer';
import { appStoreApiKey, scriptedStore } from '../../../../../dev/store/test-utils/scriptedStore';
import { appStoreChecker } from './appStore';

vi.mock('firebase-functions/logger');

const NOW = 1_600_000_000;
const SALE = { id: '42', plan: 'monthly', soldAt: NOW };
const PURCHASE = { store: 'app_store', originalTransactionId: '42', environment: 'Production' };
const TRANSACTION = { ...transactionOf(SALE, NOW), environment: 'Production' };

const signer = await createSigner();
const { apiKey, publicKey } = await appStoreApiKey();
const checker = (settings?) =>
  appStoreChecker({
    bundleId: DEV_BUNDLE_ID,
    rootSha256: signer.rootSha256,
    apiKey,
    acceptTestPurchases: false,
    ...settings,
  });
const read = (signedTransaction, settings?) =>
  checker(settings).purchaseOf({ store: 'app_store', signedTransaction });
const refused = (reason = /./) => ({ code: 'receipt_refused', message: expect.stringMatching(reason) });
const encode = (json) => base64url.encode(JSON.stringify(json));

describe('a signed transaction', () => {
  test('names its purchase, even after its certificate has run out', async () => {
    const { sign, rootSha256 } = await createSigner({ leaf: { notAfter: new Date((NOW + DAY_S) * 1000) } });
    expect(await read(await sign(TRANSACTION), { rootSha256 })).toEqual(PURCHASE);
  });

  test.each([
    ['an intermediate that is no authority', { intermediate: { isAuthority: false } }],
    ['an intermediate that the root did not sign', { intermediate: { selfSigned: true } }],
    ['a leaf that the intermediate did not sign', { leaf: { selfSigned: true } }],
    ['a leaf that had run out when it signed', { leaf: { notAfter: new Date((NOW - DAY_S) * 1000) } }],
    ['an intermediate that had run out', { intermediate: { notAfter: new Date((NOW - DAY_S) * 1000) } }],
  ])('is refused with %s', async (_flaw, flaws) => {
    const { sign, rootSha256 } = await createSigner(flaws);
    await expect(read(await sign(TRANSACTION), { rootSha256 })).rejects.toMatchObject(refused(/valid chain/));
  });

  test.each([
    [{ type: 'Consumable' }, /not for a subscription/],
    [{ environment: 'Sandbox' }, /no test purchases/],
    [{ environment: 'Xcode' }, /damaged/],
  ])('is refused with %j', async (fields, reason) => {
    await expect(read(await signer.sign({ ...TRANSACTION, ...fields }))).rejects.toMatchObject(
      refused(reason),
    );
  });

  test('is refused once edited, unsigned or short of a certificate', async () => {
    const genuine = await signer.sign(TRANSACTION);
    const [header, payload, signature] = genuine.split('.');
    const { x5c } = decodeProtectedHeader(genuine);
    for (const parts of [
      [header, encode({ ...TRANSACTION, originalTransactionId: '43' }), signature],
      [encode({ alg: 'none', x5c }), payload, ''],
      [encode({ alg: 'ES256', x5c: x5c.slice(1) }), payload, signature],
    ]) {
      await expect(read(parts.join('.'))).rejects.toMatchObject(refused(/did not sign/));
    }
  });

  test('is refused wherever it is damaged', async () => {
    const genuine = await signer.sign(TRANSACTION);
    await fc.assert(
      fc.asyncProperty(fc.nat(genuine.length - 8), fc.string({ maxLength: 3 }), async (at, junk) => {
        await expect(read(genuine.slice(0, at) + junk + genuine.slice(at + 4))).rejects.toMatchObject(
          refused(),
        );
      }),
      { seed: 7600, numRuns: 60 },
    );
  });
});

describe('the subscription status', () => {
  const ask = ({ url }) => checker({ apiUrls: { Production: url } }).standingOf(PURCHASE, NOW);

  async function storeSaying(status, fields = {}, { sign } = signer) {
    const latest = {
      originalTransactionId: '42',
      status,
      signedTransactionInfo: await sign({ ...TRANSACTION, ...fields }),
      signedRenewalInfo: await sign({
        ...renewalOf(SALE, NOW),
        gracePeriodExpiresDate: (NOW + DAY_S) * 1000,
      }),
    };
    return scriptedStore({
      data: [{ lastTransactions: [{ ...latest, originalTransactionId: '7', status: 1 }, latest] }],
    });
  }

  test.each([
    ['active', 1, {}, NOW + 30 * DAY_S],
    ['active but past its end', 1, { expiresDate: NOW * 1000 }, null],
    ['active but refunded', 1, { revocationDate: NOW * 1000 }, null],
    ['expired', 2, {}, null],
    ['in billing retry', 3, {}, null],
    ['in its grace period', 4, { expiresDate: NOW * 1000 }, NOW + DAY_S],
    ['revoked', 5, {}, null],
  ])('%s', async (_name, status, fields, paidUntil) => {
    expect(await ask(await storeSaying(status, fields))).toEqual({
      plan: 'monthly',
      paidUntil,
      replaces: null,
    });
  });

  test('is asked for with a token signed by our key', async () => {
    const store = await storeSaying(1);
    await ask(store);
    const [{ path, authorization }] = store.calls;
    expect(path).toBe('/inApps/v1/subscriptions/42');
    expect(
      await jwtVerify(authorization.split(' ')[1], publicKey, { currentDate: new Date(NOW * 1000) }),
    ).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: apiKey.keyId },
      payload: { iss: apiKey.issuerId, aud: 'appstoreconnect-v1', bid: DEV_BUNDLE_ID },
    });
  });

  test('must itself be signed under the root', async () => {
    await expect(ask(await storeSaying(1, {}, await createSigner()))).rejects.toMatchObject(refused(/root/));
  });

  test.each([
    [404, 'receipt_refused'],
    [401, 'upstream_unavailable'],
    [429, 'upstream_unavailable'],
    [500, 'upstream_unavailable'],
    [200, 'upstream_unavailable'],
  ])('a web page with status %i is %s', async (getStatus, code) => {
    await expect(ask(await scriptedStore('<html>', { getStatus }))).rejects.toMatchObject({ code });
  });
});
