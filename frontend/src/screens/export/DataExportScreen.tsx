import { useTranslation } from 'react-i18next';
import { ActionCard } from '../../components/ActionCard/ActionCard';
import { ScopePicker } from '../../components/ScopePicker/ScopePicker';
import { Screen } from '../../components/Screen/Screen';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { useDataExport } from '../../hooks/export/useDataExport';
import { useRestore } from '../../hooks/export/useRestore';
import { useFirstDownload } from '../../hooks/household/useSyncStatus';
import { useScope } from '../../hooks/useScope';
import { joinDetails } from '../../i18n/joinDetails';
import { Restore } from './Restore';
import { WorkProgress } from './WorkProgress';

export function DataExportScreen() {
  const { t } = useTranslation();
  const { inHousehold, scopeName } = useScope();
  const { progress, ...actions } = useDataExport();
  const restore = useRestore();
  const { complete } = useFirstDownload();
  const restoring = restore.progress ?? restore.notice ?? restore.opened;

  return (
    <Screen
      title={t('settings.export')}
      footer={
        progress ? <WorkProgress {...progress} /> : restoring && <Restore restore={restore} />
      }
    >
      {!complete && <Notice tone="warning" text={t('dataExport.notDownloaded')} />}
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
            onPress: () => restore.open(),
          }}
        />
      </Section>
      <Notice icon="lock-open" text={t('dataExport.unencrypted')} />
    </Screen>
  );
}
