import type { ServiceContext } from '../context';
import type { LedgerServices } from '../ledger';

export const createImportServices = (_context: ServiceContext, _books: LedgerServices) => ({});
