import { defineConfig } from 'vitest/config';

const ROOTS = '{projects/shared,projects/server,dev,scripts}';
const NEVER = ['**/node_modules/**', '**/dist/**'];

export default defineConfig({
  test: {
    // Many tests wait for the emulator, and by default two cores would get one worker.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    env: { METADATA_SERVER_DETECTION: 'none' },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: [`${ROOTS}/**/*.test.ts`],
          exclude: [...NEVER, '**/*.emulator.test.ts'],
        },
      },
      {
        extends: true,
        test: { name: 'emulator', include: [`${ROOTS}/**/*.emulator.test.ts`], exclude: NEVER },
      },
    ],
  },
});
