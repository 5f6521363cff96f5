import type { DeletionLog, LogEntry } from '@evcek/backend/src/gateway/deletionLog';

export function memoryDeletionLog(): DeletionLog {
  let log: LogEntry[] = [];
  return {
    read: () => Promise.resolve(log),
    add(entries) {
      log = log.concat(entries);
      return Promise.resolve();
    },
  };
}
