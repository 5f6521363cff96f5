import { useTranslation } from 'react-i18next';
import { BarePage } from '../../components/Screen/BarePage';
import { Button } from '../../components/ui/Button';
import { useSession } from '../../hooks/session/useSession';
import { useAction } from '../../hooks/useAction';
import { useProblemWords } from '../../hooks/useProblemWords';

export function OpenFailedScreen({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const wordProblem = useProblemWords();
  const session = useSession();
  const { run, busy } = useAction();
  return (
    <BarePage title={t('session.failedTitle')} text={wordProblem(error, t('session.failedText'))}>
      <Button label={t('common.retry')} busy={busy} onPress={() => run(session.open)} />
      <Button kind="plain" label={t('session.signOut')} onPress={() => run(session.signOut)} />
    </BarePage>
  );
}
