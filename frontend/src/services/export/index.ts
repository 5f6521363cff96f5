import type { BackgroundJob, ServiceContext } from '../context';
import type { LedgerServices } from '../ledger';
import { createQueue } from '../taskQueue';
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

  /** Each file takes the last one's place, so it waits until that has been handed over. */
  const enqueue = createQueue();
  const oneAtATime = <Request extends unknown[], Service>(
    service: Service & { share: (...request: Request) => Promise<void> }
  ) => ({ ...service, share: (...request: Request) => enqueue(() => service.share(...request)) });

  return {
    reports: oneAtATime(createReportService(context, categories)),
    csv: oneAtATime(createCsvService(context, categories)),
    backups: oneAtATime(createBackupService(context)),
    fileSweeper,
  };
}
