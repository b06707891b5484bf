import type { Database } from '../store/database';
import { interceptReads, interceptWrites, type FieldValue } from './interceptRequests';

/** By Firestore's own rules for a document's size. */
function storedBytes({ stringValue, bytesValue, mapValue, arrayValue }: FieldValue): number {
  if (stringValue !== undefined) return Buffer.byteLength(stringValue) + 1;
  if (bytesValue) return bytesValue.length;
  if (arrayValue) return (arrayValue.values ?? []).reduce((sum, value) => sum + storedBytes(value), 0);
  if (!mapValue) return 8;
  return Object.entries(mapValue.fields ?? {}).reduce(
    (sum, [name, value]) => sum + Buffer.byteLength(name) + 1 + storedBytes(value),
    32,
  );
}

const nothing = () => ({ reads: 0, writes: 0, deletes: 0, largestDocumentBytes: 0, largestCommitBytes: 0 });

/** Counts from now on what Firestore would bill, and how near the writes come to its limits. */
export function countUsage(db: Database) {
  const usage = { ...nothing(), reset: () => void Object.assign(usage, nothing()) };

  interceptWrites(db, ({ writes }, send) => {
    let commitBytes = 0;
    for (const { update } of writes) {
      usage[update ? 'writes' : 'deletes']++;
      const bytes = update ? update.name.length + storedBytes({ mapValue: update }) : 0;
      usage.largestDocumentBytes = Math.max(usage.largestDocumentBytes, bytes);
      commitBytes += bytes;
    }
    usage.largestCommitBytes = Math.max(usage.largestCommitBytes, commitBytes);
    return send();
  });

  interceptReads(db, async ({ query, documents = [] }, send) => {
    // A missing document costs a read, and so does a query that finds nothing.
    usage.reads += query ? 1 : documents.length;
    let found = 0;
    return (await send()).on('data', ({ document }: { document?: object }) => {
      if (document && ++found > 1) usage.reads++;
    });
  });

  return usage;
}
