import type { ServerContext } from './context';

export function createRatesService(_context: ServerContext) {
  return {};
}

export type RatesService = ReturnType<typeof createRatesService>;
