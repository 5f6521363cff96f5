import {
  AT_HAND_ID,
  cardOf,
  type Day,
  firstDayOf,
  MAX_INCLUDED_IDS,
  momentAt,
  periodOf,
  type Scope,
  sumOf,
  type User,
  type Whose,
} from '@evcek/core';
import { selectCards, type StoredCard } from '../cards/cardQueries';
import { findLive, type Stored } from '../database/records';
import type { RecordWriter } from '../database/recordWriter';
import type { Sql } from '../database/sqlDriver';
import {
  type MovedSum,
  selectMovedSums,
  selectPaymentsSince,
  selectRealisedSince,
} from './paydayQueries';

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
  lines: Record<'broughtForward' | MovedSum['type'], number>;
  totalMinor: number;
}

interface Movement {
  type: MovedSum['type'];
  scope: Scope;
  cardId?: string;
  realisedBy?: string;
  createdBy?: string | null;
}

export const typedDayOf = ({ typedAt }: Stored<'atHand'>): Day => typedAt.slice(0, 10);

export async function findWallet(sql: Sql, user: Pick<User, 'id'>): Promise<Wallet | null> {
  const typed = await findLive(sql, 'atHand', AT_HAND_ID);
  if (!typed) return null;
  return { typed, cards: await selectCards(sql), whose: typed.whose ?? 'mine', userId: user.id };
}

const isFollowed = ({ whose, userId }: Wallet, { scope, realisedBy, createdBy }: Movement) =>
  whose === 'ours' || scope === 'personal' || (realisedBy ?? createdBy) === userId;

/** A shared row on a card that this user cannot see is paid by the card's owner, whoever ticks it. */
export const isOnAnothersCard = ({ cards }: Wallet, row: Parameters<typeof cardOf>[0]) =>
  row.scope === 'household' && row.type !== 'income' && Boolean(row.cardId) && !cardOf(row, cards);

/** Whether a row, a card payment or a sum of either leaves or enters this user's money. */
export function moves(wallet: Wallet, { type, ...moved }: Movement) {
  const row = { ...moved, type: type === 'cardPayment' ? 'expense' : type } as const;
  const card = cardOf(row, wallet.cards);
  if (type === 'cardPayment') return card?.scope === row.scope && isFollowed(wallet, row);
  if (card) return false;
  return isOnAnothersCard(wallet, row) ? wallet.whose === 'ours' : isFollowed(wallet, row);
}

export async function selectSheet(sql: Sql, wallet: Wallet, today: Day): Promise<AtHandSheet> {
  const { typed } = wallet;
  const month = periodOf(today);
  const lines = {
    broughtForward: typed.amountMinor + (typed.carriedMinor ?? 0),
    income: 0,
    refund: 0,
    expense: 0,
    cardPayment: 0,
  };
  for (const sum of await selectMovedSums(sql, month)) {
    if (!moves(wallet, sum)) continue;
    const sign = sum.type === 'income' || sum.type === 'refund' ? 1 : -1;
    lines.broughtForward += sign * sum.earlierMinor;
    lines[sum.type] += sign * sum.amountMinor;
  }
  const typedOn = typedDayOf(typed);
  return {
    typedOn,
    whose: typed.whose,
    since: typedOn > month ? typedOn : firstDayOf(month),
    lines,
    totalMinor: sumOf(Object.values(lines), line => line),
  };
}

/**
 * Starts Eldeki para again just after the household's last row, at the same figure, so that it stays
 * whether those rows leave the phone or come back as personal. Starting from now would lose the
 * personal rows that this phone has not pulled yet.
 */
export async function carryPastHousehold(writer: RecordWriter, userId: string) {
  const wallet = await findWallet(writer, { id: userId });
  if (!wallet) return;
  const { typed } = wallet;
  const shared = [
    ...(await selectPaymentsSince(writer, typed.typedAt)),
    ...(await selectRealisedSince(writer, typed.typedAt)),
  ].flatMap(({ id, scope, date, realisedAt = date }) =>
    scope === 'household' ? { id, realisedAt } : []
  );
  const now = momentAt(writer.now);
  const typedAt = shared
    .flatMap(({ realisedAt }) => (realisedAt <= now ? realisedAt : []))
    .sort()
    .at(-1);
  if (!typedAt) return;

  const total = async () => (await selectSheet(writer, wallet, typedDayOf(typed))).totalMinor;
  const before = await total();
  const later = shared.filter(({ realisedAt }) => realisedAt >= typedAt).map(({ id }) => id);
  const start = { typedAt, includedIds: [...typed.includedIds, ...later].slice(-MAX_INCLUDED_IDS) };
  await writer.patch('atHand', typed, start, { automatic: true });
  // Kept apart, so that the amount keeps the stamp by which it outranks one typed earlier.
  const carriedMinor = (typed.carriedMinor ?? 0) + before - (await total());
  await writer.patch('atHand', { ...typed, ...start }, { carriedMinor }, { automatic: true });
}
