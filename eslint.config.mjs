import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test-utils/**', 'e2e/**', '**/jest.*.js'];

const noDev = { regex: '^@oddtrack/dev|(^|/)dev(/|$)', message: 'Release code takes nothing from dev/.' };
const noApp = { regex: '^@oddtrack/app', message: 'Only dev/ may import the app.' };
const noServer = { regex: '^@oddtrack/server', message: 'Only dev/ may import the server.' };
const noFirestore = {
  regex: 'firebase-admin/firestore|@google-cloud/firestore',
  message: 'Firestore is reached from store/ alone.',
};
const noSideEffects = {
  regex: '^(node:|firebase|express|ky$)|/(store|services|routes|triggers|ingest)/',
  message: 'The detector is pure: no Firestore, network or wall clock.',
};

const restrictImports = (files, patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.cache/',
    '**/ios/',
    '**/android/',
    'test-results/',
    'playwright-report/',
  ]),
  { files: ['projects/app/**', 'dev/**/*.tsx'], extends: [expo] },
  {
    files: ['**/*.{ts,tsx,js,mjs}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['projects/*/tsconfig.json', 'dev/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // The compiler already resolves every import, and far faster.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: [...TESTS, '**/*.{js,mjs}'], extends: [typescript.configs.disableTypeChecked] },
  {
    files: [...TESTS, '**/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off', 'no-undef': 'off' },
  },
  restrictImports(['projects/shared/**'], [noDev, noApp, noServer]),
  restrictImports(['projects/app/**'], [noDev, noServer]),
  restrictImports(['projects/server/**'], [noDev, noApp, noFirestore]),
  restrictImports(['projects/server/src/store/**'], [noDev, noApp]),
  restrictImports(['projects/server/src/detector/**'], [noDev, noApp, noSideEffects]),
  {
    files: ['projects/server/src/detector/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', 'Date', 'fetch', 'performance', 'process', 'setTimeout'],
      'no-restricted-properties': ['error', { object: 'Math', property: 'random' }],
    },
  },
);
