import type { Paths } from './paths';

export interface ExportParams {
  Reports: undefined;
  DataExport: undefined;
}

export const exportPaths: Paths<ExportParams> = { Reports: 'reports', DataExport: 'export' };
