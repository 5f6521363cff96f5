import type { ServiceContext } from '../context';
import type { LedgerServices } from '../ledger';
import { createImportService } from './importService';

export const createImportServices = (context: ServiceContext, { categories }: LedgerServices) => ({
  imports: createImportService(context, categories),
});
