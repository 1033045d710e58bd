export const GUTTER = 20;
export const CARD_PADDING = 16;
export const GAP = 12;
export const MIN_TARGET_SIZE = 44;
export const BUTTON_HEIGHT = 52;

export const RADII = { card: 20, sheet: 24, button: 16, iconSquare: 14, round: 999 };
