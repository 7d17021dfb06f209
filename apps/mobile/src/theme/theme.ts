import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { type Colors, PALETTES, type Scheme, size } from './tokens';

export interface Theme {
  scheme: Scheme;
  colors: Colors;
}

export const THEMES: Record<Scheme, Theme> = {
  light: { scheme: 'light', colors: PALETTES.light },
  dark: { scheme: 'dark', colors: PALETTES.dark },
};

export const ThemeContext = createContext(THEMES.light);

export const useTheme = (): Theme => use(ThemeContext);

/** Makes a hook that gives a style sheet in the current colours. Each sheet is built once per scheme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = ({ scheme, colors }: Theme) => (sheets[scheme] ??= StyleSheet.create(build(colors)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}

/** Wide enough for a column beside the map. */
export const useIsWide = (): boolean => useWindowDimensions().width >= size.wideFrom;
