import type { ServiceContext } from '../context';
import type { SyncService } from '../sync/syncService';
import { createFirstDownloadService } from './firstDownloadService';
import { createLastSyncService } from './lastSyncService';
import { createProfileService } from './profileService';

export const createSignedInServices = (context: ServiceContext, sync: SyncService) => ({
  profile: createProfileService(context),
  firstDownload: createFirstDownloadService(context),
  lastSync: createLastSyncService(sync),
});
