import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/CrashBoundary';
import { ServicesProvider } from './src/context/ServicesContext';
import { AppNavigation } from './src/navigation/AppNavigation';
import { assembleServices } from './src/services/assemble';
import type { DeviceServices } from './src/services/types';
import { FONT_ASSETS } from './src/theme/typography';
import { themedStyles } from './src/theme/useTheme';

void preventAutoHideAsync();

export function App({ device }: { device: DeviceServices }) {
  const styles = useStyles();
  const [services] = useState(() => assembleServices(device));
  const [fontsLoaded, fontError] = useFonts(FONT_ASSETS);

  function handleCrash(error: unknown) {
    hideSplash();
    device.reportError(error);
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <CrashBoundary onError={handleCrash}>
          <ServicesProvider services={services}>
            {(fontsLoaded || fontError) && <AppNavigation onReady={hideSplash} />}
          </ServicesProvider>
        </CrashBoundary>
      </SafeAreaProvider>
      <StatusBar style="auto" />
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((colors) => ({ root: { flex: 1, backgroundColor: colors.ground } }));
