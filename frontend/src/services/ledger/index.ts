import type { ServiceContext } from '../context';
import { createCategoryService } from '../categories/categoryService';
import { createInstalmentService } from '../instalments/instalmentService';
import { createFirstStepsService } from './firstStepsService';
import { createLedgerService } from './ledgerService';
import { createTransactionService } from './transactionService';

export function createLedgerServices(context: ServiceContext) {
  const categories = createCategoryService(context);
  return {
    categories,
    ledger: createLedgerService(context, categories),
    transactions: createTransactionService(context),
    instalments: createInstalmentService(context),
    firstSteps: createFirstStepsService(context),
  };
}

export type LedgerServices = ReturnType<typeof createLedgerServices>;
