import type { ServiceContext } from '../context';
import type { LedgerServices } from '../ledger';

export const createPropertyServices = (_context: ServiceContext, _books: LedgerServices) => ({});
