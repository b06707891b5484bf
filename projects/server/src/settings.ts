import { z } from 'zod';
import { feedSettingsSchema } from './services/feedSettings';
import type { ServerServices } from './services/types';
import { webAddress } from '@oddtrack/shared';

type Environment = Record<string, string | undefined>;

const jsonText = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message quotes the text, which can hold a feed's key.
    context.addIssue('Not valid JSON');
    return z.NEVER;
  }
});

const feedListSchema = z
  .array(feedSettingsSchema)
  .min(1)
  .refine((feeds) => new Set(feeds.map(({ id }) => id)).size === feeds.length, 'Two feeds have the same id');

const sourceSettingsSchema = z.object({
  FEEDS: jsonText.pipe(feedListSchema),
  PHOTO_SITE_URL: webAddress.optional(),
  CONTACT: z.union(
    [z.email(), z.url({ protocol: /^https?$/, normalize: true })],
    'Not a web or email address',
  ),
});

/** Fails with the name of every setting that is missing or wrong. A blank setting counts as missing. */
export function readSettings<T>(schema: z.ZodType<T>, environment: Environment): T {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) =>
    String(path[0]) in given ? `${path.join('.')}: ${message}` : `${path.join('.')} is not set`,
  );
  throw new Error(`The server's settings are incomplete. ${problems.join('. ')}.`);
}

/** Where positions and photos come from, and how the server introduces itself there. */
export function readSourceSettings(
  environment: Environment,
): Pick<ServerServices, 'feeds' | 'photoSiteUrl' | 'userAgent'> {
  const { FEEDS, PHOTO_SITE_URL, CONTACT } = readSettings(sourceSettingsSchema, environment);
  return { feeds: FEEDS, photoSiteUrl: PHOTO_SITE_URL ?? null, userAgent: `Oddtrack/1.0 (+${CONTACT})` };
}
