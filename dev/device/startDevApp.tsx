import { App } from '@oddtrack/app/App';
import type { DeviceServices } from '@oddtrack/app/src/services/types';
import { registerRootComponent } from 'expo';
import { StyleSheet, View } from 'react-native';
import { DataLabel } from './DataLabel';
import { followDevServer } from './devServerInfo';
import { createFakePush } from './fakePush';
import { fakeStorePort } from './fakeStorePort';
import { NotificationTray } from './NotificationTray';

type PlatformServices = Pick<DeviceServices, 'MapView' | 'DatePicker' | 'share' | 'vault'>;

/** Runs the app against the dev server, with the fakes that browser and phone have in common. */
export function startDevApp(devServerUrl: string, platform: PlatformServices): void {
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
      <DataLabel info={info} />
      <NotificationTray push={push} />
    </View>
  ));
}

const styles = StyleSheet.create({ root: { flex: 1 } });
