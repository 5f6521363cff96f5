import {
  type Bill,
  firstPeriodOf,
  MAX_TITLE_LENGTH,
  occurrenceIn,
  reminderSchema,
} from '@evcek/core';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { AmountField } from '../../components/Form/AmountField';
import { CategoryField } from '../../components/Form/CategoryField';
import { ChipField } from '../../components/Form/ChoiceFields';
import { DateField } from '../../components/Form/DateField';
import { FormScreen } from '../../components/Form/FormScreen';
import { TextField } from '../../components/Form/TextField';
import { LoadedRecord } from '../../components/Loaded/LoadedRecord';
import { OptionSheet } from '../../components/Sheet/OptionSheet';
import { RowsCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Detail } from '../../components/ui/Text';
import { useLeadOptions } from '../../hooks/bills/useLeadOptions';
import {
  type ReminderSubject,
  useReminderForm,
  useReminderSubject,
} from '../../hooks/bills/useReminderForm';
import { useSheet } from '../../hooks/useSheet';
import type { RouteProps } from '../../navigation/routes';
import { AmountStart, TermFields } from './TermFields';

interface TemplateLinkProps {
  linkable: Bill[];
  linked?: Bill;
  onChange: (id: string | null) => void;
}

function TemplateLink({ linkable, linked, onChange }: TemplateLinkProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const options = [
    { value: null, label: t('common.none') },
    ...linkable.map(({ id, title }) => ({ value: id, label: title })),
  ];
  return (
    <>
      <RowsCard>
        <MenuRow
          icon="repeat"
          title={t('reminders.template')}
          detail={linked?.title ?? t('common.none')}
          value={linked && <Amount minor={linked.amountMinor ?? undefined} />}
          onPress={sheet.open}
        />
      </RowsCard>
      {sheet.isOpen && (
        <OptionSheet
          label={t('reminders.template')}
          options={options}
          value={linked?.id ?? null}
          onChange={onChange}
          onClose={sheet.close}
        >
          <Detail>{t('reminders.linkHint')}</Detail>
        </OptionSheet>
      )}
    </>
  );
}

function Form(subject: ReminderSubject) {
  const { bill, linkable } = subject;
  const { reminder, type = 'expense' } = bill ?? {};
  const { t } = useTranslation();
  const { form, linked, link, remove } = useReminderForm(subject);
  const { control } = form;
  const leadOptions = useLeadOptions();
  const [title, repeat, ownScope] = useWatch({ control, name: ['title', 'repeat', 'scope'] });
  const scope = linked?.scope ?? ownScope;
  const isPaidOneOff =
    bill?.repeat === 'none' &&
    reminder &&
    occurrenceIn(bill, firstPeriodOf(reminder)).state === 'paid';
  const moves = reminder ? scope !== reminder.scope : linked?.scope === 'household';

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(reminder ? 'reminders.edit' : 'reminders.add')}
        form={form}
        warning={
          moves && (
            <Notice
              tone="warning"
              icon="people"
              text={t(scope === 'household' ? 'reminders.shared' : 'reminders.unshared', {
                name: title,
              })}
            />
          )
        }
        onDelete={remove}
      >
        {!linked && (
          <AmountField
            control={control}
            name="amountMinor"
            label={t('common.amount')}
            autoFocus={!reminder}
            aside={<Detail>{t('common.optional')}</Detail>}
          />
        )}
        {!linked && <AmountStart bill={reminder && bill} />}
        <TextField
          control={control}
          name="title"
          label={t('common.name')}
          limit={MAX_TITLE_LENGTH}
        />
        {linkable.length > 0 && (
          <TemplateLink linkable={linkable} linked={linked} onChange={link} />
        )}
        <DateField
          control={control}
          name="dueDate"
          label={t('reminders.dueDate')}
          shortcuts={[0, 1]}
        />
        {isPaidOneOff && repeat === 'none' && <Detail>{t('reminders.staysPaid')}</Detail>}
        <ChipField
          control={control}
          name="repeat"
          label={t('reminders.repeat')}
          options={reminderSchema.shape.repeat.options.map(value => ({
            value,
            label: t(`reminders.repeats.${value}`),
          }))}
        />
        <ChipField control={control} name="leadDays" {...leadOptions} />
        <Detail>{t('reminders.leadHint')}</Detail>
        {!linked && (
          <>
            <CategoryField optional control={control} name="categoryId" type={type} />
            <TermFields bill={reminder && bill} type={type} repeats={repeat !== 'none'} />
          </>
        )}
      </FormScreen>
    </FormProvider>
  );
}

export function ReminderFormScreen({ route }: RouteProps<'ReminderForm'>) {
  const { t } = useTranslation();
  const live = useReminderSubject(route.params?.id, route.params?.templateId);
  return (
    <LoadedRecord title={t('reminders.title')} live={live}>
      {subject => <Form {...subject} />}
    </LoadedRecord>
  );
}
