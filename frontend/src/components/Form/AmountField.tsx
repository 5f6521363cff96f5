import { MASKED_AMOUNT, parseAmount, writeLira } from '@evcek/core';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';
import { type FieldProps, useField } from '../../hooks/form/useField';
import { useMoney } from '../../hooks/useMoney';
import { themedStyles, usePalette } from '../../styles/theme';
import { radius, space, type } from '../../styles/tokens';
import { Row } from '../ui/Layout';
import { Detail } from '../ui/Text';
import { ErrorText, TextBox } from '../ui/TextBox';

/** The most characters that the large figures fit on the narrowest phone. */
const ROOMY_LENGTH = 10;

type AmountFieldProps<Values extends FieldValues, Saved> = FieldProps<Values, string, Saved> &
  Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> & {
    label: string;
    /** An ordinary box, for an amount that is not the form's first. */
    small?: boolean;
    /** Shown opposite the reading, such as what the amount will lead to. */
    aside?: ReactNode;
    /** A control at the end of the large figures, such as the choice of currency. */
    unit?: ReactNode;
    /** Where other amounts are allowed than `parseAmount` takes. */
    parse?: (typed: string) => ReturnType<typeof parseAmount>;
    /** Words the reading, where the amount is not in lira. */
    write?: (minor: number) => string;
  };

/** The one way to type money. It never rewrites the text, and shows how it is read. */
export function AmountField<Values extends FieldValues, Saved>({
  control,
  name,
  label,
  small,
  aside,
  unit,
  parse = parseAmount,
  write = writeLira,
  autoFocus,
  ...props
}: AmountFieldProps<Values, Saved>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const hidden = useMoney().masked && !focused;
  const { value, onChange, ref, ...field } = useField<Values, string, Saved>({ control, name });
  const { value: minor, problem } = parse(value);

  const reading = minor === undefined || hidden ? '' : write(minor);
  const whole = hidden ? '…' : value.replace(/[^\d,]/g, '').replace(',', '.');
  const cause = unit && problem === 'foreignCurrency' ? 'otherCurrency' : problem;
  const error = field.error && cause ? t(`validation.amount.${cause}`, { whole }) : field.error;
  const input = {
    ...props,
    ref,
    // Focus shows the amount, so in privacy mode a filled field waits for a tap.
    autoFocus: autoFocus && !(hidden && value !== ''),
    value: hidden && value !== '' ? MASKED_AMOUNT : value,
    onChangeText: onChange,
    onFocus: () => setFocused(true),
    onBlur: () => setFocused(false),
    // Typing over ₺650 must not make it ₺650.712.
    selectTextOnFocus: value !== '' && !field.isDirty,
    inputMode: 'decimal',
    autoComplete: 'off',
  } as const;

  if (small) return <TextBox {...input} label={label} hint={reading} error={error} />;
  return (
    <View style={[styles.box, error ? styles.wrong : null]}>
      <Detail aria-hidden>{label}</Detail>
      <Row>
        <TextInput
          {...input}
          aria-label={label}
          accessibilityHint={error}
          placeholder="0"
          placeholderTextColor={palette.border}
          style={[
            styles.input,
            {
              fontSize:
                type.entry.fontSize * Math.max(0.6, Math.min(1, ROOMY_LENGTH / value.length)),
            },
          ]}
        />
        {unit}
      </Row>
      <ErrorText text={error} />
      <Row spread style={styles.foot}>
        <Detail>{reading}</Detail>
        {aside}
      </Row>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  box: {
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.gold,
    backgroundColor: palette.warningTint,
  },
  wrong: { borderColor: palette.expense },
  input: {
    flex: 1,
    minWidth: 0,
    fontFamily: type.entry.fontFamily,
    minHeight: type.entry.lineHeight,
    padding: 0,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  foot: { minHeight: type.detail.lineHeight },
}));
