const preset = require('jest-expo/jest-preset');

const ES_MODULES =
  'lucide-react-native|@reduxjs|immer|react-redux|d3-|internmap|kdbush|geokdbush|tinyqueue|@notifee|@gorhom';

const common = {
  setupFiles: ['react-native-gesture-handler/jestSetup', './jest.setup.js'],
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULES}|`),
  ),
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...common, displayName: 'iOS', preset: 'jest-expo' },
    {
      ...common,
      displayName: 'Android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/index.test.tsx'],
    },
  ],
};
