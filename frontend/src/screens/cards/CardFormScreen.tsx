import {
  addMonths,
  closingDateOf,
  daysBetween,
  MAX_NAME_LENGTH,
  parseDebt,
  statementDueDate,
  statementPeriodOn,
} from '@evcek/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AmountField } from '../../components/Form/AmountField';
import { ChipField, ScopeField, SwitchField } from '../../components/Form/ChoiceFields';
import { DateField } from '../../components/Form/DateField';
import { FormScreen } from '../../components/Form/FormScreen';
import { TextField } from '../../components/Form/TextField';
import { LoadedRecord } from '../../components/Loaded/LoadedRecord';
import { Row, Stack } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Detail } from '../../components/ui/Text';
import { useLeadOptions } from '../../hooks/bills/useLeadOptions';
import { type CardSubject, useCardForm, useCardSubject } from '../../hooks/cards/useCardForm';
import { typedDayOfMonth } from '../../hooks/form/typedFields';
import { useDates } from '../../hooks/useDates';
import { useScope } from '../../hooks/useScope';
import type { RouteProps } from '../../navigation/routes';

type FieldsProps = CardSubject & Pick<ReturnType<typeof useCardForm>['form'], 'control'>;

/** The date decides which statement holds the debt, so the form says when that one is due. */
function OpeningDate({ control }: FieldsProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const [date, ...days] = useWatch({ control, name: ['openingDate', 'closingDay', 'dueDay'] });
  const [closingDay, dueDay] = days.map(day => typedDayOfMonth.safeParse(day).data);
  const calendar = closingDay && dueDay ? { card: { closingDay, dueDay }, corrections: [] } : null;
  const lastClosing =
    calendar && closingDateOf(calendar, addMonths(statementPeriodOn(calendar, dates.today), -1));
  const due = calendar && statementDueDate(calendar, statementPeriodOn(calendar, date));
  return (
    <>
      <DateField
        control={control}
        name="openingDate"
        label={t('cards.openingDate')}
        shortcuts={lastClosing ? [0, daysBetween(dates.today, lastClosing)] : [0]}
        latest={dates.today}
      />
      {due && <Notice text={t('cards.openingDue', { date: dates.long(due) })} />}
    </>
  );
}

function Sharing({ control, use }: FieldsProps) {
  const { t } = useTranslation();
  const scope = useWatch({ control, name: 'scope' });
  if (!useScope().inHousehold) return <ScopeField control={control} name="scope" />;
  if (use?.card.scope === 'personal' && use.personalBills.length > 0)
    return <Detail>{t('cards.staysPersonal', { names: use.personalBills.join(', ') })}</Detail>;
  if (use?.usedByOthers) return <Detail>{t('cards.staysShared')}</Detail>;
  return (
    <>
      <ScopeField control={control} name="scope" record={use?.card} />
      <Detail>{t(`cards.scopeText.${scope}`)}</Detail>
    </>
  );
}

function Form(subject: CardSubject) {
  const { use } = subject;
  const { t } = useTranslation();
  const { form, remove } = useCardForm(subject);
  const { control } = form;
  const leadOptions = useLeadOptions();
  const [opening, scope] = useWatch({ control, name: ['openingMinor', 'scope'] });
  const count = scope === 'household' && use?.card.scope === 'personal' ? use.personalRows : 0;

  return (
    <FormScreen
      title={t(use ? 'cards.edit' : 'cards.add')}
      form={form}
      warning={count > 0 && <Notice tone="warning" text={t('cards.sharesRows', { count })} />}
      onDelete={remove}
    >
      {subject.replaces && <Notice text={t('cards.replacesReminder')} />}
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('cards.nameExample')}
        limit={MAX_NAME_LENGTH}
        autoFocus={!use}
      />
      <Row gap="m" style={styles.days}>
        {(['closingDay', 'dueDay'] as const).map(name => (
          <Stack key={name} grow>
            <TextField
              control={control}
              name={name}
              label={t(`cards.day.${name}`)}
              inputMode="numeric"
              selectTextOnFocus
            />
          </Stack>
        ))}
      </Row>
      <Detail>{t('cards.daysHint')}</Detail>
      <AmountField
        small
        control={control}
        name="openingMinor"
        label={t('cards.opening')}
        parse={parseDebt}
      />
      <Detail>{t('cards.openingHint')}</Detail>
      {opening.trim() !== '' && <OpeningDate control={control} />}
      <Sharing control={control} use={use} />
      <ChipField control={control} name="leadDays" {...leadOptions} />
      {use && (
        <SwitchField
          control={control}
          name="archived"
          title={t('cards.archive')}
          detail={t('cards.archiveHint')}
        />
      )}
    </FormScreen>
  );
}

export function CardFormScreen({ route }: RouteProps<'CardForm'>) {
  const { t } = useTranslation();
  return (
    <LoadedRecord title={t('more.Cards')} live={useCardSubject(route.params)}>
      {subject => <Form {...subject} />}
    </LoadedRecord>
  );
}

const styles = StyleSheet.create({ days: { alignItems: 'flex-start' } });
