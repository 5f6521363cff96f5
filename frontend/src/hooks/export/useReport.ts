import { useState } from 'react';
import { useServices } from '../../context/services';
import { reportFilter, type ReportRequest } from '../../services/export/report/reportService';
import { useTotals } from '../ledger/useLedger';
import { usePeriod } from '../usePeriod';
import { useScope } from '../useScope';
import { useLongWork } from './useLongWork';

/** The report being chosen. It starts on the month on show, and leaves the other screens there. */
export function useReport() {
  const { reports } = useServices();
  const { progress, start } = useLongWork();
  const [kind, setKind] = useState<ReportRequest['kind']>('monthly');
  const [period, setPeriod] = useState(usePeriod().period);
  const request = { kind, period, scope: useScope().scope };

  return {
    kind,
    setKind,
    period,
    setPeriod,
    totals: useTotals(reportFilter(request)),
    progress,
    generate: () => start('report', onProgress => reports.share(request, onProgress)),
  };
}
