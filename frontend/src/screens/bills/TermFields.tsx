import { type Bill, type Flow, nextDueOf, type Period, periodOf } from '@evcek/core';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MonthGrid } from '../../components/Calendar/MonthGrid';
import { ScopeField, SwitchField } from '../../components/Form/ChoiceFields';
import { PropertyField } from '../../components/Form/PropertyField';
import { Sheet } from '../../components/Sheet/Sheet';
import { Button } from '../../components/ui/Button';
import { Card, RowsCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/ListRow';
import { Detail } from '../../components/ui/Text';
import type { Terms } from '../../hooks/bills/billTerms';
import { useField } from '../../hooks/form/useField';
import { useDates } from '../../hooks/useDates';
import { useSheet } from '../../hooks/useSheet';
import { CardField } from '../cards/CardField';

type Values = Terms & { amountMinor: string; categoryId: string | null };

/** Says when a new amount starts, where that is not plain. It goes under the amount. */
export function AmountStart({ bill }: { bill?: Bill }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { control } = useFormContext<Values>();
  const { dirtyFields } = useFormState({ control, name: 'amountMinor' });
  if (!bill || bill.repeat === 'none') return null;
  const thisMonth = periodOf(dates.today);
  const rise = bill.earlierAmounts?.at(-1)?.before ?? thisMonth;
  if (rise > thisMonth)
    return <Detail>{t('bills.amountFrom', { month: dates.month(rise) })}</Detail>;

  const changed = dirtyFields.amountMinor && bill.amountMinor !== null;
  if (!changed || (nextDueOf(bill, dates.today)?.period ?? thisMonth) >= thisMonth) return null;
  return (
    <SwitchField
      control={control}
      name="backdated"
      title={t('bills.backdated')}
      detail={t('bills.backdatedHint')}
    />
  );
}

function LastMonthField() {
  const { t } = useTranslation();
  const dates = useDates();
  const sheet = useSheet();
  const { control } = useFormContext<Values>();
  const { value, onChange } = useField<Values, Period | null, Values>({
    control,
    name: 'lastPeriod',
  });

  function pick(period: Period | null) {
    sheet.close();
    onChange(period);
  }

  return (
    <>
      <RowsCard>
        <MenuRow
          title={t('bills.lastMonth')}
          detail={value ? dates.month(value) : t('bills.noEnd')}
          onPress={sheet.open}
        />
      </RowsCard>
      {sheet.isOpen && (
        <Sheet title={t('bills.lastMonth')} onClose={sheet.close}>
          <Card>
            <MonthGrid period={value ?? periodOf(dates.today)} onChange={pick} />
          </Card>
          <Button kind="outline" label={t('bills.noEnd')} onPress={() => pick(null)} />
        </Sheet>
      )}
    </>
  );
}

interface TermFieldsProps {
  /** The bill being edited. */
  bill?: Bill;
  type: Flow;
  repeats?: boolean;
}

/** What a template and a reminder of its own both ask. It goes inside a `FormProvider`. */
export function TermFields({ bill, type, repeats = true }: TermFieldsProps) {
  const { t } = useTranslation();
  const form = useFormContext<Values>();
  const { control } = form;
  const categoryId = useWatch({ control, name: 'categoryId' });
  return (
    <>
      <PropertyField control={control} name="propertyId" categoryId={categoryId} />
      {type === 'expense' && <CardField form={form} />}
      <ScopeField control={control} name="scope" record={bill} />
      <SwitchField
        control={control}
        name="autoPay"
        title={t('bills.autoPay')}
        detail={t('bills.autoPayHint')}
      />
      {repeats && <LastMonthField />}
      {bill && (repeats || !bill.active) && (
        <SwitchField
          control={control}
          name="active"
          title={t('bills.active')}
          detail={t('bills.activeHint')}
        />
      )}
    </>
  );
}
