import type { SyncContext } from '../sync/syncContext';
import type { SyncService } from '../sync/syncService';
import { createHouseholdService } from './householdService';
import { createSharedBooksService } from './sharedBooksService';

export const createHouseholdServices = (context: SyncContext, sync: SyncService) => ({
  household: createHouseholdService(context, sync),
  sharedBooks: createSharedBooksService(context),
});
