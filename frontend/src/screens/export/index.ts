import { DataExportScreen } from './DataExportScreen';
import { ReportsScreen } from './ReportsScreen';

export const exportScreens = { Reports: ReportsScreen, DataExport: DataExportScreen };
