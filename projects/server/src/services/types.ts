import type { Database } from '../store/database';
import type { Clock } from './clock';
import type { FeedSettings } from './feedSettings';
import type { PushSender } from './pushSender';
import type { ReceiptChecker } from './receipts/types';

/** Everything that the server takes from outside. An entry point builds it and hands it to `createFunctions`. */
export interface ServerServices {
  db: Database;
  clock: Clock;
  feeds: FeedSettings[];
  /** The root of a Planespotters-style API. Null shows silhouettes only. */
  photoSiteUrl: string | null;
  /** Names the app and a contact to feeds and the photo site. */
  userAgent: string;
  pushSender: PushSender;
  receipts: ReceiptChecker;
  /** Signs entitlement tokens. */
  signingKey: string;
}
