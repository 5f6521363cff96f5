import { syncRoutes } from '@evcek/core';
import type { SyncService } from '../service/sync/syncService';
import type { Serve } from './serve';

export function syncController(serve: Serve, sync: SyncService) {
  serve(syncRoutes.push, ({ caller, body }) => sync.push(caller, body.rows));
  serve(syncRoutes.pull, ({ caller, query, signal }) => sync.pull(caller, query, signal));
}
