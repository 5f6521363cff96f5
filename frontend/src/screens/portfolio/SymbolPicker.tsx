import { currencySchema, foldText, normaliseCode, symbolSchema } from '@evcek/core';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components/Sheet/OptionSheet';
import { RowsCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { ErrorText, TextBox } from '../../components/ui/TextBox';
import { CURRENCIES, TICKER_NAMES } from '../../constants/symbols';
import { type FieldProps, useField } from '../../hooks/form/useField';
import { useHoldingWords } from '../../hooks/portfolio/useHoldingWords';
import { useSheet } from '../../hooks/useSheet';
import { joinDetails } from '../../i18n/joinDetails';
import { CLASS_ICONS } from './icons';

type SymbolPickerProps<Values extends FieldValues, Saved> = FieldProps<Values, string, Saved> & {
  label: string;
  assetClass: 'fx' | 'stock' | 'crypto';
};

/** Searches the listed symbols by code or name, and offers what was typed where that is not one. */
export function SymbolPicker<Values extends FieldValues, Saved>({
  label,
  assetClass,
  ...field
}: SymbolPickerProps<Values, Saved>) {
  const { t } = useTranslation();
  const words = useHoldingWords();
  const sheet = useSheet();
  const [query, setQuery] = useState('');
  const { value, onChange, error } = useField<Values, string, Saved>(field);

  const labelOf = (symbol: string) =>
    joinDetails(...new Set([symbol, words.name(assetClass, symbol)]));
  const listed: readonly string[] =
    assetClass === 'fx' ? CURRENCIES : Object.keys(TICKER_NAMES[assetClass]);
  const options = listed
    .map(symbol => ({ value: symbol, label: labelOf(symbol) }))
    .filter(option => foldText(option.label).includes(foldText(query)));
  const typed = (assetClass === 'fx' ? currencySchema : symbolSchema).safeParse(
    normaliseCode(foldText(query))
  ).data;
  if (typed && !options.some(option => option.value === typed)) {
    options.push({ value: typed, label: t('holding.useSymbol', { symbol: typed }) });
  }
  const chosen = value ? labelOf(value) : t('holding.choose');

  function close() {
    sheet.close();
    setQuery('');
  }

  return (
    <Section title={label}>
      <RowsCard>
        <MenuRow
          icon={CLASS_ICONS[assetClass]}
          title={chosen}
          label={`${label}: ${chosen}`}
          onPress={sheet.open}
        />
      </RowsCard>
      <ErrorText text={error} />
      {sheet.isOpen && (
        <OptionSheet
          label={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={close}
        >
          <TextBox
            compact
            label={t('common.search')}
            hint={t(options.length > 0 ? 'holding.searchHint' : 'holding.noMatch')}
            value={query}
            onChangeText={setQuery}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </OptionSheet>
      )}
    </Section>
  );
}
