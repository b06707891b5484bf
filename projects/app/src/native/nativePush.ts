import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
} from '@notifee/react-native';
import { ALERT_CHANNEL_ID } from '@oddtrack/shared';
import {
  getInitialNotification,
  getMessaging,
  getToken,
  onMessage,
  onNotificationOpenedApp,
  onTokenRefresh,
  setBackgroundMessageHandler,
  type RemoteMessage,
} from '@react-native-firebase/messaging';
import { i18n } from '../i18n';
import { createTapRelay } from '../services/push/tapRelay';
import type { PushService } from '../services/push/types';

/** Call it from the entry file: the background handlers must exist before the app renders, or when it never does. */
export function createNativePush(): PushService {
  const messaging = getMessaging();
  const taps = createTapRelay();
  const channelReady = notifee.createChannel({
    id: ALERT_CHANNEL_ID,
    name: i18n.t('settings:alerts.channel'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });

  /** The system shows an alert by itself, except while the app is in front. */
  async function showInForeground({ notification, data }: RemoteMessage): Promise<void> {
    const eventId = data?.eventId;
    if (typeof eventId !== 'string') return;
    await channelReady;
    await notifee.displayNotification({
      id: eventId,
      title: notification?.title,
      body: notification?.body,
      data: { eventId },
      android: {
        channelId: ALERT_CHANNEL_ID,
        smallIcon: 'notification_icon',
        pressAction: { id: 'default' },
      },
    });
  }

  function reportPress({ type, detail }: Event): void {
    if (type === EventType.PRESS) taps.report(detail.notification?.data?.eventId);
  }

  onMessage(messaging, showInForeground);
  setBackgroundMessageHandler(messaging, () => Promise.resolve());

  // Which library reports a tap depends on the platform, the app's state and who drew the notification.
  notifee.onForegroundEvent(reportPress);
  notifee.onBackgroundEvent((event) => Promise.resolve(reportPress(event)));
  onNotificationOpenedApp(messaging, ({ data }) => taps.report(data?.eventId));
  void getInitialNotification(messaging).then((message) => taps.report(message?.data?.eventId));
  void notifee.getInitialNotification().then((initial) => taps.report(initial?.notification.data?.eventId));

  return {
    requestPermission: async () =>
      (await notifee.requestPermission()).authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    getToken: () => getToken(messaging),
    onTokenChange: (handler) => onTokenRefresh(messaging, handler),
    onOpen: taps.onOpen,
  };
}
