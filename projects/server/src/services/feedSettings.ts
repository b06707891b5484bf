import { webAddress, sourceCreditSchema } from '@oddtrack/shared';
import { z } from 'zod';

/** One receiver network. Its URLs are called one at a time, in order. */
export const feedSettingsSchema = z.object({
  id: z.string().regex(/^[a-z0-9.-]{1,32}$/),
  urls: z.array(webAddress).min(1),
  headers: z.record(z.string(), z.string()).optional(),
  credit: sourceCreditSchema,
});
export type FeedSettings = z.infer<typeof feedSettingsSchema>;
