import { MINUTE_S } from '@oddtrack/shared';
import * as logger from 'firebase-functions/logger';
import type { Report } from '../detector/report';
import { parseSnapshot } from '../feed/snapshot';
import { download } from './download';
import type { FeedSettings } from './feedSettings';
import type { ServerServices } from './types';

/** For the whole reply, body included. */
const TIMEOUT_MS = 8_000;
/** Unpacked. The whole world is about 8 MB. */
const MAX_REPLY_MB = 100;
/** Twice as long as the slowest network takes to renew its snapshot. */
const MAX_CLOCK_DIFFERENCE_S = MINUTE_S;

/** Reads one URL of a feed, once. Malformed aircraft are left out; any other fault is thrown. */
export async function fetchReports(
  feed: FeedSettings,
  url: string,
  { clock, userAgent }: Pick<ServerServices, 'clock' | 'userAgent'>,
): Promise<Report[]> {
  const text = await download(url, {
    userAgent,
    headers: feed.headers,
    timeoutMs: TIMEOUT_MS,
    maxMb: MAX_REPLY_MB,
  });
  const { nowS, reports, skippedRows } = parseSnapshot(JSON.parse(text), feed.id);
  const ageS = Math.round((await clock.nowS()) - nowS);
  if (Math.abs(ageS) > MAX_CLOCK_DIFFERENCE_S) {
    throw new Error(`The feed's "now" is ${Math.abs(ageS)} s ${ageS > 0 ? 'old' : 'ahead'}.`);
  }
  if (skippedRows > reports.length) logger.warn(`Feed ${feed.id}: most rows are malformed`, { skippedRows });
  return reports;
}
