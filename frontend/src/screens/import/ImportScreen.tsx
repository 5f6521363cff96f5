import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProgressCard } from '../../components/ProgressCard/ProgressCard';
import { Screen } from '../../components/Screen/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/Icon';
import { Notice } from '../../components/ui/Notice';
import { Detail, Text } from '../../components/ui/Text';
import { useImport } from '../../hooks/import/useImport';
import { space } from '../../styles/tokens';
import { Restore } from '../export/Restore';
import { FinishedNotice, PastImports } from './PastImports';
import { PreviewScreen } from './PreviewScreen';

export function ImportScreen() {
  const { t } = useTranslation();
  const { draft, refusal, finished, reading, undone, past, restore, ...actions } = useImport();
  if (draft) return <PreviewScreen draft={draft} onClose={actions.close} />;

  return (
    <Screen
      title={t('importing.title')}
      footer={
        <>
          <Restore restore={restore} />
          {refusal && <Notice tone="expense" text={refusal} />}
          {undone !== undefined && <ProgressCard label={t('importing.undoing')} done={undone} />}
          <Button
            label={t(reading ? 'importing.reading' : 'importing.pick')}
            icon="folder-open-outline"
            busy={reading}
            onPress={actions.pick}
          />
        </>
      }
    >
      {finished ? (
        <FinishedNotice finished={finished} />
      ) : (
        <>
          <Card style={styles.intro}>
            <IconCircle name="document-text" size={64} />
            <Text look="heading" align="center">
              {t('importing.intro')}
            </Text>
            <Detail align="center">{t('importing.howTo')}</Detail>
          </Card>
          <Notice icon="lock-closed" text={t('importing.onDevice')} />
        </>
      )}
      <PastImports imports={past.data ?? []} onUndo={actions.undo} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: space.m, padding: space.xl },
});
