import type { SyncContext } from './syncContext';
import { createSyncService } from './syncService';
import { createUnsentService } from './unsentService';

export const createSyncServices = (context: SyncContext) => ({
  sync: createSyncService(context),
  unsent: createUnsentService(context),
});
