import { execa } from 'execa';
import which from 'which';

const CHROMIUM_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export async function requireEmulatorTools(): Promise<void> {
  if (!(await which('firebase', { nothrow: true }))) {
    throw new Error('The Firebase CLI is missing: install firebase-tools 14, so that `firebase` is on PATH.');
  }
  // macOS has a `java` on PATH even when no Java is installed, so it has to be run.
  if ((await execa('java', ['-version'], { reject: false })).failed) {
    throw new Error('Java is missing: the Firestore emulator needs Java 17 or later on PATH.');
  }
}

export function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  for (const name of CHROMIUM_PATH ? [CHROMIUM_PATH] : CHROMIUM_NAMES) {
    const path = which.sync(name, { nothrow: true });
    if (path) return path;
  }
  throw new Error('Chromium is missing: put it on PATH, or set CHROMIUM_PATH to its executable.');
}
