import {
  AT_HAND_ID,
  cardOf,
  comparePlain,
  type Day,
  MAX_INCLUDED_IDS,
  type Moment,
  momentAt,
  periodOf,
  type Whose,
} from '@evcek/core';
import type { ServiceContext } from '../context';
import { findLive, type Stored } from '../database/records';
import type { RecordWriter } from '../database/recordWriter';
import type { Sql } from '../database/sqlDriver';
import type { LedgerRow } from '../ledger/ledgerQueries';
import { findWallet, moves, selectSheet, typedDayOf } from './atHand';
import { selectPaymentsSince, selectRealisedSince } from './paydayQueries';

const KEY = { id: AT_HAND_ID, scope: 'personal' } as const;

export interface TypedAmount {
  amountMinor: number;
  whose?: Whose;
  /** Enters the gap to what the app had worked out as an expense or income of today. */
  enterDifference?: boolean;
}

export type AtHandEntry = { id: string; realisedAt: Moment } & (
  { row: LedgerRow } | { row?: undefined; payment: Stored<'cardPayment'> }
);

/** Eldeki para: an amount that the user types, moved by all that is realised afterwards. */
export function createAtHandService({ database, clock, user, newId, i18n }: ServiceContext) {
  const wallet = (sql: Sql) => findWallet(sql, user.getState());

  async function findSheet(sql: Sql) {
    const found = await wallet(sql);
    return found && selectSheet(sql, found, clock.today());
  }

  async function addDifference(writer: RecordWriter, amountMinor: number) {
    const gained = amountMinor - ((await findSheet(writer))?.totalMinor ?? amountMinor);
    if (gained === 0) return;
    await writer.put('transaction', {
      id: newId(),
      scope: 'personal',
      type: gained > 0 ? 'income' : 'expense',
      categoryId: gained > 0 ? 'otherIncome' : 'otherExpense',
      amountMinor: Math.abs(gained),
      date: clock.today(),
      status: 'realised',
      note: i18n.t('atHand.differenceNote'),
    });
  }

  return {
    /** `null` until an amount has been typed. */
    sheet: () => database.read(findSheet),

    /** What has moved it since Devreden, the latest first. */
    entries: () =>
      database.read(async (sql): Promise<AtHandEntry[]> => {
        const found = await wallet(sql);
        if (!found) return [];
        const { typedAt, includedIds } = found.typed;
        const month = periodOf(clock.today());
        const since = typedAt > month ? typedAt : month;
        const rows = (await selectRealisedSince(sql, since))
          .filter(row => moves(found, row))
          .map(row => ({ id: row.id, realisedAt: row.realisedAt ?? row.date, row }));
        const payments = (await selectPaymentsSince(sql, since))
          .filter(payment => moves(found, { ...payment, type: 'cardPayment' }))
          .map(payment => ({ id: payment.id, realisedAt: payment.realisedAt, payment }));
        return [...rows, ...payments]
          .filter(({ id }) => !includedIds.includes(id))
          .sort((a, b) => comparePlain(b.realisedAt, a.realisedAt));
      }),

    set: ({ amountMinor, whose, enterDifference }: TypedAmount) =>
      database.write(async writer => {
        if (enterDifference) await addDifference(writer, amountMinor);
        const typedAt = momentAt(clock.now());
        const includedIds = [
          ...(await selectPaymentsSince(writer, typedAt)),
          ...(await selectRealisedSince(writer, typedAt)),
        ]
          .slice(-MAX_INCLUDED_IDS)
          .map(({ id }) => id);
        const held = await findLive(writer, 'atHand', AT_HAND_ID);
        const values = { amountMinor, typedAt, includedIds, whose: whose ?? held?.whose };
        if (held) await writer.patch('atHand', held, { ...values, carriedMinor: undefined });
        else await writer.put('atHand', { ...KEY, ...values });
      }),

    setWhose: (whose: Whose) =>
      database.write(async writer => {
        const held = await findLive(writer, 'atHand', AT_HAND_ID);
        if (held) await writer.patch('atHand', held, { whose });
      }),

    remove: () => database.writeUndoable(writer => writer.remove('atHand', KEY)),

    /** Such a payment may already be in the typed amount, so its tick asks when it was made. */
    wasOverdueWhenTyped: (item: Parameters<typeof cardOf>[0] & { date: Day }) =>
      database.read(async sql => {
        const found = await wallet(sql);
        return found !== null && item.date < typedDayOf(found.typed) && !cardOf(item, found.cards);
      }),
  };
}
