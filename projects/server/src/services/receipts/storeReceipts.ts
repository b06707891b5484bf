import { GoogleAuth } from 'google-auth-library';
import type { ProSettings } from '../../pro/proSettings';
import { appStoreChecker } from './appStore';
import { eitherStoreChecker } from './eitherStore';
import { playChecker } from './play';
import type { ReceiptChecker } from './types';

/** Apple Root CA - G3, valid until 30 April 2039. No setting can replace it or the addresses below. */
const APPLE_ROOT_SHA256 = '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';
const APP_STORE_URLS = {
  Production: 'https://api.storekit.apple.com',
  Sandbox: 'https://api.storekit-sandbox.apple.com',
};
const PLAY_URL = 'https://androidpublisher.googleapis.com';
const PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** Checks receipts with Apple and Google themselves. */
export function storeReceiptChecker(settings: ProSettings): ReceiptChecker {
  return eitherStoreChecker({
    app_store: settings.APP_STORE_BUNDLE_ID ? apple(settings) : undefined,
    play: settings.PLAY_PACKAGE_NAME ? google(settings) : undefined,
  });
}

function apple(settings: ProSettings) {
  return appStoreChecker({
    bundleId: settings.APP_STORE_BUNDLE_ID,
    rootSha256: APPLE_ROOT_SHA256,
    apiUrls: APP_STORE_URLS,
    apiKey: {
      issuerId: settings.APP_STORE_ISSUER_ID,
      keyId: settings.APP_STORE_KEY_ID,
      privateKey: settings.APP_STORE_PRIVATE_KEY,
    },
    acceptTestPurchases: settings.ACCEPT_TEST_PURCHASES,
  });
}

/** Play is asked as the function's own service account, so there is no key to keep. */
function google(settings: ProSettings) {
  const auth = new GoogleAuth({ scopes: PLAY_SCOPE });
  return playChecker({
    packageName: settings.PLAY_PACKAGE_NAME,
    apiUrl: PLAY_URL,
    accessToken: async () => (await auth.getAccessToken()) ?? '',
    acceptTestPurchases: settings.ACCEPT_TEST_PURCHASES,
  });
}
