import { foldText } from '../../../text';
import type { Line, LineKind } from './types';
import {
  CASH,
  CHARGE,
  type Direction,
  isToHolder,
  OWN_TRANSFER,
  PAYMENT_ON_ACCOUNT,
  PAYMENT_ON_CARD,
  PAYMENT_ROUTE,
  REFUND,
} from './wording';

type Worded = Pick<Line, 'source' | 'outflow' | 'folded' | 'category'>;

function kindOnCard({ outflow, folded }: Worded, label: string): LineKind {
  if (outflow) return CASH.test(folded) && !CHARGE.test(folded) ? 'cash' : 'expense';
  const isPayment = [PAYMENT_ON_CARD, PAYMENT_ON_ACCOUNT, PAYMENT_ROUTE].some(
    pattern => pattern.test(folded) || pattern.test(label)
  );
  return isPayment && !REFUND.test(folded) && !folded.includes('fatura') ? 'cardPayment' : 'refund';
}

function kindOnAccount({ outflow, folded }: Worded, label: string, holder?: string): LineKind {
  const says = (pattern: RegExp) => pattern.test(folded) || pattern.test(label);
  if (!outflow && says(REFUND)) return 'refund';
  if (!says(CHARGE)) {
    if (says(PAYMENT_ON_ACCOUNT)) return outflow ? 'cardPayment' : 'transfer';
    if (says(CASH)) return 'cash';
    // A rent is also sent "to account no. …".
    if ((says(OWN_TRANSFER) && !/\bkira/.test(folded)) || isToHolder(`${folded} ${label}`, holder))
      return 'transfer';
  }
  return outflow ? 'expense' : 'income';
}

/** What a readable line in lira is. */
export function kindOf(line: Worded, direction: Direction | undefined, holder?: string): LineKind {
  const label = line.category ? foldText(line.category) : '';
  if (line.source === 'card') return kindOnCard(line, label);
  if (direction?.kind === 'refund') return 'refund';
  if (line.source === 'app') {
    if (direction?.kind ?? /^((to|from) '.*'|transfer|balance correction)$/.test(label))
      return 'transfer';
    // The user has said what the row is. An expense with the other sign is money given back.
    if (direction) return line.outflow ? 'expense' : direction.outflow ? 'refund' : 'income';
  }
  return kindOnAccount(line, label, holder);
}
