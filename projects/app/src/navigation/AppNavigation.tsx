import {
  createNavigationContainerRef,
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ProUpkeep } from '../components/pro/ProUpkeep';
import { AirportActivityScreen } from '../screens/AirportActivityScreen';
import { CreditsScreen } from '../screens/CreditsScreen';
import { EventScreen } from '../screens/EventScreen';
import { FiltersScreen } from '../screens/FiltersScreen';
import { FlightScreen } from '../screens/FlightScreen';
import { ProOfferScreen } from '../screens/ProOfferScreen';
import { PALETTES, type Palette } from '../theme/colors';
import { useScheme } from '../theme/useTheme';
import { LINKING } from './links';
import { Tabs } from './Tabs';
import type { StackRoutes } from './types';

const Stack = createNativeStackNavigator<StackRoutes>();

function recolour(base: Theme, { ground, card, border, text, accent }: Palette): Theme {
  return { ...base, colors: { ...base.colors, background: ground, card, border, text, primary: accent } };
}

const THEMES = { light: recolour(DefaultTheme, PALETTES.light), dark: recolour(DarkTheme, PALETTES.dark) };

const navigation = createNavigationContainerRef<StackRoutes>();

const linking: LinkingOptions<StackRoutes> = {
  ...LINKING,
  // The default drops the link that launched the app when the system takes over 150 ms to name it.
  getInitialURL: () => Linking.getInitialURL(),
  subscribe(open) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      // Otherwise iOS would open the link inside whatever sheet was left up.
      if (navigation.isReady()) navigation.navigate('Tabs', undefined, { pop: true });
      open(url);
    });
    return () => subscription.remove();
  },
};

export function AppNavigation({ onReady }: { onReady: () => void }) {
  const { t } = useTranslation();
  const [ready, setReady] = useState(false);
  return (
    <NavigationContainer
      theme={THEMES[useScheme()]}
      ref={navigation}
      linking={linking}
      documentTitle={{ formatter: () => t('appName') }}
      onReady={() => {
        setReady(true);
        onReady();
      }}
    >
      {/* A swipe back from anywhere on the screen would fight the map and the scrubber. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Event" component={EventScreen} getId={({ params }) => params.eventId} />
        <Stack.Screen name="Flight" component={FlightScreen} getId={({ params }) => params.flightId} />
        <Stack.Screen name="AirportActivity" component={AirportActivityScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
        <Stack.Screen name="Filters" component={FiltersScreen} options={{ presentation: 'modal' }} />
        <Stack.Screen
          name="Paywall"
          component={ProOfferScreen}
          options={{ presentation: 'fullScreenModal' }}
        />
      </Stack.Navigator>
      {ready && <ProUpkeep />}
    </NavigationContainer>
  );
}
