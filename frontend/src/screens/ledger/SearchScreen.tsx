import { periodFrom } from '@evcek/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { useLedgerYears } from '../../hooks/ledger/useLedger';
import { useScope } from '../../hooks/useScope';
import { useDebounced } from '../../hooks/useDebounced';
import { FilterBar, FilterChip, type Narrowing } from './FilterBar';
import { LedgerScreen } from './LedgerScreen';
import { MatchSummary } from './MatchSummary';
import { SearchBox } from './SearchBox';

export function SearchScreen() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [narrowing, setNarrowing] = useState<Narrowing>({});
  const [year, setYear] = useState<number>();
  const years = useLedgerYears().map(value => ({ value, label: String(value) }));
  const filter = {
    ...narrowing,
    ...(year && { from: periodFrom(year, 1), to: periodFrom(year, 12) }),
    scope: useScope().scope,
    text: useDebounced(typed.trim()),
  };

  return (
    <LedgerScreen
      title={t('ledger.searchTitle')}
      subtitle={year ? String(year) : t('ledger.allMonths')}
      filter={filter}
      top={
        <>
          <SearchBox autoFocus value={typed} onChangeText={setTyped} />
          <FilterBar value={narrowing} onChange={setNarrowing}>
            <FilterChip label={t('ledger.year')} options={years} value={year} onChange={setYear} />
          </FilterBar>
          <MatchSummary filter={filter} />
        </>
      }
      empty={<EmptyState icon="search" text={t('ledger.noMatch')} />}
    />
  );
}
