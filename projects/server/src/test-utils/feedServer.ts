import { once } from 'node:events';
import { createServer } from 'node:http';
import { SAMPLE_TIME } from '@oddtrack/shared/test-utils/samples';
import { onTestFinished } from 'vitest';
import { snapshotAt } from './traffic';

/**
 * A feed on a loopback port that lasts for one test, with a clock that skips every wait.
 * Every path serves `traffic`, unless `answers` has a handler for it.
 */
export async function startFeedServer(traffic) {
  const clock = {
    timeS: SAMPLE_TIME,
    nowS: async () => clock.timeS,
    sleepUntil: async (epochS) => void (clock.timeS = Math.max(clock.timeS, epochS)),
  };
  const answers = {};
  const requests = [];
  const server = createServer(({ url, headers }, response) => {
    const path = url.slice(1);
    requests.push({ path, headers, elapsedS: clock.timeS - SAMPLE_TIME });
    if (answers[path]) answers[path](response);
    else response.end(JSON.stringify(snapshotAt(traffic, clock.timeS)));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  return {
    clock,
    answers,
    requests,
    callTimes: (path) => requests.filter((request) => request.path === path).map(({ elapsedS }) => elapsedS),
    feed: (id, paths = [id]) => ({
      id,
      urls: paths.map((path) => `http://127.0.0.1:${server.address().port}/${path}`),
      credit: { name: id },
    }),
  };
}
