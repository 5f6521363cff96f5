import { flowOf, type Instalment, MAX_NOTE_LENGTH, PROPERTY_CATEGORIES } from '@evcek/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CategoryField } from '../../components/Form/CategoryField';
import { ScopeField, SegmentField } from '../../components/Form/ChoiceFields';
import { DateField } from '../../components/Form/DateField';
import { FormScreen } from '../../components/Form/FormScreen';
import { PropertyField } from '../../components/Form/PropertyField';
import { TextField } from '../../components/Form/TextField';
import { LoadedRecord } from '../../components/Loaded/LoadedRecord';
import { RowsCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { useTypeOptions } from '../../hooks/ledger/useFlowOptions';
import { useTransaction } from '../../hooks/ledger/useLedger';
import { useRowActions } from '../../hooks/ledger/useRowActions';
import { type FormSubject, useTransactionForm } from '../../hooks/ledger/useTransactionForm';
import { useTemplateActions } from '../../hooks/bills/useTemplates';
import { useStack } from '../../hooks/useNavigate';
import type { RouteProps } from '../../navigation/routes';
import type { LedgerRow } from '../../services/ledger/ledgerQueries';
import { AwaitedOffer } from '../bills/AwaitedOffer';
import { CardField } from '../cards/CardField';
import { InstalmentChip, PlanFields } from '../instalments/PlanFields';
import { NoteSuggestions } from './EntryHelp';
import { MoneyFields } from './MoneyFields';

const STATUSES = ['realised', 'planned'] as const;

function Reuse({ row }: { row: LedgerRow }) {
  const { t } = useTranslation();
  const stack = useStack();
  const templates = useTemplateActions();
  return (
    <RowsCard>
      <MenuRow
        icon="copy"
        title={t('ledger.duplicate')}
        onPress={() => stack.replace('TransactionForm', { copyOf: row.id })}
      />
      {row.type === 'expense' && row.status === 'realised' && (
        <MenuRow
          icon="return-down-back"
          title={t('ledger.addRefund')}
          onPress={() => stack.replace('TransactionForm', { copyOf: row.id, type: 'refund' })}
        />
      )}
      {templates.canDrawFrom(row) && (
        <MenuRow
          icon="repeat"
          title={t('ledger.saveAsTemplate')}
          onPress={() => templates.create(row.id)}
        />
      )}
    </RowsCard>
  );
}

function PlanNotice({ planId, number, count }: Instalment['instalment']) {
  const { t } = useTranslation();
  const stack = useStack();
  return (
    <Notice
      icon="layers"
      text={t('instalments.position', { number, total: count })}
      action={{
        label: t('instalments.openPlan'),
        onPress: () => stack.popTo('InstalmentPlan', { id: planId }),
      }}
    />
  );
}

function Form(subject: FormSubject) {
  const { row } = subject;
  const { t } = useTranslation();
  const types = useTypeOptions();
  const { remove } = useRowActions();
  const form = useTransactionForm(subject);
  const { control } = form;
  const [type, categoryId] = useWatch({ control, name: ['type', 'categoryId'] });
  const suggestsProperty = PROPERTY_CATEGORIES.some(id => id === categoryId);
  const propertyField = (
    <PropertyField control={control} name="propertyId" categoryId={categoryId} />
  );

  return (
    <FormScreen
      title={t(row ? 'ledger.edit' : 'ledger.add')}
      form={form}
      warning={!row && <AwaitedOffer form={form} />}
      onDelete={row && (() => remove(row, form.close))}
    >
      {row?.instalment ? (
        <PlanNotice {...row.instalment} />
      ) : (
        <SegmentField
          control={control}
          name="type"
          {...types}
          onChanged={chosen => form.typeChanged(chosen, type)}
        />
      )}
      <MoneyFields form={form} row={row} />
      <CategoryField control={control} name="categoryId" type={flowOf(type)} />
      {suggestsProperty && propertyField}
      <DateField
        control={control}
        name="date"
        label={t('common.date')}
        onChanged={form.dateChanged}
      >
        {!row && <InstalmentChip form={form} />}
      </DateField>
      <PlanFields form={form} />
      <SegmentField
        control={control}
        name="status"
        label={t('ledger.status')}
        options={STATUSES.map(value => ({ value, label: t(`status.${type}.${value}`) }))}
        onChanged={form.statusChanged}
      />
      {type !== 'income' && <CardField form={form} remember={!row && !subject.original} />}
      <ScopeField control={control} name="scope" record={row} />
      <TextField
        compact
        control={control}
        name="note"
        label={t('ledger.note')}
        limit={MAX_NOTE_LENGTH}
        onSubmitEditing={form.submit}
      />
      <NoteSuggestions form={form} row={row} />
      {!suggestsProperty && propertyField}
      {row && <Reuse row={row} />}
    </FormScreen>
  );
}

export function TransactionFormScreen({ route }: RouteProps<'TransactionForm'>) {
  const { t } = useTranslation();
  const { id, copyOf, ...start } = route.params ?? {};
  const live = useTransaction(id ?? copyOf);
  if (!id && !copyOf) return <Form {...start} />;
  return (
    <LoadedRecord title={t('ledger.edit')} live={live}>
      {({ row, usableCategoryId }) =>
        id ? <Form row={row} /> : <Form {...start} original={row} categoryId={usableCategoryId} />
      }
    </LoadedRecord>
  );
}
