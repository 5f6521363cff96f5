import type { ServiceContext } from '../context';

export function createSyncServices(_context: ServiceContext) {
  return { sync: { start: () => () => undefined } };
}
