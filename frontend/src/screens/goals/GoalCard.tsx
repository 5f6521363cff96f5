import { useTranslation } from 'react-i18next';
import { ActionCard } from '../../components/ActionCard/ActionCard';
import type { Action } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Layout';
import { useGoalActions } from '../../hooks/goals/useGoals';
import { useMoney } from '../../hooks/useMoney';
import { useNavigate } from '../../hooks/useNavigate';
import { joinDetails } from '../../i18n/joinDetails';
import type { TrackedGoal } from '../../services/goals/goalService';
import { NamedAmount } from '../../components/Amount/NamedAmount';
import { GoalPace } from './GoalPace';

export function GoalCard({ goal }: { goal: TrackedGoal }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const money = useMoney();
  const { setArchived } = useGoalActions();
  const { id, remainingMinor } = goal;
  const reached = remainingMinor === 0;

  const nextSteps: Record<TrackedGoal['status'], Action> = {
    active: {
      label: t('goals.contribute'),
      icon: 'add',
      onPress: () => navigate('ContributionForm', { goalId: id }),
    },
    reached: {
      label: t('goals.archive'),
      icon: 'archive-outline',
      onPress: () => setArchived(goal, true),
    },
    archived: {
      label: t('goals.restore'),
      icon: 'arrow-undo-outline',
      onPress: () => setArchived(goal, false),
    },
  };

  return (
    <ActionCard
      icon={reached ? 'trophy' : 'flag'}
      tone={reached ? 'income' : 'accent'}
      title={goal.title}
      detail={joinDetails(
        !reached && t('goals.left', { amount: money.lira(remainingMinor) }),
        goal.scope === 'household' && t('scope.household')
      )}
      mark={<Icon name="chevron-forward" colour="muted" size={18} />}
      onPress={() => navigate('Goal', { id })}
      action={nextSteps[goal.status]}
    >
      <GoalPace goal={goal}>
        <Row spread>
          <NamedAmount label={t('goals.saved')} minor={goal.savedMinor} />
          <NamedAmount label={t('goals.target')} minor={goal.targetMinor} />
        </Row>
      </GoalPace>
    </ActionCard>
  );
}
