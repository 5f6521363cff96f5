import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { RecordKey } from '../../services/database/recordWriter';
import { useAction } from '../useAction';
import { useLive } from '../useLive';

const TABLES = ['goal', 'contribution'] as const;

export const useGoals = () => useLive(['goals'], TABLES, ({ goals }) => goals.list());

export const useGoal = (id = '') => useLive(['goal', id], TABLES, ({ goals }) => goals.find(id));

export function useGoalActions() {
  const { t } = useTranslation();
  const { goals } = useServices();
  const { run, offerUndo } = useAction();
  return {
    setArchived: (id: string, archived: boolean) =>
      run(async () => {
        const undo = await goals.setArchived(id, archived);
        offerUndo(t(archived ? 'goals.archived' : 'goals.restored'), undo);
      }),
    removeContribution: (key: RecordKey) =>
      run(async () => offerUndo(t('goals.stepDeleted'), await goals.removeContribution(key))),
  };
}
