import type { PlannedWrite } from '../database';

/** With the manifest, a commit stays under the 4 MiB of a gRPC message. */
const MAX_COMMIT_BYTES = 3.5 * 2 ** 20;
/** Index entries count towards Firestore's own limit on a commit, and grow with the number of writes. */
const MAX_COMMIT_WRITES = 499;
const DOCUMENT_NAME_BYTES = 300;
const FIELD_FRAMING_BYTES = 24;

/** Errs high. A merge names each field a second time, by its whole path. */
function wireBytes(value: unknown, pathBytes: number): number {
  let bytes = FIELD_FRAMING_BYTES + 2 * pathBytes;
  if (typeof value === 'string' || value instanceof Uint8Array) return bytes + Buffer.byteLength(value);
  if (Array.isArray(value)) {
    for (const item of value) bytes += wireBytes(item, 0);
  } else if (typeof value === 'object' && value !== null) {
    for (const [key, field] of Object.entries(value)) {
      bytes += wireBytes(field, pathBytes + Buffer.byteLength(key));
    }
  }
  return bytes;
}

/** Keeps the order. It fills commits from the end, so that the last writes land together wherever they fit. */
export function splitIntoCommits(writes: PlannedWrite[]): PlannedWrite[][] {
  const commits: PlannedWrite[][] = [];
  let end = writes.length;
  let commitBytes = 0;
  for (let index = end - 1; index >= 0; index--) {
    const write = writes[index]!;
    const bytes = DOCUMENT_NAME_BYTES + (write.kind === 'delete' ? 0 : wireBytes(write.data, 0));
    if (commitBytes + bytes > MAX_COMMIT_BYTES || end - index > MAX_COMMIT_WRITES) {
      commits.push(writes.slice(index + 1, end));
      end = index + 1;
      commitBytes = 0;
    }
    commitBytes += bytes;
  }
  return [writes.slice(0, end), ...commits.reverse()];
}
