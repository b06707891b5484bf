import { sampleEvent } from '@oddtrack/shared/test-utils/samples';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NOW_S, startServices } from '../test-utils/renderScreen';
import { filtersChanged } from './filters';
import { feedPageSaved } from './savedFeed';
import { settingsChanged } from './settings';

const homeAirport = { icao: 'EGLL', iata: 'LHR', shortName: 'Heathrow', lat: 51.47, lon: -0.46 };
const units = { altitude: 'm', speed: 'kmh' };

function store(key, version, fields) {
  const entries = Object.entries({ ...fields, _persist: { version, rehydrated: true } });
  return AsyncStorage.setItem(
    `persist:${key}`,
    JSON.stringify(Object.fromEntries(entries.map(([name, value]) => [name, JSON.stringify(value)]))),
  );
}

const stateAfterLaunch = async () => (await startServices()).store.getState();

it('brings settings, filters and the feed back after a restart', async () => {
  const first = await startServices();
  first.store.dispatch(settingsChanged({ homeAirport, units }));
  first.store.dispatch(filtersChanged({ ruleIds: ['hold'] }));
  first.store.dispatch(feedPageSaved({ filterKey: 'all', events: [sampleEvent('hold')] }));
  await first.persistor.flush();

  expect(await stateAfterLaunch()).toEqual(first.store.getState());
});

it('opens version 1 of what the user chose, whole', async () => {
  const settings = {
    homeAirport,
    radarAirport: homeAirport,
    units,
    alertEmergency: true,
    alertMilitary: true,
    alertHome: true,
  };
  const filters = {
    ruleIds: ['squawk'],
    locationMode: 'countries',
    radiusKm: 250,
    continents: ['EU'],
    countries: ['IE'],
    categories: ['cargo'],
    includeRoutine: true,
  };
  await store('settings', 1, settings);
  await store('filters', 1, filters);

  expect(await stateAfterLaunch()).toMatchObject({ settings, filters });
});

it('loses nothing but the damaged part', async () => {
  jest.spyOn(console, 'log').mockImplementation(() => {});
  await store('settings', 1, { homeAirport, units: 'furlongs' });
  await store('savedFeed', 1, { page: { events: [{ id: 7 }] }, seenUpTo: NOW_S });
  await AsyncStorage.setItem('persist:savedFlights', '{"recent":"[{');

  expect(await stateAfterLaunch()).toMatchObject({
    settings: { homeAirport, units: { altitude: 'ft', speed: 'kt' } },
    savedFeed: { page: null, seenUpTo: NOW_S },
    savedFlights: { recent: [] },
  });
});
