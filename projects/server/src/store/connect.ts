import type { App } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import type { Database } from './database';

/** The address comes from the environment: the project deployed to, or else FIRESTORE_EMULATOR_HOST. */
export function connectDatabase(app: App): Database {
  return getFirestore(app);
}
