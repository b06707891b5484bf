import { ENDPOINTS, type ResponseOf } from '@oddtrack/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { persisted } from './persisted';

const MAX_FLIGHTS = 20;
/** About 1 MB in all: Android cannot read back a stored value of more than 2 MB. */
const MAX_POINTS = 16_000;

const schema = z.object({ recent: z.array(ENDPOINTS.flight.response) });
const initialState: z.infer<typeof schema> = { recent: [] };

const slice = createSlice({
  name: 'savedFlights',
  initialState,
  reducers: {
    flightSaved(state, { payload }: PayloadAction<ResponseOf<'flight'>>) {
      let pointCount = 0;
      state.recent = [payload, ...state.recent.filter(({ flight }) => flight.id !== payload.flight.id)]
        .slice(0, MAX_FLIGHTS)
        .filter(({ track }) => (pointCount += track.length) <= MAX_POINTS);
    },
  },
});

export const { flightSaved } = slice.actions;
export const savedFlights = persisted(slice, { version: 1, schema });
