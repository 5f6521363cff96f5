import { useServices } from '../../context/services';
import { useAction } from '../useAction';
import { useLive } from '../useLive';

export function useFirstSteps() {
  const { firstSteps } = useServices();
  const { run } = useAction();
  const { data } = useLive(
    ['firstSteps'],
    ['transaction', 'template', 'holding', 'facts'],
    firstSteps.remaining
  );
  return { steps: data ?? [], dismiss: () => run(firstSteps.dismiss) };
}
