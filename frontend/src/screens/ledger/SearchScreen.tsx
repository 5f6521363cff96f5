import { MAX_NOTE_LENGTH } from '@evcek/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { LedgerList } from '../../components/LedgerList/LedgerList';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { Screen } from '../../components/Screen/Screen';
import { TextBox } from '../../components/ui/TextBox';
import { useScope } from '../../hooks/useScope';
import { useDebounced } from '../../hooks/useDebounced';
import { FilterBar, type Narrowing } from './FilterBar';
import { MatchSummary } from './MatchSummary';

export function SearchScreen() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [narrowing, setNarrowing] = useState<Narrowing>({});
  const filter = { ...narrowing, scope: useScope().scope, text: useDebounced(typed.trim()) };

  return (
    <Screen
      ownScroll
      title={t('ledger.searchTitle')}
      subtitle={t('ledger.allMonths')}
      actions={<PrivacyButton />}
    >
      <LedgerList
        filter={filter}
        top={
          <>
            <TextBox
              compact
              autoFocus
              label={t('common.search')}
              placeholder={t('ledger.searchHint')}
              value={typed}
              onChangeText={setTyped}
              maxLength={MAX_NOTE_LENGTH}
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="search"
            />
            <FilterBar value={narrowing} onChange={setNarrowing} />
            <MatchSummary filter={filter} />
          </>
        }
        empty={<EmptyState icon="search" text={t('ledger.noMatch')} />}
      />
    </Screen>
  );
}
