import { FEED_PAGE_SIZE, MINUTE_S, selectionOf } from '@oddtrack/shared';
import { windowStartOf } from '../events/access';
import { ApiError } from '../lib/apiError';
import { route, type RouteFactory } from './route';

/** The detector withdraws a partial match after this long. The list lets go of it even while ingest is down. */
const PROVISIONAL_FOR_S = 15 * MINUTE_S;

export const happeningRoute: RouteFactory = (services, { events }) =>
  route(services, 'happening', async ({ filter }, caller) => {
    if (caller.tier !== 'pro') throw new ApiError('pro_required', 'Happening now is part of Pro.');
    const query = { selection: selectionOf(filter), fromS: windowStartOf(caller) };
    const entries = (await events.entries(['provisional'], query, caller.nowS))
      .filter(({ writtenAt }) => caller.nowS - writtenAt < PROVISIONAL_FOR_S)
      .slice(0, FEED_PAGE_SIZE);
    return { events: await events.eventsOf(['provisional'], entries) };
  });
