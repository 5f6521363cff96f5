import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { themedStyles, usePalette } from '../../styles/theme';
import { radius, size, space, type } from '../../styles/tokens';
import { Stack } from './Layout';
import { AlertText } from './SpokenText';
import { Detail, Text } from './Text';

export interface TextBoxProps extends TextInputProps {
  label: string;
  /** Shows the label as the placeholder, as a search box does. */
  compact?: boolean;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export const ErrorText = ({ text }: { text?: string }) =>
  text ? (
    <AlertText look="detail" colour="expense">
      {text}
    </AlertText>
  ) : null;

export function TextBox({
  label,
  compact,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}: TextBoxProps) {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <Stack gap="xs">
      {!compact && (
        <Text look="label" colour="secondary" aria-hidden>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholder={compact ? label : undefined}
        placeholderTextColor={palette.muted}
        {...props}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.box, focused && styles.focused, error ? styles.wrong : null, style]}
      />
      {error || !hint ? <ErrorText text={error} /> : <Detail>{hint}</Detail>}
    </Stack>
  );
}

const useStyles = themedStyles(palette => ({
  box: {
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize + 1,
    color: palette.text,
    minHeight: size.touch + space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.m,
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  focused: {
    borderColor: palette.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: palette.accent,
  },
  wrong: { borderColor: palette.expense, outlineColor: palette.expense },
}));
