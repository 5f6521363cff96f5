import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Loaded } from '../../components/Loaded/Loaded';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { Screen } from '../../components/Screen/Screen';
import { Button } from '../../components/ui/Button';
import { Section } from '../../components/ui/Section';
import { useGoals } from '../../hooks/goals/useGoals';
import { useNavigate } from '../../hooks/useNavigate';
import type { TrackedGoal } from '../../services/goals/goalService';
import { GoalCard } from './GoalCard';

function GoalCards({ goals }: { goals: TrackedGoal[] }) {
  const { t } = useTranslation();
  const cardsOf = (status: TrackedGoal['status']) =>
    goals
      .filter(goal => goal.status === status)
      .map(goal => <GoalCard key={goal.scope + goal.id} goal={goal} />);
  const archived = cardsOf('archived');
  return (
    <>
      {cardsOf('active')}
      {cardsOf('reached')}
      {archived.length > 0 && <Section title={t('goals.archiveTitle')}>{archived}</Section>}
    </>
  );
}

export function GoalsScreen() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const live = useGoals();
  const add = { label: t('goals.add'), icon: 'add', onPress: () => navigate('GoalForm') } as const;
  const any = Boolean(live.data?.length);

  return (
    <Screen title={t('more.Goals')} actions={<PrivacyButton />} footer={any && <Button {...add} />}>
      <Loaded live={live}>
        {goals =>
          any ? (
            <GoalCards goals={goals} />
          ) : (
            <EmptyState icon="flag" text={t('goals.empty')} action={add} />
          )
        }
      </Loaded>
    </Screen>
  );
}
