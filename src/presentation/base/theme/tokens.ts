export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;

export const SIZE = {
  touchTarget: 44,
  control: 50,
  /** From this window width, tabs become a side rail and some screens use two columns. */
  wideBreakpoint: 900,
  contentWidth: 720,
  wideContentWidth: 1080,
  sheetWidth: 520,
} as const;

export const MOTION_DURATION_MS = 180;
