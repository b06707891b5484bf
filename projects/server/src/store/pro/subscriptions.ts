import type { Subscription } from '../../pro/types';
import { collectionOf, type Database } from '../database';

/** The longest overdue come first. */
export async function subscriptionsDue(db: Database, dueByS: number, limit: number): Promise<Subscription[]> {
  const due = await collectionOf(db, 'subscriptions').where('recheckAt', '<=', dueByS).limit(limit).get();
  return due.docs.map((document) => document.data() as Subscription);
}

export async function postponeRecheck(
  db: Database,
  subscriptionId: string,
  recheckAt: number,
): Promise<void> {
  await collectionOf(db, 'subscriptions').doc(subscriptionId).update({ recheckAt });
}
