export const MINUTE_S = 60;
export const HOUR_S = 60 * MINUTE_S;
export const DAY_S = 24 * HOUR_S;

/** The beat of the whole product: feeds are polled, tracks resampled and live screens refreshed at it. */
export const TICK_S = 10;
