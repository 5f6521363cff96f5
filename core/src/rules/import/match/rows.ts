import { type Day, type Scope, type Transaction, transactionSchema } from '../../../model';
import { splitPurchase } from '../../ledger';
import { splitAmount, toMinor } from '../read/amounts';
import type { Candidate, Entry } from './types';

const FOREIGN_CELL = /^(\S+) ([A-Z]{3}) \S (\S+)$/;

/** Evcek's own CSV writes `1.200,00 USD × 42,35`. */
function foreignIn(cell = '') {
  const [, amount, currency, rate = ''] = FOREIGN_CELL.exec(cell) ?? [];
  if (!amount) return undefined;
  return transactionSchema.shape.foreign.safeParse({
    currency,
    amountMinor: toMinor(splitAmount(amount), ','),
    rate: rate.replaceAll('.', '').replace(',', '.'),
  }).data;
}

/**
 * The row of an entry, then the earlier parts of a purchase that was typed as one sum, and the rest
 * of its plan if that was asked for.
 */
export function rowsOf(entry: Entry, today: Day): [Transaction, ...Transaction[]] {
  const { line, type, date, amountMinor, instalment, match, categoryId = '' } = entry;
  const row: Transaction = {
    type,
    date,
    amountMinor,
    categoryId,
    status: line.own?.planned ? 'planned' : 'realised',
    note: line.note,
    templateId: null,
    instalment: instalment ?? null,
    cardId: type === 'income' ? undefined : entry.cardId,
    foreign: foreignIn(line.own?.foreign),
  };
  if (!instalment) return [row];
  const typed = match?.amountMinor && {
    ...row,
    date: match.date,
    amountMinor: match.amountMinor,
    cardId: match.cardId,
  };
  const earlier = typed
    ? splitPurchase(typed, instalment, today).slice(0, instalment.number - 1)
    : [];
  if (!entry.laterParts || !entry.choice.restOfPlan) return [row, ...earlier];
  const purchase = { ...row, amountMinor: amountMinor * instalment.count };
  const terms = { ...instalment, firstNumber: instalment.number };
  return [row, ...earlier, ...splitPurchase(purchase, terms, today).slice(1)];
}

/** What a line makes of the row that it matches. The row keeps its note and its category. */
export function correctedBy(
  entry: Entry,
  row: Omit<Candidate, 'isRow'>,
  cardScope: Scope | undefined
) {
  const pays = row.status === 'planned' && !entry.line.own?.planned;
  const takesCard = entry.cardId !== undefined && row.type !== 'income';
  const keptCardId = entry.line.source === 'account' ? undefined : row.cardId;
  const isLaterPart = (entry.instalment?.number ?? 1) > 1;
  return {
    ...(entry.instalment && { instalment: entry.instalment, foreign: undefined }),
    amountMinor: entry.amountMinor,
    status: pays ? 'realised' : row.status,
    date: pays || isLaterPart || entry.crossesClosing ? entry.date : row.date,
    cardId: takesCard ? entry.cardId : keptCardId,
    scope: takesCard && cardScope === 'household' ? cardScope : row.scope,
  } as const;
}
