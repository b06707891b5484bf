import { readFileSync } from 'node:fs';
import type { ServerServices } from '@oddtrack/server/services/types';

export const DEV_USER_AGENT = 'Oddtrack/1.0 (development)';

export interface DevSettings {
  devServerUrl: string;
  sources: Pick<ServerServices, 'feeds' | 'photoSiteUrl' | 'userAgent'>;
}

/** Each stack leaves its settings in the folder in which the emulator runs its functions. */
export function readDevSettings(): DevSettings {
  return JSON.parse(readFileSync('settings.json', 'utf8')) as DevSettings;
}
