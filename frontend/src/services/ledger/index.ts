import type { ServiceContext } from '../context';
import { createCategoryService } from './categoryService';
import { createFirstStepsService } from './firstStepsService';
import { createLedgerService } from './ledgerService';
import { createOutlookService } from './outlookService';
import { createTemplateService } from './templateService';
import { createTransactionService } from './transactionService';

export function createLedgerServices(context: ServiceContext) {
  const categories = createCategoryService(context);
  return {
    categories,
    ledger: createLedgerService(context, categories),
    transactions: createTransactionService(context),
    templates: createTemplateService(context),
    outlook: createOutlookService(context),
    firstSteps: createFirstStepsService(context),
  };
}

export type LedgerServices = ReturnType<typeof createLedgerServices>;
