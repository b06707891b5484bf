import { ApiError } from '../../lib/apiError';
import type { ReceiptChecker, StoreName } from './types';
import { refusal } from './verdict';

/** Hands each receipt to its own store's checker. A store that has none refuses its receipts. */
export function eitherStoreChecker({
  app_store: appStore = notSetUp('App Store'),
  play = notSetUp('Google Play'),
}: { [S in StoreName]?: ReceiptChecker<S> }): ReceiptChecker {
  return {
    purchaseOf: (receipt) =>
      receipt.store === 'play' ? play.purchaseOf(receipt) : appStore.purchaseOf(receipt),
    standingOf: (purchase, nowS) =>
      purchase.store === 'play' ? play.standingOf(purchase, nowS) : appStore.standingOf(purchase, nowS),
  };
}

/** A setting that goes missing counts as an outage for the purchases on record, and ends none of them. */
function notSetUp(storeName: string) {
  const reason = `This server is not set up for ${storeName} purchases.`;
  return {
    purchaseOf: () => Promise.reject(refusal(reason)),
    standingOf: () => Promise.reject(new ApiError('upstream_unavailable', reason)),
  };
}
