import { StyleSheet, useColorScheme } from 'react-native';
import { type Palette, palettes } from './palette';

export const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');
export const usePalette = () => palettes[useScheme()];

/** Builds a component's styles once for each scheme, and returns the hook that picks one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles
) {
  const styles = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return styles[useScheme()];
  };
}
