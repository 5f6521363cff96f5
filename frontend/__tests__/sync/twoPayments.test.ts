/** The payments in the table of docs/sync.md, on the services that the screens call. */
import { addMonths, occurrenceIn } from '@evcek/core';
import { partnersOnAServer } from './support/partners';
import type { SyncPhone } from './support/syncPhone';
import { edit, rowsOn, twoPhonesOn } from './support/twoPhones';

const partners = partnersOnAServer();

describe.each(['A', 'B'])('when %s reconnects first', first => {
  const twoPhones = twoPhonesOn.bind(null, partners, first);

  describe.each([
    ['with a planned row', true],
    ['with no row', false],
  ])('a bill %s', (_, added) => {
    it('stays paid when the partner later skips it, and a clash is listed', async () => {
      const { a, b, month, ...t } = await twoPhones();
      const bill = await t.sharedBill({ added });
      await a.bills.pay(bill);
      t.later();
      await (added ? b.transactions.remove((await rowsOn(b))[0]) : b.bills.skip(bill, [month]));
      await t.reconnect();
      const occurrence = async (phone: SyncPhone) =>
        occurrenceIn((await phone.bills.find(bill))!, month);
      await t.expectOnBoth({ state: 'paid', paidMinor: 100_000 }, occurrence);
      expect(await t.clashes()).toMatchObject([{ data: null }]);

      await t.finder.clashes.takeLoser((await t.clashes())[0].seq);
      await t.reconnect();
      await t.expectOnBoth({ state: 'skipped', paidMinor: 0 }, occurrence);
    });

    it.each([
      [undefined, 100_000, []],
      [104_000, 104_000, [{ data: { amountMinor: 100_000 } }]],
    ])(
      'is paid once when the partner pays it too, typing %s',
      async (typed, amountMinor, clashes) => {
        const { a, b, ...t } = await twoPhones();
        const bill = await t.sharedBill({ added });
        await a.bills.pay(bill, { date: '2025-01-01' });
        t.later();
        await b.bills.pay(bill, { amountMinor: typed });
        await t.reconnect();
        await t.expectOnBoth([{ status: 'realised', amountMinor }]);
        expect(await t.clashes()).toMatchObject(clashes);
      }
    );

    it.each([60_000, 70_000])(
      'keeps part payments of ₺400 and %i, and lists an excess',
      async part => {
        const { a, b, month, ...t } = await twoPhones();
        const bill = await t.sharedBill({ added });
        await a.bills.pay(bill, { amountMinor: 40_000, restOwed: true });
        const { id } = await b.bills.pay(bill, { amountMinor: part, restOwed: true });
        await t.reconnect();
        const occurrence = async (phone: SyncPhone) =>
          occurrenceIn((await phone.bills.find(bill))!, month);
        await t.expectOnBoth({ state: 'paid', paidMinor: 40_000 + part }, occurrence);
        const listed = await t.finder.clashes.list();
        expect(listed).toHaveLength(part > 60_000 ? 1 : 0);

        for (const { seq } of listed) {
          await t.finder.clashes.keepOnlyPayment(seq, id);
          await t.reconnect();
          await t.expectOnBoth({ state: 'partPaid', paidMinor: part }, occurrence);
        }
        expect(await t.clashes()).toEqual([]);
      }
    );

    it('stays skipped when auto-pay later pays it elsewhere', async () => {
      const { a, b, ...t } = await twoPhones();
      const bill = await t.sharedBill({ added, autoPay: true });
      await a.bills.skip(bill, [t.month]);
      t.later();
      await b.autoPay.run();
      expect(b.paid()).toMatchObject({ count: 1 });
      await t.reconnect();
      await t.expectOnBoth([]);
      expect(await t.clashes()).toEqual([]);
    });

    it.each(['unsent', 'sent', 'merged'])(
      "stays paid when the partner's own payment is undone, %s",
      async state => {
        const { a, b, ...t } = await twoPhones();
        const bill = await t.sharedBill({ added });
        await a.bills.pay(bill, { amountMinor: 104_000 });
        t.later();
        const { undo } = await b.bills.pay(bill, { amountMinor: 104_000 });
        if (state !== 'unsent') await (state === 'sent' ? b.sync.now() : t.reconnect());
        await undo();
        await t.reconnect();
        await t.expectOnBoth([{ status: 'realised', amountMinor: 104_000 }]);
        expect(await t.clashes()).toEqual([]);
      }
    );
  });

  it('a payment stays when a form that still shows it unpaid deletes it', async () => {
    const { a, b, ...t } = await twoPhones();
    const row = await t.sharedRow(40_000);
    await a.bills.pay(row);
    await t.reconnect();
    expect(await b.transactions.remove(row)).toBeNull();
    expect(await b.transactions.removeMany([row])).toMatchObject({ count: 0 });
    await t.reconnect();
    await t.expectOnBoth([{ status: 'realised' }]);
    expect(await b.clashes.list()).toMatchObject([{ data: null }]);
  });

  it('fault, stale form: a delete reaches a row that has since changed scope', async () => {
    const { a, ...t } = await twoPhones();
    const row = await t.sharedRow(40_000);
    await edit(a, row, { scope: 'personal' });
    await a.transactions.remove(row);
    expect(await rowsOn(a)).toEqual([]);
  });

  it('a row that was put off stays unpaid when auto-pay later pays it elsewhere', async () => {
    const { a, b, month, ...t } = await twoPhones();
    await t.sharedBill({ added: true, autoPay: true });
    const change = { amountMinor: 90_000, date: `${addMonths(month, 1)}-10` };
    await edit(a, (await rowsOn(a))[0], change);
    const asChanged = await rowsOn(a);
    t.later();
    await b.autoPay.run();
    await t.reconnect();
    expect([await rowsOn(a), await rowsOn(b), await t.clashes()]).toEqual([
      asChanged,
      asChanged,
      [],
    ]);
  });

  it.each(['unsent', 'sent'])(
    "a budget stays when the partner's own is undone, %s",
    async state => {
      const { a, b, month, ...t } = await twoPhones();
      const budget = { scope: 'household', categoryId: 'groceries', period: month } as const;
      await a.budgets.save({ ...budget, limitMinor: 500_000 });
      t.later();
      const undo = await b.budgets.save({ ...budget, limitMinor: 600_000 });
      if (state === 'sent') await b.sync.now();
      await undo();
      await t.reconnect();
      await t.expectOnBoth([{ limitMinor: 500_000 }], phone => phone.budgets.list(month));
      expect(await t.clashes()).toEqual([]);
    }
  );
});
