import type { ServiceContext } from '../context';
import type { LedgerServices } from '../ledger';
import { createCardService } from './cardService';
import { createStatementService } from './statementService';

export function createCardServices(context: ServiceContext, _books: LedgerServices) {
  return { cards: createCardService(context), statements: createStatementService(context) };
}
