import type { ServiceContext } from '../context';
import { createCardService } from './cardService';
import { CARD_TABLES } from './statements';
import { createStatementService } from './statementService';
import { keepUnentered } from './unentered';

export function createCardServices(context: ServiceContext) {
  const { database, clock, i18n } = context;
  database.beforeCommit(async (writer, changed) => {
    if (CARD_TABLES.some(table => changed.has(table)))
      await keepUnentered(writer, clock.today(), () => i18n.t('statements.unentered'));
  });
  return { cards: createCardService(context), statements: createStatementService(context) };
}
