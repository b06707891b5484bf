const NATIVE_MODULE_MOCKS = {
  'react-native-maps/src/specs/NativeAirMapsModule': () => ({ __esModule: true, default: {} }),
  'react-native-worklets': () => require('react-native-worklets/src/mock'),
  'react-native-safe-area-context': () => require('react-native-safe-area-context/jest/mock').default,
  '@react-native-async-storage/async-storage': () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
  '@react-native-community/netinfo': () => require('@react-native-community/netinfo/jest/netinfo-mock'),
};

for (const [name, createMock] of Object.entries(NATIVE_MODULE_MOCKS)) jest.doMock(name, createMock);
