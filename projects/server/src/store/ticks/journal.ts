import type { ReportBatch } from '../../detector/report';
import type { Database, PlannedWrite } from '../database';
import { planBlobWrites, readBlob, type BlobAddress, type Edition } from '../packing/blobs';

const addressOf = (edition: Edition): BlobAddress => ({ collection: 'journal', edition, name: 'batch' });

/** A feed cannot be read again, so each tick's input is kept until a checkpoint covers it. */
export function planJournalWrites(tick: Edition, batch: ReportBatch): PlannedWrite[] {
  return planBlobWrites(addressOf(tick), batch);
}

export function readJournal(db: Database, tick: Edition): Promise<ReportBatch | undefined> {
  return readBlob(db, addressOf(tick));
}
