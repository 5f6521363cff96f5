import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { RowsCard } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { Row } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Detail, Text } from '../../components/ui/Text';
import { useCategories } from '../../hooks/ledger/useCategories';
import {
  useNoteSuggestions,
  usePlannedMatches,
  useRemainingAfter,
} from '../../hooks/ledger/useEntryHelp';
import type { TransactionForm } from '../../hooks/ledger/useTransactionForm';
import { useDates } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import { joinDetails } from '../../i18n/joinDetails';
import type { LedgerRow } from '../../services/ledger/ledgerQueries';

interface HelpProps {
  form: TransactionForm;
  row?: LedgerRow;
}

export function RemainingAfter({ form, row }: HelpProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const minor = useRemainingAfter(form, row);
  return (
    minor !== undefined && (
      <Detail>{t('ledger.remainingAfter', { amount: money.lira(minor) })}</Detail>
    )
  );
}

/** Offers to settle a planned row in place of a new one, so that a salary is not counted twice. */
export function PlannedMatches({ form }: HelpProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const { categoryOf } = useCategories();
  const { matches, settle } = usePlannedMatches(form);
  if (matches.length === 0) return null;
  return (
    <RowsCard>
      <Notice text={t('ledger.plannedMatch')} />
      {matches.map(row => (
        <ListRow
          key={row.id}
          title={row.note || categoryOf(row.categoryId).name}
          detail={dates.short(row.date)}
          value={
            <>
              <Amount minor={row.amountMinor} />
              <Text look="label" colour="accent">
                {t(`ledger.tick.${row.type}`)}
              </Text>
            </>
          }
          onPress={() => settle(row)}
        />
      ))}
    </RowsCard>
  );
}

export function NoteSuggestions({ form, row }: HelpProps) {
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
