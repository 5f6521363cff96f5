import type { ServiceContext } from '../context';

export function createPortfolioServices(_context: ServiceContext) {
  return { portfolio: { start: () => () => undefined } };
}

export type PortfolioServices = ReturnType<typeof createPortfolioServices>;
