import type { ServiceContext } from '../context';
import { createAtHandService } from './atHandService';
import { createPaydayService } from './paydayService';
import { createUsualSpendingService } from './usualSpendingService';

export const createPaydayServices = (context: ServiceContext) => ({
  atHand: createAtHandService(context),
  payday: createPaydayService(context),
  usualSpending: createUsualSpendingService(context),
});
