import mapValues from 'lodash/mapValues';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorScheme } from '@application/app-services';
import { COLORS, type Colors } from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  /** Values for the boxShadow style. */
  shadows: { card: string; floating: string };
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: COLORS.light,
    shadows: { card: '0 1px 3px rgba(22, 36, 27, 0.1)', floating: '0 6px 18px rgba(22, 36, 27, 0.22)' },
  },
  dark: {
    scheme: 'dark',
    colors: COLORS.dark,
    shadows: { card: '0 1px 3px rgba(0, 0, 0, 0.3)', floating: '0 6px 18px rgba(0, 0, 0, 0.55)' },
  },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that yields the styles for the current theme. Each theme's styles are built once. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}

/** Returns a `backgroundColor` style for each color name. */
export const useFillStyles = createStylesHook(({ colors }) =>
  mapValues(colors, (backgroundColor) => ({ backgroundColor })),
);
