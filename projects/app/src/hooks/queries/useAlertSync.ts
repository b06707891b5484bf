import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { syncAlertSettings } from '../../services/push/syncAlertSettings';
import { useStored } from '../../store';

const SYNC = 'alertSync';

/** Keeps the server's copy of the alert settings and push token current. Saves run in turn, and each is tried until it works. */
export function useAlertSync(): void {
  const services = useServices();
  const { homeAirport, units, alertEmergency, alertMilitary, alertHome } = useStored(
    (state) => state.settings,
  );
  const { mutate: sync } = useMutation({
    mutationKey: [SYNC],
    scope: { id: SYNC },
    retry: true,
    networkMode: 'offlineFirst',
    mutationFn: () => syncAlertSettings(services),
  });

  useEffect(() => sync(), [sync, homeAirport, units, alertEmergency, alertMilitary, alertHome]);
  useEffect(() => services.push.onTokenChange(() => sync()), [sync, services.push]);
}

export function useIsAlertSyncStuck(): boolean {
  return useIsMutating({ mutationKey: [SYNC], predicate: ({ state }) => state.failureCount > 0 }) > 0;
}
