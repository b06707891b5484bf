import { test as base, expect } from '@playwright/test';
import { controlsAt, type Controls } from '../../dev/controls/client';
import { apiThrough, type Api } from './api';

interface Fixtures {
  api: Api;
  controls: Controls;
  /** Any other console error, or an uncaught exception, fails the test. */
  allowConsoleError: (pattern: RegExp) => void;
}

export const test = base.extend<Fixtures>({
  api: ({ request }, use) => use(apiThrough(request)),
  controls: ({ baseURL }, use) => use(controlsAt(baseURL!)),

  context: async ({ context }, use) => {
    // Against `npm run dev`, an edit would otherwise reload the page in the middle of a test.
    await context.routeWebSocket(/\/(hot|message)$/, () => {});
    await use(context);
  },

  allowConsoleError: [
    async ({ context }, use) => {
      const allowed: RegExp[] = [];
      const errors: string[] = [];
      context.on('weberror', (webError) => errors.push(webError.error().stack ?? webError.error().message));
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(`${message.text()} (${message.location().url})`);
      });
      await use((pattern) => allowed.push(pattern));
      const unexpected = errors.filter((error) => !allowed.some((pattern) => pattern.test(error)));
      expect(unexpected, 'console errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
