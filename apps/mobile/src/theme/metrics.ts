export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  section: 28,
  xxl: 40,
} as const;

export const radii = {
  bar: 4,
  thumbnail: 8,
  control: 12,
  panel: 16,
  card: 20,
  round: 999,
} as const;

export const borderWidths = { hairline: 1, outline: 1.5 } as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  header: 60,
  thumbnail: 72,
  /** The window height from which a screen has room for large artwork. */
  tallScreen: 760,
  /** Bottom padding that keeps the last row of a list clear of a floating button. */
  floatingButtonClearance: 100,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

export const shadows = {
  floating: '0 3px 8px rgba(23, 23, 23, 0.22)',
  segment: '0 2px 6px rgba(31, 93, 1, 0.14)',
} as const;

/** The `contentContainerStyle` of a screen's scroll view or list. */
export const screenContentStyle = {
  flexGrow: 1,
  gap: spacing.lg,
  paddingHorizontal: spacing.gutter,
  paddingTop: spacing.xs,
  paddingBottom: spacing.section,
} as const;
