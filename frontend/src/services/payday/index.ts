import type { ServiceContext } from '../context';
import type { LedgerServices } from '../ledger';
import { createAtHandService } from './atHandService';
import { createPaydayService } from './paydayService';
import { createUsualSpendingService } from './usualSpendingService';

export const createPaydayServices = (context: ServiceContext, _books?: LedgerServices) => ({
  atHand: createAtHandService(context),
  payday: createPaydayService(context),
  usualSpending: createUsualSpendingService(context),
});
