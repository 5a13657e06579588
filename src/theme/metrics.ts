export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, edge: 20, xl: 24, xxl: 32 } as const;

export const radii = { small: 10, control: 14, card: 18, hero: 24, sheet: 28, round: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 50,
  /** The height of the tab bar above the safe area, including the raised centre button. */
  tabBar: 88,
} as const;

export const shadows = {
  card: '0 1px 3px #2A170D0F',
  raised: '0 8px 24px #0E090640',
  tabBar: '0 -4px 20px #0E09061A',
  glow: '0 4px 16px #F0862B59',
} as const;
