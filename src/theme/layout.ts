export const spacing = {
  xs: 4,
  sm: 8,
  /** Between cards. */
  gap: 10,
  md: 12,
  /** The screen margin and card padding. */
  margin: 16,
  lg: 24,
  xl: 32,
} as const;
export type SpacingName = keyof typeof spacing;

export const radii = { field: 14, card: 24, panel: 36, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 54, tabBar: 64 } as const;

/** Screens narrower than this use the compact type scale and layouts. */
export const COMPACT_WIDTH = 360;
