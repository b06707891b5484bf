import { setTimeout as sleep } from 'node:timers/promises';
import * as logger from 'firebase-functions/logger';
import type { Report, ReportBatch } from '../detector/report';
import { fetchReports } from '../services/feedClient';
import type { FeedSettings } from '../services/feedSettings';
import type { ServerServices } from '../services/types';
import type { FeedPauses } from '../store/ticks/manifest';
import { Backoff } from './backoff';

/** How long reports in hand wait for slower feeds. With the poll and the commit, an alert has 13 s. */
const STRAGGLER_WAIT_MS = 1_500;
/** How long a tick waits for any report at all. */
const MAX_WAIT_MS = 6_000;
/** A run's last calls get this long, which ends it before the next minute's begins. */
const LAST_CALLS_WAIT_MS = 9_000;

const pause = (ms: number) => sleep(ms, undefined, { ref: false });

/** Calls the feeds side by side, and each feed's URLs one at a time. A reply that misses its tick joins the next. */
export class FeedPoller {
  private readonly backoff: Backoff;
  private readonly callsUnderWay = new Map<FeedSettings, Promise<void>>();
  /** Each feed's URLs, the longest unanswered first, so that a rate limit does not starve the last ones. */
  private readonly queues: Map<FeedSettings, Set<string>>;
  private readonly replies: Report[][] = [];
  private onReply = () => {};
  private polledAtMs = 0;

  constructor(
    private readonly services: Pick<ServerServices, 'clock' | 'feeds' | 'userAgent'>,
    storedPauses: FeedPauses,
  ) {
    this.backoff = new Backoff(services.feeds, storedPauses);
    this.queues = new Map(services.feeds.map((feed) => [feed, new Set(feed.urls)]));
  }

  async poll(beatS: number): Promise<ReportBatch> {
    const firstReply = new Promise<void>((resolve) => (this.onReply = resolve));
    this.polledAtMs = performance.now();
    const rounds = [...this.queues]
      .filter(([feed]) => !this.callsUnderWay.has(feed))
      .map(([feed, queue]) => {
        const round = this.callFeed(feed, queue, beatS).finally(() => this.callsUnderWay.delete(feed));
        this.callsUnderWay.set(feed, round);
        return round;
      });
    await Promise.race([
      Promise.all(rounds),
      Promise.all([firstReply, pause(STRAGGLER_WAIT_MS)]),
      pause(MAX_WAIT_MS),
    ]);

    const replies = this.replies.splice(0);
    const reports = replies.length === 1 ? replies[0]! : replies.flat().sort((a, b) => a.t - b.t);
    return { nowS: Math.max(beatS, Math.floor(await this.services.clock.nowS())), reports };
  }

  /** A function that has returned gets no CPU, so a call left under way would time out and lose its reports. */
  async finishCalls(): Promise<void> {
    const leftMs = Math.max(0, this.polledAtMs + LAST_CALLS_WAIT_MS - performance.now());
    await Promise.race([Promise.all(this.callsUnderWay.values()), pause(leftMs)]);
  }

  pauses(): FeedPauses {
    return { ...this.backoff.pauses };
  }

  private async callFeed(feed: FeedSettings, queue: Set<string>, beatS: number): Promise<void> {
    // A URL that failed last time may hang again, and must not keep the sound ones waiting.
    const failuresOf = (url: string) => this.backoff.failuresOf(feed, url);
    for (const url of [...queue].sort((a, b) => failuresOf(a) - failuresOf(b))) {
      if (!this.backoff.allows(feed, url, beatS)) continue;
      try {
        const reports = await fetchReports(feed, url, this.services);
        this.backoff.succeeded(feed, url);
        queue.delete(url);
        queue.add(url);
        if (reports.length === 0) continue;
        this.replies.push(reports);
        this.onReply();
      } catch (error) {
        const waitS = this.backoff.failed(feed, url, error, beatS);
        // A URL may hold a key, so the log gives its place in the list.
        logger.warn(`Feed ${feed.id}, URL ${feed.urls.indexOf(url) + 1}: pausing for ${waitS} s`, {
          cause: String(error),
        });
      }
    }
  }
}
