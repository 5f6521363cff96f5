import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/HeroCard/HeroCard';
import { LoadedRecord } from '../../components/Loaded/LoadedRecord';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { Screen } from '../../components/Screen/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { useGoal } from '../../hooks/goals/useGoals';
import { useLeaveWhen } from '../../hooks/useLeaveWhen';
import { useNavigate } from '../../hooks/useNavigate';
import { joinDetails } from '../../i18n/joinDetails';
import type { RouteProps } from '../../navigation/routes';
import type { TrackedGoal } from '../../services/goals/goalService';
import { GoalHistory } from './GoalHistory';
import { GoalPace } from './GoalPace';

function Details({ goal, deleted }: { goal: TrackedGoal; deleted: boolean }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { id, archived } = goal;
  useLeaveWhen(deleted);

  return (
    <Screen
      title={goal.title}
      subtitle={joinDetails(
        goal.scope === 'household' && t('scope.household'),
        archived && t('goals.archiveTitle')
      )}
      actions={
        <>
          <PrivacyButton />
          <IconButton
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => navigate('GoalForm', { id })}
          />
        </>
      }
      footer={
        !archived && (
          <Button
            label={t('goals.contribute')}
            onPress={() => navigate('ContributionForm', { goalId: id })}
          />
        )
      }
    >
      <HeroCard
        main={{ label: t('goals.saved'), minor: goal.savedMinor }}
        halves={[
          { label: t('goals.targetAmount'), minor: goal.targetMinor },
          { label: t('goals.remaining'), minor: goal.remainingMinor },
        ]}
      />
      <Card>
        <GoalPace goal={goal} />
      </Card>
      <GoalHistory goal={goal} />
    </Screen>
  );
}

export function GoalScreen({ route }: RouteProps<'Goal'>) {
  const { t } = useTranslation();
  const live = useGoal(route.params?.id);
  return (
    <LoadedRecord title={t('more.Goals')} live={live}>
      {goal => <Details goal={goal} deleted={live.data === null} />}
    </LoadedRecord>
  );
}
