import { expect, test, vi } from 'vitest';
import { messagingSender } from './messagingSender';

vi.mock('firebase-functions/logger');

const MESSAGE = { token: 'token', eventId: 'event', title: 'Squawked 7700', body: 'BAW123' };
const SENT = { success: true };
const failed = (code) => ({ success: false, error: { code } });

test('sends a visible notification that names its event, and that a repeat replaces', async () => {
  const sendEach = vi.fn().mockResolvedValue({ responses: [SENT] });
  expect(await messagingSender({ sendEach }).send([MESSAGE])).toEqual(['sent']);
  expect(sendEach.mock.calls[0][0]).toMatchObject([
    {
      token: 'token',
      notification: { title: 'Squawked 7700', body: 'BAW123' },
      data: { eventId: 'event' },
      android: { priority: 'high', ttl: 900_000, notification: { channelId: 'alerts', tag: 'event' } },
      apns: {
        headers: {
          'apns-push-type': 'alert',
          'apns-collapse-id': 'event',
          'apns-expiration': expect.stringMatching(/^\d{10}$/),
        },
      },
    },
  ]);
});

test.each([
  ['messaging/registration-token-not-registered', 'dead_token'],
  ['messaging/invalid-registration-token', 'dead_token'],
  ['messaging/invalid-argument', 'refused'],
  ['messaging/mismatched-credential', 'refused'],
  ['messaging/third-party-auth-error', 'refused'],
  ['messaging/server-unavailable', 'try_later'],
  ['messaging/message-rate-exceeded', 'try_later'],
  ['app/network-error', 'try_later'],
])('%s is %s, for that message alone', async (code, outcome) => {
  const sendEach = async () => ({ responses: [SENT, failed(code)] });
  expect(await messagingSender({ sendEach }).send([MESSAGE, MESSAGE])).toEqual(['sent', outcome]);
});

test.each([
  ['midway', Promise.resolve({ responses: [SENT, failed('app/network-error')] }), ['sent', 'try_later']],
  ['at the start', undefined, ['try_later', 'try_later']],
])(
  'a connection that breaks %s leaves only the unsent for later',
  async (_when, pendingBatchResponse, outcomes) => {
    const sendEach = vi
      .fn()
      .mockRejectedValue(Object.assign(new Error('Session error'), { pendingBatchResponse }));
    expect(await messagingSender({ sendEach }).send([MESSAGE, MESSAGE])).toEqual(outcomes);
  },
);
