import type { ServiceContext } from '../context';
import type { LedgerServices } from '../ledger';

export const createCardServices = (_context: ServiceContext, _books: LedgerServices) => ({});
