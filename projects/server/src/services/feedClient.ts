import { MINUTE_S } from '@oddtrack/shared';
import getStream, { MaxBufferError } from 'get-stream';
import ky from 'ky';
import type { Report } from '../detector/report';
import { parseSnapshot } from '../feed/snapshot';
import type { FeedSettings } from './feedSettings';
import type { ServerServices } from './types';

/** For the whole reply, body included. */
const TIMEOUT_MS = 8_000;
/** Unpacked. The whole world is about 8 MB. */
const MAX_REPLY_MB = 100;
/** Twice as long as the slowest network takes to renew its snapshot. */
const MAX_CLOCK_DIFFERENCE_S = MINUTE_S;

export class FeedStatusError extends Error {
  constructor(
    readonly status: number,
    /** 0 when the feed named no wait. */
    readonly retryAfterS: number,
  ) {
    super(`The feed answered HTTP ${status}.`);
  }
}

/** Reads one URL of a feed, once. Malformed aircraft are left out; any other fault is thrown. */
export async function fetchReports(
  feed: FeedSettings,
  url: string,
  { clock, userAgent }: Pick<ServerServices, 'clock' | 'userAgent'>,
): Promise<Report[]> {
  const text = await download(url, { 'user-agent': userAgent }, feed.headers);
  const { nowS, reports } = parseSnapshot(JSON.parse(text), feed.id);
  const ageS = Math.round((await clock.nowS()) - nowS);
  if (Math.abs(ageS) > MAX_CLOCK_DIFFERENCE_S) {
    throw new Error(`The feed's "now" is ${Math.abs(ageS)} s ${ageS > 0 ? 'old' : 'ahead'}.`);
  }
  return reports;
}

async function download(
  url: string,
  ownHeaders: Record<string, string>,
  feedHeaders: FeedSettings['headers'],
) {
  // ky's own timeout ends with the headers.
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  const response = await ky.create({ headers: ownHeaders }).get(url, {
    headers: feedHeaders ?? {},
    timeout: TIMEOUT_MS,
    retry: 0,
    throwHttpErrors: false,
    // Following one would hand the feed's key to another host.
    redirect: 'manual',
  });
  if (!response.ok || !response.body) {
    void response.body?.cancel();
    throw new FeedStatusError(response.status, retryAfterS(response.headers));
  }
  try {
    const body = response.body.pipeThrough(new TextDecoderStream(), { signal });
    return await getStream(body, { maxBuffer: MAX_REPLY_MB * 1e6 });
  } catch (error) {
    throw error instanceof MaxBufferError ? new Error(`The feed's reply is over ${MAX_REPLY_MB} MB.`) : error;
  }
}

/** The header holds either seconds or a date. */
function retryAfterS(headers: Headers): number {
  const value = headers.get('retry-after') ?? '0';
  if (/^\d+$/.test(value)) return Number(value);
  return (Date.parse(value) - Date.parse(headers.get('date') ?? '')) / 1000 || 0;
}
