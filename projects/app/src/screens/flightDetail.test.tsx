import { DAY_S, toTrackRow } from '@oddtrack/shared';
import { SAMPLE_TIME, sampleEvent, sampleFlight } from '@oddtrack/shared/test-utils/samples';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { openBrowserAsync } from 'expo-web-browser';
import { useServices } from '../context/ServicesContext';
import { rememberTappedEvent } from '../hooks/queries/tappedEvent';
import { entitlementChecked } from '../store/entitlement';
import { flightSaved } from '../store/savedFlights';
import { settingsChanged } from '../store/settings';
import {
  FREE_ENTITLEMENT,
  never,
  pass,
  refusal,
  renderScreen,
  serveApi,
  startServices,
} from '../test-utils/renderScreen';
import { straightTrack } from '../test-utils/tracks';
import { EventScreen } from './EventScreen';
import { FlightScreen } from './FlightScreen';

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const EVENT = sampleEvent('go_around');
const ROWS = straightTrack({
  startS: SAMPLE_TIME - 300,
  shape: (index) => ({ altFt: index * 100, vsFpm: 600 }),
}).map(toTrackRow);
const SOURCES = [{ name: 'adsb.lol', url: 'https://feed.test/', licence: 'ODbL' }];
const RECORD = { flight: sampleFlight(), events: [EVENT], track: ROWS, sources: SOURCES };
const PHOTO = {
  icao24: '406f78',
  thumbUrl: 'https://photos.test/1.jpg',
  photographer: 'A Spotter',
  linkUrl: 'https://photos.test/1',
};

const serve = (handlers) =>
  serveApi({
    flight: () => RECORD,
    photo: () => ({ photo: null }),
    entitlement: () => FREE_ENTITLEMENT,
    ...handlers,
  });
const openEvent = (options) => renderScreen(EventScreen, { params: { eventId: EVENT.id }, ...options });
const openFlight = (options) =>
  renderScreen(FlightScreen, { params: { flightId: RECORD.flight.id }, ...options });
const savedIds = (store) => store.getState().savedFlights.recent.map(({ flightId }) => flightId);

