export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  /** Also the screen gutter. */
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  field: 12,
  card: 14,
  sheet: 28,
  pill: 999,
} as const;

/** Heights are minimums, so that large text fits. */
export const sizes = {
  touchTarget: 48,
  primaryButton: 56,
  milestoneButton: 80,
  addButton: 60,
  maxContentWidth: 720,
} as const;

export const TRANSITION_DURATION_MS = 200;
