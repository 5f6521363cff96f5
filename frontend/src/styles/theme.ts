import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { type Palette, palettes } from './palette';

/** The system is asked once, at the root, and not by every line of text. */
export const SchemeContext = createContext<keyof typeof palettes>('light');

export const useScheme = () => use(SchemeContext);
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
