/** Changes that meet across a bill's separate records, where no merge of one row can see them. */
import { addMonths, daysBetween, occurrenceIn, periodOf } from '@evcek/core';
import type { TemplateValues } from '../../src/services/bills/billWrites';
import { RENT } from '../ledger/support';
import { partnersOnAServer, syncInTurn } from '../sync/support/partners';
import type { SyncPhone } from '../sync/support/syncPhone';

const partners = partnersOnAServer();
const SHARED = { ...RENT, scope: 'household', amountMinor: 100_000, dayOfMonth: 5 } as const;

const rowsOn = async (phone: SyncPhone) => (await phone.ledger.page({})).rows;
const change = async (phone: SyncPhone, values: TemplateValues) =>
  phone.templates.update((await phone.templates.find(RENT.id))!, values);

describe.each(['A', 'B'])('when %s reconnects first', first => {
  /** A shared ₺1.000 that is first due on the 5th of next month. */
  async function sharedBill({ autoPay = true, added = false } = {}) {
    const { server, owner: a, member: b } = await partners();
    const month = addMonths(periodOf(a.clock.today()), 1);
    await a.templates.save({ ...SHARED, autoPayFrom: autoPay ? `${month}-01` : undefined });
    if (added) await a.templates.addToMonth(month);
    await syncInTurn(a, b);
    const phones = first === 'A' ? [a, b] : [b, a];
    return {
      a,
      b,
      month,
      bill: { id: `template:rent:${month}`, templateId: RENT.id, billPeriod: month },
      later: () => server.skipMinutes(1),
      fallDue: () => server.skipMinutes(daysBetween(a.clock.today(), `${month}-05`) * 24 * 60),
      async reconnect() {
        await syncInTurn(...phones, ...phones);
        for (const phone of phones) await phone.autoPay.run();
        await syncInTurn(...phones, ...phones);
      },
      clashes: async () => [...(await a.clashes.list()), ...(await b.clashes.list())],
      async expectOnBoth(expected: object, read: (phone: SyncPhone) => Promise<unknown> = rowsOn) {
        expect([await read(a), await read(b)]).toMatchObject([expected, expected]);
      },
    };
  }

  describe('an automatic payment', () => {
    it.each<[string, TemplateValues | null, object[]]>([
      ['paused', { active: false }, []],
      ['deleted', null, []],
      ['ended', { lastPeriod: '2020-01' }, []],
      ['moved to a later day', { dayOfMonth: 20 }, []],
      ['set to be paid by hand', { autoPayFrom: undefined }, [{ status: 'planned' }]],
      ['raised', { amountMinor: 120_000 }, [{ status: 'realised', amountMinor: 120_000 }]],
      ['lowered', { amountMinor: 10_000 }, [{ status: 'realised', amountMinor: 10_000 }]],
    ])('fault, bill: gives way to a bill that was %s before its day', async (_, values, rows) => {
      const { a, b, ...t } = await sharedBill();
      await (values ? change(a, values) : a.templates.remove(SHARED));
      t.fallDue();
      await a.autoPay.run();
      await b.autoPay.run();
      expect(b.paid()).toEqual({ count: 1, amountMinor: 100_000 });
      await t.reconnect();
      await t.expectOnBoth(rows);
      expect(await t.clashes()).toEqual([]);
    });

    it('stays when the bill is changed on its day or later', async () => {
      const { a, b, ...t } = await sharedBill();
      t.fallDue();
      await a.autoPay.run();
      await change(a, { amountMinor: 120_000, active: false });
      t.later();
      await b.autoPay.run();
      await t.reconnect();
      await t.expectOnBoth([{ status: 'realised', amountMinor: 100_000 }]);
    });

    it('stays on the shared row of a bill that was made personal', async () => {
      const { a, ...t } = await sharedBill({ added: true });
      await change(a, { scope: 'personal' });
      t.fallDue();
      await t.reconnect();
      await t.expectOnBoth([{ status: 'realised', scope: 'household' }]);
    });

    it('stays once a person has corrected it', async () => {
      const { a, b, ...t } = await sharedBill();
      await change(a, { active: false });
      t.fallDue();
      await b.autoPay.run();
      const [row] = await rowsOn(b);
      await b.transactions.update(row, { ...row, amountMinor: 93_500 });
      await t.reconnect();
      await t.expectOnBoth([{ status: 'realised', amountMinor: 93_500 }]);
    });
  });

  describe.each(['before', 'after'])('a row edited %s the partner pays a part', order => {
    it('fault, bill: keeps its amount, and its note can be taken from the clashes', async () => {
      const { a, b, bill, month, ...t } = await sharedBill({ autoPay: false, added: true });
      const [row] = await rowsOn(a);
      const steps = [
        () => a.transactions.update(row, { ...row, amountMinor: 110_000, note: 'Aidat dahil' }),
        () => b.bills.pay(bill, { amountMinor: 40_000, restOwed: true }),
      ];
      for (const step of order === 'before' ? steps : steps.reverse()) {
        t.later();
        await step();
      }
      async function useWhatLost() {
        for (const phone of [a, b])
          for (const { seq } of await phone.clashes.list()) await phone.clashes.takeLoser(seq);
        await t.reconnect();
      }
      await t.reconnect();
      // The earlier edit has lost as a whole row.
      if (order === 'before') await useWhatLost();

      const occurrence = async (phone: SyncPhone) =>
        occurrenceIn((await phone.bills.find(bill))!, month);
      await t.expectOnBoth({ paidMinor: 40_000, owedMinor: 70_000 }, occurrence);
      await useWhatLost();
      await t.expectOnBoth([{ amountMinor: 40_000, note: 'Aidat dahil' }]);
      expect(await t.clashes()).toEqual([]);
    });
  });
});
