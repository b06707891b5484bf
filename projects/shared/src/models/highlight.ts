import { z } from 'zod';
import { eventSchema } from './event';

export const HIGHLIGHT_COUNT = 20;

/** Why a story ranks, measured against the whole world's last 24 h. */
const highlightReasonSchema = z.discriminatedUnion('kind', [
  /** The flight met this many different rules. */
  z.object({ kind: z.literal('several_rules'), ruleCount: z.int() }),
  /** No event of its rule went further past the threshold, and there were others. */
  z.object({ kind: z.literal('record') }),
  /** Only this many events met its rule. */
  z.object({ kind: z.literal('rare_rule'), eventCount: z.int() }),
  /** Its place among the events of its rule, by how far each went past the threshold. */
  z.object({ kind: z.literal('rank'), rank: z.int(), eventCount: z.int() }),
]);

export const highlightSchema = z.object({ event: eventSchema, reason: highlightReasonSchema });
export type Highlight = z.infer<typeof highlightSchema>;
