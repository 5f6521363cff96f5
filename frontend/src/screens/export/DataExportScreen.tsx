import { useTranslation } from 'react-i18next';
import { ActionCard } from '../../components/ActionCard/ActionCard';
import { ScopePicker } from '../../components/ScopePicker/ScopePicker';
import { Screen } from '../../components/Screen/Screen';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { useDataExport } from '../../hooks/export/useDataExport';
import { useScope } from '../../hooks/useScope';
import { joinDetails } from '../../i18n/joinDetails';
import { RestoreSheet } from './RestoreSheet';
import { WorkProgress } from './WorkProgress';

export function DataExportScreen() {
  const { t } = useTranslation();
  const { inHousehold, scopeName } = useScope();
  const { progress, notice, opened, ...actions } = useDataExport();

  return (
    <Screen
      title={t('settings.export')}
      footer={progress ? <WorkProgress {...progress} /> : notice && <Notice {...notice} />}
    >
      <Section title={t('tabs.Transactions')}>
        <ScopePicker />
        <ActionCard
          icon="grid"
          title={joinDetails(t('dataExport.csvTitle'), scopeName)}
          detail={t('dataExport.csvText')}
          action={{ label: t('dataExport.csv'), icon: 'share-outline', onPress: actions.shareCsv }}
        />
      </Section>
      <Section title={t('backup.title')}>
        <ActionCard
          icon="archive"
          title={t('backup.createTitle')}
          detail={t(inHousehold ? 'backup.createTextInHousehold' : 'backup.createText')}
          action={{
            label: t('backup.create'),
            icon: 'share-outline',
            onPress: actions.shareBackup,
          }}
        />
        <ActionCard
          icon="refresh"
          title={t('backup.restoreTitle')}
          detail={t('backup.restoreText')}
          action={{
            label: t('backup.pick'),
            icon: 'folder-open-outline',
            onPress: actions.openBackup,
          }}
        />
      </Section>
      <Notice icon="lock-open" text={t('dataExport.unencrypted')} />
      {opened && (
        <RestoreSheet {...opened} onRestore={actions.restore} onClose={actions.closeBackup} />
      )}
    </Screen>
  );
}
