import { toTrackRow } from '@oddtrack/shared';
import { SAMPLE_TIME, sampleEvent, sampleFlight } from '@oddtrack/shared/test-utils/samples';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter, Linking } from 'react-native';
import MapView, { Polyline } from 'react-native-maps';
import { installNativeHalves } from './src/test-utils/nativeHalves';
import { FREE_ENTITLEMENT, serveApi } from './src/test-utils/renderScreen';
import { straightTrack } from './src/test-utils/tracks';

jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '1.0.0',
    extra: { apiUrl: 'https://api.test', sentryDsn: 'https://key@sentry.test/1' },
  },
}));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
// Firebase messaging also imports the web SDK, which a phone never calls.
jest.mock('firebase/app', () => ({}));

const EVENT = sampleEvent('go_around');
const FLIGHT = sampleFlight();
const TRACK = straightTrack({ startS: SAMPLE_TIME - 300 });
const BLIP = { ...FLIGHT.aircraft, ...TRACK[5], flightId: FLIGHT.id, callsign: 'SHT4', squawk: null };
const sources = [{ name: 'A feed', url: 'https://feed.test/', licence: 'ODbL' }];
const freshness = { lastDataAt: SAMPLE_TIME, stale: false };
const ABSENT_FROM_HERMES = [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
  'Locale',
];

const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
let native, Root;

beforeAll(() => {
  jest.useFakeTimers({ advanceTimers: true, now: (SAMPLE_TIME + 3_600) * 1000 });
  for (const name of ABSENT_FROM_HERMES) delete Intl[name];
  native = installNativeHalves({ position: TRACK[0] });
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('./index');
  Root = register.mock.calls.find(([name]) => name === 'main')[1]();
});

beforeEach(() => {
  serveApi({
    entitlement: () => FREE_ENTITLEMENT,
    feed: () => ({ events: [EVENT], nextCursor: null, freshness }),
    flight: () => ({ flight: FLIGHT, events: [EVENT], track: TRACK.map(toTrackRow), sources }),
    photo: () => ({ photo: null }),
    find: () => ({ flights: [FLIGHT], dayCutShort: false }),
    radar: () => ({ blips: [BLIP], freshness, sources }),
  });
});

afterEach(() => expect(complaints.flatMap(({ mock }) => mock.calls.splice(0))).toEqual([]));
afterAll(() => jest.useRealTimers());

/** In steps, because each answer leads to the next request only once React has rendered. */
async function settle() {
  for (let step = 0; step < 5; step++) await act(() => jest.advanceTimersByTimeAsync(50));
}

/** Does the phone's part: lets time pass, measures views and loads maps. */
async function show() {
  await settle();
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 390 } }, persist() {} };
  const views = screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  await act(async () => views.forEach(({ props }) => props.onLayout(event)));
  for (const map of screen.UNSAFE_queryAllByType(MapView)) act(() => map.instance._onMapReady());
  await settle();
}

async function launch() {
  render(<Root />);
  await show();
}

async function tap(element) {
  fireEvent.press(element);
  await show();
}

const tab = (name) => screen.getAllByText(name).at(-1);

it('starts Sentry and shows every tab, and a flight on the native map', async () => {
  await launch();
  expect(native.RNSentry.initNativeSdk.mock.calls).toMatchObject([[{ dsn: 'https://key@sentry.test/1' }]]);

  await tap(screen.getByTestId('event-card'));
  expect(screen.getByTestId('readout-altitude')).toHaveTextContent(/35,000|FL350/);
  expect(screen.getByTestId('event-pin')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Polyline)).toHaveLength(1);
  await tap(screen.getByLabelText('Back'));

  await tap(tab('Find'));
  fireEvent.changeText(screen.getByLabelText('Flight number or registration'), 'ba 123');
  await tap(screen.getByLabelText('Search'));
  expect(screen.getByText('1 flight')).toBeOnTheScreen();

  await tap(tab('Radar'));
  expect(screen.getByTestId('blip-SHT4')).toBeOnTheScreen();

  await tap(tab('Settings'));
  expect(screen.getByTestId('subscription')).toBeOnTheScreen();
});

it('opens the link that launched it, however late the system names it', async () => {
  Linking.getInitialURL.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 400, `oddtrack://event/${EVENT.id}`)),
  );
  await launch();
  expect(await screen.findByTestId('flight-detail')).toBeOnTheScreen();
});

it('closes Filters for a link', async () => {
  await launch();
  await tap(screen.getByLabelText('Filters'));
  act(() => Linking.addEventListener.mock.lastCall[1]({ url: `oddtrack://flight/${FLIGHT.id}` }));
  await show();
  expect(screen.getByTestId('flight-detail')).toBeOnTheScreen();
  await tap(screen.getByLabelText('Back'));
  expect(screen.getByTestId('event-card')).toBeOnTheScreen();
});

it('closes the airport picker for an alert', async () => {
  await launch();
  await tap(tab('Find'));
  await tap(screen.getByText('Airport activity'));
  expect(screen.getAllByTestId('airport-option')).not.toEqual([]);

  act(() => DeviceEventEmitter.emit('rnfb_messaging_notification_opened', { data: { eventId: EVENT.id } }));
  await show();
  expect(screen.getByTestId('flight-detail')).toBeOnTheScreen();
  expect(screen.queryAllByTestId('airport-option', { includeHiddenElements: true })).toHaveLength(0);
});
