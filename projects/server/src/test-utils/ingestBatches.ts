import { Ingester } from '../ingest/ingester';
import type { Database } from '../store/database';
import { Lease } from '../store/ticks/lease';
import type { ReportBatch } from '../detector/report';

/** Starts ingest afresh on what is stored, and commits a tick for each batch. */
export async function ingestBatches(db: Database, batches: ReportBatch[]) {
  const lease = new Lease(db);
  await lease.take();
  const ingester = await Ingester.load(db, lease);
  for (const batch of batches) await ingester.tick(batch, {});
  return ingester;
}
