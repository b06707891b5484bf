export interface PushService {
  /** Asks if it may, and says whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  getToken(): Promise<string>;
  onTokenChange(handler: () => void): () => void;
  /** Hears each tap on an alert, the one that launched the app included. Returns the way to stop. */
  onOpen(handler: (eventId: string) => void): () => void;
}
