import { flowOf, scopeSchema, transactionStatusSchema, type TransactionType } from '@evcek/core';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components/Sheet/OptionSheet';
import { Chip } from '../../components/ui/Chip';
import { Row } from '../../components/ui/Layout';
import type { ChoiceProps } from '../../components/ui/Segments';
import { useCategories } from '../../hooks/categories/useCategories';
import { useTypeOptions } from '../../hooks/ledger/useFlowOptions';
import { useScope } from '../../hooks/useScope';
import { useSheet } from '../../hooks/useSheet';
import type { LedgerFilter } from '../../services/ledger/ledgerFilter';

export function FilterChip<Value>({ options, ...choice }: ChoiceProps<Value | undefined>) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const chosen = options.find(option => option.value === choice.value)?.label;
  const all = {
    value: undefined,
    label: t('common.all'),
    icon: options[0]?.icon && ('apps' as const),
  };
  return (
    <>
      <Chip
        kind="menu"
        label={chosen ?? choice.label}
        spokenLabel={chosen && `${choice.label}: ${chosen}`}
        selected={chosen !== undefined}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet {...choice} options={[all, ...options]} onClose={sheet.close} />
      )}
    </>
  );
}

export type Narrowing = Pick<LedgerFilter, 'type' | 'categoryId' | 'status'>;

interface FilterBarProps extends PropsWithChildren {
  value: Narrowing;
  onChange: (value: Narrowing) => void;
}

export function FilterBar({ value, onChange, children }: FilterBarProps) {
  const { t } = useTranslation();
  const { inHousehold, scope, setScope } = useScope();
  const all = useCategories().data ?? [];
  const categoriesOf = (type?: TransactionType) =>
    all.filter(one => !type || one.type === flowOf(type));

  function chooseType(type?: TransactionType) {
    const category = categoriesOf(type).find(({ id }) => id === value.categoryId);
    onChange({ ...value, type, categoryId: category?.id });
  }

  return (
    <Row wrap gap="xs">
      <FilterChip {...useTypeOptions()} value={value.type} onChange={chooseType} />
      <FilterChip
        label={t('ledger.category')}
        options={categoriesOf(value.type).map(({ id, name, icon }) => ({
          value: id,
          label: name,
          icon,
        }))}
        value={value.categoryId}
        onChange={categoryId => onChange({ ...value, categoryId })}
      />
      <FilterChip
        label={t('ledger.status')}
        options={transactionStatusSchema.options.map(status => ({
          value: status,
          label: t(`status.${value.type ?? 'either'}.${status}`),
        }))}
        value={value.status}
        onChange={status => onChange({ ...value, status })}
      />
      {inHousehold && (
        <FilterChip
          label={t('scope.label')}
          options={scopeSchema.options.map(one => ({ value: one, label: t(`scope.${one}`) }))}
          value={scope === 'all' ? undefined : scope}
          onChange={chosen => setScope(chosen ?? 'all')}
        />
      )}
      {children}
    </Row>
  );
}
