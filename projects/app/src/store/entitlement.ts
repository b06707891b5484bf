import {
  entitlementSchema,
  HOUR_S,
  receiptSchema,
  type Entitlement,
  type FlightEvent,
  type Receipt,
  type Tier,
} from '@oddtrack/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { persisted } from './persisted';

const TRUSTED_FOR_S = 72 * HOUR_S;

const schema = z.object({
  cached: entitlementSchema.nullable(),
  /** Paid for, but not yet seen by the server. */
  unsentReceipt: receiptSchema.nullable(),
});
const initialState: z.infer<typeof schema> = { cached: null, unsentReceipt: null };

const slice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementChecked(state, { payload }: PayloadAction<Entitlement>) {
      state.cached = payload;
    },
    unsentReceiptChanged(state, { payload }: PayloadAction<Receipt | null>) {
      state.unsentReceipt = payload;
    },
  },
});

export const { entitlementChecked, unsentReceiptChanged } = slice.actions;
export const entitlement = persisted(slice, { version: 1, schema });

export function tierOf(cached: Entitlement | null, nowS: number): Tier {
  // The distance counts both ways, so that turning the clock far back buys nothing.
  return cached?.pro && Math.abs(nowS - cached.checkedAt) <= TRUSTED_FOR_S ? 'pro' : 'free';
}

export function isOpenTo(tier: Tier, { state }: FlightEvent): boolean {
  return tier === 'pro' || state === 'confirmed';
}
