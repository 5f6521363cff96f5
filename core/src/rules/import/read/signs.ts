import type { ImportSource } from '../../../model';
import { countOf } from '../lists';
import { commonCategory } from '../shops';
import { forEachInSteps, type Steps } from '../steps';
import type { OutSign } from './types';
import { INCOMING, OUTGOING, PAYMENT_ON_CARD, REFUND } from './wording';

/** A row whose amount is in one column, with no other that gives its direction. */
export interface SignedRow {
  minor: number;
  folded: string;
  /** How far an account's balance moved, where that agrees with the amount. */
  move?: number;
}

const ENOUGH_VOTES = 50;

export const soundsIncoming = (folded: string) =>
  REFUND.test(folded) || PAYMENT_ON_CARD.test(folded);

function wordingSaysOut(folded: string) {
  if (soundsIncoming(folded) || INCOMING.test(folded)) return false;
  // A rent or a fee is as often received as paid, so only shops and their like count.
  const isShop = commonCategory(folded, 'expense') && !commonCategory(folded, 'income');
  return OUTGOING.test(folded) || isShop ? true : undefined;
}

/**
 * Which sign money going out has. The balance proves it. Failing that, an account or an app with
 * both signs has money out negative, and a card is known by its wording and by most rows being
 * purchases.
 */
export function* chooseOutSign(
  rows: readonly SignedRow[],
  source: ImportSource | undefined
): Steps<{ outSign: OutSign; sure: boolean }> {
  const signOf = (lead: number) => (lead >= 0 ? 'negative' : 'positive');
  const negatives = countOf(rows, row => row.minor < 0);
  const majority = 2 * negatives - rows.length;

  const proof =
    countOf(rows, row => row.move === row.minor) - countOf(rows, row => row.move === -row.minor);
  if (proof !== 0) return { outSign: signOf(proof), sure: true };
  if (source && source !== 'card' && majority > 0) return { outSign: 'negative', sure: true };

  let votes = 0;
  yield* forEachInSteps(rows, ({ minor, folded }) => {
    const out = Math.abs(votes) < ENOUGH_VOTES ? wordingSaysOut(folded) : undefined;
    if (out !== undefined) votes += out === minor < 0 ? 1 : -1;
  });
  if (source === 'account' && negatives > 0) return { outSign: 'negative', sure: votes >= 0 };
  const usual = source === 'account' || (source === 'app' && negatives > 0) ? 1 : majority;
  const outSign = signOf(votes || usual);
  if (source === 'card')
    return { outSign, sure: votes * majority > 0 || (!votes && majority !== 0) };
  return { outSign, sure: outSign === 'negative' ? negatives > 0 : votes < 0 && majority < 0 };
}
