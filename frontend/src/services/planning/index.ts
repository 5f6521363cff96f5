import type { ServiceContext } from '../context';

export function createPlanningServices(_context: ServiceContext) {
  return {};
}
