import { parseDay } from '@evcek/core';
import type { Item, LineChoice } from '@evcek/core/src/rules/import';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AmountField } from '../../components/Form/AmountField';
import { TextField } from '../../components/Form/TextField';
import { Button } from '../../components/ui/Button';
import { amountText, typedAmount, typedField } from '../../hooks/form/typedFields';
import { useEntryForm } from '../../hooks/form/useEntryForm';
import { useDates } from '../../hooks/useDates';
import { MONTH_NAMES } from '../../i18n/dateWords';

const schema = z.object({
  date: typedField(text => parseDay(text, MONTH_NAMES), 'validation.date'),
  amountMinor: typedAmount,
});

/** Completes a line whose date or lira amount the file does not give. */
export function LineForm({ item, onAdd }: { item: Item; onAdd: (values: LineChoice) => void }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { control, submit } = useEntryForm({
    schema,
    initial: {
      date: item.date ? dates.numeric(item.date) : '',
      amountMinor: amountText(item.line.currency ? null : item.amountMinor),
    },
    save({ date, amountMinor }) {
      // A date that the file gave must go on following how the file is read.
      onAdd({ amountMinor, date: date === item.line.date ? undefined : date });
      return Promise.resolve();
    },
  });
  return (
    <>
      <TextField
        control={control}
        name="date"
        label={t('common.date')}
        hint={t('importing.line.dateHint')}
      />
      <AmountField
        small
        control={control}
        name="amountMinor"
        label={t('importing.line.liraAmount')}
      />
      <Button label={t('importing.line.add')} onPress={submit} />
    </>
  );
}
