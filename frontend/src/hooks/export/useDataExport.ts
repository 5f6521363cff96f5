import { useServices } from '../../context/services';
import { useScope } from '../useScope';
import { useLongWork } from './useLongWork';

export function useDataExport() {
  const { csv, backups } = useServices();
  const { scope } = useScope();
  const { progress, start } = useLongWork();
  return {
    progress,
    shareCsv: () => start('csv', onProgress => csv.share(scope, onProgress)),
    shareBackup: () => start('backup', backups.share),
  };
}
