import { expect, test } from 'vitest';
import { proSettingsSchema } from './proSettings';

const KEYED = { ENTITLEMENT_SIGNING_KEY: 'k'.repeat(32) };
const faultsOf = (settings) => proSettingsSchema.safeParse(settings).error?.issues.map(({ path }) => path[0]);

test.each([undefined, '', ' '.repeat(40), 'short'])('the signing key %j is refused by name', (key) => {
  expect(faultsOf({ ENTITLEMENT_SIGNING_KEY: key })).toEqual(['ENTITLEMENT_SIGNING_KEY']);
});

test('an App Store that is half set up names what it lacks', () => {
  const settings = { ...KEYED, APP_STORE_BUNDLE_ID: 'app', APP_STORE_KEY_ID: 'KEY' };
  expect(faultsOf(settings)).toEqual(['APP_STORE_ISSUER_ID', 'APP_STORE_PRIVATE_KEY']);
});

test.each([
  [undefined, false],
  ['', false],
  ['false', false],
  ['true', true],
])('ACCEPT_TEST_PURCHASES %j means %s', (text, value) => {
  expect(proSettingsSchema.parse({ ...KEYED, ACCEPT_TEST_PURCHASES: text }).ACCEPT_TEST_PURCHASES).toBe(
    value,
  );
});
