import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarePage } from '../../components/Screen/BarePage';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Spinner } from '../../components/ui/Spinner';

export function DeletingScreen({ stalled, stop }: { stalled: boolean; stop: () => void }) {
  const { t } = useTranslation();
  return (
    <BarePage title={t('deletion.working')}>
      <View>
        <Spinner />
      </View>
      {stalled && (
        <>
          <Notice tone="warning" text={t('deletion.stalled')} />
          <Button kind="plain" label={t('deletion.stop')} onPress={stop} />
        </>
      )}
    </BarePage>
  );
}
