import { HOUR_S, MINUTE_S } from '@oddtrack/shared';
import { base64url, decodeJwt, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { signEntitlementToken, verifyEntitlementToken } from '../pro/entitlementToken';
import { newInstall } from '../test-utils/installs';
import { startProServer } from '../test-utils/proServer';

async function withToken() {
  const server = await startProServer();
  const phone = await server.newSubscriber();
  const { jwt } = phone.entitlement.token;
  await phone.usePro(jwt).expect(200);
  return { ...server, phone, jwt };
}

test('without its token a subscriber is free', async () => {
  const { http, phone } = await withToken();
  await http
    .post('/happening')
    .set(phone.headers)
    .send({})
    .expect(403, /pro_required/);
});

test('a forged, edited, unsigned or garbled token is refused', async () => {
  const { phone, jwt, world } = await withToken();
  const claims = decodeJwt(jwt);
  const [header, payload, signature] = jwt.split('.');
  const forged = await signEntitlementToken(
    { signingKey: 'a guess', install: phone.proof, nowS: world.nowS },
    Infinity,
  );
  const longer = base64url.encode(JSON.stringify({ ...claims, exp: claims.exp + HOUR_S }));

  for (const bad of [
    forged.jwt,
    `${header}.${longer}.${signature}`,
    new UnsecuredJWT(claims).encode(),
    `${header}.${payload}.`,
    'pro',
  ]) {
    await phone.usePro(bad).expect(401, /invalid_token/);
  }
});

test('a token expires after 15 minutes', async () => {
  const { phone, jwt, world } = await withToken();
  world.nowS += 15 * MINUTE_S - 1;
  await phone.usePro(jwt).expect(200);
  world.nowS += 1;
  await phone.usePro(jwt).expect(401, /has expired/);
});

test('a token ends with the paid period', async () => {
  const { phone, world } = await withToken();
  world.nowS = phone.entitlement.expiresAt - MINUTE_S;
  expect((await phone.check()).body.token.expiresAt).toBe(phone.entitlement.expiresAt);
});

test('a borrowed token is refused, even with the lender’s install id', async () => {
  const { phone, jwt, newPhone, http } = await withToken();
  await newPhone()
    .usePro(jwt)
    .expect(401, /invalid_token/);
  await newPhone(newInstall({ id: phone.id }))
    .usePro(jwt)
    .expect(401, /invalid_token/);
  await http
    .post('/happening')
    .auth(jwt, { type: 'bearer' })
    .send({})
    .expect(401, /invalid_token/);
});

test.each(['', ' \n'])('the key %j neither signs nor verifies', async (signingKey) => {
  const context = { signingKey, install: newInstall().proof, nowS: 0 };
  await expect(signEntitlementToken(context, Infinity)).rejects.toThrow('signing key is empty');
  await expect(verifyEntitlementToken(context, 'any')).rejects.toThrow('signing key is empty');
});
