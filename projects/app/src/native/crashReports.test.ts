import * as Sentry from '@sentry/react-native';
import { startCrashReports } from './crashReports';

const position = { lat: 51.47712, lon: -0.46139 };

const mockSent = [];

// The real SDK runs with our options. Only its way out is replaced, so the test sees what would leave the phone.
jest.mock('@sentry/react-native', () => {
  // Loading the SDK starts an interval that would keep jest from exiting.
  jest.useFakeTimers();
  const actual = jest.requireActual('@sentry/react-native');
  jest.useRealTimers();
  const transport = () => ({
    send: async (envelope) => void mockSent.push(envelope),
    flush: async () => true,
  });
  return { ...actual, init: (options) => actual.init({ ...options, transport, enableNativeNagger: false }) };
});

it('sends crashes to Sentry, and no coordinate with them', async () => {
  // In development the SDK would ask Metro to read each stack.
  jest.replaceProperty(global, '__DEV__', false);
  jest.spyOn(console, 'log').mockImplementation(() => {});
  const reportError = startCrashReports('https://key@sentry.test/1');

  console.log('centre', position);
  Sentry.addBreadcrumb({ category: 'xhr', data: { url: 'https://api.test/feed?lat=51.5&lon=-0.5' } });
  Sentry.addBreadcrumb({
    category: 'map',
    message: `Moved to ${position.lat}, ${position.lon}`,
    data: { position },
  });
  // As the native layer does: straight onto the scope, past `beforeBreadcrumb`.
  Sentry.getCurrentScope().addBreadcrumb({
    category: 'http',
    data: { url: 'https://api.test/radar', 'http.query': 'lat=51.5&lon=-0.5' },
  });
  reportError(new Error(`Radar failed for ${JSON.stringify(position)}`));
  reportError({ coords: { latitude: position.lat, longitude: position.lon } });
  await Sentry.flush();

  const sent = JSON.stringify(mockSent);
  expect(mockSent).toHaveLength(2);
  expect(sent).toContain('Radar failed for');
  expect(sent).toContain('https://api.test/radar');
  expect(sent).not.toMatch(/51\.47712|-0\.46139|=51\.5|=-0\.5/);
  expect(Sentry.getClient().getOptions()).not.toHaveProperty('tracesSampleRate');
});
