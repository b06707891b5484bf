import assert from 'node:assert/strict';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { execa } from 'execa';
import { TEST_RELEASE_SETTINGS } from '../../dev/release/testSettings';
import { projectPath } from '../../dev/stack/paths';
import { assertReleaseSourcesOnly } from './bundleSources';

const APP = projectPath('projects/app');

const expoIn = (cwd: string, settings?: Record<string, string>) =>
  execa({
    cwd,
    preferLocal: true,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...TEST_RELEASE_SETTINGS,
      ...settings,
    },
  });

export async function checkMissingSetting(): Promise<void> {
  await assert.rejects(expoIn(APP, { SENTRY_DSN: '' })`expo config`, /SENTRY_DSN is not set/);
}

export async function checkPhoneBundles(scratch: string): Promise<void> {
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await expoIn(
    APP,
  )`expo export --platform ios --platform android --source-maps ${bytecode} --output-dir ${scratch}`;
  for (const platform of ['ios', 'android']) {
    const folder = join(scratch, '_expo/static/js', platform);
    const sourceMap = readdirSync(folder).find((file) => file.endsWith('.map'));
    assert(sourceMap, `The ${platform} bundle has no source map.`);
    assertReleaseSourcesOnly(join(folder, sourceMap), 'native/nativePush.ts');
  }
}

/** Works on a copy, which leaves a developer's own native folders alone. */
export async function checkNativeProjects(scratch: string): Promise<void> {
  const copy = join(scratch, 'app');
  for (const part of ['app.json', 'app.config.ts', 'package.json', 'assets', 'plugins'])
    cpSync(join(APP, part), join(copy, part), { recursive: true });
  symlinkSync(projectPath('node_modules'), join(scratch, 'node_modules'));
  await expoIn(copy)`expo prebuild --no-install`;
  const read = (path: string) => readFileSync(join(copy, path), 'utf8');

  assert.deepEqual(read('ios/Oddtrack/Info.plist').match(/NS\w+UsageDescription/g), [
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
  // The first is for debug builds, which look for Metro.
  assert.match(read('ios/Oddtrack.xcodeproj/project.pbxproj'), /Strip Local Network Keys for Release/);
  assert.match(read('ios/Oddtrack/Oddtrack.entitlements'), /aps-environment/);
  assert.match(read('ios/Podfile'), /RNFirebaseDisableSPM/);

  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const granted = [...manifest.matchAll(/android\.permission\.(\w+)"\/>/g)].map(([, name]) => name);
  assert.deepEqual(granted, [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
  ]);
  for (const entry of [
    TEST_RELEASE_SETTINGS.ANDROID_MAPS_API_KEY,
    'android:scheme="oddtrack"',
    '@drawable/notification_icon',
  ]) {
    assert(manifest.includes(entry), `The Android manifest lacks ${entry}.`);
  }
}
