import { rateRoutes } from '@evcek/core';
import type { PriceIndexService } from '../service/priceIndexService';
import type { Serve } from './serve';

export function priceIndexController(serve: Serve, priceIndex: PriceIndexService) {
  serve(rateRoutes.priceIndex, () => priceIndex.read());
}
