import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { type Backup, MAX_BACKUP_MB } from '../../services/export/backup/backupFormat';
import type { RestorePreview } from '../../services/export/backup/backupService';
import type { OnProgress } from '../../services/export/steps';
import { showToast } from '../../stores/toast';
import { useScope } from '../useScope';
import { useLongWork } from './useLongWork';

export interface OpenBackup {
  backup: Backup;
  preview: RestorePreview;
}

export function useDataExport() {
  const { t } = useTranslation();
  const { csv, backups } = useServices();
  const { scope } = useScope();
  const work = useLongWork();
  const [opened, setOpened] = useState<OpenBackup>();
  /** What stays on screen until the next job, since it takes longer to read than a toast lasts. */
  const [notice, setNotice] = useState<{ tone: 'expense' | 'warning'; text: string }>();

  const start: typeof work.start = (...job) => {
    setNotice(undefined);
    work.start(...job);
  };

  async function open(onProgress: OnProgress) {
    const file = await backups.pick();
    if (!file) return;
    const reading = await backups.read(file, done => onProgress(done / 2));
    if (reading.problem) {
      const { problem, row = 0 } = reading;
      const cause = t(`backup.refusals.${problem}`, { row, limit: MAX_BACKUP_MB });
      setNotice({ tone: 'expense', text: `${cause} ${t('backup.unchanged')}` });
      return;
    }
    const preview = await backups.preview(reading.value, done => onProgress((1 + done) / 2));
    setOpened({ backup: reading.value, preview });
  }

  return {
    progress: work.progress,
    notice,
    opened,
    shareCsv: () => start('csv', onProgress => csv.share(scope, onProgress)),
    shareBackup: () => start('backup', backups.share),
    openBackup: () => start('check', open),
    closeBackup: () => setOpened(undefined),

    restore: (backup: Backup, withDeleted: boolean) =>
      start('restore', async onProgress => {
        setOpened(undefined);
        const { added, pausedTemplates } = await backups.restore(
          backup,
          { withDeleted },
          onProgress
        );
        showToast({ text: t('backup.restored', { count: added }) });
        if (pausedTemplates > 0)
          setNotice({ tone: 'warning', text: t('backup.paused', { count: pausedTemplates }) });
      }),
  };
}
