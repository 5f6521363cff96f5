import { MASKED_QUANTITY, readingsOf } from '@evcek/core';
import { useState } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/ui/Chip';
import { Row, Stack } from '../../components/ui/Layout';
import { TextBox, type TextBoxProps } from '../../components/ui/TextBox';
import { type FieldProps, useField } from '../../hooks/form/useField';
import { useMoney } from '../../hooks/useMoney';

type DecimalFieldProps<Values extends FieldValues, Saved> = FieldProps<Values, string, Saved> &
  Pick<TextBoxProps, 'label' | 'hint' | 'autoFocus'> & {
    /** What its parser makes of the text. Where that is ambiguous, both readings are offered. */
    problem?: string;
  };

/** A quantity, a unit price or a percent. In privacy mode it can be read only while typed in. */
export function DecimalField<Values extends FieldValues, Saved>({
  control,
  name,
  hint,
  problem,
  ...box
}: DecimalFieldProps<Values, Saved>) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const typed = String(useWatch({ control, name }));
  const isAmbiguous = problem === 'ambiguous';
  const hidden = useMoney().masked && !focused && !isAmbiguous && typed !== '';
  const readings = readingsOf(typed);
  const { onChange, ref, error } = useField<Values, string, Saved>({ control, name }, readings);
  return (
    <Stack gap="s">
      <TextBox
        {...box}
        ref={ref}
        value={hidden ? MASKED_QUANTITY : typed}
        hint={isAmbiguous ? t('decimalProblems.ambiguous', readings) : hint}
        error={error}
        inputMode="decimal"
        autoComplete="off"
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
      {isAmbiguous && (
        <Row wrap>
          {Object.values(readings).map(text => (
            <Chip key={text} kind="button" label={text} onPress={() => onChange(text)} />
          ))}
        </Row>
      )}
    </Stack>
  );
}
