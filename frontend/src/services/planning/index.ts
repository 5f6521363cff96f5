import type { ServiceContext } from '../context';
import type { LedgerServices } from '../ledger';

export function createPlanningServices(_context: ServiceContext, _books: LedgerServices) {
  return {};
}
