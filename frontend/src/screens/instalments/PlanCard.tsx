import { useTranslation } from 'react-i18next';
import { ActionCard } from '../../components/ActionCard/ActionCard';
import { NamedAmount } from '../../components/Amount/NamedAmount';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Layout';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { useCategories } from '../../hooks/categories/useCategories';
import { useRowTitle } from '../../hooks/ledger/useRowTitle';
import { useDates } from '../../hooks/useDates';
import { useNavigate } from '../../hooks/useNavigate';
import { joinDetails } from '../../i18n/joinDetails';
import type { StoredPlan } from '../../services/instalments/instalmentQueries';
import { usePalette } from '../../styles/theme';

export function PlanCard({ plan }: { plan: StoredPlan }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const dates = useDates();
  const palette = usePalette();
  const { id, current, totalMinor, leftMinor } = plan;
  const tone = leftMinor > 0 ? 'accent' : 'income';

  return (
    <ActionCard
      icon={useCategories().categoryOf(current.categoryId).icon}
      tone={tone}
      title={useRowTitle()(current)}
      detail={joinDetails(
        t('plans.paidOf', { paid: plan.paidCount, total: plan.count }),
        leftMinor > 0 ? t('plans.next', { date: dates.due(current.date) }) : t('plans.ended'),
        current.scope === 'household' && t('scope.household')
      )}
      mark={<Icon name="chevron-forward" colour="muted" size={18} />}
      onPress={() => navigate('InstalmentPlan', { id })}
    >
      <ProgressBar part={totalMinor - leftMinor} whole={totalMinor} fill={palette[tone]} />
      <Row spread>
        <NamedAmount label={t('plans.left')} minor={leftMinor} />
        <NamedAmount label={t('plans.total')} minor={totalMinor} />
      </Row>
    </ActionCard>
  );
}
