import { createHouseholdService } from '../household/householdService';
import type { SyncContext } from './syncContext';
import { createSharedBooksService } from '../household/sharedBooksService';
import { createSyncService } from './syncService';
import { createUnsentService } from './unsentService';

export function createSyncServices(context: SyncContext) {
  const sync = createSyncService(context);
  return {
    sync,
    household: createHouseholdService(context, sync),
    sharedBooks: createSharedBooksService(context),
    unsent: createUnsentService(context),
  };
}
