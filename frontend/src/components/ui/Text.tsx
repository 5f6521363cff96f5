import { Text as KittenText } from '@ui-kitten/components';
import type { TextProps as NativeTextProps, TextStyle } from 'react-native';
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
    <KittenText
      {...props}
      style={[type[look], { color: palette[colour], textAlign: align }, style]}
    >
      <>{children}</>
    </KittenText>
  );
}

/** The quiet second line. */
export const Detail = (props: TextProps) => <Text look="detail" colour="muted" {...props} />;
