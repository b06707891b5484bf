import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = { Feed: undefined; Find: undefined; Radar: undefined; Settings: undefined };

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Flight detail, framed on one event. Cards, alerts and links lead here. */
  Event: { eventId: string };
  /** Flight detail for a whole flight. */
  Flight: { flightId: string };
  /** `eventId` is the cluster that led here. */
  AirportActivity: { icao: string; eventId?: string };
  Filters: undefined;
  Paywall: undefined;
  Credits: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type `useNavigation`
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged into the library's own interface
    interface RootParamList extends StackRoutes {}
  }
}
