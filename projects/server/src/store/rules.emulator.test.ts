import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { COLLECTIONS } from '@oddtrack/shared';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';
import { afterAll, describe, test } from 'vitest';

const OWN_ID = randomUUID();
const PATHS = [...COLLECTIONS, 'unlisted', `installs/${OWN_ID}/nested`];

setLogLevel('silent');
const environment = await initializeTestEnvironment({
  projectId: `demo-rules-${OWN_ID.slice(0, 8)}`,
  firestore: { rules: readFileSync(new URL('../../../../firestore.rules', import.meta.url), 'utf8') },
});
await environment.withSecurityRulesDisabled(async (server) => {
  const db = server.firestore();
  await Promise.all(PATHS.map((path) => setDoc(doc(db, path, OWN_ID), { id: OWN_ID })));
});
afterAll(() => environment.cleanup());

describe.each([
  ['an anonymous client', environment.unauthenticatedContext().firestore()],
  [
    'a client that claims the document’s id and Pro',
    environment.authenticatedContext(OWN_ID, { pro: true }).firestore(),
  ],
])('%s', (_who, db) => {
  test.each(PATHS.map((path) => [path.split('/').at(-1), path]))(
    'can neither read nor write %s',
    async (name, path) => {
      const existing = doc(db, path, OWN_ID);
      await assertFails(getDoc(existing));
      await assertFails(getDocs(collection(db, path)));
      await assertFails(getDocs(collectionGroup(db, name)));
      await assertFails(setDoc(doc(db, path, 'new'), { id: OWN_ID }));
      await assertFails(updateDoc(existing, { paidUntil: 2e9 }));
      await assertFails(deleteDoc(existing));
    },
  );
});
