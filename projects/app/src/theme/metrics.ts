export const GUTTER = 16;
export const RADIUS = { card: 16, button: 14, field: 12, chip: 10, pill: 999 };
export const MIN_TARGET = 44;
export const TAB_BAR_HEIGHT = 64;
export const FADE_MS = 180;
