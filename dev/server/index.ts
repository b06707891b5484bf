import { createFunctions } from '@oddtrack/server/functions';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { devReceiptChecker } from '../store/receiptChecker';
import { readDevSettings } from './settings';
import { devClock, devPushSender } from './standIns';

const DEV_SIGNING_KEY = 'oddtrack-development-key-that-signs-nothing-real';

const app = initializeApp();

export const { api, ingest, purge, sendAlerts, recheckSubscriptions } = createFunctions({
  secrets: [],
  services() {
    const { devServerUrl, sources } = readDevSettings();
    return {
      ...sources,
      db: getFirestore(app),
      clock: devClock(devServerUrl),
      pushSender: devPushSender(devServerUrl),
      receipts: devReceiptChecker(devServerUrl),
      signingKey: DEV_SIGNING_KEY,
    };
  },
});
