import type { ServiceContext } from '../context';
import type { LedgerServices } from '../ledger';

export const createPaydayServices = (_context: ServiceContext, _books: LedgerServices) => ({});
