import type { ServiceContext } from '../context';
import type { LedgerServices } from '../ledger';
import type { PortfolioServices } from '../portfolio';

export function createAssistantService(
  _context: ServiceContext,
  _sources: LedgerServices & PortfolioServices
) {
  return {};
}
