import { expect, test } from 'vitest';
import { emulatorDatabase } from '../../test-utils/emulatorDatabase';
import { interceptWrites } from '../../test-utils/interceptRequests';
import { Lease, LeaseLostError } from './lease';
import { EMPTY_MANIFEST, readManifest } from './manifest';

const writeOf = (id) => ({ collection: 'sky', id, kind: 'set', data: {} });
const storedIds = async (db) => (await db.collection('sky').get()).docs.map(({ id }) => id);

async function takeLease(db) {
  const lease = new Lease(db);
  await lease.take();
  return lease;
}

test('a run that has lost its lease cannot write', async () => {
  const db = emulatorDatabase();
  const older = await takeLease(db);
  await older.commit([writeOf('before')]);
  const newer = await takeLease(db);

  await expect(older.commit([writeOf('late')], { ...EMPTY_MANIFEST, lastDataAt: 1 })).rejects.toThrow(
    LeaseLostError,
  );
  expect(await readManifest(db)).toEqual(EMPTY_MANIFEST);
  await newer.commit([writeOf('newer')]);
  expect(await storedIds(db)).toEqual(['before', 'newer']);
});

test('a commit that was on its way when the lease was taken does not land', async () => {
  const db = emulatorDatabase();
  const older = await takeLease(db);
  interceptWrites(db, async (_, send) => {
    await takeLease(emulatorDatabase(db.projectId));
    return send();
  });

  await expect(older.commit([writeOf('late')])).rejects.toThrow(LeaseLostError);
  expect(await storedIds(db)).toEqual([]);
});

test('taking a lease again tells whether anyone else wrote meanwhile', async () => {
  const db = emulatorDatabase();
  const lease = await takeLease(db);
  await lease.commit([]);
  await takeLease(db);
  expect(await lease.take()).toEqual({ othersWrote: false });

  await (await takeLease(db)).commit([]);
  expect(await lease.take()).toEqual({ othersWrote: true });
});

test('a commit whose answer is lost is not sent again', async () => {
  const db = emulatorDatabase();
  const lease = await takeLease(db);
  let sent = 0;
  interceptWrites(db, async (_, send) => {
    const answer = await send();
    if (++sent === 1) throw new Error('The connection was reset.');
    return answer;
  });

  await lease.commit([writeOf('first')], { ...EMPTY_MANIFEST, lastDataAt: 1 });
  await lease.commit([writeOf('second')]);
  expect(sent).toBe(2);
  expect((await readManifest(db)).lastDataAt).toBe(1);
  expect(await storedIds(db)).toEqual(['first', 'second']);
});
