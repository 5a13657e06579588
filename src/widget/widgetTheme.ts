import type { FlexWidgetStyle, HexColor } from 'react-native-android-widget';
import { palettes, type ColorName, type ThemeName } from '../theme/colors';

export type WidgetColors = Record<ColorName, HexColor>;

/** In density-independent pixels. */
export interface WidgetSize {
  width: number;
  height: number;
}

export const CARD_RADIUS = 24;
export const CARD_PADDING = 8;
export const PANEL_RADIUS = CARD_RADIUS - CARD_PADDING;
export const BUTTON_HEIGHT = 44;

export const getWidgetColors = (theme: ThemeName): WidgetColors => palettes[theme] as WidgetColors;

export const getHeroStyle = (colors: WidgetColors): FlexWidgetStyle => ({
  borderRadius: PANEL_RADIUS,
  backgroundGradient: { from: colors.heroStart, to: colors.heroEnd, orientation: 'TL_BR' },
});

export const clampSize = (size: number, min: number, max: number): number =>
  Math.round(Math.min(Math.max(size, min), max));
