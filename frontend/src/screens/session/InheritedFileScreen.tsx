import { useTranslation } from 'react-i18next';
import { BarePage } from '../../components/Screen/BarePage';
import { Button } from '../../components/ui/Button';
import { useSession } from '../../hooks/session/useSession';
import { useAction } from '../../hooks/useAction';

export function InheritedFileScreen() {
  const { t } = useTranslation();
  const { keepInherited } = useSession();
  const { run, runIfSure, busy } = useAction();

  const erase = () =>
    runIfSure(
      {
        title: t('session.eraseTitle'),
        text: t('common.noWayBack'),
        label: t('common.delete'),
        danger: true,
      },
      () => keepInherited(false)
    );

  return (
    <BarePage title={t('session.inheritedTitle')} text={t('session.inheritedText')}>
      <Button
        label={t('session.keep')}
        busy={busy}
        onPress={() => run(() => keepInherited(true))}
      />
      <Button kind="plain" label={t('session.startEmpty')} onPress={erase} />
    </BarePage>
  );
}
