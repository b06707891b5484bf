import { z } from 'zod';
import { airportCode } from './primitives';

export const unitsSchema = z.object({ altitude: z.enum(['ft', 'm']), speed: z.enum(['kt', 'kmh']) });
export type Units = z.infer<typeof unitsSchema>;
export const AVIATION_UNITS: Units = { altitude: 'ft', speed: 'kt' };

/** What an install may write about itself. Strict, so that a field such as `pro` is refused. */
export const deviceSettingsSchema = z.strictObject({
  installId: z.uuid(),
  homeAirportIcao: airportCode.nullable(),
  units: unitsSchema,
  alertEmergency: z.boolean(),
  alertMilitary: z.boolean(),
  alertHome: z.boolean(),
  pushToken: z.string().min(1).max(4096).nullable(),
});
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

/** The Android notification channel that the app creates and the server sends to. */
export const ALERT_CHANNEL_ID = 'alerts';
