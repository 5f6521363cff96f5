import {
  AT_HAND_ID,
  cardOf,
  type Day,
  firstDayOf,
  periodOf,
  type Scope,
  signedAmount,
  sumOf,
  type TransactionType,
  type User,
  type Whose,
} from '@evcek/core';
import { selectCards, type StoredCard } from '../cards/cardQueries';
import { findLive, type Stored } from '../database/records';
import type { Sql } from '../database/sqlDriver';
import { selectMovedSums, selectPaymentsSince } from './paydayQueries';

/** What decides whether something moves this user's Eldeki para. */
export interface Wallet {
  typed: Stored<'atHand'>;
  cards: StoredCard[];
  whose: Whose;
  userId: string;
}

export interface AtHandSheet {
  typedOn: Day;
  /** `undefined` until the user has been asked. */
  whose: Whose | undefined;
  /** The day of Devreden: the month's first, or the day that the amount was typed. */
  since: Day;
  /** Signed, and adding up to `totalMinor`. */
  lines: Record<'broughtForward' | TransactionType | 'statements', number>;
  totalMinor: number;
}

interface Realised {
  scope: Scope;
  realisedBy?: string;
  createdBy?: string | null;
}

export const typedDayOf = ({ typedAt }: Stored<'atHand'>): Day => typedAt.slice(0, 10);

export async function findWallet(sql: Sql, user: User): Promise<Wallet | null> {
  const typed = await findLive(sql, 'atHand', AT_HAND_ID);
  if (!typed) return null;
  return { typed, cards: await selectCards(sql), whose: typed.whose ?? 'mine', userId: user.id };
}

const isFollowed = ({ whose, userId }: Wallet, { scope, realisedBy, createdBy }: Realised) =>
  whose === 'ours' || scope === 'personal' || (realisedBy ?? createdBy) === userId;

/** A shared row on a card that this user cannot see is paid by the card's owner, whoever ticks it. */
export const isOnAnothersCard = ({ cards }: Wallet, row: Parameters<typeof cardOf>[0]) =>
  row.scope === 'household' && row.type !== 'income' && Boolean(row.cardId) && !cardOf(row, cards);

export const rowMoves = (wallet: Wallet, row: Parameters<typeof cardOf>[0] & Realised) =>
  !cardOf(row, wallet.cards) &&
  (isOnAnothersCard(wallet, row) ? wallet.whose === 'ours' : isFollowed(wallet, row));

export const paymentMoves = (wallet: Wallet, payment: Stored<'cardPayment'>) =>
  wallet.cards.some(({ id, scope }) => id === payment.cardId && scope === payment.scope) &&
  isFollowed(wallet, payment) &&
  !wallet.typed.includedIds.includes(payment.id);

export async function selectSheet(sql: Sql, wallet: Wallet, today: Day): Promise<AtHandSheet> {
  const { typed } = wallet;
  const month = periodOf(today);
  const sums = (await selectMovedSums(sql, month)).filter(sum => rowMoves(wallet, sum));
  const payments = (await selectPaymentsSince(sql, typed.typedAt)).filter(payment =>
    paymentMoves(wallet, payment)
  );
  const moved = (type: TransactionType) =>
    sumOf(sums, sum => (sum.type === type ? signedAmount(sum) : 0));
  const paid = (earlier: boolean) =>
    sumOf(payments, one => (one.realisedAt < month === earlier ? -one.amountMinor : 0));
  const earlier = sumOf(sums, sum => signedAmount({ ...sum, amountMinor: sum.earlierMinor }));

  const lines = {
    broughtForward: typed.amountMinor + earlier + paid(true),
    income: moved('income'),
    refund: moved('refund'),
    expense: moved('expense'),
    statements: paid(false),
  };
  const typedOn = typedDayOf(typed);
  return {
    typedOn,
    whose: typed.whose,
    since: typedOn > month ? typedOn : firstDayOf(month),
    lines,
    totalMinor: sumOf(Object.values(lines), line => line),
  };
}
