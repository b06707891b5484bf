import type { PushMessage, PushOutcome } from '@oddtrack/server/services/pushSender';
import express, { Router } from 'express';

/** The far end of the fake push sender: functions post to it, and the app's fake reads what it was sent. */
export function createOutboxRouter(): Router {
  const sent: PushMessage[] = [];
  return Router()
    .post('/send', express.json({ limit: '2mb' }), (request, response) => {
      const messages = request.body as PushMessage[];
      sent.push(...messages);
      response.json(messages.map((): PushOutcome => 'sent'));
    })
    .get('/outbox', (request, response) => {
      response.json(sent.filter(({ token }) => token === request.query.token));
    });
}
