import { type Scope, scopeSchema } from '@evcek/core';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type FieldProps, useField } from '../../hooks/form/useField';
import { useAccount } from '../../hooks/session/useAccount';
import { setPreferences } from '../../stores/preferences';
import { RowsCard } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { type ChoiceProps, Segments } from '../ui/Segments';
import { SwitchRow } from '../ui/SwitchRow';
import { Detail } from '../ui/Text';
import { NoHousehold } from './NoHousehold';

type ChoiceFieldProps<Values extends FieldValues, Value, Saved> = FieldProps<
  Values,
  NoInfer<Value>,
  Saved
> &
  Pick<ChoiceProps<Value>, 'label' | 'options'> & { onChanged?: (value: Value) => void };

function useChoice<Values extends FieldValues, Value, Saved>({
  label,
  options,
  onChanged,
  ...props
}: ChoiceFieldProps<Values, Value, Saved>): ChoiceProps<Value> {
  const { value, onChange } = useField<Values, Value, Saved>(props);
  function choose(chosen: Value) {
    if (chosen === value) return;
    onChange(chosen);
    onChanged?.(chosen);
  }
  return { label, options, value, onChange: choose };
}

export function SegmentField<Values extends FieldValues, const Value, Saved>(
  props: ChoiceFieldProps<Values, Value, Saved>
) {
  return <Segments {...useChoice(props)} />;
}

/** For more options than segments have room for. */
export function ChipField<Values extends FieldValues, const Value, Saved>(
  props: ChoiceFieldProps<Values, Value, Saved>
) {
  return <Chips {...useChoice(props)} />;
}

type SwitchFieldProps<Values extends FieldValues, Saved> = FieldProps<Values, boolean, Saved> & {
  title: string;
  detail?: string;
};

export function SwitchField<Values extends FieldValues, Saved>({
  title,
  detail,
  ...props
}: SwitchFieldProps<Values, Saved>) {
  const { value, onChange } = useField<Values, boolean, Saved>(props);
  return (
    <RowsCard>
      <SwitchRow title={title} detail={detail} on={value} onChange={onChange} />
    </RowsCard>
  );
}

type ScopeFieldProps<Values extends FieldValues, Saved> = FieldProps<Values, Scope, Saved> & {
  /** The row being edited. Only whoever made a shared row may take it out of the household. */
  record?: { scope: Scope; createdBy: string | null };
};

/** Kişisel or Ortak. It shows once there is a household. */
export function ScopeField<Values extends FieldValues, Saved>({
  record,
  ...props
}: ScopeFieldProps<Values, Saved>) {
  const { t } = useTranslation();
  const account = useAccount();
  if (!account.householdId) return <NoHousehold<Values, Saved> {...props} />;
  if (record?.scope === 'household' && record.createdBy !== account.id)
    return <Detail>{t('scope.fixed')}</Detail>;
  return (
    <SegmentField<Values, Scope, Saved>
      {...props}
      label={t('scope.label')}
      options={scopeSchema.options.map(value => ({ value, label: t(`scope.${value}`) }))}
      onChanged={record ? undefined : formScope => setPreferences({ formScope })}
    />
  );
}
