import type { FlightEvent } from '@oddtrack/shared';
import pMap from 'p-map';
import { recheckSubscriptions, type RecheckServices } from '../pro/recheck';
import { isPaid } from '../pro/subscriptions';
import type { Install } from '../pro/types';
import { MAX_PUSH_BATCH } from '../services/pushSender';
import type { ServerServices } from '../services/types';
import { readRecords } from '../store/pro/draft';
import { installsListeningTo } from '../store/pro/installs';
import { deliver, type Device } from './delivery';
import { isAlertDue } from './dueTime';
import { topicsOfEvent, wantsEvent } from './topics';

const CONCURRENT_BATCHES = 4;

type AlertServices = RecheckServices & Pick<ServerServices, 'pushSender'>;

/** Alerts everyone who asked for such an event. It is safe to run again, and rejects while someone still waits. */
export async function sendAlert(services: AlertServices, event: FlightEvent): Promise<void> {
  const usedTokens = new Set<string>();
  let waitingCount = 0;

  /** Gives back the installs whose paid period has run out since their store was last asked. */
  const sendTo = async (installs: Install[]): Promise<Install[]> => {
    const nowS = Math.floor(await services.clock.nowS());
    if (!isAlertDue(event, nowS)) return [];

    const audience = installs.filter((install) => install.paidUntil !== null && wantsEvent(install, event));
    const paid = audience.filter((install) => isPaid(install, nowS));
    const outcomes = await deliver(services, distinctDevices(paid, usedTokens), event, nowS);
    waitingCount += outcomes.filter((outcome) => outcome === 'try_later').length;
    return audience.filter((install) => !isPaid(install, nowS));
  };

  const pages = installsListeningTo(services.db, topicsOfEvent(event), MAX_PUSH_BATCH);
  const lapsedPages = await pMap(pages, sendTo, { concurrency: CONCURRENT_BATCHES, stopOnError: false });

  // Most of these have just renewed. They come last, so that nobody else waits for a store.
  for (const lapsed of lapsedPages.filter((page) => page.length > 0)) {
    const unanswered = await sendTo(await withFreshStanding(services, lapsed));
    waitingCount += unanswered.length;
  }
  if (waitingCount > 0)
    throw new Error(`The alert for ${event.id} has yet to reach ${waitingCount} devices.`);
}

/** A reinstalled app can keep its push token under a new install id, and is still one device. */
function distinctDevices(installs: Install[], usedTokens: Set<string>): Device[] {
  const devices: Device[] = [];
  for (const { settings } of installs) {
    if (!settings?.pushToken || usedTokens.has(settings.pushToken)) continue;
    usedTokens.add(settings.pushToken);
    devices.push({ ...settings, pushToken: settings.pushToken });
  }
  return devices;
}

async function withFreshStanding(services: AlertServices, installs: Install[]): Promise<Install[]> {
  const subscriptionIds = new Set(installs.flatMap((install) => install.subscriptionId ?? []));
  await recheckSubscriptions(services, await readRecords(services.db, 'subscriptions', [...subscriptionIds]));
  const installIds = installs.map((install) => install.id);
  return readRecords(services.db, 'installs', installIds);
}
