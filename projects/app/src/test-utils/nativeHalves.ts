import { NativeModules } from 'react-native';

const answeringNull = (...methods) => Object.fromEntries(methods.map((name) => [name, async () => null]));
const EMITTER = answeringNull('addListener', 'removeListeners');

/** Stands in for the native code that the release entry reaches. Each library's JavaScript runs as it is. */
export function installNativeHalves({ position }) {
  jest.doMock('expo-location/build/ExpoLocation', () => ({
    getForegroundPermissionsAsync: async () => ({ granted: true }),
    getCurrentPositionAsync: async () => ({ coords: { latitude: position.lat, longitude: position.lon } }),
  }));
  return Object.assign(NativeModules, {
    NotifeeApiModule: { ...EMITTER, ...answeringNull('createChannel', 'getInitialNotification') },
    NativeRNFBTurboApp: {
      ...EMITTER,
      ...answeringNull('eventsNotifyReady', 'eventsAddListener', 'eventsRemoveListener'),
      NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
    },
    NativeRNFBTurboUtils: {},
    NativeRNFBTurboMessaging: answeringNull('getInitialNotification', 'signalBackgroundMessageHandlerSet'),
    RNCDatePicker: {},
    RNCTimePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNSentry: {
      ...EMITTER,
      ...answeringNull('addBreadcrumb', 'disableNativeFramesTracking', 'setContext', 'setTag'),
      initNativeSdk: jest.fn(async () => true),
    },
  });
}
