import type { BackgroundJob, ServiceContext } from '../context';
import type { LedgerServices } from '../ledger';
import { createBackupService } from './backup/backupService';
import { createCsvService } from './csvService';
import { createReportService } from './report/reportService';

export function createExportServices(context: ServiceContext, { categories }: LedgerServices) {
  function eraseCopies() {
    try {
      context.device.documents.eraseCopies();
    } catch (error) {
      // A file that will not go must not keep the account from opening or closing.
      console.warn(error);
    }
  }

  /** The copy of a shared file outlives neither a restart nor the account. */
  const fileSweeper: BackgroundJob = {
    start() {
      eraseCopies();
      return eraseCopies;
    },
  };

  return {
    reports: createReportService(context, categories),
    csv: createCsvService(context, categories),
    backups: createBackupService(context),
    fileSweeper,
  };
}
