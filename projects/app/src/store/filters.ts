import { AIRCRAFT_CATEGORIES, CONTINENTS, countryCode, FILTER_RADII_KM, RULE_IDS } from '@oddtrack/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { persisted } from './persisted';

export const LOCATION_MODES = ['anywhere', 'near_me', 'home', 'continents', 'countries'] as const;

const schema = z.object({
  ruleIds: z.array(z.enum(RULE_IDS)),
  locationMode: z.enum(LOCATION_MODES),
  radiusKm: z.literal(FILTER_RADII_KM),
  continents: z.array(z.enum(CONTINENTS)),
  countries: z.array(countryCode),
  categories: z.array(z.enum(AIRCRAFT_CATEGORIES)),
  includeRoutine: z.boolean(),
});
export type FilterPrefs = z.infer<typeof schema>;

export const NO_FILTERS: FilterPrefs = {
  ruleIds: [],
  locationMode: 'anywhere',
  radiusKm: 100,
  continents: [],
  countries: [],
  categories: [],
  includeRoutine: false,
};

const slice = createSlice({
  name: 'filters',
  initialState: NO_FILTERS,
  reducers: {
    filtersChanged: (state, { payload }: PayloadAction<Partial<FilterPrefs>>) => ({ ...state, ...payload }),
  },
});

export const { filtersChanged } = slice.actions;
export const filters = persisted(slice, { version: 1, schema });
