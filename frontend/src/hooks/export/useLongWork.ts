import { useState } from 'react';
import type { OnProgress } from '../../services/export/steps';
import { useAction } from '../useAction';

export type Job = 'report' | 'csv' | 'backup' | 'check' | 'restore';

export interface Progress {
  job: Job;
  /** From 0 to 1. Work that takes a single step has none. */
  done?: number;
}

const ANY_JOB = 'job';

/** Runs one job at a time, and keeps how far it has come. */
export function useLongWork() {
  const { run } = useAction();
  const [progress, setProgress] = useState<Progress>();

  const start = (job: Job, work: (onProgress: OnProgress) => Promise<unknown>) =>
    run(async () => {
      setProgress({ job });
      await work(done => setProgress({ job, done })).finally(() => setProgress(undefined));
    }, ANY_JOB);

  return { progress, start };
}
