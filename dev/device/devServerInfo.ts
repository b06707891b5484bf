const POLL_MS = 2_000;

interface Info {
  nowS: number;
  dataLabel: string | null;
}

/** Follows the dev server's clock, which the dev controls can move, and what it says its data is. */
export function followDevServer(devServerUrl: string) {
  const listeners = new Set<() => void>();
  let clockOffsetS = 0;
  let dataLabel: string | null = null;

  async function poll(): Promise<void> {
    const info = (await (await fetch(`${devServerUrl}/info`)).json()) as Info;
    clockOffsetS = info.nowS - Date.now() / 1000;
    dataLabel = info.dataLabel;
    for (const listener of listeners) listener();
  }
  // Offline, the last answer stands.
  const pollQuietly = () => void poll().catch(() => {});
  pollQuietly();
  setInterval(pollQuietly, POLL_MS);

  return {
    nowS: () => Math.floor(Date.now() / 1000 + clockOffsetS),
    dataLabel: () => dataLabel,
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export type DevServerInfo = ReturnType<typeof followDevServer>;
