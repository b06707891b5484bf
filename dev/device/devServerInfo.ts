import { callDevServer, keepPolling } from './devServerCall';
import { watched } from './watched';

const POLL_MS = 2_000;

/** Follows the dev server's clock, which the dev controls can move, and what it says its data is. */
export function followDevServer(devServerUrl: string) {
  const dataLabel = watched<string | null>(null);
  let clockOffsetS = 0;

  keepPolling(async () => {
    const info = await callDevServer<{ nowS: number; dataLabel: string | null }>(`${devServerUrl}/info`);
    clockOffsetS = info.nowS - Date.now() / 1000;
    dataLabel.set(info.dataLabel);
  }, POLL_MS);

  return { dataLabel, nowS: () => Math.floor(Date.now() / 1000 + clockOffsetS) };
}

export type DevServerInfo = ReturnType<typeof followDevServer>;
