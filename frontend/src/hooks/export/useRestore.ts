import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { Backup } from '../../services/export/backup/backupFormat';
import type { RestorePreview } from '../../services/export/backup/backupService';
import type { BackupFile } from '../../services/export/backup/backupStream';
import type { OnProgress } from '../../services/export/steps';
import { showToast } from '../../stores/toast';
import { useLongWork } from './useLongWork';

export interface OpenBackup {
  backup: Backup;
  preview: RestorePreview;
}

/** Checks a backup, previews it and restores it. `Restore` draws each step. */
export function useRestore() {
  const { t } = useTranslation();
  const { backups } = useServices();
  const { progress, start } = useLongWork();
  const [opened, setOpened] = useState<OpenBackup>();
  /** What stays on screen until the next file, since it takes longer to read than a toast lasts. */
  const [notice, setNotice] = useState<{ tone: 'expense' | 'warning'; text: string }>();
  const discard = () => backups.discard().catch(console.warn);

  async function read(file: BackupFile, onProgress: OnProgress) {
    const reading = await backups.open(file, done => onProgress(done / 2));
    if (reading.problem) {
      const cause = t(`backup.refusals.${reading.problem}`, { row: reading.row ?? 0 });
      setNotice({ tone: 'expense', text: `${cause} ${t('backup.unchanged')}` });
      return undefined;
    }
    const preview = await backups.preview(reading.value, done => onProgress((1 + done) / 2));
    return { backup: reading.value, preview };
  }

  const open = (picked?: BackupFile) =>
    start('check', async onProgress => {
      setNotice(undefined);
      const file = picked ?? (await backups.pick());
      if (!file) return;
      let checked: OpenBackup | undefined;
      try {
        checked = await read(file, onProgress);
        setOpened(checked);
      } finally {
        if (!checked) await discard();
      }
    });

  return {
    progress,
    notice,
    opened,
    /** With no file, it asks for one. */
    open,

    close: () => {
      setOpened(undefined);
      void discard();
    },

    confirm: (backup: Backup, withDeleted: boolean) =>
      start('restore', async onProgress => {
        setOpened(undefined);
        const { added, pausedTemplates } = await backups
          .restore(backup, { withDeleted }, onProgress)
          .finally(() => void discard());
        showToast({ text: t('backup.restored', { count: added }) });
        if (pausedTemplates > 0)
          setNotice({ tone: 'warning', text: t('backup.paused', { count: pausedTemplates }) });
      }),
  };
}
