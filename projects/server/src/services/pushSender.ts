export const MAX_PUSH_BATCH = 500;

export interface PushMessage {
  token: string;
  eventId: string;
  title: string;
  body: string;
}

/** `dead_token` will never work again; `try_later` is a passing fault; `refused` is our own mistake. */
export type PushOutcome = 'sent' | 'dead_token' | 'try_later' | 'refused';

export interface PushSender {
  /** Sends 1 to `MAX_PUSH_BATCH` messages, and answers for each in the same order. */
  send(messages: PushMessage[]): Promise<PushOutcome[]>;
}
