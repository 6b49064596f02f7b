import { memoize } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { usePalette, type Palette } from './palette';

/** Makes a hook that gives these styles in the current palette. Each palette's sheet is built once. */
export function themed<T extends StyleSheet.NamedStyles<T>>(describe: (palette: Palette) => T): () => T {
  const sheetOf = memoize((palette: Palette) => StyleSheet.create(describe(palette)));
  return function useStyles() {
    return sheetOf(usePalette());
  };
}
