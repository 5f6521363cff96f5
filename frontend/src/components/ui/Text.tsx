import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import type { Colour } from '../../styles/palette';
import { usePalette } from '../../styles/theme';
import { type, type TypeStyle } from '../../styles/tokens';

export interface TextProps extends NativeTextProps {
  look?: TypeStyle;
  colour?: Colour;
  align?: TextStyle['textAlign'];
}

export function Text({
  look = 'body',
  colour = 'text',
  align,
  style,
  children,
  ...props
}: TextProps) {
  const palette = usePalette();
  return (
    <NativeText
      {...props}
      style={[type[look], { color: palette[colour], textAlign: align }, style]}
    >
      {children}
    </NativeText>
  );
}

/** The quiet second line. */
export const Detail = (props: TextProps) => <Text look="detail" colour="muted" {...props} />;
