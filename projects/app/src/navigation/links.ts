import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from './types';

const LINK_PREFIX = 'oddtrack://';

export function linkToEvent(eventId: string): string {
  return `${LINK_PREFIX}event/${eventId}`;
}

export function linkToFlight(flightId: string): string {
  return `${LINK_PREFIX}flight/${flightId}`;
}

export const LINKING: LinkingOptions<StackRoutes> = {
  prefixes: [LINK_PREFIX],
  config: {
    // A link opens above the tabs, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Feed: '', Find: 'find', Radar: 'radar', Settings: 'settings' } },
      Event: 'event/:eventId',
      Flight: 'flight/:flightId',
      AirportActivity: 'airport/:icao',
      Filters: 'filters',
      Paywall: 'pro',
      Credits: 'credits',
    },
  },
};
