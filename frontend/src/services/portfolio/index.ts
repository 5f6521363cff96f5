import type { ServiceContext } from '../context';
import { createHoldingService } from './holdingService';
import { createPortfolioService } from './portfolioService';
import { createRateService } from './rateService';

export function createPortfolioServices(context: ServiceContext) {
  const rates = createRateService(context);
  return {
    rates,
    holdings: createHoldingService(context),
    portfolio: createPortfolioService(context, rates),
  };
}

export type PortfolioServices = ReturnType<typeof createPortfolioServices>;
