import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { z } from 'zod';
import { App } from './App';
import { startCrashReports } from './src/native/crashReports';
import { createNativePush } from './src/native/nativePush';
import { PHONE_SERVICES } from './src/native/phoneServices';
import type { DeviceServices } from './src/services/types';

const { apiUrl, sentryDsn } = z
  .object({ apiUrl: z.string(), sentryDsn: z.string() })
  .parse(Constants.expoConfig?.extra);

const device: DeviceServices = {
  reportError: startCrashReports(sentryDsn),
  ...PHONE_SERVICES,
  apiUrl,
  nowS: () => Math.floor(Date.now() / 1000),
  push: createNativePush(),
  storePort: { available: false },
};

registerRootComponent(() => createElement(App, { device }));