it('reads out the event’s moment in the user’s units, and steps for a screen reader', async () => {
  serve();
  await openEvent({ actions: [settingsChanged({ units: { altitude: 'm', speed: 'kmh' } })] });
  expect(await screen.findByTestId('readout-altitude')).toHaveTextContent('914 m');
  expect(screen.getByTestId('readout-speed')).toHaveTextContent('720 km/h');
  expect(screen.getByTestId('readout-vertical-rate')).toHaveTextContent('+3 m/s');

  fireEvent(screen.getByTestId('scrubber'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(screen.getByTestId('readout-altitude')).toHaveTextContent('953 m');
});

it('shows a tapped card’s headline while the track loads', async () => {
  serve({ flight: never });
  function AfterTap(props) {
    rememberTappedEvent(useServices().queryClient, EVENT);
    return <EventScreen {...props} />;
  }
  await renderScreen(AfterTap, { params: { eventId: EVENT.id } });
  expect(screen.getByText(EVENT.headline)).toBeOnTheScreen();
  expect(screen.queryByTestId('scrubber')).toBeNull();
});

it('asks only for new points, picks a lost flight up again, and stops at the landing', async () => {
  const stages = [
    ['airborne', ROWS.slice(0, 10)],
    ['lost', []],
    ['airborne', ROWS.slice(40, 50)],
    ['landed', ROWS.slice(50)],
  ];
  const requests = serve({
    flight: () => {
      const [status, track] = stages.shift();
      return { ...RECORD, flight: sampleFlight({ status }), events: [], track };
    },
  });
  await openFlight();
  expect(await screen.findByText('No unusual event')).toBeOnTheScreen();
  for (let tick = 0; tick < 9; tick++) await pass(10);

  const asked = requests.filter(({ name }) => name === 'flight').map(({ input }) => input.after);
  expect(asked).toEqual([undefined, ...[9, 9, 49].map((index) => String(ROWS[index][0]))]);
});

it('confirms an open provisional event, even after the landing', async () => {
  const states = ['provisional', 'confirmed'];
  serve({ flight: () => ({ ...RECORD, events: [{ ...EVENT, state: states.shift() }] }) });
  await openEvent();
  await screen.findByText('Not yet confirmed');

  await pass(31);
  expect(await screen.findByText(EVENT.headline)).toBeOnTheScreen();
  expect(screen.queryByText('Not yet confirmed')).toBeNull();
});

describe('the photo', () => {
  it('opens its page, names its photographer, and is stored nowhere', async () => {
    serve({ photo: () => ({ photo: PHOTO }) });
    const { persistor } = await openEvent();
    expect(await screen.findByText('© A Spotter')).toBeOnTheScreen();
    fireEvent.press(screen.getByTestId('aircraft-photo'));
    expect(openBrowserAsync).toHaveBeenCalledWith(PHOTO.linkUrl);
    expect(screen.UNSAFE_getByType(Image).props.cachePolicy).toBe('memory');

    await persistor.flush();
    const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(stored).toContain(RECORD.flight.id);
    expect(stored).not.toMatch(/photos\.test|Spotter/);
  });

  it.each([
    ['slow', never],
    ['refusing', () => refusal('upstream_unavailable')],
  ])('gives way to a silhouette when its site is %s', async (_name, photo) => {
    serve({ photo });
    await openEvent();
    expect(await screen.findByTestId('scrubber')).toBeOnTheScreen();
    expect(screen.getByTestId('aircraft-silhouette')).toBeOnTheScreen();
    expect(screen.queryByText(/Offline/)).toBeNull();
  });
});

describe('sharing', () => {
  it('gives a summary with a link and the source', async () => {
    serve();
    const share = jest.fn();
    await openEvent({ device: { share } });
    fireEvent.press(await screen.findByRole('button', { name: 'Share' }));
    await waitFor(() => expect(share).toHaveBeenCalled());
    expect(share.mock.calls[0][0].split('\n')).toEqual([
      'Went around near Heathrow',
      expect.stringMatching(/^Came down to 250.ft above the field/),
      '',
      'British Airways · Boeing 787-9 · BAW123 · G-ZBKF',
      '15 Jan 2027 08:00 UTC',
      expect.stringMatching(/^Landed at Shannon 41.min later$/),
      '',
      `Replay it in Oddtrack: oddtrack://event/${EVENT.id}`,
      'Data: adsb.lol (ODbL)',
    ]);
  });

  it('says so when it fails', async () => {
    serve();
    await openEvent({
      device: { share: () => Promise.reject(new Error('No activity')), reportError: jest.fn() },
    });
    fireEvent.press(await screen.findByRole('button', { name: 'Share' }));
    expect(await screen.findByText(/Sharing didn’t open/)).toBeOnTheScreen();
  });
});

describe('an event that its flight does not list', () => {
  it.each([
    ['expired', 'This event was withdrawn'],
    ['pro_required', 'This one is in Pro'],
    ['not_found', 'We can’t find that'],
  ])('explains %s, and offers the flight', async (code, title) => {
    serve({ flight: () => ({ ...RECORD, events: [] }), event: () => refusal(code) });
    const { currentRoute } = await openEvent();
    expect(await screen.findByText(title)).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Open the flight' }));
    expect(currentRoute()).toMatchObject({ name: 'Flight', params: { flightId: RECORD.flight.id } });
  });
});

describe('saved flights', () => {
  it('show offline, without the provisional events of a Pro that has ended', async () => {
    serveApi({});
    await openFlight({
      actions: [flightSaved({ ...RECORD, events: [sampleEvent('hold', { state: 'provisional' })] })],
    });
    expect(await screen.findByText('Offline, showing saved results')).toBeOnTheScreen();
    expect(screen.getByText('No unusual event')).toBeOnTheScreen();
  });

  it('stay shut offline when they are beyond the window of a Pro that has ended', async () => {
    serveApi({});
    const ended = entitlementChecked({ ...FREE_ENTITLEMENT, checkedAt: SAMPLE_TIME + 5 * DAY_S });
    await openFlight({ actions: [flightSaved(RECORD), ended] });
    expect(await screen.findByText('Can’t reach Oddtrack')).toBeOnTheScreen();
  });

  it('are not called live while the server is slow', async () => {
    serve({ flight: never });
    await openEvent({ actions: [flightSaved({ ...RECORD, flight: sampleFlight({ status: 'airborne' }) })] });
    expect(screen.getByTestId('scrubber')).toBeOnTheScreen();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('Live')).toBeNull();
  });

  it('go once the server refuses them', async () => {
    serve({ flight: () => refusal('pro_required') });
    const { store } = await openFlight({ actions: [flightSaved(RECORD)] });
    expect(await screen.findByText('This one is in Pro')).toBeOnTheScreen();
    expect(savedIds(store)).toEqual([]);
  });

  it('count as missing when damaged', async () => {
    serveApi({});
    await openFlight({ actions: [flightSaved({ ...RECORD, track: 'damaged' })] });
    expect(await screen.findByText('Can’t reach Oddtrack')).toBeOnTheScreen();
  });

  it('keep the newest that fit, and one that can never fit evicts none', async () => {
    const { store } = await startServices();
    const save = (id, characters) =>
      store.dispatch(flightSaved({ flight: { id }, track: 'x'.repeat(characters) }));
    for (const id of ['a', 'b', 'c', 'b']) save(id, 400_000);
    save('huge', 1_000_000);
    expect(savedIds(store)).toEqual(['b', 'c']);
    for (let index = 0; index < 25; index++) save(`small-${index}`, 10);
    expect(savedIds(store)).toHaveLength(20);
  });
});
