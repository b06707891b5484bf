import { screen } from '@testing-library/react-native';
import { NOW_S, refusal, renderScreen, serveApi } from '../test-utils/renderScreen';
import { AirportActivityScreen } from './AirportActivityScreen';

const NONE = { holds: 0, goArounds: 0 };
const QUIET = {
  airport: {
    icao: 'EINN',
    iata: 'SNN',
    shortName: 'Shannon',
    name: 'Shannon Airport',
    countryCode: 'IE',
    timeZone: 'Europe/Dublin',
    lat: 52.7,
    lon: -8.92,
  },
  events: [],
  episode: null,
  tracks: [],
  lastHour: NONE,
  usual: null,
  hours: [{ startsAt: NOW_S, ...NONE }],
  freshness: { lastDataAt: NOW_S - 900, stale: true },
};

it('explains a missing episode, a missing baseline, an empty day and delayed data', async () => {
  serveApi({ airportActivity: () => QUIET });
  await renderScreen(AirportActivityScreen, {
    params: { icao: 'EINN', eventId: 'EINN-1799000000-airport_cluster-0' },
  });
  expect(await screen.findByText(/That episode is no longer available/)).toBeOnTheScreen();
  expect(screen.getByText(/once there is a week of history/)).toBeOnTheScreen();
  expect(screen.queryByText(/usually|than usual|as usual/)).toBeNull();
  expect(screen.getByText('No holds or go-arounds in the last 24 hours.')).toBeOnTheScreen();
  expect(screen.getByText(/Data delayed/)).toBeOnTheScreen();
});

it('tells an unknown airport from a lost connection', async () => {
  serveApi({ airportActivity: () => refusal('not_found') });
  await renderScreen(AirportActivityScreen, { params: { icao: 'QQQQ' } });
  expect(await screen.findByText('No such airport')).toBeOnTheScreen();

  serveApi({});
  await renderScreen(AirportActivityScreen, { params: { icao: 'EINN' } });
  expect(await screen.findByText('Can’t reach Oddtrack')).toBeOnTheScreen();
});
