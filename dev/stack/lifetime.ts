import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { constants, tmpdir } from 'node:os';
import { join } from 'node:path';
import { once } from '@oddtrack/shared';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Owns processes, servers and files. It releases them when stopped, when a part fails, and on Ctrl-C. */
export class Lifetime {
  private readonly ending = new AbortController();
  private readonly cleanUps: (() => unknown)[] = [];
  private reportFailure: (error: unknown) => void = () => {};

  readonly signal = this.ending.signal;
  /** Rejects, once everything is released, if a part fails. */
  readonly failure = new Promise<never>((_resolve, reject) => (this.reportFailure = reject));

  readonly stop = once(async () => {
    this.ending.abort();
    for (let cleanUp; (cleanUp = this.cleanUps.pop());) await cleanUp();
    for (const name of STOP_SIGNALS) process.off(name, this.stopAndExit);
  });

  readonly fail = (error: unknown): void => {
    if (!this.signal.aborted) void this.stop().then(() => this.reportFailure(error));
  };

  private readonly stopAndExit = (name: NodeJS.Signals): void => {
    void this.stop().then(() => process.exit(128 + constants.signals[name]));
  };

  constructor() {
    for (const name of STOP_SIGNALS) process.on(name, this.stopAndExit);
  }

  /** Clean-ups run in the reverse of the order in which they were added. */
  onStop(cleanUp: () => unknown): void {
    this.cleanUps.push(cleanUp);
  }

  temporaryFolder(): string {
    this.signal.throwIfAborted();
    const folder = mkdtempSync(join(tmpdir(), 'oddtrack-'));
    this.onStop(() => rm(folder, { recursive: true, force: true, maxRetries: 3 }));
    return folder;
  }

  /** Waits for a start-up, and leaves nothing behind if it fails. */
  guard<T>(starting: Promise<T>): Promise<T> {
    starting.catch(this.fail);
    return Promise.race([starting.catch(() => this.failure), this.failure]);
  }
}
