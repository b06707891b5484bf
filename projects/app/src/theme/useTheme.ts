import { useSyncExternalStore } from 'react';
import { Appearance, StyleSheet } from 'react-native';
import { PALETTES, type Palette } from './colors';

let systemScheme = Appearance.getColorScheme();
const listeners = new Set<() => void>();

// With `useColorScheme`, each component asks the system for itself, and a change can reach only some of them.
Appearance.addChangeListener(({ colorScheme }) => {
  systemScheme = colorScheme;
  for (const listener of listeners) listener();
});

function watchScheme(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function useScheme(): keyof typeof PALETTES {
  return useSyncExternalStore(watchScheme, () => (systemScheme === 'dark' ? 'dark' : 'light'));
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
