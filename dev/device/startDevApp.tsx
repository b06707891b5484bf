import { App } from '@oddtrack/app/App';
import type { DeviceServices } from '@oddtrack/app/src/services/types';
import { registerRootComponent } from 'expo';
import { StyleSheet, View } from 'react-native';
import { DataLabel } from './DataLabel';
import { followDevServer } from './devServerInfo';

type PlatformServices = Pick<DeviceServices, 'MapView' | 'DatePicker' | 'share' | 'vault'>;

/** Runs the app against the dev server, with the fakes that browser and phone have in common. */
export function startDevApp(devServerUrl: string, platform: PlatformServices): void {
  const info = followDevServer(devServerUrl);
  const device = {
    ...platform,
    apiUrl: `${devServerUrl}/api`,
    nowS: info.nowS,
    storePort: { available: false },
    reportError: console.error,
  } as DeviceServices;

  registerRootComponent(() => (
    <View style={styles.root}>
      <App device={device} />
      <DataLabel info={info} />
    </View>
  ));
}

const styles = StyleSheet.create({ root: { flex: 1 } });
