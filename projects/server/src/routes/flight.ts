import { toTrackRow } from '@oddtrack/shared';
import { canSee, refuseMissing, requireInWindow } from '../events/access';
import { creditsOf } from '../services/credits';
import { presentFlight } from './presentFlight';
import { route, type RouteFactory } from './route';

export const flightRoute: RouteFactory = (services, readers) =>
  route(services, 'flight', async ({ flightId, after }, caller) => {
    const [stored, story] = await Promise.all([
      readers.flight(flightId, after, caller.nowS),
      readers.events.story(flightId, caller.nowS),
    ]);
    if (!stored) refuseMissing(flightId, caller, 'flight');

    const flight = await presentFlight(stored.flight, readers, caller.nowS);
    const events = story.filter((event) => canSee(event, caller)).sort((a, b) => a.eventTime - b.eventTime);
    // An event can be confirmed minutes after the last position, and a card that is still listed must open.
    if (events.length === 0) requireInWindow(flight.lastSeen, caller, 'flight');
    return {
      flight,
      events,
      track: stored.track.map(toTrackRow),
      sources: creditsOf(services.feeds, flight.sourceIds),
    };
  });
