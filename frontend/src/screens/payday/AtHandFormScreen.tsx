import { parseSignedAmount, writeLira } from '@evcek/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/Form/AmountField';
import { SegmentField, SwitchField } from '../../components/Form/ChoiceFields';
import { FormScreen } from '../../components/Form/FormScreen';
import { Loaded } from '../../components/Loaded/Loaded';
import { Screen } from '../../components/Screen/Screen';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { Detail, Text } from '../../components/ui/Text';
import { type AtHandSubject, useAtHandForm, withSign } from '../../hooks/payday/useAtHandForm';
import { useAtHand, useWhoseOptions } from '../../hooks/payday/usePayday';
import { useMoney } from '../../hooks/useMoney';

export function AtHandForm(subject: AtHandSubject) {
  const { sheet } = subject;
  const { t } = useTranslation();
  const money = useMoney();
  const owners = useWhoseOptions();
  const { form, asksWhose, remove } = useAtHandForm(subject);
  const { control } = form;
  const [overdrawn, whose] = useWatch({ control, name: ['overdrawn', 'whose'] });

  return (
    <FormScreen title={t('more.AtHand')} form={form} onDelete={remove}>
      {!sheet && <Text>{t('atHand.purpose')}</Text>}
      <AmountField
        autoFocus
        control={control}
        name="amountMinor"
        label={t('common.amount')}
        parse={parseSignedAmount}
        write={minor => writeLira(withSign(minor, overdrawn))}
        onSubmitEditing={form.submit}
        aside={
          sheet && <Detail>{t('statements.ours', { amount: money.lira(sheet.totalMinor) })}</Detail>
        }
      />
      <Notice text={t('atHand.formText')} />
      {asksWhose && (
        <Section title={owners.label}>
          <SegmentField control={control} name="whose" {...owners} />
          <Detail>{t(`atHand.ownerText.${whose}`)}</Detail>
        </Section>
      )}
      <SwitchField
        control={control}
        name="overdrawn"
        title={t('atHand.overdrawn')}
        detail={t('atHand.overdrawnHint')}
      />
    </FormScreen>
  );
}

export function AtHandFormScreen() {
  const { t } = useTranslation();
  const live = useAtHand();
  if (live.data !== undefined) return <AtHandForm sheet={live.data} />;
  return (
    <Screen title={t('more.AtHand')}>
      <Loaded live={live}>{() => null}</Loaded>
    </Screen>
  );
}
