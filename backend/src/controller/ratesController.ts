import { rateRoutes } from '@evcek/core';
import type { RatesService } from '../service/ratesService';
import type { Serve } from './serve';

export function ratesController(serve: Serve, rates: RatesService) {
  serve(rateRoutes.read, ({ query }) => rates.read(query.symbols));
}
