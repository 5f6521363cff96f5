import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/ui/Chip';
import { Row } from '../../components/ui/Layout';
import { Detail } from '../../components/ui/Text';
import { useCategories } from '../../hooks/categories/useCategories';
import { useNoteSuggestions, useRemainingAfter } from '../../hooks/ledger/useEntryHelp';
import type { TransactionForm } from '../../hooks/ledger/useTransactionForm';
import { useMoney } from '../../hooks/useMoney';
import { joinDetails } from '../../i18n/joinDetails';
import type { LedgerRow } from '../../services/ledger/ledgerQueries';

export interface EntryProps {
  form: TransactionForm;
  row?: LedgerRow;
}

export function RemainingAfter({ form, row }: EntryProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const minor = useRemainingAfter(form, row);
  return (
    minor !== undefined && (
      <Detail>{t('ledger.remainingAfter', { amount: money.lira(minor) })}</Detail>
    )
  );
}

export function NoteSuggestions({ form, row }: EntryProps) {
  const { categoryOf } = useCategories();
  const { suggestions, take } = useNoteSuggestions(form, row);
  if (suggestions.length === 0) return null;
  return (
    <Row wrap>
      {suggestions.map(earlier => {
        const { name, icon } = categoryOf(earlier.categoryId);
        return (
          <Chip
            key={earlier.id}
            kind="button"
            icon={icon}
            label={joinDetails(earlier.note, name)}
            onPress={() => take(earlier)}
          />
        );
      })}
    </Row>
  );
}
