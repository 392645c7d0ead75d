export const PAGE_PADDING = 16;
export const TOUCH_SIZE = 48;
export const RADIUS = { card: 16, row: 12, pill: 999 };
