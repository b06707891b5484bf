import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { assertIndexed } from './indexCheck';
import { interceptReads } from './interceptRequests';

export const newProjectId = () => `demo-${randomUUID().slice(0, 13)}`;

/**
 * A connection to the Firestore emulator, by default to an empty project of its own, so that tests can run side by side.
 * Like the real service, it refuses a query whose index is not declared.
 */
export function emulatorDatabase(projectId = newProjectId()) {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST is not set. `npm test` starts the emulator and sets it.');
  }
  const db = getFirestore(initializeApp({ projectId }, randomUUID()));
  interceptReads(db, ({ query }, send) => {
    if (query) assertIndexed(query);
    return send();
  });
  return db;
}
