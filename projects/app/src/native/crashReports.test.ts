import { NativeModules } from 'react-native';

const position = { lat: 51.47712, lon: -0.46139 };

// Only the native half is replaced, so the test sees the very bytes that would leave the phone.
const envelopes = [];
const nativeBreadcrumbs = [
  {
    category: 'http',
    timestamp: 1,
    data: { url: 'https://api.test/radar', 'http.query': 'lat=51.5&lon=-0.5' },
  },
];
const nativeSentry = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: async (base64) => envelopes.push(atob(base64)),
  addBreadcrumb: (breadcrumb) => nativeBreadcrumbs.push(breadcrumb),
  fetchNativeDeviceContexts: async () => ({ breadcrumbs: nativeBreadcrumbs }),
};
NativeModules.RNSentry = new Proxy(nativeSentry, { get: (known, name) => known[name] ?? (async () => null) });

it('sends crashes to Sentry, and no coordinate with them', async () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'log').mockImplementation(() => {});
  const Sentry = require('@sentry/react-native');
  const reportError = require('./crashReports').startCrashReports('https://key@sentry.test/1');

  console.log('centre', position);
  Sentry.addBreadcrumb({ category: 'xhr', data: { url: 'https://api.test/feed?lat=51.5&lon=-0.5' } });
  Sentry.addBreadcrumb({
    category: 'map',
    message: `Moved to ${position.lat}, ${position.lon}`,
    data: { position },
  });
  reportError(new Error(`Radar failed for ${JSON.stringify(position)}`));
  reportError({ coords: { latitude: position.lat, longitude: position.lon } });
  await jest.advanceTimersByTimeAsync(5_000);

  expect(envelopes).toHaveLength(2);
  expect(envelopes.join()).toContain('Radar failed for');
  expect(envelopes.join()).toContain('https://api.test/radar');
  expect(JSON.stringify([envelopes, nativeBreadcrumbs.slice(1)])).not.toMatch(
    /51\.47712|0\.46139|=51\.5|=-0\.5/,
  );
  expect(nativeSentry.initNativeSdk.mock.lastCall[0]).not.toHaveProperty('tracesSampleRate');
});
