import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { selectionAsync } from 'expo-haptics';
import Radar from 'lucide-react-native/icons/radar';
import Route from 'lucide-react-native/icons/route';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../components/ui/Text';
import { FeedScreen } from '../screens/FeedScreen';
import { FindScreen } from '../screens/FindScreen';
import { RadarScreen } from '../screens/RadarScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TAB_BAR_HEIGHT } from '../theme/metrics';
import { useColors } from '../theme/useTheme';
import type { TabRoutes } from './types';

const Tab = createBottomTabNavigator<TabRoutes>();
const ICONS = { Feed: Route, Find: Search, Radar, Settings };

export function Tabs() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenListeners={{ tabPress: () => void selectionAsync() }}
      screenOptions={({ route }) => {
        const Icon = ICONS[route.name];
        return {
          headerShown: false,
          title: t(`tabs.${route.name}`),
          tabBarIcon: ({ color }) => <Icon size={23} color={color} />,
          tabBarInactiveTintColor: colors.muted,
          tabBarLabelPosition: 'below-icon',
          tabBarLabel: ({ color, children }) => (
            <Text variant="badge" color={color} maxFontSizeMultiplier={1.3}>
              {children}
            </Text>
          ),
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 4 },
        };
      }}
    >
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Find" component={FindScreen} />
      <Tab.Screen name="Radar" component={RadarScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
