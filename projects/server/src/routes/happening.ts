import { WITHDRAW_AFTER_S, FEED_PAGE_SIZE, selectionOf } from '@oddtrack/shared';
import { windowStartOf } from '../events/access';
import { ApiError } from '../lib/apiError';
import { route, type RouteFactory } from './route';

export const happeningRoute: RouteFactory = (services, { events }) =>
  route(services, 'happening', async ({ filter }, caller) => {
    if (caller.tier !== 'pro') throw new ApiError('pro_required', 'Happening now is part of Pro.');
    const query = { selection: selectionOf(filter), fromS: windowStartOf(caller) };
    const entries = (await events.entries(['provisional'], query, caller.nowS))
      // The list lets go of a partial match even while ingest is down.
      .filter(({ writtenAt }) => caller.nowS - writtenAt < WITHDRAW_AFTER_S)
      .slice(0, FEED_PAGE_SIZE);
    return { events: await events.eventsOf(['provisional'], entries) };
  });
