import { epochSeconds, eventSchema } from '@oddtrack/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { persisted } from './persisted';

const pageSchema = z.object({
  /** The filters that the page answers. It holds no position of the user's. */
  filterKey: z.string(),
  events: z.array(eventSchema),
});

const schema = z.object({
  page: pageSchema.nullable(),
  /** The `confirmedAt` of the newest card that the user has had on screen. */
  seenUpTo: epochSeconds.nullable(),
});
const initialState: z.infer<typeof schema> = { page: null, seenUpTo: null };

const slice = createSlice({
  name: 'savedFeed',
  initialState,
  reducers: {
    feedPageSaved(state, { payload }: PayloadAction<z.infer<typeof pageSchema>>) {
      state.page = payload;
    },
    feedSeen(state, { payload }: PayloadAction<number>) {
      state.seenUpTo = Math.max(state.seenUpTo ?? 0, payload);
    },
  },
});

export const { feedPageSaved, feedSeen } = slice.actions;
export const savedFeed = persisted(slice, { version: 1, schema });
