import { entitlementSchema, HOUR_S, type Entitlement, type Tier } from '@oddtrack/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { persisted } from './persisted';

const TRUSTED_FOR_S = 72 * HOUR_S;

const schema = z.object({ cached: entitlementSchema.nullable() });
const initialState: z.infer<typeof schema> = { cached: null };

const slice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementChecked(state, { payload }: PayloadAction<Entitlement>) {
      state.cached = payload;
    },
  },
});

export const { entitlementChecked } = slice.actions;
export const entitlement = persisted(slice, { version: 1, schema });

export function tierOf(cached: Entitlement | null, nowS: number): Tier {
  // The distance counts both ways, so that turning the clock far back buys nothing.
  return cached?.pro && Math.abs(nowS - cached.checkedAt) <= TRUSTED_FOR_S ? 'pro' : 'free';
}
