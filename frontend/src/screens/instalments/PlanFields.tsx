import { LIRA, MAX_INSTALMENTS } from '@evcek/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentField } from '../../components/Form/ChoiceFields';
import { RowsCard } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { MenuRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Detail } from '../../components/ui/Text';
import { useSplitWords } from '../../hooks/instalments/useInstalments';
import { useTypedMoney } from '../../hooks/ledger/useEntryHelp';
import type { TransactionForm } from '../../hooks/ledger/useTransactionForm';
import { useSheet } from '../../hooks/useSheet';
import { NumberSheet } from './NumberSheet';

/** Makes a new expense in lira a plan. */
export function InstalmentChip({ form }: { form: TransactionForm }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const [chosen, type, currency] = useWatch({
    control: form.control,
    name: ['instalments', 'type', 'currency'],
  });
  if (type !== 'expense' || currency !== LIRA) return null;

  const nameOf = (count: number) =>
    count === 1 ? t('instalments.single') : t('instalments.count', { count });
  return (
    <>
      <Chip
        kind="menu"
        label={chosen === 1 ? t('instalments.label') : nameOf(chosen)}
        spokenLabel={`${t('instalments.label')} ${nameOf(chosen)}`}
        selected={chosen > 1}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <NumberSheet
          title={t('instalments.label')}
          hint={t('instalments.hint')}
          highest={MAX_INSTALMENTS}
          value={chosen}
          nameOf={nameOf}
          onPick={form.setInstalments}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

function Split({ form }: { form: TransactionForm }) {
  const splitWords = useSplitWords();
  const typed = useTypedMoney(form.control);
  return typed && <Notice icon="layers" text={splitWords(typed.amountMinor, typed.instalments)} />;
}

/** A new plan's terms, once a number of instalments is chosen. */
export function PlanFields({ form }: { form: TransactionForm }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { control, setValue } = form;
  const [total, firstNumber, autoPay] = useWatch({
    control,
    name: ['instalments', 'firstNumber', 'autoPay'],
  });
  if (total === 1) return null;

  const nameOf = (number: number) =>
    number === 1 ? t('instalments.fromFirst') : t('instalments.position', { number, total });
  return (
    <>
      <SegmentField
        control={control}
        name="perPart"
        label={t('instalments.typedAs')}
        options={[
          { value: false, label: t('instalments.total') },
          { value: true, label: t('instalments.amount') },
        ]}
      />
      <Split form={form} />
      <RowsCard>
        <MenuRow
          title={t('instalments.start')}
          value={<Detail>{nameOf(firstNumber)}</Detail>}
          onPress={sheet.open}
        />
        <SwitchRow
          title={t('instalments.autoPay')}
          detail={t('instalments.autoPayHint')}
          on={autoPay}
          onChange={on => setValue('autoPay', on)}
        />
      </RowsCard>
      {sheet.isOpen && (
        <NumberSheet
          title={t('instalments.start')}
          hint={t('instalments.startHint')}
          highest={total}
          value={firstNumber}
          nameOf={nameOf}
          onPick={number => setValue('firstNumber', number)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
