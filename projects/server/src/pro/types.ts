import type { DeviceSettings, LatLon, Plan } from '@oddtrack/shared';
import type { Purchase } from '../services/receipts/types';
import type { InstallProof } from './installProof';

export interface Install extends InstallProof {
  /** The only part that the install itself can write. */
  settings: DeviceSettings | null;
  /** Where the home airport is, so that sending an alert needs no airport list. */
  home: LatLon | null;
  subscriptionId: string | null;
  /** A copy of the subscription's, so that an alert need not read it. */
  paidUntil: number | null;
}

/** An install's place on a subscription. */
export interface Seat {
  installId: string;
  seenAt: number;
}

export interface Subscription {
  id: string;
  purchase: Purchase;
  plan: Plan;
  /** Null when the store last said that it grants nothing. */
  paidUntil: number | null;
  /** When the store first said so. */
  endedAt: number | null;
  /** A change of plan retired this purchase for good. */
  replaced: boolean;
  seats: Seat[];
  /** When to ask the store again. Null once there is no reason to. */
  recheckAt: number | null;
}
