import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { Stored } from '../../services/database/records';
import { useAction } from '../useAction';
import { useLive } from '../useLive';
import { useMoney } from '../useMoney';

const TABLES = ['goal', 'contribution'] as const;

export const useGoals = () => useLive(['goals'], TABLES, ({ goals }) => goals.list());

export const useGoal = (id = '') => useLive(['goal', id], TABLES, ({ goals }) => goals.find(id));

export function useGoalActions() {
  const { t } = useTranslation();
  const { goals } = useServices();
  const money = useMoney();
  const { run, offerUndo } = useAction();
  return {
    setArchived: ({ id, title }: Stored<'goal'>, archived: boolean) =>
      run(async () => {
        const undo = await goals.setArchived(id, archived);
        offerUndo(t(archived ? 'goals.archived' : 'goals.restored', { title }), undo);
      }),
    removeContribution: (step: Stored<'contribution'>) =>
      run(async () =>
        offerUndo(
          t('goals.stepDeleted', { amount: money.lira(step.amountMinor) }),
          await goals.removeContribution(step)
        )
      ),
  };
}
