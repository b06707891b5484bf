import { expect, test } from 'vitest';
import { parseCommandLine } from './commandLine';

test('recordings are found from where npm was called, and take the place of a real feed', () => {
  const options = parseCommandLine(['--replay', 'a.gz', '/b.gz'], {
    INIT_CWD: '/data',
    FEED_URL: 'http://localhost/',
  });
  expect(options).toEqual({ app: 'live', port: 8700, replayFiles: ['/data/a.gz', '/b.gz'] });
});

test('a feed URL is enough to poll that feed', () => {
  const FEED_URL = 'http://receiver.local/data/aircraft.json';
  expect(parseCommandLine([], { FEED_URL }).realSources.feeds).toEqual([
    { id: 'feed', urls: [FEED_URL], credit: { name: 'receiver.local' } },
  ]);
});

test.each([
  [['--replay'], {}, 'needs at least one file'],
  [['a.gz'], {}, '--replay FILE'],
  [['--port', 'eighty'], {}, '--port takes a number'],
  [['--phone', '--exported'], {}, 'not both'],
  [[], { FEED_URL: 'receiver.local' }, 'FEED_URL'],
])('%j with %j is refused with its cause', (args, env, cause) => {
  expect(() => parseCommandLine(args, env)).toThrow(cause);
});
