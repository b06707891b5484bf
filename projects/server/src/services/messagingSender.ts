import { ALERT_CHANNEL_ID, MINUTE_S } from '@oddtrack/shared';
import type { BatchResponse, Message, Messaging, SendResponse } from 'firebase-admin/messaging';
import * as logger from 'firebase-functions/logger';
import type { PushMessage, PushOutcome, PushSender } from './pushSender';

/** How long a notification waits for a phone that is offline. */
const TIME_TO_LIVE_S = 15 * MINUTE_S;

/** Any other code is `refused`. That includes `invalid-argument`, which may mean a bad payload and a good token. */
const OUTCOME_OF_ERROR: Record<string, PushOutcome> = {
  'messaging/registration-token-not-registered': 'dead_token',
  'messaging/invalid-registration-token': 'dead_token',
  'messaging/installation-id-not-registered': 'dead_token',
  'messaging/server-unavailable': 'try_later',
  'messaging/internal-error': 'try_later',
  'messaging/unknown-error': 'try_later',
  'messaging/message-rate-exceeded': 'try_later',
  'messaging/device-message-rate-exceeded': 'try_later',
  'app/network-error': 'try_later',
  'app/network-timeout': 'try_later',
};

export function messagingSender(messaging: Pick<Messaging, 'sendEach'>): PushSender {
  return {
    async send(messages) {
      const { responses } = await messaging.sendEach(messages.map(messageOf)).catch(answersSoFar);
      const outcomes = messages.map((_, index) => outcomeOf(responses[index]));
      const refusal = responses[outcomes.indexOf('refused')];
      if (refusal) logger.error('Firebase messaging refused an alert', refusal.error);
      return outcomes;
    },
  };
}

/** The tag and the collapse id make a repeat replace the first, should one that was reported as failed arrive. */
function messageOf({ token, eventId, title, body }: PushMessage): Message {
  return {
    token,
    notification: { title, body },
    data: { eventId },
    android: {
      priority: 'high',
      ttl: TIME_TO_LIVE_S * 1000,
      notification: { channelId: ALERT_CHANNEL_ID, tag: eventId },
    },
    apns: {
      headers: {
        'apns-push-type': 'alert',
        'apns-priority': '10',
        'apns-collapse-id': eventId,
        'apns-expiration': String(Math.floor(Date.now() / 1000) + TIME_TO_LIVE_S),
      },
      payload: { aps: { sound: 'default' } },
    },
  };
}

/** When its connection breaks, the SDK rejects the whole batch and attaches what it knows of each message. */
function answersSoFar(error: { pendingBatchResponse?: Promise<BatchResponse> }) {
  logger.warn('The connection to Firebase messaging failed', error);
  return error.pendingBatchResponse ?? { responses: [], successCount: 0, failureCount: 0 };
}

function outcomeOf(response: SendResponse | undefined): PushOutcome {
  if (!response) return 'try_later';
  return response.error ? (OUTCOME_OF_ERROR[response.error.code] ?? 'refused') : 'sent';
}
