import { StyleSheet } from 'react-native';
import { textScale } from './textScale';

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const radius = { s: 10, m: 12, control: 14, card: 16, sheet: 22, hero: 24, round: 999 };
export const size = { touch: 44, control: 52, plus: 56, tabBar: 65, column: 480 };

const fonts = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  heavy: 'Manrope_800ExtraBold',
};

const face = (weight: keyof typeof fonts, fontSize: number, lineHeight: number) => ({
  fontFamily: fonts[weight],
  fontSize: fontSize * textScale,
  lineHeight: lineHeight * textScale,
});

/** Line heights leave room for the dots of Ö and İ. */
export const type = StyleSheet.create({
  hero: face('heavy', 38, 50),
  entry: face('heavy', 32, 44),
  title: face('bold', 20, 28),
  figure: face('heavy', 18, 26),
  heading: face('bold', 17, 24),
  strong: face('bold', 15, 21),
  body: face('medium', 15, 21),
  label: face('bold', 13, 18),
  detail: face('medium', 13, 18),
  tiny: face('bold', 12, 16),
  tab: face('medium', 12, 16),
});
export type TypeStyle = keyof typeof type;
