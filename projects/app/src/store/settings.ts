import { airportLabelSchema, AVIATION_UNITS, latLonSchema, unitsSchema } from '@oddtrack/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { persisted } from './persisted';

/** Enough of an airport to use it without loading the airport list. */
export const savedAirportSchema = airportLabelSchema.extend(latLonSchema.shape);
export type SavedAirport = z.infer<typeof savedAirportSchema>;

const schema = z.object({
  homeAirport: savedAirportSchema.nullable(),
  /** Radar's centre. Null is the user's own position. */
  radarAirport: savedAirportSchema.nullable(),
  units: unitsSchema,
  alertEmergency: z.boolean(),
  alertMilitary: z.boolean(),
  alertHome: z.boolean(),
  /** The server may hold alerts for this install, so it has to hear when they are switched off. */
  alertsRegistered: z.boolean(),
});
export type Settings = z.infer<typeof schema>;

const initialState: Settings = {
  homeAirport: null,
  radarAirport: null,
  units: AVIATION_UNITS,
  alertEmergency: false,
  alertMilitary: false,
  alertHome: false,
  alertsRegistered: false,
};

const slice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }),
  },
});

export const { settingsChanged } = slice.actions;
export const settings = persisted(slice, { version: 1, schema });
