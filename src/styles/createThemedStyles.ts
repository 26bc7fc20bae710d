import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { PALETTES, type Palette } from './tokens';

/** Builds a style sheet per colour scheme and returns the hook that selects one. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  defineStyles: (colors: Palette) => T,
): () => T {
  const styleSheets = {
    light: StyleSheet.create(defineStyles(PALETTES.light)),
    dark: StyleSheet.create(defineStyles(PALETTES.dark)),
  };
  return function useStyles(): T {
    return styleSheets[useTheme().scheme];
  };
}
