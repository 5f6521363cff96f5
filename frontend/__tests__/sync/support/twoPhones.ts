import { periodOf } from '@evcek/core';
import type { LedgerRow } from '../../../src/services/ledger/ledgerQueries';
import type { Entry } from '../../../src/services/ledger/transactionService';
import { type partnersOnAServer, syncInTurn } from './partners';
import { openSyncPhone, type SyncPhone } from './syncPhone';

type Partners = ReturnType<typeof partnersOnAServer>;

export const rowsOn = async (phone: SyncPhone) => (await phone.ledger.page({})).rows;
export const edit = (phone: SyncPhone, row: LedgerRow, values: Partial<Entry> = {}) =>
  phone.transactions.update(row, { ...row, ...values });

/** Two partners' phones, or with `sameUser` two of one person. Phone `first` reconnects first. */
export async function twoPhonesOn(partners: Partners, first: string, { sameUser = false } = {}) {
  const { server, people, owner: a, member } = await partners();
  const b = sameUser ? await openSyncPhone(server, people.owner) : member;
  const today = a.clock.today();
  const month = periodOf(today);
  const both = <Result>(read: (phone: SyncPhone) => Promise<Result>) =>
    Promise.all([read(a), read(b)]);

  return {
    a,
    b,
    today,
    month,
    later: () => server.skipMinutes(1),
    reconnect: () => (first === 'A' ? syncInTurn(a, b, a, b) : syncInTurn(b, a, b, a)),
    clashes: async () => (await both(phone => phone.clashes.list())).flat(),
    /** The phone that meets the other's change while its own is unsent. */
    finder: first === 'A' ? b : a,

    async expectOnBoth(expected: object, read: (phone: SyncPhone) => Promise<unknown> = rowsOn) {
      expect(await both(read)).toMatchObject([expected, expected]);
    },

    async sharedRow(amountMinor: number, values: Partial<Entry> = {}) {
      await a.transactions.add([
        {
          type: 'expense',
          categoryId: 'bills',
          status: 'planned',
          note: '',
          scope: 'household',
          date: today,
          amountMinor,
          ...values,
        },
      ]);
      await syncInTurn(a, b);
      return (await rowsOn(a))[0];
    },

    /** A ₺1.000 template that fell due on the 1st. */
    async sharedBill({ added = false, autoPay = false } = {}) {
      await a.templates.save({
        id: 'su',
        scope: 'household',
        type: 'expense',
        title: 'Su',
        amountMinor: 100_000,
        categoryId: 'bills',
        dayOfMonth: 1,
        autoPayFrom: autoPay ? `${month}-01` : undefined,
      });
      if (added) await a.templates.addToMonth(month);
      await syncInTurn(a, b);
      return { id: `template:su:${month}`, templateId: 'su', billPeriod: month };
    },
  };
}
