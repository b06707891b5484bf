import { appStoreChecker } from '@oddtrack/server/services/receipts/appStore';
import { eitherStoreChecker } from '@oddtrack/server/services/receipts/eitherStore';
import type { ReceiptChecker } from '@oddtrack/server/services/receipts/types';
import type { StoreCredentials } from './serverApi';

/** The real App Store checker, trusting the fake store at `<devServerUrl>/store` in Apple's place. */
export function devReceiptChecker(devServerUrl: string): ReceiptChecker {
  const storeUrl = new URL('/store', devServerUrl).href;

  // Asked for each time, because the store makes new keys whenever it starts.
  const checker = async () => {
    const credentials = (await (await fetch(`${storeUrl}/credentials`)).json()) as StoreCredentials;
    const apiUrls = { Production: storeUrl, Sandbox: storeUrl };
    return appStoreChecker({ ...credentials, apiUrls, acceptTestPurchases: true });
  };

  return eitherStoreChecker({
    app_store: {
      purchaseOf: async (receipt) => (await checker()).purchaseOf(receipt),
      standingOf: async (purchase, nowS) => (await checker()).standingOf(purchase, nowS),
    },
  });
}
