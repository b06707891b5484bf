import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import * as messaging from '@react-native-firebase/messaging';
import { createNativePush } from './nativePush';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-firebase/messaging', () => ({
  getMessaging: () => 'messaging',
  getToken: async () => 'fcm-token',
  getInitialNotification: jest.fn(),
  onMessage: jest.fn(),
  onNotificationOpenedApp: jest.fn(),
  onTokenRefresh: jest.fn(),
  setBackgroundMessageHandler: jest.fn(),
}));

const eventId = '406f78-1800000000-squawk-7700';
const message = {
  notification: { title: 'Squawked 7700 near Madison', body: 'United States' },
  data: { eventId },
};
const press = { type: EventType.PRESS, detail: { notification: { data: { eventId } } } };

const handlerOf = (register) => register.mock.lastCall.at(-1);
const settle = () => new Promise((resolve) => setTimeout(resolve));

async function launch() {
  const push = createNativePush();
  await settle();
  const opened = [];
  push.onOpen((id) => opened.push(id));
  return { push, opened };
}

beforeEach(() => {
  jest.clearAllMocks();
  messaging.getInitialNotification.mockResolvedValue(null);
  notifee.getInitialNotification.mockResolvedValue(null);
});

it('in the foreground, shows the alert and opens it on a tap but not on a swipe', async () => {
  const { opened } = await launch();
  await handlerOf(messaging.onMessage)(message);
  expect(notifee.displayNotification.mock.calls).toMatchObject([
    [
      {
        id: eventId,
        ...message.notification,
        data: { eventId },
        android: { channelId: 'alerts', pressAction: { id: 'default' } },
      },
    ],
  ]);

  handlerOf(notifee.onForegroundEvent)({ ...press, type: EventType.DISMISSED });
  expect(opened).toEqual([]);
  handlerOf(notifee.onForegroundEvent)(press);
  expect(opened).toEqual([eventId]);
});

it.each([
  ['Firebase', () => handlerOf(messaging.onNotificationOpenedApp)(message)],
  ['Notifee', () => handlerOf(notifee.onBackgroundEvent)(press)],
])(
  'in the background, leaves showing to the system and opens a tap that %s reports',
  async (_library, tap) => {
    const { opened } = await launch();
    await handlerOf(messaging.setBackgroundMessageHandler)(message);
    await tap();

    expect(notifee.displayNotification).not.toHaveBeenCalled();
    expect(opened).toEqual([eventId]);
  },
);

it.each([
  ['Firebase', () => messaging.getInitialNotification.mockResolvedValue(message)],
  ['Notifee', () => notifee.getInitialNotification.mockResolvedValue(press.detail)],
])(
  'from a cold start, holds the tap that %s reports until the app listens, and opens it once',
  async (_library, tap) => {
    tap();
    const { opened } = await launch();
    expect(opened).toEqual([eventId]);

    handlerOf(notifee.onForegroundEvent)(press);
    expect(opened).toEqual([eventId]);
  },
);

it('ignores a message that names no event', async () => {
  const { opened } = await launch();
  await handlerOf(messaging.onMessage)({ notification: message.notification });
  handlerOf(messaging.onNotificationOpenedApp)({ data: { eventId: '../settings' } });

  expect(notifee.displayNotification).not.toHaveBeenCalled();
  expect(opened).toEqual([]);
});

it.each([
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.PROVISIONAL, true],
  [AuthorizationStatus.DENIED, false],
])('reads permission status %i as %s', async (authorizationStatus, allowed) => {
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });
  expect(await (await launch()).push.requestPermission()).toBe(allowed);
});

it('gives the token, and tells when it changes', async () => {
  const { push } = await launch();
  const onChange = jest.fn();
  push.onTokenChange(onChange);
  handlerOf(messaging.onTokenRefresh)('newer-token');

  expect(await push.getToken()).toBe('fcm-token');
  expect(onChange).toHaveBeenCalledTimes(1);
});
