import type { Database } from '../database';
import { readManifest } from './manifest';

/** Null until the first tick. Data counts when a tick held any report. */
export async function readIngestStatus(
  db: Database,
): Promise<{ lastTickAt: number; lastDataAt: number | null; firstDataAt: number | null } | null> {
  const { latest, lastDataAt, firstDataAt } = await readManifest(db);
  return latest && { lastTickAt: Math.floor(latest.nowS), lastDataAt, firstDataAt };
}
