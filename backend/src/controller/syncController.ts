import { syncRoutes } from '@evcek/core';
import type { SyncService } from '../service/sync/syncService';
import type { Serve } from './serve';

export function syncController(serve: Serve, sync: SyncService) {
  serve(syncRoutes.push, ({ caller, body }) => sync.push(caller.user.id, body.rows));
  serve(syncRoutes.pull, ({ caller, query }) => sync.pull(caller.user.id, query.since));
}
