import { SAMPLE_TIME } from '@oddtrack/shared/test-utils/samples';
import { serve } from './serve';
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
  const origin = await serve(({ url, headers }, response) => {
    const path = url.slice(1);
    requests.push({ path, headers, elapsedS: clock.timeS - SAMPLE_TIME });
    if (answers[path]) answers[path](response);
    else response.end(JSON.stringify(snapshotAt(traffic, clock.timeS)));
  });

  return {
    clock,
    answers,
    requests,
    callTimes: (path) => requests.filter((request) => request.path === path).map(({ elapsedS }) => elapsedS),
    feed: (id, paths = [id]) => ({
      id,
      urls: paths.map((path) => `${origin}/${path}`),
      credit: { name: id },
    }),
  };
}
