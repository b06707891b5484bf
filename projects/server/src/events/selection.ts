import type { EventTraits } from './digestEntry';

/** A test of events in two halves, so that a scan asks the first once for thousands of them. */
export interface Selection {
  acceptsTraits: (traits: EventTraits) => boolean;
  acceptsPlace: (lat: number, lon: number) => boolean;
}

export const EVERY_EVENT: Selection = { acceptsTraits: () => true, acceptsPlace: () => true };
