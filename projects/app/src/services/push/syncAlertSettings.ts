import { settingsChanged } from '../../store/settings';
import type { Services } from '../assemble';

/** Sends the alert settings as they stand now. An install that has never wanted alerts sends nothing. */
export async function syncAlertSettings({ store, api, push, getInstall }: Services): Promise<void> {
  const { homeAirport, units, alertEmergency, alertMilitary, alertHome, alertsRegistered } =
    store.getState().settings;
  const wantsAlerts = alertEmergency || alertMilitary || alertHome;
  if (!wantsAlerts && !alertsRegistered) return;

  // Noted first, because a request can arrive even though its answer is lost.
  store.dispatch(settingsChanged({ alertsRegistered: true }));
  await api('saveSettings', {
    installId: (await getInstall()).id,
    homeAirportIcao: homeAirport?.icao ?? null,
    units,
    alertEmergency,
    alertMilitary,
    alertHome,
    pushToken: wantsAlerts ? await push.getToken() : null,
  });
  store.dispatch(settingsChanged({ alertsRegistered: wantsAlerts }));
}
