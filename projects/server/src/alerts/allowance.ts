import { DAY_S, type DeviceSettings, type FlightEvent } from '@oddtrack/shared';
import { purgeTimeOf } from '../store/database';

const MAX_ALERTS_PER_DAY = 20;
const KEPT_FOR_EMERGENCY_CODES = 5;
/** Longer than any flight, so an event that surfaces a second time is still known. */
const REMEMBERED_S = 3 * DAY_S;

/** What one install was sent lately. It has the install's id. */
export interface AlertLog {
  id: string;
  alerts: { eventId: string; sentAt: number }[];
  purgeAt: number;
}

/** The log with this alert added, or null when the device has had it already or has had its fill. */
export function logWithAlert(
  log: AlertLog | null,
  { installId, alertEmergency }: DeviceSettings,
  event: FlightEvent,
  nowS: number,
): AlertLog | null {
  const alerts = log?.alerts.filter(({ sentAt }) => nowS - sentAt <= REMEMBERED_S) ?? [];
  if (alerts.some(({ eventId }) => eventId === event.id)) return null;

  const kept = alertEmergency && event.ruleId !== 'squawk' ? KEPT_FOR_EMERGENCY_CODES : 0;
  const inLastDay = alerts.filter(({ sentAt }) => nowS - sentAt <= DAY_S);
  if (inLastDay.length >= MAX_ALERTS_PER_DAY - kept) return null;

  return {
    id: installId,
    alerts: [...alerts, { eventId: event.id, sentAt: nowS }],
    purgeAt: purgeTimeOf(alerts[0]?.sentAt ?? nowS),
  };
}

export function logWithoutAlert(log: AlertLog, event: FlightEvent): AlertLog {
  return { ...log, alerts: log.alerts.filter(({ eventId }) => eventId !== event.id) };
}
