export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const RADII = { sm: 12, md: 16, lg: 20, sheet: 28, full: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  control: 52,
  row: 56,
  iconCircle: 40,
  floatingButton: 58,
  tabBar: 62,
} as const;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;
