import { MAX_TITLE_LENGTH } from '@evcek/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/Form/AmountField';
import { CategoryField } from '../../components/Form/CategoryField';
import { ScopeField, SegmentField, SwitchField } from '../../components/Form/ChoiceFields';
import { FormScreen } from '../../components/Form/FormScreen';
import { TextField } from '../../components/Form/TextField';
import { LoadedRecord } from '../../components/Loaded/LoadedRecord';
import { RowsCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { useFlowOptions } from '../../hooks/ledger/useFlowOptions';
import { useReminders } from '../../hooks/bills/useReminders';
import {
  type TemplateSubject,
  useTemplateForm,
  useTemplateSubject,
} from '../../hooks/bills/useTemplateForm';
import { useNavigate } from '../../hooks/useNavigate';
import type { RouteProps } from '../../navigation/routes';

function Form(subject: TemplateSubject) {
  const { template } = subject;
  const { t } = useTranslation();
  const navigate = useNavigate();
  const flows = useFlowOptions();
  const { form, remove } = useTemplateForm(subject);
  const { control } = form;
  const [type, scope] = useWatch({ control, name: ['type', 'scope'] });
  const reminded = useReminders().data?.some(
    reminder => reminder.linkedTemplateId === template?.id
  );

  return (
    <FormScreen
      title={t(template ? 'templates.edit' : 'templates.add')}
      form={form}
      onDelete={remove}
    >
      {!reminded && (
        <SegmentField
          control={control}
          name="type"
          {...flows}
          onChanged={() => form.setValue('categoryId', null)}
        />
      )}
      <AmountField
        control={control}
        name="amountMinor"
        label={t('common.amount')}
        autoFocus={!template}
      />
      <TextField control={control} name="title" label={t('common.name')} limit={MAX_TITLE_LENGTH} />
      <CategoryField control={control} name="categoryId" type={type} />
      <TextField
        control={control}
        name="dayOfMonth"
        label={t('templates.dayOfMonth')}
        hint={t('templates.dayHint')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <ScopeField control={control} name="scope" record={template} />
      {scope === 'household' && (template ?? subject.row)?.scope === 'personal' && (
        <Notice text={t('templates.sharesRows')} />
      )}
      {template && (
        <SwitchField
          control={control}
          name="active"
          title={t('templates.active')}
          detail={t('templates.activeHint')}
        />
      )}
      {template?.type === 'expense' && (
        <RowsCard>
          <MenuRow
            icon="notifications"
            title={t(reminded ? 'reminders.edit' : 'reminders.add')}
            detail={t('reminders.linkHint')}
            onPress={() => navigate('ReminderForm', { templateId: template.id })}
          />
        </RowsCard>
      )}
    </FormScreen>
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
