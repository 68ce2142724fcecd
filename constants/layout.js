export const RADIUS = { small: 12, medium: 16, large: 24, sheet: 28, pill: 999 };
export const SCREEN_PADDING = 16;
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 68;

// Controls with a fixed height cap their text scale. All other text scales without a limit.
export const MAX_CONTROL_FONT_SCALE = 1.3;
