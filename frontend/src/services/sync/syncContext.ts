import type { ServiceContext } from '../context';
import type { Device } from '../device/types';

export interface SyncContext extends Pick<
  ServiceContext,
  'api' | 'clock' | 'database' | 'newId' | 'user'
> {
  device: Pick<Device, 'presence'>;
}

/** What the steps of one round of sync work with. */
export interface Round extends SyncContext {
  signal: AbortSignal;
  /** Reports, from 0 to 1, on work that takes more than one request. */
  onProgress: (done: number) => void;
}
