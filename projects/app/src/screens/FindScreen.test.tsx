import { sampleFlight } from '@oddtrack/shared/test-utils/samples';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { daySpan, shiftDay } from '../lib/findDays';
import { NativeDatePicker } from '../native/NativeDatePicker';
import { entitlementChecked } from '../store/entitlement';
import { FREE_ENTITLEMENT, NOW_S, PRO_ENTITLEMENT, renderScreen, serveApi } from '../test-utils/renderScreen';
import { FindScreen } from './FindScreen';

const mockLoaded = jest.fn();
jest.mock('@oddtrack/shared/reference/airports', () => {
  mockLoaded();
  return jest.requireActual('@oddtrack/shared/reference/airports');
});

const daysAgo = (days) => shiftDay(fromUnixTime(NOW_S), -days);
const device = { DatePicker: NativeDatePicker };

function search(text) {
  fireEvent.changeText(screen.getByLabelText('Flight number or registration'), text);
  fireEvent.press(screen.getByText('Search'));
}

it('loads the airport list only once the airport search opens', async () => {
  const { currentRoute } = await renderScreen(FindScreen, { device });
  expect(mockLoaded).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('Airport activity'));
  expect(mockLoaded).toHaveBeenCalled();
  fireEvent.press(screen.getByText('LHR'));
  expect(currentRoute()).toMatchObject({ name: 'AirportActivity', params: { icao: 'EGLL' } });
});

it('says of each leg only what was seen, in the order flown', async () => {
  const midnight = daySpan(daysAgo(0)).dayStart;
  const leg = (id, fromMin, toMin, overrides) =>
    sampleFlight({ id, firstSeen: midnight + fromMin * 60, lastSeen: midnight + toMin * 60, ...overrides });
  const flights = [
    leg('flying', 200, 210, { status: 'airborne', destination: null }),
    leg('overnight', -50, 25, { landingInferred: true }),
    leg('lost', 90, 130, { status: 'lost', origin: null, destination: null }),
  ];
  serveApi({ find: () => ({ flights, dayCutShort: false }) });
  await renderScreen(FindScreen, { device });
  search('G-ZBKF');

  const [overnight, lost, flying] = await screen.findAllByTestId('leg');
  expect(overnight).toHaveTextContent(/LHRHeathrow23:10Departed1 h 15 minSNNShannon00:25\+1Landing inferred/);
  expect(lost).toHaveTextContent(/Departure not seen01:30First heard.*Landing not seen02:10Last heard/);
  expect(flying).toHaveTextContent(/03:20DepartedLive.*In the air/);
});

it('asks nothing for text that could name no flight', async () => {
  const requests = serveApi({});
  await renderScreen(FindScreen, { device });
  search(' b- ');
  expect(screen.getByRole('alert')).toHaveTextContent(/Type a flight number/);
  expect(requests).toEqual([]);
});

it('lets Pro pick a day 30 days back, and falls back to day −2 when Pro ends', async () => {
  const requests = serveApi({ find: () => ({ flights: [], dayCutShort: true }) });
  const { store, currentRoute } = await renderScreen(FindScreen, {
    device,
    actions: [entitlementChecked(PRO_ENTITLEMENT)],
  });
  expect(screen.queryByText('Pro')).toBeNull();
  fireEvent.changeText(screen.getByLabelText('Flight number or registration'), 'BA123');
  fireEvent.press(screen.getByLabelText('Pick a date'));
  const calendar = screen.getByTestId('calendar');
  expect(calendar.props.minimumDate).toBe(daysAgo(30).getTime());
  fireEvent(calendar, 'change', { nativeEvent: { timestamp: daysAgo(30).setHours(15) } });
  fireEvent.press(screen.getByText('Done'));
  await screen.findByText(/no longer kept/);
  expect(requests.at(-1).input).toEqual({ query: 'BA123', ...daySpan(daysAgo(30)) });

  act(() => void store.dispatch(entitlementChecked(FREE_ENTITLEMENT)));
  fireEvent.press(await screen.findByText('Earlier flights are in Pro'));
  expect(requests.at(-1).input).toEqual({ query: 'BA123', ...daySpan(daysAgo(2)) });
  expect(currentRoute().name).toBe('Paywall');
});

it('opens the locked day that led to the paywall once Pro is bought', async () => {
  const { store } = await renderScreen(FindScreen, { device });
  const day = (index) => screen.getAllByRole('radio', { includeHiddenElements: true })[index];
  fireEvent.press(day(5));
  expect(day(0)).toBeChecked();

  await act(async () => store.dispatch(entitlementChecked(PRO_ENTITLEMENT)));
  expect(day(5)).toBeChecked();
});
