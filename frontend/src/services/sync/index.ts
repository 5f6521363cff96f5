import type { ServiceContext } from '../context';

export function createSyncServices(_context: ServiceContext) {
  const done = () => Promise.resolve();
  return { sync: { start: () => () => undefined, now: done, adoptFile: done } };
}
