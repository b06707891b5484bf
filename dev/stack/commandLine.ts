import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { readSettings, readSourceSettings } from '@oddtrack/server/settings';
import { webAddress } from '@oddtrack/shared';
import { z } from 'zod';
import { DEV_USER_AGENT } from '../server/settings';
import type { StackOptions } from './startStack';

const DEFAULT_PORT = 8700;

export const USAGE = `Usage: npm run dev -- [options]

  --replay FILE...  Play readsb recordings in place of the simulated sky
  --phone           Serve a phone's development build on the local network
  --exported        Serve an optimised build of the app, without live edits
  --port N          The first port to try (${DEFAULT_PORT})

FEED_URL, in the environment or in dev/.env, polls a real feed. See docs/development.md.`;

/** FEED_URL is short for a FEEDS list of one feed, credited to its host. */
function realSourcesOf(env: NodeJS.ProcessEnv): StackOptions['realSources'] {
  if (env.FEEDS) return readSourceSettings(env);
  if (!env.FEED_URL) return undefined;
  const { FEED_URL } = readSettings(z.object({ FEED_URL: webAddress }), env);
  const feeds = [{ id: 'feed', urls: [FEED_URL], credit: { name: new URL(FEED_URL).hostname } }];
  return env.CONTACT || env.PHOTO_SITE_URL
    ? readSourceSettings({ ...env, FEEDS: JSON.stringify(feeds) })
    : { feeds, photoSiteUrl: null, userAgent: DEV_USER_AGENT };
}

/** Null asks for the usage text. */
export function parseCommandLine(args: string[], env: NodeJS.ProcessEnv): StackOptions | null {
  const flag = { type: 'boolean' } as const;
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { replay: flag, phone: flag, exported: flag, help: flag, port: { type: 'string' } },
  });
  if (values.help) return null;

  const port = Number(values.port ?? DEFAULT_PORT);
  if (!z.int().min(0).max(65_535).safeParse(port).success)
    throw new Error('--port takes a number up to 65535.');
  if (values.phone && values.exported) throw new Error('Choose --phone or --exported, not both.');
  if (values.replay && positionals.length === 0) throw new Error('--replay needs at least one file.');
  if (!values.replay && positionals.length > 0) {
    throw new Error(`Unexpected "${positionals[0]}". To play a recording: npm run dev -- --replay FILE...`);
  }
  return {
    app: values.phone ? 'phone' : values.exported ? 'exported' : 'live',
    port,
    // npm runs a script in the project's root, and says in INIT_CWD where it was called.
    ...(values.replay
      ? { replayFiles: positionals.map((file) => resolve(env.INIT_CWD ?? '', file)) }
      : { realSources: realSourcesOf(env) }),
  };
}
