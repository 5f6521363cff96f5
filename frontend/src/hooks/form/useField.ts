import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

export interface FieldProps<Values extends FieldValues, Value, Saved> {
  control: Control<Values, unknown, Saved>;
  name: FieldPathByValue<Values, Value>;
}

/** One field of a form. A schema's message is a code under `validation`, or a whole key. */
export function useField<Values extends FieldValues, Value, Saved>(
  props: FieldProps<Values, Value, Saved>,
  placeholders: Record<string, unknown> = {}
) {
  const { t } = useTranslation();
  const { field, fieldState } = useController(props);
  const code = fieldState.error?.message;
  const error: string | undefined =
    code &&
    t([`validation.${code}`, code], {
      replace: placeholders,
      defaultValue: t('validation.invalid'),
    });
  const onChange: (value: Value) => void = field.onChange;
  return {
    value: field.value as Value,
    onChange,
    ref: field.ref,
    isDirty: fieldState.isDirty,
    error,
  };
}
