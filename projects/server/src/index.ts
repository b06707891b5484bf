import { initializeApp } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';
import { defineSecret } from 'firebase-functions/params';
import { createFunctions } from './functions';
import { proSettingsSchema } from './pro/proSettings';
import { systemClock } from './services/clock';
import { messagingSender } from './services/messagingSender';
import { storeReceiptChecker } from './services/receipts/storeReceipts';
import { readSettings, readSourceSettings } from './settings';
import { connectDatabase } from './store/connect';

const app = initializeApp();

export const { api, ingest, purge, sendAlerts, recheckSubscriptions } = createFunctions({
  // A function finds its secrets in its environment, beside the plain settings.
  secrets: [defineSecret('ENTITLEMENT_SIGNING_KEY'), defineSecret('APP_STORE_PRIVATE_KEY')],
  services() {
    const proSettings = readSettings(proSettingsSchema, process.env);
    return {
      ...readSourceSettings(process.env),
      db: connectDatabase(app),
      clock: systemClock,
      pushSender: messagingSender(getMessaging(app)),
      receipts: storeReceiptChecker(proSettings),
      signingKey: proSettings.ENTITLEMENT_SIGNING_KEY,
    };
  },
});
