import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';

type ColorScheme = 'light' | 'dark';

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

export const themes: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: lightColors },
  dark: { colorScheme: 'dark', colors: darkColors },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that yields the style sheet of the active scheme. Each sheet is built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles(): Styles {
    return getSheet(useTheme());
  };

  function getSheet({ colorScheme, colors }: Theme): Styles {
    return (sheets[colorScheme] ??= StyleSheet.create(createStyles(colors)));
  }
}
