import { useTranslation } from 'react-i18next';
import { BarePage } from '../../components/Screen/BarePage';
import { Button } from '../../components/ui/Button';
import { useSession } from '../../hooks/session/useSession';
import { useAction } from '../../hooks/useAction';

export function ErasedFileScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const { run, busy } = useAction();
  return (
    <BarePage title={t('session.erasedTitle')} text={t('session.erasedText')}>
      <Button label={t('session.startEmpty')} busy={busy} onPress={() => run(session.open)} />
    </BarePage>
  );
}
