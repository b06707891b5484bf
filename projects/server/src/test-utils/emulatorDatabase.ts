import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

/** An empty database on the Firestore emulator. Each has a project of its own, so tests can run side by side. */
export function emulatorDatabase() {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST is not set. `npm test` starts the emulator and sets it.');
  }
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  return getFirestore(initializeApp({ projectId }, projectId));
}
