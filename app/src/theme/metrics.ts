export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { control: 12, card: 16, sheet: 24, round: 999 } as const;

export const sizes = { button: 52, touchTarget: 44, tile: 40 } as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

export const elevations = {
  sheet: '0 -4px 16px rgba(15, 23, 42, 0.14)',
  floating: '0 4px 14px rgba(15, 23, 42, 0.18)',
} as const;
