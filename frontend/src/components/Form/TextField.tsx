import type { FieldValues } from 'react-hook-form';
import { type FieldProps, useField } from '../../hooks/form/useField';
import { TextBox, type TextBoxProps } from '../ui/TextBox';

type TextFieldProps<Values extends FieldValues, Saved> = FieldProps<Values, string, Saved> &
  Omit<TextBoxProps, 'value' | 'error' | 'maxLength'> & {
    /** Named in the error. Longer text is refused, never cut. */
    limit?: number;
  };

export function TextField<Values extends FieldValues, Saved>({
  control,
  name,
  limit,
  ...box
}: TextFieldProps<Values, Saved>) {
  const { value, onChange, ref, error } = useField<Values, string, Saved>(
    { control, name },
    { limit }
  );
  return <TextBox {...box} ref={ref} value={value} onChangeText={onChange} error={error} />;
}
