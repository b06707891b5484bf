import { randomUUID } from 'node:crypto';
import type { Install } from '@oddtrack/server/pro/types';
import type { Database } from '@oddtrack/server/store/database';
import { changeRecords } from '@oddtrack/server/store/pro/draft';
import { AVIATION_UNITS } from '@oddtrack/shared';

const PER_COMMIT = 500;
const PUSH_TOKEN_LENGTH = 160;

/** Writes many Pro installs with emergency alerts on, far faster than the store could sell to them. */
export async function seedSubscribers(
  db: Database,
  { count, paidUntil }: { count: number; paidUntil: number },
) {
  for (let left = count; left > 0; left -= PER_COMMIT) {
    const ids = Array.from({ length: Math.min(left, PER_COMMIT) }, () => randomUUID());
    await changeRecords(db, async (draft) => {
      await draft.getAll('installs', ids);
      for (const id of ids) draft.put('installs', subscriber(id, paidUntil));
    });
  }
}

function subscriber(id: string, paidUntil: number): Install {
  const settings = {
    installId: id,
    homeAirportIcao: null,
    units: AVIATION_UNITS,
    alertEmergency: true,
    alertMilitary: false,
    alertHome: false,
    pushToken: id.padEnd(PUSH_TOKEN_LENGTH, id),
  };
  return { id, secretHash: '0'.repeat(64), settings, home: null, subscriptionId: id, paidUntil };
}
