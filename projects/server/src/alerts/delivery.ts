import type { DeviceSettings, FlightEvent } from '@oddtrack/shared';
import { englishWording } from '@oddtrack/shared/wording/index';
import type { PushMessage, PushOutcome } from '../services/pushSender';
import type { ServerServices } from '../services/types';
import { changeRecords, type Draft } from '../store/pro/draft';
import { logWithAlert, logWithoutAlert } from './allowance';

export type Device = DeviceSettings & { pushToken: string };

/** An alert is logged before it is sent, so a crash in between can lose it but never double it. */
export async function deliver(
  { db, pushSender }: Pick<ServerServices, 'db' | 'pushSender'>,
  devices: Device[],
  event: FlightEvent,
  nowS: number,
): Promise<PushOutcome[]> {
  const allowed = await changeRecords(db, (draft) => logAlerts(draft, devices, event, nowS));
  if (allowed.length === 0) return [];

  const outcomes = await pushSender.send(allowed.map((device) => messageFor(device, event)));
  const unreached = allowed.filter((_, index) => outcomes[index] !== 'sent');
  const dead = allowed.filter((_, index) => outcomes[index] === 'dead_token');
  await changeRecords(db, async (draft) => {
    await unlogAlerts(draft, unreached, event);
    await removePushTokens(draft, dead);
  });
  return outcomes;
}

function messageFor({ pushToken, units }: Device, event: FlightEvent): PushMessage {
  const wording = englishWording(units);
  const name = event.flight?.callsign ?? event.flight?.aircraft.registration;
  const body = [name, wording.contextLine(event)].filter(Boolean).join(' · ');
  return { token: pushToken, eventId: event.id, title: wording.headline(event), body };
}

const idsOf = (devices: Device[]) => devices.map((device) => device.installId);

/** Gives the devices whose allowance had room. */
async function logAlerts(draft: Draft, devices: Device[], event: FlightEvent, nowS: number) {
  const logs = await draft.getAll('alertLogs', idsOf(devices));
  const allowed: Device[] = [];
  for (const [index, device] of devices.entries()) {
    const log = logWithAlert(logs[index] ?? null, device, event, nowS);
    if (!log) continue;
    draft.put('alertLogs', log);
    allowed.push(device);
  }
  return allowed;
}

async function unlogAlerts(draft: Draft, devices: Device[], event: FlightEvent) {
  for (const log of await draft.getAll('alertLogs', idsOf(devices))) {
    if (log) draft.put('alertLogs', logWithoutAlert(log, event));
  }
}

async function removePushTokens(draft: Draft, devices: Device[]) {
  const deadTokens = new Set<string | null>(devices.map((device) => device.pushToken));
  for (const install of await draft.getAll('installs', idsOf(devices))) {
    // The phone may have sent a new token since.
    if (!install?.settings || !deadTokens.has(install.settings.pushToken)) continue;
    draft.put('installs', { ...install, settings: { ...install.settings, pushToken: null } });
  }
}
