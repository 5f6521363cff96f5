import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { useCategories } from '../../hooks/categories/useCategories';
import { usePropertyName } from '../../hooks/property/useProperties';
import { useDates } from '../../hooks/useDates';
import { useScope } from '../../hooks/useScope';
import { joinDetails } from '../../i18n/joinDetails';
import type { RouteProps } from '../../navigation/routes';
import { LedgerScreen } from './LedgerScreen';
import { MatchSummary } from './MatchSummary';

/** The rows behind one figure. They add up to it. */
export function RowsScreen({ route }: RouteProps<'Rows'>) {
  const { t } = useTranslation();
  const dates = useDates();
  const { categoryOf } = useCategories();
  const { scope, inHousehold } = useScope();
  const filter = { scope, ...route.params };
  const scopeName = inHousehold && t(`scope.${filter.scope}`);
  const { type, status = 'all', categoryId, from, to } = filter;

  const propertyName = usePropertyName()(filter.propertyId);
  const figure = type
    ? t(`figures.${type}.${status}`)
    : t((filter.propertyId ?? filter.cardId) ? 'tabs.Transactions' : 'ledger.remaining');
  function months() {
    if (!to) return t('ledger.allMonths');
    if (!from) return t('ledger.upTo', { month: dates.month(to) });
    return from === to ? dates.month(to) : [from, to].map(dates.shortMonth).join(' – ');
  }

  return (
    <LedgerScreen
      title={categoryId ? categoryOf(categoryId).name : figure}
      subtitle={joinDetails(propertyName, months(), scopeName)}
      filter={filter}
      top={<MatchSummary filter={filter} />}
      empty={<EmptyState icon="receipt" text={t('ledger.noRows')} />}
    />
  );
}
