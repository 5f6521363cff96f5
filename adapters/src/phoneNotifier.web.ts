import type { Notifier } from '@evcek/frontend/src/services/ports';

/** A closed browser tab cannot ring. */
export const createPhoneNotifier = (): Notifier => ({
  schedule: () => Promise.resolve(),
  cancel: () => Promise.resolve(),
  permission: () => Promise.resolve('unsupported'),
});
