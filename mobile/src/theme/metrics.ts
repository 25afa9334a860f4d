export const SPACE = { x1: 4, x2: 8, x3: 12, x4: 16, x6: 24, x8: 32, x12: 48 } as const;
export const GUTTER = 20;
export const CORNER = { small: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

/** Minimum target sizes; `glove` is for screens that are used on the bike. */
export const TARGET_SIZE = { finger: 44, glove: 72 } as const;

export const FLOATING_SHADOW = '0 2px 10px rgba(18, 32, 47, 0.14)';
