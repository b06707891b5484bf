import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAlertSync } from '../../hooks/queries/useAlertSync';
import { useCheckOnStoreChange, useEntitlementCheck } from '../../hooks/queries/useEntitlementCheck';

/** The paid tier's background work. It is mounted once navigation is ready, so that a tap that launched the app has somewhere to go. */
export function ProUpkeep() {
  const { push } = useServices();
  const navigation = useNavigation();
  useEntitlementCheck();
  useCheckOnStoreChange();
  useAlertSync();
  useEffect(
    () =>
      push.onOpen((eventId) => {
        // Otherwise the event would open inside whatever sheet was left up.
        navigation.navigate('Tabs', undefined, { pop: true });
        navigation.navigate('Event', { eventId });
      }),
    [push, navigation],
  );
  return null;
}
