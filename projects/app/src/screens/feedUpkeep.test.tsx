import { DAY_S } from '@oddtrack/shared';
import { sampleEvent, sampleFlight } from '@oddtrack/shared/test-utils/samples';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { entitlementChecked } from '../store/entitlement';
import { filtersChanged } from '../store/filters';
import {
  FREE_ENTITLEMENT,
  NOW_S,
  pageOf,
  pass,
  PRO_ENTITLEMENT,
  renderScreen,
  serveApi,
} from '../test-utils/renderScreen';
import { FeedScreen } from './FeedScreen';

const OFFLINE = 'Offline, showing saved results';
const hold = sampleEvent('hold');
const squawk = sampleEvent('squawk', { flight: sampleFlight({ status: 'airborne' }) });
const lastWeek = sampleEvent('go_around', { confirmedAt: NOW_S - 7 * DAY_S });

const list = () => screen.getByTestId('card-list');

function readFarDown() {
  const nativeEvent = {
    contentOffset: { y: 900 },
    contentSize: { height: 9_000 },
    layoutMeasurement: { height: 600 },
  };
  fireEvent.scroll(list(), { nativeEvent });
}

async function openFeed(handlers, entitlement = FREE_ENTITLEMENT) {
  const requests = serveApi({
    feed: () => pageOf([squawk, hold]),
    happening: () => ({ events: [] }),
    ...handlers,
  });
  const services = await renderScreen(FeedScreen, { actions: [entitlementChecked(entitlement)] });
  await screen.findByText(squawk.headline);
  return { ...services, requests, dispatch: (action) => act(async () => services.store.dispatch(action)) };
}

it('spins while a refresh hangs, and then keeps its cards under the banner', async () => {
  await openFeed();
  global.fetch = (_url, { signal }) => new Promise((_resolve, reject) => (signal.onabort = reject));
  fireEvent.press(screen.getByLabelText('Refresh'));
  await screen.findByLabelText('Loading');

  await pass(14);
  expect(screen.getByText(OFFLINE)).toBeOnTheScreen();
  expect(screen.getAllByTestId('event-card')).toHaveLength(2);
  expect(screen.queryByLabelText('Loading')).toBeNull();
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

it('filters its saved cards when offline', async () => {
  const { dispatch } = await openFeed();
  serveApi({});
  await dispatch(filtersChanged({ ruleIds: ['hold'] }));
  await screen.findByText(OFFLINE);
  expect(screen.getByTestId('event-card')).toHaveTextContent(/Held for/);

  await dispatch(filtersChanged({ ruleIds: ['diversion'] }));
  expect(await screen.findByText('Can’t reach Oddtrack')).toBeOnTheScreen();
});

it('fetches a page that failed once the server is back', async () => {
  const feed = ({ cursor }) => (cursor ? pageOf([hold]) : pageOf([squawk], { nextCursor: 'next' }));
  await openFeed({ feed });
  serveApi({});
  fireEvent(list(), 'endReached');
  await screen.findByText(OFFLINE);
  await pass(1);

  serveApi({ feed });
  await pass(11);
  expect(await screen.findByText(hold.headline)).toBeOnTheScreen();
});

it('reads on from its end when Pro is bought, and shrinks even offline when Pro ends', async () => {
  const { dispatch } = await openFeed({
    feed: ({ cursor }, { authorization }) =>
      cursor ? pageOf(authorization ? [hold, lastWeek] : [hold]) : pageOf([squawk], { nextCursor: 'next' }),
  });
  readFarDown();
  fireEvent(list(), 'endReached');
  await screen.findByText('See 30 days with Pro');
  const lastCard = screen.getByText(hold.headline);

  await dispatch(entitlementChecked(PRO_ENTITLEMENT));
  await screen.findByText(lastWeek.headline);
  expect(lastCard).toBeOnTheScreen();

  serveApi({});
  await dispatch(entitlementChecked(FREE_ENTITLEMENT));
  expect(screen.queryByText(lastWeek.headline)).toBeNull();
});

it('holds still for someone reading further down, and in time stops calling flights live', async () => {
  const unfolding = [{ ...hold, state: 'provisional', confirmedAt: null }];
  const { queryClient, requests } = await openFeed(
    { happening: () => ({ events: unfolding.splice(0) }) },
    PRO_ENTITLEMENT,
  );
  await screen.findByText('Not yet confirmed');
  readFarDown();
  await act(() => queryClient.refetchQueries({ queryKey: ['happening'] }));
  await waitFor(() => expect(screen.queryByText('Not yet confirmed')).toBeNull());
  expect(screen.getByText('Live')).toBeOnTheScreen();

  await pass(11 * 60);
  expect(requests.filter(({ name }) => name === 'feed')).toHaveLength(1);
  expect(screen.queryByText('Live')).toBeNull();
});
