import { createHash } from 'node:crypto';
import { HOUR_S, MINUTE_S, TICK_S } from '@oddtrack/shared';
import { HttpStatusError } from '../services/download';
import type { FeedSettings } from '../services/feedSettings';
import type { FeedPauses } from '../store/ticks/manifest';

/** A fault of theirs usually passes soon, and every tick without data is lost for good. */
const MAX_FAULT_WAIT_S = MINUTE_S;
/** Networks block an address that goes on making requests which they refuse. */
const MAX_REFUSAL_WAIT_S = 5 * MINUTE_S;
/** Access that was denied is tried again only this seldom, in case it was a mistake. */
const DENIED_WAIT_S = HOUR_S;

/** Follows the settings, so that a mended key or URL is tried at once, without storing either. */
function keyOf(feed: FeedSettings, url: string | null): string {
  return createHash('sha256')
    .update(JSON.stringify([feed.id, feed.headers, url ?? feed.urls]))
    .digest('hex')
    .slice(0, 16);
}

function waitAfter(error: unknown, failures: number): number {
  const doublingS = TICK_S * 2 ** (failures - 1);
  if (!(error instanceof HttpStatusError)) return Math.min(doublingS, MAX_FAULT_WAIT_S);
  if (error.status === 401 || error.status === 403) return DENIED_WAIT_S;
  const ownS =
    error.status >= 500 ? Math.min(doublingS, MAX_FAULT_WAIT_S) : Math.min(2 * doublingS, MAX_REFUSAL_WAIT_S);
  return Math.max(ownS, Math.min(error.retryAfterS, DENIED_WAIT_S));
}

/** Decides when a URL may be called. A denial or a rate limit pauses its whole feed, any other fault the URL alone. */
export class Backoff {
  readonly pauses: FeedPauses = {};

  constructor(feeds: FeedSettings[], stored: FeedPauses) {
    for (const key of feeds.flatMap((feed) => [null, ...feed.urls].map((url) => keyOf(feed, url)))) {
      if (stored[key]) this.pauses[key] = stored[key];
    }
  }

  allows(feed: FeedSettings, url: string, nowS: number): boolean {
    return [null, url].every((scope) => (this.pauses[keyOf(feed, scope)]?.untilS ?? 0) <= nowS);
  }

  failuresOf(feed: FeedSettings, url: string): number {
    return this.pauses[keyOf(feed, url)]?.failures ?? 0;
  }

  succeeded(feed: FeedSettings, url: string): void {
    for (const scope of [null, url]) delete this.pauses[keyOf(feed, scope)];
  }

  /** Returns the wait in seconds. */
  failed(feed: FeedSettings, url: string, error: unknown, nowS: number): number {
    const concernsFeed = error instanceof HttpStatusError && [401, 403, 429].includes(error.status);
    const key = keyOf(feed, concernsFeed ? null : url);
    const failures = (this.pauses[key]?.failures ?? 0) + 1;
    const waitS = waitAfter(error, failures);
    this.pauses[key] = { failures, untilS: nowS + waitS };
    return waitS;
  }
}
