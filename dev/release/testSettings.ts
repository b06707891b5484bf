import { projectPath } from '../stack/paths';

/** Enough to build a release for checking. None of it reaches a real service. */
export const TEST_RELEASE_SETTINGS = {
  API_URL: 'https://api.oddtrack.test',
  SENTRY_DSN: 'https://key@sentry.test/1',
  SENTRY_ORG: 'test',
  SENTRY_PROJECT: 'test',
  ANDROID_MAPS_API_KEY: 'test-map-key',
  GOOGLE_SERVICES_JSON: projectPath('dev/release/google-services.json'),
  GOOGLE_SERVICES_PLIST: projectPath('dev/release/GoogleService-Info.plist'),
};
