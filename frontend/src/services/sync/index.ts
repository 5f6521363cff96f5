import { createClashService } from './clashService';
import type { SyncContext } from './syncContext';
import { createSyncService } from './syncService';
import { createUnsentService } from './unsentService';

export const createSyncServices = (context: SyncContext) => ({
  sync: createSyncService(context),
  clashes: createClashService(context),
  unsent: createUnsentService(context),
});
