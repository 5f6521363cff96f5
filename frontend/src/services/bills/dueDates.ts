import type { Stored } from '../database/records';

/** @deprecated Use `moveBill`. */
export const advanced = (_sql: unknown, reminder: Stored<'reminder'>) => Promise.resolve(reminder);

/** @deprecated Use `afterRowsRemoved` and `afterRowsChanged`. */
export const reopenReminders = (_writer: unknown, _id: string) => Promise.resolve();
