import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

export function usePalette(): Palette {
  return useIsDark() ? DARK_PALETTE : LIGHT_PALETTE;
}

/** Builds the styles once per palette, and returns a hook that gives the current ones. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (palette: Palette) => T,
): () => T {
  const lightStyles = StyleSheet.create(build(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(build(DARK_PALETTE));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
