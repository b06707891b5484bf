import { once } from '@oddtrack/shared';
import type { AppStoreSettings } from '@oddtrack/server/services/receipts/appStore';
import { Router } from 'express';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';
import type { FakeStore, FakeStoreOptions } from './fakeStore';
import { DEV_BUNDLE_ID } from './ledger';

export type StoreCredentials = Pick<AppStoreSettings, 'bundleId' | 'rootSha256' | 'apiKey'>;

const ISSUER_ID = 'test-issuer';
const KEY_ID = 'TESTKEY';

/** What the fake store shows to our server: Apple's status API, and the key that App Store Connect would give out. */
export function createServerApi(store: FakeStore, { nowS }: FakeStoreOptions): Router {
  const apiKeys = once(() => generateKeyPair('ES256', { extractable: true }));

  const isAuthorised = async (authorization = '') =>
    jwtVerify(authorization.replace('Bearer ', ''), (await apiKeys()).publicKey, {
      issuer: ISSUER_ID,
      audience: 'appstoreconnect-v1',
      currentDate: new Date(nowS() * 1000),
    }).then(
      ({ payload, protectedHeader }) => payload.bid === DEV_BUNDLE_ID && protectedHeader.kid === KEY_ID,
      () => false,
    );

  return Router()
    .get('/credentials', async (_request, response) => {
      const privateKey = await exportPKCS8((await apiKeys()).privateKey);
      response.json({
        bundleId: DEV_BUNDLE_ID,
        rootSha256: await store.rootSha256(),
        apiKey: { issuerId: ISSUER_ID, keyId: KEY_ID, privateKey },
      } satisfies StoreCredentials);
    })
    .get('/inApps/v1/subscriptions/:transactionId', async (request, response) => {
      if (!(await isAuthorised(request.get('authorization')))) return void response.sendStatus(401);
      const statuses = await store.statuses(request.params.transactionId);
      if (statuses) response.json(statuses);
      else response.status(404).json({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
    });
}
