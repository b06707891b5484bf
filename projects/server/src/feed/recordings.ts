import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { TICK_S } from '@oddtrack/shared';
import type { Report, ReportBatch } from '../detector/report';
import { isRecord } from './fields';
import { ReportLog } from './reportLog';
import { parseSnapshot } from './snapshot';
import { parseTrace } from './trace';

const SOURCE_ID = 'recording';

interface FileRead {
  path: string;
  reportCount: number;
  skippedRows: number;
}

interface Parsed {
  reports: Report[];
  skippedRows: number;
}

/** Reads traces and snapshots, one a file or one a line, gzipped or not, in the order they were heard. */
export async function loadRecordings(
  paths: string[],
  onProgress?: (file: FileRead) => void,
): Promise<ReportLog> {
  const log = new ReportLog();
  for (const path of paths) {
    const file = { path, reportCount: 0, skippedRows: 0 };
    try {
      for (const { reports, skippedRows } of parseFile(await readText(path))) {
        for (const report of reports) log.add(report);
        file.reportCount += reports.length;
        file.skippedRows += skippedRows;
      }
      if (file.reportCount === 0 && file.skippedRows > 0) {
        throw new Error('every row is malformed: times and positions must be numbers');
      }
    } catch (cause) {
      throw inContext(`Cannot read ${path}`, cause);
    }
    onProgress?.(file);
  }
  return log;
}

/** The same as an array, which takes more memory. */
export async function readRecordings(...args: Parameters<typeof loadRecordings>): Promise<Report[]> {
  return [...(await loadRecordings(...args))];
}

/** Deals reports in time order into the ticks that would have served them. Empty ticks are left out. */
export function* batchesOf(reports: Iterable<Report>): Iterable<ReportBatch> {
  let batch: ReportBatch | undefined;
  for (const report of reports) {
    if (!batch || report.heardAt > batch.nowS) {
      if (batch) yield batch;
      batch = { nowS: Math.ceil(report.heardAt / TICK_S) * TICK_S, reports: [] };
    }
    batch.reports.push(report);
  }
  if (batch) yield batch;
}

/** readsb gzips its traces under a `.json` name, so the first bytes decide. */
async function readText(path: string): Promise<string> {
  const bytes = await readFile(path);
  const isGzip = bytes[0] === 0x1f && bytes[1] === 0x8b;
  return new TextDecoder().decode(isGzip ? gunzipSync(bytes) : bytes);
}

function* parseFile(text: string): Iterable<Parsed> {
  const lines = text.split('\n').map((line) => line.trim());
  const firstLine = lines.find(Boolean);
  if (!firstLine) throw new Error('the file is empty');
  if (!firstLine.startsWith('{'))
    throw new Error('expected a readsb trace or snapshot: a JSON object in UTF-8');
  // Within one JSON value, an object never follows another without a comma.
  const secondLine = lines.filter(Boolean)[1];
  if (!firstLine.endsWith('}') || !secondLine?.startsWith('{')) {
    yield parseDocument(text);
    return;
  }
  for (const [index, line] of lines.entries()) {
    try {
      if (line) yield parseDocument(line);
    } catch (cause) {
      throw inContext(`line ${index + 1}`, cause);
    }
  }
}

function parseDocument(text: string): Parsed {
  const json: unknown = JSON.parse(text);
  if (!isRecord(json) || !('trace' in json || 'icao' in json)) return parseSnapshot(json, SOURCE_ID);
  const reports = parseTrace(json, SOURCE_ID);
  return { reports, skippedRows: (json.trace as unknown[]).length - reports.length };
}

function inContext(context: string, cause: unknown): Error {
  return new Error(`${context}: ${cause instanceof Error ? cause.message : String(cause)}`, { cause });
}
