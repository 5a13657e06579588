const sharedColors = {
  held: '#F5AE45',
  onHeld: '#21140D',
  heroStart: '#6B3F22',
  heroEnd: '#2A170D',
  onHero: '#FBF4EA',
  onHeroMuted: '#E4CDB4',
  heroTrack: '#FBF4EA33',
  cravingStart: '#D9590F',
  cravingEnd: '#9A3410',
  onCraving: '#FFFFFF',
  cravingGlow: '#3D1E0E',
  cravingHalo: '#F5AE451A',
  medalStart: '#FFCF7D',
  medalEnd: '#F0862B',
  medalRim: '#FFDDA6',
  scrim: '#0E0906',
} as const;

const lightColors = {
  ...sharedColors,
  background: '#EDE3D6',
  surface: '#FBF7F1',
  surfaceMuted: '#E6DACA',
  surfaceTranslucent: '#FBF7F1EE',
  border: '#DCCDBA',
  outline: '#8A735F',
  text: '#21140D',
  textMuted: '#624D3C',
  primary: '#6B3F22',
  onPrimary: '#FBF4EA',
  accent: '#A23F0B',
  destructive: '#A12A22',
  slipped: '#DDD2E4',
  onSlipped: '#523C61',
  slippedMark: '#9A82AD',
  chartMuted: '#A5836A',
  todayOutline: '#6B3F22',
} as const;

export type ColorName = keyof typeof lightColors;
export type ColorPalette = Record<ColorName, string>;
export type ThemeName = 'light' | 'dark';

const darkColors: ColorPalette = {
  ...sharedColors,
  background: '#17100C',
  surface: '#261B15',
  surfaceMuted: '#362820',
  surfaceTranslucent: '#261B15EE',
  border: '#403026',
  outline: '#8F7967',
  text: '#F6EDE2',
  textMuted: '#C2AE9B',
  primary: '#F0B27A',
  onPrimary: '#21140D',
  accent: '#FFB066',
  destructive: '#FF9C8F',
  slipped: '#493A55',
  onSlipped: '#E6DAF0',
  slippedMark: '#9A82AD',
  chartMuted: '#94704F',
  todayOutline: '#F6EDE2',
};

export const palettes: Record<ThemeName, ColorPalette> = { light: lightColors, dark: darkColors };

export const lookColors = {
  classic: { tip: '#F2591D', base: '#FFA630', core: '#FFE9A8' },
  ember: { tip: '#B3202C', base: '#F2542D', core: '#FFC9A0' },
  blue: { tip: '#2458D6', base: '#4FB0FF', core: '#DDF4FF' },
  green: { tip: '#12875A', base: '#5FD38A', core: '#E8FBC9' },
} as const;

export const companionColors = {
  face: '#3A1A0C',
  eyeHighlight: '#FFFFFF',
  cheek: '#FF7A59',
  darkWood: '#7A4A2B',
  lightWood: '#A0683F',
  woodEnd: '#E2BC91',
  brass: '#E0A95C',
} as const;
