import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { createDetector } from '../detector';
import type { ReportBatch } from '../detector/report';
import { loadRecordings } from '../feed/recordings';
import type { ReportLog } from '../feed/reportLog';
import { confirmedEvents } from './confirmedEvents';
import { jsonLines, tableLines } from './eventOutput';

const USAGE = `Usage: npm run detect -- [--json] FILE...

Runs the detector over readsb traces (one a file or one a line) and snapshots, gzipped or not.
  --json  print each confirmed event as one line of JSON, in place of the table`;

const PROGRESS_EVERY_REPORTS = 250_000;

const grouped = (count: number) => count.toLocaleString('en');

function* batchesWithProgress(reports: ReportLog): Iterable<ReportBatch> {
  let done = 0;
  let announced = 0;
  for (const batch of reports.batchesByAircraft()) {
    yield batch;
    done += batch.reports.length;
    if (done - announced < PROGRESS_EVERY_REPORTS) continue;
    announced = done;
    console.error(`Detecting: ${Math.floor((100 * done) / reports.size)}%`);
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { json: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length === 0) throw new Error(USAGE);

  // npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD.
  const paths = positionals.map((path) => resolve(process.env.INIT_CWD ?? '', path));
  const reports = await loadRecordings(paths, ({ path, reportCount, skippedRows }) => {
    const skipped = skippedRows > 0 ? ` (malformed rows skipped: ${grouped(skippedRows)})` : '';
    console.error(`Read ${grouped(reportCount)} reports from ${path}${skipped}`);
  });
  const events = confirmedEvents(createDetector(), batchesWithProgress(reports));
  for (const line of values.json ? jsonLines(events) : tableLines(events)) console.log(line);
  const routineCount = events.filter((event) => event.routineReason !== null).length;
  console.error(`Confirmed events: ${grouped(events.length)} (${grouped(routineCount)} routine)`);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
