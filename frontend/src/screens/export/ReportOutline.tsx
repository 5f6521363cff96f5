import { type Flow, remainingOf, type Totals } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { HeroCard } from '../../components/HeroCard/HeroCard';
import { RowsCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { useMoney } from '../../hooks/useMoney';
import { useNavigate } from '../../hooks/useNavigate';
import { useScope } from '../../hooks/useScope';
import { joinDetails } from '../../i18n/joinDetails';
import type { ReportRequest } from '../../services/export/report/reportService';

/** What the PDF will hold. */
export function ReportOutline({ kind, totals }: Pick<ReportRequest, 'kind'> & { totals: Totals }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { masked } = useMoney();
  const { scopeName } = useScope();

  if (totals.count === 0) {
    return (
      <EmptyState
        icon="document-text"
        text={t('reports.empty')}
        action={{ label: t('ledger.add'), icon: 'add', onPress: () => navigate('TransactionForm') }}
      />
    );
  }

  const half = (type: Flow) => ({
    label: t(`figures.${type}.realised`),
    minor: totals[type].realised,
    colour: type,
  });
  return (
    <>
      <HeroCard
        main={{ label: joinDetails(t('ledger.remaining'), scopeName), minor: remainingOf(totals) }}
        halves={[half('income'), half('expense')]}
      />
      <RowsCard>
        <ListRow
          icon="document-text"
          title={t('ledger.count', { count: totals.count })}
          detail={t(`reports.contents.${kind}`)}
        />
      </RowsCard>
      {masked && <Notice tone="warning" icon="eye" text={t('reports.neverMasked')} />}
    </>
  );
}
