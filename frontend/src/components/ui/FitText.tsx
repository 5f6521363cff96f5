import { Text, type TextProps } from './Text';

/** One line that shrinks before it is ever cut. */
export const FitText = (props: TextProps) => (
  <Text {...props} numberOfLines={1} adjustsFontSizeToFit />
);
