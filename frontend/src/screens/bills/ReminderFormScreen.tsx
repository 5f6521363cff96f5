import { MAX_LEAD_DAYS, MAX_TITLE_LENGTH, reminderSchema } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { AmountField } from '../../components/Form/AmountField';
import { CategoryField } from '../../components/Form/CategoryField';
import { ChipField, ScopeField, SegmentField } from '../../components/Form/ChoiceFields';
import { DateField } from '../../components/Form/DateField';
import { FormScreen } from '../../components/Form/FormScreen';
import { TextField } from '../../components/Form/TextField';
import { LoadedRecord } from '../../components/Loaded/LoadedRecord';
import { OptionSheet } from '../../components/Sheet/OptionSheet';
import { RowsCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { Detail } from '../../components/ui/Text';
import {
  type ReminderSubject,
  useReminderForm,
  useReminderSubject,
} from '../../hooks/bills/useReminderForm';
import { useSheet } from '../../hooks/useSheet';
import type { RouteProps } from '../../navigation/routes';
import type { MonthTemplate } from '../../services/bills/templateService';

const LEAD_DAYS = Array.from({ length: MAX_LEAD_DAYS + 1 }, (_, days) => days);

interface TemplateLinkProps {
  linkable: MonthTemplate[];
  linked?: MonthTemplate;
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
          value={linked && <Amount minor={linked.amountMinor} />}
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
  const { reminder, linkable } = subject;
  const { t } = useTranslation();
  const { form, linked, link, remove } = useReminderForm(subject);
  const { control } = form;

  return (
    <FormScreen
      title={t(reminder ? 'reminders.edit' : 'reminders.add')}
      form={form}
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
      <TextField control={control} name="title" label={t('common.name')} limit={MAX_TITLE_LENGTH} />
      {linkable.length > 0 && <TemplateLink linkable={linkable} linked={linked} onChange={link} />}
      <DateField
        control={control}
        name="dueDate"
        label={t('reminders.dueDate')}
        shortcuts={[0, 1]}
      />
      <Section title={t('reminders.repeat')}>
        <SegmentField
          control={control}
          name="repeat"
          label={t('reminders.repeat')}
          options={reminderSchema.shape.repeat.options.map(value => ({
            value,
            label: t(`reminders.repeats.${value}`),
          }))}
        />
      </Section>
      <ChipField
        control={control}
        name="leadDays"
        label={t('reminders.lead')}
        options={LEAD_DAYS.map(count => ({
          value: count,
          label: count === 0 ? t('reminders.sameDay') : t('reminders.daysBefore', { count }),
        }))}
      />
      <Detail>{t('reminders.leadHint')}</Detail>
      {!linked && (
        <>
          <CategoryField optional control={control} name="categoryId" type="expense" />
          <ScopeField control={control} name="scope" record={reminder} />
        </>
      )}
    </FormScreen>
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
