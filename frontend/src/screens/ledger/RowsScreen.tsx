import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { LedgerList } from '../../components/LedgerList/LedgerList';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { Screen } from '../../components/Screen/Screen';
import { useCategories } from '../../hooks/categories/useCategories';
import { useDates } from '../../hooks/useDates';
import { useScope } from '../../hooks/useScope';
import { joinDetails } from '../../i18n/joinDetails';
import type { RouteProps } from '../../navigation/routes';
import { MatchSummary } from './MatchSummary';

/** The rows behind one figure. They add up to it. */
export function RowsScreen({ route }: RouteProps<'Rows'>) {
  const { t } = useTranslation();
  const dates = useDates();
  const { categoryOf } = useCategories();
  const { scope, scopeName } = useScope();
  const filter = { ...route.params, scope };
  const { type, status = 'all', categoryId, from, to } = filter;

  const figure = type ? t(`figures.${type}.${status}`) : t('ledger.remaining');
  const months = to
    ? from
      ? dates.month(to)
      : t('ledger.upTo', { month: dates.month(to) })
    : t('ledger.allMonths');

  return (
    <Screen
      ownScroll
      title={categoryId ? categoryOf(categoryId).name : figure}
      subtitle={joinDetails(months, scopeName)}
      actions={<PrivacyButton />}
    >
      <LedgerList
        filter={filter}
        top={<MatchSummary filter={filter} />}
        empty={<EmptyState icon="receipt" text={t('ledger.noRows')} />}
      />
    </Screen>
  );
}
