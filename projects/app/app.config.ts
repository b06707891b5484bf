import { dirname, join } from 'node:path';
import type { ConfigContext } from 'expo/config';
import { z } from 'zod';

const required = z.string('is not set').min(1, { error: 'is not set', abort: true });
const httpsUrl = required.pipe(z.url({ protocol: /^https$/, error: 'must be an https address' }));

const settingsSchema = z.object({
  API_URL: httpsUrl.transform((url) => url.replace(/\/$/, '')),
  SENTRY_DSN: httpsUrl,
  ANDROID_MAPS_API_KEY: required,
  GOOGLE_SERVICES_JSON: required,
  GOOGLE_SERVICES_PLIST: required,
});

function readSettings() {
  const { data, error } = settingsSchema.safeParse(process.env);
  if (data) return data;
  const faults = error.issues.map(({ path, message }) => `${path.join()} ${message}`);
  throw new Error(`${faults.join('; ')}. See .env.example.`);
}

/** Adds the outside services of a release to app.json. */
export default function releaseConfig({ config }: ConfigContext): ConfigContext['config'] {
  const settings = readSettings();
  // Notifee's Android core is not on Maven, and hoisting moves the folder that holds it.
  const notifeeLibraries = join(
    dirname(require.resolve('@notifee/react-native/package.json')),
    'android/libs',
  );
  return {
    ...config,
    ios: {
      ...config.ios,
      googleServicesFile: settings.GOOGLE_SERVICES_PLIST,
      entitlements: { 'aps-environment': 'production' },
    },
    android: { ...config.android, googleServicesFile: settings.GOOGLE_SERVICES_JSON },
    extra: { apiUrl: settings.API_URL, sentryDsn: settings.SENTRY_DSN },
    plugins: [
      ...(config.plugins ?? []),
      ['react-native-maps', { androidGoogleMapsApiKey: settings.ANDROID_MAPS_API_KEY }],
      // Firebase's Swift packages need dynamic frameworks, with which the map does not build.
      ['@react-native-firebase/app', { ios: { disableSPM: true } }],
      [
        'expo-build-properties',
        {
          ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBMessaging'] },
          android: { extraMavenRepos: [notifeeLibraries] },
        },
      ],
      './plugins/withNotificationIcon',
      '@sentry/react-native/expo',
    ],
  };
}
