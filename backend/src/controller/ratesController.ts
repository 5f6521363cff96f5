import type { RatesService } from '../service/ratesService';
import type { Serve } from './serve';

export function ratesController(_serve: Serve, _rates: RatesService) {}
