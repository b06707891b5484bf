import { setTimeout as sleep } from 'node:timers/promises';
import { GrpcStatus, type DocumentSnapshot } from 'firebase-admin/firestore';
import type { AlertLog } from '../../alerts/allowance';
import { topicsOfInstall } from '../../alerts/topics';
import type { Install, Subscription } from '../../pro/types';
import { collectionOf, type Database } from '../database';

interface Records {
  installs: Install;
  subscriptions: Subscription;
  alertLogs: AlertLog;
}
type Name = keyof Records;

/** Records on their way to one commit. A read sees earlier puts, and a record must be read before it is put. */
export interface Draft {
  get<N extends Name>(name: N, id: string): Promise<Records[N] | null>;
  getAll<N extends Name>(name: N, ids: string[]): Promise<(Records[N] | null)[]>;
  put<N extends Name>(name: N, record: Records[N]): void;
}

/** Fields that exist only to be queried are derived here, so that no writer can forget them. */
const DOCUMENT_OF: { [N in Name]: (record: Records[N]) => object } = {
  installs: (install) => ({ ...install, alertTopics: topicsOfInstall(install) }),
  subscriptions: (subscription) => subscription,
  alertLogs: (log) => log,
};

const CONFLICTS: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];
const MAX_ATTEMPTS = 30;
const BACKOFF_STEP_MS = 25;

/**
 * Commits all that `change` puts, or runs it again if one of those records changed meanwhile.
 * Firestore's own transactions lock what they read, so two alerts for the same 500 devices would deadlock.
 */
export async function changeRecords<T>(db: Database, change: (draft: Draft) => Promise<T>): Promise<T> {
  for (let attempt = 1; ; attempt++) {
    const { draft, commit } = openDraft(db);
    const result = await change(draft);
    try {
      await commit();
      return result;
    } catch (error) {
      if (attempt === MAX_ATTEMPTS || !CONFLICTS.includes((error as { code?: unknown }).code)) throw error;
      await sleep(Math.random() * attempt * BACKOFF_STEP_MS);
    }
  }
}

/** Leaves out those that do not exist. */
export async function readRecords<N extends Name>(
  db: Database,
  name: N,
  ids: string[],
): Promise<Records[N][]> {
  return (await openDraft(db).draft.getAll(name, ids)).filter((record) => record !== null);
}

function openDraft(db: Database) {
  const entries = new Map<string, { snapshot: DocumentSnapshot; changed?: object }>();
  const entryOf = (name: Name, id: string) => {
    const entry = entries.get(`${name}/${id}`);
    if (!entry) throw new Error(`${name}/${id} was not read.`);
    return entry;
  };

  const draft: Draft = {
    get: async (name, id) => (await draft.getAll(name, [id]))[0] ?? null,
    async getAll<N extends Name>(name: N, ids: string[]) {
      const unread = ids
        .filter((id) => !entries.has(`${name}/${id}`))
        .map((id) => collectionOf(db, name).doc(id));
      for (const snapshot of unread.length ? await db.getAll(...unread) : []) {
        entries.set(snapshot.ref.path, { snapshot });
      }
      return ids.map((id) => {
        const { changed, snapshot } = entryOf(name, id);
        return (changed ?? snapshot.data() ?? null) as Records[N] | null;
      });
    },
    put(name, record) {
      entryOf(name, record.id).changed = DOCUMENT_OF[name](record);
    },
  };

  const commit = async () => {
    const writes = [...entries.values()].flatMap(({ snapshot, changed }) =>
      changed ? { snapshot, changed } : [],
    );
    if (writes.length === 0) return;
    const batch = db.batch();
    for (const { snapshot, changed } of writes) {
      if (snapshot.exists) batch.update(snapshot.ref, changed, { lastUpdateTime: snapshot.updateTime });
      else batch.create(snapshot.ref, changed);
    }
    await batch.commit();
  };

  return { draft, commit };
}
