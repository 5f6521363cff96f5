import * as untypedEva from '@eva-design/eva';
import { ApplicationProvider } from '@ui-kitten/components';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { palettes } from '../../styles/palette';
import { SchemeContext } from '../../styles/theme';

const eva: Record<'light' | 'dark', Record<string, string>> & {
  mapping: { version: number; components: object };
} = untypedEva;

/** UI Kitten compiles every component's styles at start-up, so it is given only those in use. */
const IN_USE = ['Button', 'Spinner', 'Toggle'];
const mapping = {
  ...eva.mapping,
  components: Object.fromEntries(
    Object.entries(eva.mapping.components).filter(([name]) => IN_USE.includes(name))
  ),
};

const themeFor = (scheme: 'light' | 'dark') => ({
  ...eva[scheme],
  'color-primary-400': palettes[scheme].accent,
  'color-primary-500': palettes[scheme].accent,
  'color-primary-600': palettes[scheme].accent,
  // The toggle's thumb.
  'background-basic-color-1': palettes.light.surface,
  'color-basic-600': palettes[scheme].border,
});
const themes = { light: themeFor('light'), dark: themeFor('dark') };

export function ThemeProvider({ children }: PropsWithChildren) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ApplicationProvider mapping={mapping} theme={themes[scheme]}>
      <SchemeContext value={scheme}>{children}</SchemeContext>
    </ApplicationProvider>
  );
}
