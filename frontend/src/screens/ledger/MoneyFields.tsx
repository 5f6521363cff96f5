import { LIRA, parseAmountIn, parseUnitPrice, writeForeign } from '@evcek/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/Form/AmountField';
import { OptionSheet } from '../../components/Sheet/OptionSheet';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Layout';
import { Tap } from '../../components/ui/Tap';
import { Text } from '../../components/ui/Text';
import { CURRENCIES } from '../../constants/symbols';
import { useCurrencyChoice } from '../../hooks/ledger/useCurrencyChoice';
import { useTypedMoney } from '../../hooks/ledger/useEntryHelp';
import { useMoney } from '../../hooks/useMoney';
import { useSheet } from '../../hooks/useSheet';
import { joinDetails } from '../../i18n/joinDetails';
import { DecimalField } from '../portfolio/DecimalField';
import { type EntryProps, RemainingAfter } from './EntryHelp';

function CurrencyButton({ form, currency }: EntryProps & { currency: string }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const choose = useCurrencyChoice(form);
  const code = currency === LIRA ? t('foreign.liraCode') : currency;
  return (
    <>
      <Tap label={`${t('foreign.currency')}: ${code}`} onPress={sheet.open}>
        <Row gap="xs">
          <Text look="strong" colour="secondary">
            {code}
          </Text>
          <Icon name="chevron-down" colour="secondary" size={14} />
        </Row>
      </Tap>
      {sheet.isOpen && (
        <OptionSheet
          label={t('foreign.currency')}
          options={[
            { value: LIRA, label: joinDetails(t('foreign.liraCode'), t('foreign.lira')) },
            ...CURRENCIES.map(value => ({
              value,
              label: joinDetails(value, t(`currencies.${value}`)),
            })),
          ]}
          value={currency}
          onChange={choose}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

function RateField({ form: { control }, currency }: EntryProps & { currency: string }) {
  const { t } = useTranslation();
  const money = useMoney();
  const typed = useTypedMoney(control);
  return (
    <DecimalField
      control={control}
      name="rate"
      problem={parseUnitPrice(useWatch({ control, name: 'rate' }), LIRA).problem}
      label={t('foreign.rate')}
      hint={
        typed
          ? t('foreign.inLira', { amount: money.lira(typed.amountMinor) })
          : t('foreign.rateHint', { currency })
      }
    />
  );
}

/** The amount with its currency and, for foreign money, its rate. */
export function MoneyFields({ form, row }: EntryProps) {
  const { t } = useTranslation();
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });
  const foreign = currency !== LIRA;
  return (
    <>
      <AmountField
        autoFocus
        control={control}
        name="amountMinor"
        label={t(row?.instalment ? 'instalments.amount' : 'common.amount')}
        onSubmitEditing={form.submit}
        parse={typed => parseAmountIn(typed, currency)}
        write={foreign ? amountMinor => writeForeign({ amountMinor, currency }) : undefined}
        unit={!row?.instalment && <CurrencyButton form={form} currency={currency} />}
        aside={<RemainingAfter form={form} row={row} />}
      />
      {foreign && <RateField form={form} currency={currency} />}
    </>
  );
}
