import { ENDPOINTS, recordId, type ResponseOf } from '@oddtrack/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { persisted } from './persisted';

const MAX_FLIGHTS = 20;
/** About 1 MB in all: Android cannot read back a stored value of more than 2 MB. */
const MAX_CHARACTERS = 1_000_000;

/** Each flight is kept as text, so that a launch parses no tracks and damage to one spares the rest. */
const entrySchema = z.object({ flightId: recordId, json: z.string() });
type Entry = z.infer<typeof entrySchema>;

const schema = z.object({ recent: z.array(entrySchema) });
const initialState: z.infer<typeof schema> = { recent: [] };

const slice = createSlice({
  name: 'savedFlights',
  initialState,
  reducers: {
    flightSaved: {
      prepare: (record: ResponseOf<'flight'>) => ({
        payload: { flightId: record.flight.id, json: JSON.stringify(record) },
      }),
      reducer(state, { payload }: PayloadAction<Entry>) {
        if (payload.json.length > MAX_CHARACTERS) return;
        let characters = 0;
        state.recent = [payload, ...state.recent.filter(({ flightId }) => flightId !== payload.flightId)]
          .slice(0, MAX_FLIGHTS)
          .filter(({ json }) => (characters += json.length) <= MAX_CHARACTERS);
      },
    },
    flightForgotten(state, { payload }: PayloadAction<string>) {
      state.recent = state.recent.filter(({ flightId }) => flightId !== payload);
    },
  },
});

export const { flightSaved, flightForgotten } = slice.actions;
export const savedFlights = persisted(slice, { version: 1, schema });

/** A damaged copy counts as none. */
export function readSavedFlight(json: string): ResponseOf<'flight'> | undefined {
  try {
    return ENDPOINTS.flight.response.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
