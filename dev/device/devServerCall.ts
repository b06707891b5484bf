export async function callDevServer<Reply>(url: string, body?: object): Promise<Reply> {
  const response = await fetch(
    url,
    body && { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) },
  );
  if (!response.ok) throw new Error(`${url} answered ${response.status}.`);
  return (await response.json()) as Reply;
}

/** Runs `poll` now and then again after each pause. Offline, the last answer stands. */
export function keepPolling(poll: () => Promise<void>, pauseMs: number): void {
  const again = () => setTimeout(() => keepPolling(poll, pauseMs), pauseMs);
  poll().then(again, again);
}
