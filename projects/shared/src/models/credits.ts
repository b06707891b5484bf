import { z } from 'zod';

export const webAddress = z.url({ protocol: /^https?$/ });

export const sourceCreditSchema = z.object({
  name: z.string().min(1),
  url: webAddress.nullish(),
  licence: z.string().nullish(),
});
export type SourceCredit = z.infer<typeof sourceCreditSchema>;

export const photoSchema = z.object({
  icao24: z.string(),
  thumbUrl: webAddress,
  photographer: z.string(),
  linkUrl: webAddress,
});
export type Photo = z.infer<typeof photoSchema>;
