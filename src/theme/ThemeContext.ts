import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type ColorPalette, type ThemeName } from './colors';

export const ThemeContext = createContext<ThemeName>('light');

export const useThemeName = (): ThemeName => use(ThemeContext);

export const useColors = (): ColorPalette => palettes[useThemeName()];

/** Creates a style sheet for each theme, and returns a hook that picks the current one. */
export const createThemedStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: ColorPalette) => Styles,
): (() => Styles) => {
  const stylesByTheme = {
    light: StyleSheet.create(defineStyles(palettes.light)),
    dark: StyleSheet.create(defineStyles(palettes.dark)),
  };
  const useStyles = (): Styles => stylesByTheme[useThemeName()];
  return useStyles;
};
