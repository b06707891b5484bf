import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { emulatorDatabase } from '../../test-utils/emulatorDatabase';
import { countUsage } from '../../test-utils/usage';
import { Lease } from '../ticks/lease';
import { planBlobWrites, readBlob } from './blobs';

const addressOf = (serial) => ({
  collection: 'history',
  edition: { serial, nowS: 1_800_000_000 },
  name: 'all',
});

async function openStore() {
  const db = emulatorDatabase();
  const lease = new Lease(db);
  await lease.take();
  return { db, lease };
}

test('a blob of 9 MB is stored within the limits of documents and commits', async () => {
  const { db, lease } = await openStore();
  const usage = countUsage(db);
  const noise = randomBytes(9e6);
  await lease.commit(planBlobWrites(addressOf(1), { noise }));

  expect(noise.equals((await readBlob(db, addressOf(1))).noise)).toBe(true);
  expect(usage.largestDocumentBytes).toBeLessThan(2 ** 20);
  expect(usage.largestCommitBytes).toBeLessThan(4 * 2 ** 20);
});

test('another edition in the slot, a missing part or a part of another attempt reads as nothing', async () => {
  const { db, lease } = await openStore();
  const [first, second] = planBlobWrites(addressOf(1), randomBytes(1.1e6));
  await lease.commit([first]);
  expect(await readBlob(db, addressOf(1))).toBeUndefined();

  await lease.commit([second]);
  expect((await readBlob(db, addressOf(1))).length).toBe(1.1e6);
  expect(await readBlob(db, addressOf(3))).toBeUndefined();

  await lease.commit(planBlobWrites(addressOf(1), randomBytes(1.1e6)).slice(0, 1));
  expect(await readBlob(db, addressOf(1))).toBeUndefined();
});

test('a blob stored in format 1 opens', async () => {
  const db = emulatorDatabase();
  const bytes = Buffer.from(
    'CxuAk9RyQJKja2V5pXZhbHVloWGBoXTLP7mZmZmZmZpAwMcJdAX/////AgAAAEChY8v/8AAAAAAAAAM=',
    'base64',
  );
  await db.doc('history/1.all.0').set({ version: 1, serial: 1, partCount: 1, checksum: 0, bytes });

  expect(await readBlob(db, addressOf(1))).toEqual([
    { key: 'a', value: new Map([['t', 0.1]]) },
    { key: null, value: Int32Array.of(-1, 2) },
    { key: 'c', value: -Infinity },
  ]);
});
