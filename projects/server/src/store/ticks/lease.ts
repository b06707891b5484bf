import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Timestamp } from 'firebase-admin/firestore';
import { splitIntoCommits } from './commitSize';
import { collectionOf, type Database, type PlannedWrite } from '../database';
import { controlDocument, EMPTY_MANIFEST, manifestOf, type Manifest } from './manifest';

const RETRY_DELAYS_MS = [100, 500, 2_000];

export class LeaseLostError extends Error {
  constructor() {
    super('A newer ingest run has taken the lease.');
  }
}

/**
 * The right to write what ingest writes. It lasts until another run takes it, so a killed run holds nobody up.
 * Every commit also changes the control document, on condition that nobody else has since this lease last did.
 */
export class Lease {
  manifest = EMPTY_MANIFEST;
  private readonly holder = randomUUID();
  private updateTime: Timestamp | undefined;
  private commitId: string | undefined;

  constructor(private readonly db: Database) {}

  /** `othersWrote` says that whatever was remembered under this lease is now out of date. */
  async take(): Promise<{ othersWrote: boolean }> {
    const ownCommitId = this.commitId;
    await controlDocument(this.db).set({ holder: this.holder }, { merge: true });
    await this.refresh();
    return { othersWrote: this.commitId !== ownCommitId };
  }

  /** Learns what was last committed, as after a commit whose outcome is unknown. */
  async refresh(): Promise<void> {
    const control = await controlDocument(this.db).get();
    if (control.get('holder') !== this.holder) throw new LeaseLostError();
    this.manifest = manifestOf(control);
    this.updateTime = control.updateTime;
    this.commitId = control.get('commitId') as string | undefined;
  }

  /** Commits the writes in order, in as many commits as they need, and `manifest` with the last. */
  async commit(writes: PlannedWrite[], manifest = this.manifest): Promise<void> {
    const commits = splitIntoCommits(writes);
    for (const commit of commits) {
      await this.commitWithRetries(commit, commit === commits.at(-1) ? manifest : this.manifest);
    }
  }

  private async commitWithRetries(writes: PlannedWrite[], manifest: Manifest): Promise<void> {
    const commitId = randomUUID();
    const lastUpdateTime = this.updateTime;
    for (let attempt = 0; this.commitId !== commitId; attempt++) {
      const batch = this.db
        .batch()
        .update(controlDocument(this.db), { manifest, commitId }, { lastUpdateTime });
      for (const write of writes) {
        const document = collectionOf(this.db, write.collection).doc(write.id);
        if (write.kind === 'delete') batch.delete(document);
        else batch.set(document, write.data, { merge: write.kind === 'merge' });
      }
      try {
        const [control] = await batch.commit();
        this.manifest = manifest;
        this.updateTime = control!.writeTime;
        this.commitId = commitId;
      } catch (error) {
        if (attempt === RETRY_DELAYS_MS.length) throw error;
        await sleep(RETRY_DELAYS_MS[attempt]);
        // Ends the loop if the commit went through and only its answer was lost.
        await this.refresh();
      }
    }
  }
}
