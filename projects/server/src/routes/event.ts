import { refuseMissing, requireVisible } from '../events/access';
import { route, type RouteFactory } from './route';

export const eventRoute: RouteFactory = (services, readers) =>
  route(services, 'event', async ({ eventId }, caller) => {
    const event = (await readers.events.story(eventId, caller.nowS)).find(({ id }) => id === eventId);
    if (!event) refuseMissing(eventId, caller, 'event');
    requireVisible(event, caller);
    return { event };
  });
