import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES, type Palette } from './colors';

export function useScheme(): keyof typeof PALETTES {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Palette {
  return PALETTES[useScheme()];
}

/** Builds a style sheet for each scheme, and returns the hook that picks between them. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(define: (colors: Palette) => T): () => T {
  const sheets = {
    light: StyleSheet.create(define(PALETTES.light)),
    dark: StyleSheet.create(define(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
