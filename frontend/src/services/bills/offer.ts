/** The rules of the form's offer to enter a new entry as something that was expected. */
import type { Entry } from '../ledger/transactionService';
import type { Expected } from './expected';

interface Typed extends Pick<Entry, 'type' | 'status'> {
  instalments: number;
  amountMinor?: number;
}

/** A new plan is never one payment. A plan's part is exact, so another amount is another purchase. */
export const mayBeEntry = (item: Expected, entry: Typed) =>
  entry.status === 'realised' &&
  entry.instalments === 1 &&
  entry.type !== 'refund' &&
  entry.type === item.type &&
  (!item.row?.instalment || entry.amountMinor === item.amountMinor);

/** What the entry leaves empty stays as it was expected. */
export function entryAsPayment(entry: Entry, item: Expected) {
  const { amountMinor, date, note, cardId, propertyId, foreign } = entry;
  // A note that was typed as personal must not reach the household.
  const isPrivate = entry.scope === 'personal' && item.scope === 'household';
  return {
    amountMinor,
    date,
    foreign,
    ...(note && !isPrivate && { note }),
    ...(cardId && { cardId }),
    ...(propertyId && { propertyId }),
  };
}
