import { goldFormSchema, MAX_TITLE_LENGTH, parseQuantity, parseUnitPrice } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { ChipField, SegmentField } from '../../components/Form/ChoiceFields';
import { FormScreen } from '../../components/Form/FormScreen';
import { TextField } from '../../components/Form/TextField';
import { LoadedRecord } from '../../components/Loaded/LoadedRecord';
import { Detail } from '../../components/ui/Text';
import { COST_CURRENCIES } from '../../constants/symbols';
import { useHoldingForm } from '../../hooks/portfolio/useHoldingForm';
import { useHoldingWords } from '../../hooks/portfolio/useHoldingWords';
import { type ShownPosition, usePosition } from '../../hooks/portfolio/usePortfolio';
import { useMoney } from '../../hooks/useMoney';
import type { RouteProps } from '../../navigation/routes';
import { DecimalField } from './DecimalField';
import { CLASS_ICONS } from './icons';
import { PositionPreview } from './PositionPreview';
import { SharingField } from './SharingField';
import { SymbolPicker } from './SymbolPicker';

const CLASSES = ['fx', 'gold', 'stock', 'fund', 'crypto'] as const;

function Form({ held }: { held?: ShownPosition }) {
  const { t } = useTranslation();
  const money = useMoney();
  const words = useHoldingWords();
  const { form, typed, draft, resetSymbol, remove } = useHoldingForm(held);
  const { control } = form;
  const { assetClass, currency } = typed;
  const symbol = { control, name: 'symbol', label: t(`holding.symbol.${assetClass}`) } as const;
  const unit = words.unit(assetClass, typed.symbol);
  const quantity = parseQuantity(typed.quantity, assetClass, typed.symbol).value;

  function priceReading(text: string) {
    const price = parseUnitPrice(text, currency).value;
    return price && `${words.price(price, currency)} / ${unit}`;
  }

  return (
    <FormScreen title={t(held ? 'holding.edit' : 'holding.add')} form={form} onDelete={remove}>
      {!held && (
        <ChipField
          control={control}
          name="assetClass"
          label={t('holding.type')}
          options={CLASSES.map(value => ({
            value,
            label: t(`assetClasses.${value}`),
            icon: CLASS_ICONS[value],
          }))}
          onChanged={resetSymbol}
        />
      )}
      {assetClass === 'fund' && <TextField {...symbol} limit={MAX_TITLE_LENGTH} />}
      {assetClass === 'gold' && (
        <>
          <ChipField
            {...symbol}
            options={goldFormSchema.options.map((value: string) => ({
              value,
              label: words.name('gold', value),
            }))}
          />
          <Detail>{t('holding.goldNote')}</Detail>
        </>
      )}
      {assetClass !== 'fund' && assetClass !== 'gold' && (
        <SymbolPicker {...symbol} assetClass={assetClass} />
      )}
      <DecimalField
        control={control}
        name="quantity"
        label={t('holding.quantity')}
        hint={quantity ? `${money.quantity(quantity)} ${unit}` : t('holding.unit', { unit })}
      />
      {assetClass === 'fund' && (
        <DecimalField
          control={control}
          name="manualPrice"
          label={t('holding.unitPrice')}
          hint={priceReading(typed.manualPrice) ?? t('holding.manualPriceHint')}
        />
      )}
      <DecimalField
        control={control}
        name="avgCost"
        label={t('holding.avgCost')}
        hint={priceReading(typed.avgCost) ?? t('holding.avgCostHint')}
      />
      <SegmentField
        control={control}
        name="currency"
        label={t('holding.costCurrency')}
        options={COST_CURRENCIES.map(value => ({ value, label: value }))}
      />
      {draft && <PositionPreview position={draft} />}
      <SharingField control={control} name="shared" />
    </FormScreen>
  );
}

export function HoldingFormScreen({ route }: RouteProps<'HoldingForm'>) {
  const { t } = useTranslation();
  const live = usePosition(route.params?.id);
  if (!route.params?.id) return <Form />;
  return (
    <LoadedRecord title={t('holding.edit')} live={live}>
      {held => <Form held={held} />}
    </LoadedRecord>
  );
}
