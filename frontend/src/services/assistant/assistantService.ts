import type { ServiceContext } from '../context';
import type { PortfolioServices } from '../portfolio';

export function createAssistantService(
  _context: ServiceContext,
  _portfolio: PortfolioServices['portfolio']
) {
  return {};
}
