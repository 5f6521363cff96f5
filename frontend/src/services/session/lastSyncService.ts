import type { SyncService } from '../sync/syncService';

/** A server that does not answer must not hold up signing out. */
const PATIENCE_MS = 2000;

export const createLastSyncService = (sync: SyncService) => ({
  /** Sends what is queued before signing out, and gives the count of writes that are left. */
  async sendWaiting() {
    if ((await sync.waiting()) === 0) return 0;
    await new Promise<void>(resolve => {
      const timer = setTimeout(resolve, PATIENCE_MS);
      function finish() {
        clearTimeout(timer);
        resolve();
      }
      sync.now().then(finish, finish);
    });
    return sync.waiting();
  },
});
