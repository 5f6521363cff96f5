import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { RowsCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { Detail } from '../../components/ui/Text';
import { useGoalActions } from '../../hooks/goals/useGoals';
import { useMemberName } from '../../hooks/household/useMemberName';
import { useDates } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import { useNavigate } from '../../hooks/useNavigate';
import type { TrackedGoal } from '../../services/goals/goalService';

/** Each contribution, newest first, with what remained after it. */
export function GoalHistory({ goal: { steps, scope } }: { goal: TrackedGoal }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const dates = useDates();
  const money = useMoney();
  const memberName = useMemberName();
  const { removeContribution } = useGoalActions();

  if (steps.length === 0) return <EmptyState icon="wallet" text={t('goals.noSteps')} />;
  return (
    <Section title={t('goals.history')}>
      <RowsCard>
        {steps.map(step => {
          const title = step.opening ? t('goals.opening') : dates.long(step.date);
          return (
            <ListRow
              key={step.id}
              title={title}
              onPress={() => navigate('ContributionForm', { goalId: step.goalId, id: step.id })}
              detail={scope === 'household' ? memberName(step.createdBy) : undefined}
              value={
                <>
                  <Amount signed minor={step.amountMinor} colour="income" />
                  <Detail>{t('goals.left', { amount: money.lira(step.remainingMinor) })}</Detail>
                </>
              }
              control={
                <IconButton
                  kind="bare"
                  icon="trash-outline"
                  label={t('goals.deleteStep', { title, amount: money.lira(step.amountMinor) })}
                  onPress={() => removeContribution(step)}
                />
              }
            />
          );
        })}
      </RowsCard>
    </Section>
  );
}
