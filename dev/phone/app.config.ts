import release from '@oddtrack/app/app.json';
import type { ExpoConfig } from 'expo/config';

const BUNDLE_ID = 'app.oddtrack.dev';

const app = JSON.parse(
  JSON.stringify(release.expo).replaceAll('./assets/', '../../projects/app/assets/'),
) as ExpoConfig;

/** The app's own look and permissions, under an id that lets it sit beside the release. */
export default {
  ...app,
  name: 'Oddtrack Dev',
  slug: 'oddtrack-dev',
  ios: { ...app.ios, bundleIdentifier: BUNDLE_ID },
  android: { ...app.android, package: BUNDLE_ID },
  plugins: [
    ...(app.plugins ?? []),
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
  ],
  extra: { devServerUrl: process.env.ODDTRACK_DEV_SERVER_URL },
} satisfies ExpoConfig;
