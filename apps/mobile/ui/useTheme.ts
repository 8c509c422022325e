import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Colors, type ThemeName } from './theme';

export const ThemeContext = createContext<ThemeName>('day');

export const useThemeName = (): ThemeName => use(ThemeContext);
export const useColors = (): Colors => PALETTES[useThemeName()];

/** Builds a style sheet for each theme, once, and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    day: StyleSheet.create(describe(PALETTES.day)),
    night: StyleSheet.create(describe(PALETTES.night)),
  };
  return function useStyles() {
    return sheets[useThemeName()];
  };
}
