import { serve } from '@oddtrack/server/test-utils/serve';
import { PRODUCT_IDS } from '@oddtrack/shared';
import express from 'express';
import { exportPKCS8, generateKeyPair } from 'jose';

/** A store's API that gives every GET one reply and every POST an empty one, and notes what it was asked. */
export async function scriptedStore(reply, { getStatus = 200, postStatus = 204 } = {}) {
  const calls = [];
  const url = await serve(
    express().use((request, response) => {
      calls.push({ method: request.method, path: request.path, authorization: request.get('authorization') });
      if (request.method === 'GET') response.status(getStatus).send(reply);
      else response.status(postStatus).end();
    }),
  );
  return { url, calls };
}

export async function appStoreApiKey() {
  const { publicKey, privateKey } = await generateKeyPair('ES256', { extractable: true });
  return {
    publicKey,
    apiKey: { issuerId: 'issuer', keyId: 'KEY', privateKey: await exportPKCS8(privateKey) },
  };
}

export const playReceipt = (name = 'first') => ({ store: 'play', purchaseToken: `${name}.AO-J1_test` });

/** Play's `SubscriptionPurchaseV2`. */
export function playSubscription({ state = 'ACTIVE', endsAt, productId = PRODUCT_IDS.monthly, ...fields }) {
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    lineItems: [{ productId, expiryTime: new Date(endsAt * 1000).toISOString() }],
    ...fields,
  };
}
