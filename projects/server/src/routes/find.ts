import { HOUR_S } from '@oddtrack/shared';
import { searchKeysOfQuery } from '@oddtrack/shared/reference/flightKeys';
import { requireNearWindow, windowStartOf } from '../events/access';
import { ApiError } from '../lib/apiError';
import { findFlights } from '../store/flights/flightReader';
import { presentFlight } from './presentFlight';
import { route, type RouteFactory } from './route';

/** A local day on which the clocks go back, by the most that they do anywhere. */
const LONGEST_DAY_H = 26;

export const findRoute: RouteFactory = (services, readers) =>
  route(services, 'find', async ({ query, dayStart, dayEnd }, caller) => {
    if (dayEnd <= dayStart || dayEnd - dayStart > LONGEST_DAY_H * HOUR_S) {
      throw new ApiError(
        'invalid_request',
        `dayEnd: Must be after dayStart, by at most ${LONGEST_DAY_H} hours.`,
      );
    }
    requireNearWindow(dayEnd, caller, 'day');

    const fromS = Math.max(dayStart, windowStartOf(caller));
    const found =
      fromS < dayEnd ? await findFlights(services.db, searchKeysOfQuery(query), fromS, dayEnd) : [];
    const flights = await Promise.all(found.map((flight) => presentFlight(flight, readers, caller.nowS)));
    return { flights, dayCutShort: fromS > dayStart };
  });
