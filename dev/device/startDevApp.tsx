import { App } from '@oddtrack/app/App';
import type { DeviceServices } from '@oddtrack/app/src/services/types';
import { registerRootComponent } from 'expo';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { DataLabel } from './DataLabel';
import { followDevServer } from './devServerInfo';
import { createFakePush } from './fakePush';
import { fakeStorePort } from './fakeStorePort';
import { NotificationTray } from './NotificationTray';

interface DevPlatform extends Pick<DeviceServices, 'MapView' | 'DatePicker' | 'share' | 'vault'> {
  /** Holds the data label and the notifications. */
  SystemLayer?: ComponentType<PropsWithChildren>;
}

/** Runs the app against the dev server, with the fakes that browser and phone have in common. */
export function startDevApp(
  devServerUrl: string,
  { SystemLayer = Fragment, ...platform }: DevPlatform,
): void {
  const info = followDevServer(devServerUrl);
  const push = createFakePush(devServerUrl);
  const device: DeviceServices = {
    ...platform,
    apiUrl: `${devServerUrl}/api`,
    nowS: info.nowS,
    push: push.service,
    storePort: fakeStorePort(devServerUrl),
    reportError: console.error,
  };

  registerRootComponent(() => (
    <View style={styles.root}>
      <App device={device} />
      <SystemLayer>
        <DataLabel info={info} />
        <NotificationTray push={push} />
      </SystemLayer>
    </View>
  ));
}

const styles = StyleSheet.create({ root: { flex: 1 } });
