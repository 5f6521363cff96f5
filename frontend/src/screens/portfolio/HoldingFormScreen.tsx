import { goldFormSchema, MAX_TITLE_LENGTH } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/Form/AmountField';
import { ChipField } from '../../components/Form/ChoiceFields';
import { FormScreen } from '../../components/Form/FormScreen';
import { TextField } from '../../components/Form/TextField';
import { LoadedRecord } from '../../components/Loaded/LoadedRecord';
import { Detail } from '../../components/ui/Text';
import { type HoldingForm, useHoldingForm } from '../../hooks/portfolio/useHoldingForm';
import { useHoldingWords } from '../../hooks/portfolio/useHoldingWords';
import { type ShownPosition, usePosition } from '../../hooks/portfolio/usePortfolio';
import type { RouteProps } from '../../navigation/routes';
import { CLASS_ICONS } from './icons';
import { QuantityFields } from './QuantityFields';
import { SharingField } from './SharingField';
import { SymbolPicker } from './SymbolPicker';

const CLASSES = ['fx', 'gold', 'deposit', 'stock', 'fund', 'crypto', 'other'] as const;

function SymbolField({ form: { control }, typed: { assetClass } }: HoldingForm) {
  const { t } = useTranslation();
  const words = useHoldingWords();
  const field = { control, name: 'symbol', label: t(`holding.symbol.${assetClass}`) } as const;
  if (assetClass === 'fx' || assetClass === 'stock' || assetClass === 'crypto') {
    return <SymbolPicker {...field} assetClass={assetClass} />;
  }
  if (assetClass !== 'gold') {
    const placeholder = t(`holding.examples.${assetClass}`);
    return <TextField {...field} placeholder={placeholder} limit={MAX_TITLE_LENGTH} />;
  }
  return (
    <>
      <ChipField
        {...field}
        options={goldFormSchema.options.map((value: string) => ({
          value,
          label: words.name('gold', value),
        }))}
      />
      <Detail>{t('holding.goldNote')}</Detail>
    </>
  );
}

function Form({ held }: { held?: ShownPosition }) {
  const { t } = useTranslation();
  const entry = useHoldingForm(held);
  const { form, typed, resetSymbol, remove } = entry;
  const { control } = form;
  const { assetClass } = typed;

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
      <SymbolField {...entry} />
      {assetClass === 'deposit' || assetClass === 'other' ? (
        <>
          <AmountField control={control} name="amount" label={t(`holding.amount.${assetClass}`)} />
          <Detail>{t('holding.amountHint')}</Detail>
        </>
      ) : (
        <QuantityFields key={assetClass} {...entry} held={held} />
      )}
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
