import { MAX_TITLE_LENGTH } from '@evcek/core';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/Form/AmountField';
import { CategoryField } from '../../components/Form/CategoryField';
import { SegmentField } from '../../components/Form/ChoiceFields';
import { FormScreen } from '../../components/Form/FormScreen';
import { TextField } from '../../components/Form/TextField';
import { LoadedRecord } from '../../components/Loaded/LoadedRecord';
import { RowsCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import {
  type TemplateSubject,
  useTemplateForm,
  useTemplateSubject,
} from '../../hooks/bills/useTemplateForm';
import { useFlowOptions } from '../../hooks/ledger/useFlowOptions';
import { useNavigate } from '../../hooks/useNavigate';
import type { RouteProps } from '../../navigation/routes';
import { AmountStart, TermFields } from './TermFields';

function Form(subject: TemplateSubject) {
  const { bill, row } = subject;
  const { t } = useTranslation();
  const navigate = useNavigate();
  const flows = useFlowOptions();
  const { form, remove } = useTemplateForm(subject);
  const { control } = form;
  const [type, scope] = useWatch({ control, name: ['type', 'scope'] });
  const shares = scope === 'household' && (bill ?? row)?.scope === 'personal';

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(bill ? 'templates.edit' : 'templates.add')}
        form={form}
        warning={
          shares && (
            <Notice
              tone="warning"
              icon="people"
              text={
                bill?.reminder
                  ? t('reminders.shared', { name: bill.reminder.title })
                  : t('templates.sharesRows')
              }
            />
          )
        }
        onDelete={remove}
      >
        {!bill?.reminder && (
          <SegmentField
            control={control}
            name="type"
            {...flows}
            onChanged={() => {
              form.setValue('categoryId', null);
              form.setValue('cardId', null);
            }}
          />
        )}
        <AmountField
          control={control}
          name="amountMinor"
          label={t('common.amount')}
          autoFocus={!bill}
        />
        <AmountStart bill={bill} />
        <TextField
          control={control}
          name="title"
          label={t('common.name')}
          limit={MAX_TITLE_LENGTH}
        />
        <CategoryField control={control} name="categoryId" type={type} />
        <TextField
          control={control}
          name="dayOfMonth"
          label={t('templates.dayOfMonth')}
          hint={t('templates.dayHint')}
          inputMode="numeric"
          selectTextOnFocus
        />
        <TermFields bill={bill} type={type} />
        {bill && (
          <RowsCard>
            <MenuRow
              icon="notifications"
              title={t(bill.reminder ? 'reminders.edit' : 'reminders.add')}
              detail={t('reminders.linkHint')}
              onPress={() => navigate('ReminderForm', { templateId: bill.id })}
            />
          </RowsCard>
        )}
      </FormScreen>
    </FormProvider>
  );
}

export function TemplateFormScreen({ route }: RouteProps<'TemplateForm'>) {
  const { t } = useTranslation();
  const live = useTemplateSubject(route.params?.id, route.params?.fromTransaction);
  return (
    <LoadedRecord title={t('more.Templates')} live={live}>
      {subject => <Form {...subject} />}
    </LoadedRecord>
  );
}
