import { MASKED_QUANTITY } from '@evcek/core';
import { useState } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { TextBox, type TextBoxProps } from '../../components/ui/TextBox';
import { type FieldProps, useField } from '../../hooks/form/useField';
import { useMoney } from '../../hooks/useMoney';

type DecimalFieldProps<Values extends FieldValues, Saved> = FieldProps<Values, string, Saved> &
  Pick<TextBoxProps, 'label' | 'hint' | 'autoFocus'>;

/** A quantity, a unit price or a percent. In privacy mode it can be read only while typed in. */
export function DecimalField<Values extends FieldValues, Saved>({
  control,
  name,
  ...box
}: DecimalFieldProps<Values, Saved>) {
  const [focused, setFocused] = useState(false);
  const typed = String(useWatch({ control, name }));
  const shown = useMoney().masked && !focused && typed !== '' ? MASKED_QUANTITY : typed;
  const readings = {
    grouped: shown.replace('.', ''),
    decimal: shown.replace('.', ',').replace(/,?0+$/, ''),
  };
  const { onChange, ref, error } = useField<Values, string, Saved>({ control, name }, readings);
  return (
    <TextBox
      {...box}
      ref={ref}
      value={shown}
      error={error}
      inputMode="decimal"
      autoComplete="off"
      onChangeText={onChange}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
    />
  );
}
