import { recordId } from '@oddtrack/shared';
import type { PushService } from './types';

/** One tap can be reported along several paths, and before anyone listens. The relay passes it on once. */
export function createTapRelay() {
  const openedIds = new Set<string>();
  let listener: ((eventId: string) => void) | null = null;
  let waitingId: string | null = null;

  function report(payload: unknown): void {
    const eventId = recordId.safeParse(payload).data;
    if (eventId === undefined || openedIds.has(eventId)) return;
    openedIds.add(eventId);
    if (listener) listener(eventId);
    else waitingId = eventId;
  }

  const onOpen: PushService['onOpen'] = (handler) => {
    listener = handler;
    if (waitingId !== null) handler(waitingId);
    waitingId = null;
    return () => {
      listener = null;
    };
  };

  return { report, onOpen };
}
