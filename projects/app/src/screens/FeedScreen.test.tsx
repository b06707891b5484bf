import { SAMPLE_TIME, sampleEvent, sampleFlight } from '@oddtrack/shared/test-utils/samples';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { RefreshControl } from 'react-native';
import { entitlementChecked } from '../store/entitlement';
import { filtersChanged } from '../store/filters';
import { feedSeen } from '../store/savedFeed';
import { settingsChanged } from '../store/settings';
import { NOW_S, pageOf, PRO_ENTITLEMENT, renderScreen, serveApi } from '../test-utils/renderScreen';
import { FeedScreen } from './FeedScreen';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 51.47712, longitude: -0.46139 } }),
}));

const hold = sampleEvent('hold');
const squawk = sampleEvent('squawk', {
  confirmedAt: SAMPLE_TIME + 900,
  flight: sampleFlight({ status: 'airborne', destination: null }),
  otherRuleIds: ['turn_back', 'squawk'],
});

it('shows each part of a card, in the units chosen', async () => {
  serveApi({ feed: () => pageOf([squawk, sampleEvent('high_flyer')]) });
  await renderScreen(FeedScreen, { actions: [settingsChanged({ units: { altitude: 'm', speed: 'kmh' } })] });

  const [live, landed] = await screen.findAllByTestId('event-card');
  expect(live).toHaveTextContent(
    [
      'Emergency',
      'Live',
      '45 min ago',
      'Squawked 7700 near Heathrow',
      'United Kingdom · British Airways · Boeing 787-9',
      'BAW123 · G-ZBKF',
      'From LHR',
      'Also: Turn-back, Another emergency squawk',
    ].join(''),
  );
  expect(landed).toHaveTextContent(/^Military57 min agoFlew at 18,288 m.*Landed at Shannon 41 min later$/);
});

it('fetches the newest page when pulled, and stops spinning', async () => {
  let events = [hold];
  serveApi({ feed: () => pageOf(events) });
  await renderScreen(FeedScreen);
  await screen.findByText(hold.headline);

  events = [squawk, hold];
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(true);
  expect(await screen.findByText(squawk.headline)).toBeTruthy();
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

it('follows the cursor at the end of the list, and shows no card twice', async () => {
  serveApi({
    feed: ({ cursor }) =>
      cursor === 'next' ? pageOf([squawk, hold]) : pageOf([squawk], { nextCursor: 'next' }),
  });
  await renderScreen(FeedScreen);
  await screen.findByText(squawk.headline);

  fireEvent(screen.getByTestId('card-list'), 'endReached');
  await screen.findByText('That’s everything from the last 48 hours.');
  expect(screen.getAllByTestId('event-card')).toHaveLength(2);
});

it('marks where the user left off', async () => {
  serveApi({ feed: () => pageOf([squawk, hold]) });
  const { store } = await renderScreen(FeedScreen, { actions: [feedSeen(hold.confirmedAt)] });

  await screen.findByText('You left off here');
  expect(screen.getByTestId('card-list')).toHaveTextContent(/Squawked.*You left off here.*Held for/);
  expect(store.getState().savedFeed.seenUpTo).toBe(squawk.confirmedAt);
});

it.each(['Latest', 'Highlights'])(
  'says in %s when data is delayed, and then calls no flight live',
  async (view) => {
    const freshness = { lastDataAt: NOW_S - 720, stale: true };
    serveApi({
      feed: () => pageOf([squawk], { freshness }),
      highlights: () => ({ highlights: [{ event: squawk, reason: { kind: 'record' } }], freshness }),
    });
    await renderScreen(FeedScreen);
    fireEvent.press(screen.getByText(view));

    await screen.findByText('Data delayed, last update 12 min ago');
    expect(screen.getByTestId('event-card')).not.toHaveTextContent(/Live/);
  },
);

it('opens the airport for a cluster', async () => {
  const cluster = sampleEvent('airport_cluster');
  serveApi({ feed: () => pageOf([cluster]) });
  const { currentRoute } = await renderScreen(FeedScreen);

  fireEvent.press(await screen.findByText(cluster.headline));
  expect(currentRoute()).toMatchObject({
    name: 'AirportActivity',
    params: { icao: 'EGLL', eventId: cluster.id },
  });
});

it('moves a confirmed event from Happening now into the feed', async () => {
  let confirmed = false;
  serveApi({
    feed: () => pageOf(confirmed ? [hold] : []),
    happening: () => ({ events: confirmed ? [] : [{ ...hold, state: 'provisional', confirmedAt: null }] }),
  });
  const { queryClient } = await renderScreen(FeedScreen, { actions: [entitlementChecked(PRO_ENTITLEMENT)] });
  await screen.findByText('Not yet confirmed');

  confirmed = true;
  await act(() => queryClient.refetchQueries({ queryKey: ['happening'] }));
  await screen.findByText(hold.headline);
  expect(screen.queryByText('Not yet confirmed')).toBeNull();
});

describe('near me', () => {
  const actions = [filtersChanged({ locationMode: 'near_me' })];

  it('sends a rounded position, and stores none', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    const requests = serveApi({ feed: () => pageOf([]) });
    const { store } = await renderScreen(FeedScreen, { actions });

    await screen.findByText('Nothing matches these filters');
    expect(requests.map(({ input }) => input.filter.area)).toEqual([
      { kind: 'circle', lat: 51.5, lon: -0.5, radiusKm: 100 },
    ]);
    expect(JSON.stringify(store.getState())).not.toMatch(/51\.[45]/);
  });

  it('falls back to anywhere, with a notice, when the permission has been taken away', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });
    const requests = serveApi({ feed: () => pageOf([hold]) });
    await renderScreen(FeedScreen, { actions });

    await waitFor(() => expect(screen.getByRole('alert')).toHaveTextContent(/back to Anywhere/));
    await screen.findByText(hold.headline);
    expect(requests[0].input.filter.area).toEqual({ kind: 'anywhere' });
  });
});
