import { Text, type TextProps } from './Text';

/** iOS does not shrink a set line height, and takes its smallest size when that height does not fit. */
const NATURAL_HEIGHT = { lineHeight: undefined, includeFontPadding: false };

/** One line that shrinks before it is ever cut. */
export const FitText = (props: TextProps) => (
  <Text {...props} numberOfLines={1} adjustsFontSizeToFit style={[props.style, NATURAL_HEIGHT]} />
);
