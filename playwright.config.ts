import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/stack/prerequisites';

const MOVES_THE_CLOCK = /@clock/;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // Tests mostly wait for the next tick, so more of them than there are cores can run at once.
  workers: 3,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.ODDTRACK_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'app', grepInvert: MOVES_THE_CLOCK },
    // A project with a dependency starts when all those without one have ended. Depending on `app` itself
    // would run the whole of it even when one test is asked for.
    { name: 'first-phase', testMatch: [] },
    { name: 'clock', grep: MOVES_THE_CLOCK, dependencies: ['first-phase'], workers: 1, timeout: 240_000 },
  ],
  webServer: process.env.ODDTRACK_URL
    ? undefined
    : {
        command: 'node --import tsx dev/stack/main.ts --exported --port 0',
        env: { FEED_URL: '', FEEDS: '' },
        // Playwright hands the named group to its workers as ODDTRACK_URL.
        wait: { stdout: /App +(?<oddtrack_url>http\S+)/ },
        timeout: 400_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
      },
});
