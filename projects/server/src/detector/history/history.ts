import { DAY_S, HOUR_S, MINUTE_S } from '@oddtrack/shared';

export const HISTORY_S = 30 * DAY_S;
const RADIX = 36;

export interface Entry {
  /** The start of the leg that it tells of, to the minute. */
  t: number;
  value: string;
}

/** Keys with their packed logs. */
export type SavedLogs = [key: string, log: string][];

const toMinute = (t: number) => Math.floor(t / MINUTE_S) * MINUTE_S;
const oldestOf = (log: string) => parseInt(log.slice(log.lastIndexOf(' ')), RADIX) * MINUTE_S;
const changedAtOf = (log: string) => parseInt(log, RADIX);

/** The world has millions of entries, so a log is one string: when it changed, then `minute:value`, newest first. */
function pack(changedAt: number, entries: Entry[]): string {
  const cells = entries.map(({ t, value }) => `${(t / MINUTE_S).toString(RADIX)}:${value}`);
  return [Math.ceil(changedAt).toString(RADIX), ...cells].join(' ');
}

function unpack(log = ''): Entry[] {
  return log
    .split(' ')
    .slice(1)
    .map((cell) => ({ t: parseInt(cell, RADIX) * MINUTE_S, value: cell.slice(cell.indexOf(':') + 1) }));
}

/** What the last 30 days of legs have taught, as a short log under each key. */
export class History {
  private readonly logs = new Map<string, string>();
  private nowS = 0;

  /** Forgets what has expired, once an hour. */
  advanceTo(nowS: number): void {
    if (Math.floor(nowS / HOUR_S) > Math.floor(this.nowS / HOUR_S)) {
      for (const [key, log] of this.logs) {
        if (oldestOf(log) >= nowS - HISTORY_S) continue;
        const kept = unpack(log).filter(({ t }) => t >= nowS - HISTORY_S);
        if (kept.length > 0) this.logs.set(key, pack(changedAtOf(log), kept));
        else this.logs.delete(key);
      }
    }
    this.nowS = nowS;
  }

  /** Newest first. */
  all(key: string): Entry[] {
    return unpack(this.logs.get(key));
  }

  /** The entries of the 30 days before a leg that began at `t`, newest first. */
  before(key: string, t: number): Entry[] {
    return this.all(key).filter((entry) => entry.t < toMinute(t) && entry.t >= t - HISTORY_S);
  }

  /** A leg has one entry under a key, which an empty value never replaces. So learning it twice changes nothing. */
  record(key: string, t: number, value: string, keep: number): void {
    const entries = this.all(key);
    const known = entries.find((entry) => entry.t === toMinute(t));
    if (known && (value === '' || value === known.value)) return;
    this.insert(
      key,
      entries.filter((entry) => entry !== known),
      { t: toMinute(t), value },
      keep,
    );
  }

  /** The same for a key under which several legs can begin in one minute, each with a value of its own. */
  tally(key: string, t: number, value: string, keep: number): void {
    const entries = this.all(key);
    if (entries.some((entry) => entry.t === toMinute(t) && entry.value === value)) return;
    this.insert(key, entries, { t: toMinute(t), value }, keep);
  }

  save(belongs: (key: string, changedAt: number) => boolean): SavedLogs {
    const saved: SavedLogs = [];
    for (const [key, log] of this.logs) {
      if (belongs(key, changedAtOf(log))) saved.push([key, log]);
    }
    return saved;
  }

  restore(saved: SavedLogs): void {
    for (const [key, log] of saved) this.logs.set(key, log);
  }

  private insert(key: string, others: Entry[], entry: Entry, keep: number): void {
    if (others.filter(({ t }) => t >= entry.t).length >= keep) return;
    this.logs.set(key, pack(this.nowS, [...others, entry].sort((a, b) => b.t - a.t).slice(0, keep)));
  }
}
