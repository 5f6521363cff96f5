/** The table in docs/sync.md, on the services that the screens call. */
import { addMonths, occurrenceIn, periodOf } from '@evcek/core';
import type { LedgerRow } from '../../src/services/ledger/ledgerQueries';
import type { Entry } from '../../src/services/ledger/transactionService';
import { partnersOnAServer, syncInTurn } from './support/partners';
import { openSyncPhone, type SyncPhone } from './support/syncPhone';

const partners = partnersOnAServer();

const rowsOn = async (phone: SyncPhone) => (await phone.ledger.page({})).rows;
const edit = (phone: SyncPhone, row: LedgerRow, values: Partial<Entry> = {}) =>
  phone.transactions.update(row, { ...row, ...values });

describe.each(['A', 'B'])('when %s reconnects first', first => {
  /** Two partners' phones, or with `sameUser` two of one person. */
  async function twoPhones({ sameUser = false } = {}) {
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

  describe('changes to different fields', () => {
    it('fault, sync: keep ₺935, Ödendi and the new note', async () => {
      const { a, b, ...t } = await twoPhones();
      const row = await t.sharedRow(80_000);
      await edit(a, row, { amountMinor: 93_500, status: 'realised' });
      t.later();
      await edit(b, row, { note: 'Şubat' });
      await t.reconnect();
      await t.expectOnBoth([{ amountMinor: 93_500, status: 'realised', note: 'Şubat' }]);
      expect(await t.clashes()).toEqual([]);
    });

    it('write nothing for Kaydet with no change', async () => {
      const { a, b, ...t } = await twoPhones();
      const row = await t.sharedRow(9000);
      await edit(a, row, { amountMinor: 19_000 });
      t.later();
      await edit(b, row);
      expect(await b.sync.waiting()).toBe(0);
      await t.reconnect();
      await t.expectOnBoth([{ amountMinor: 19_000 }]);
    });

    it('leave a row personal when the partner saves it unchanged', async () => {
      const { a, b, ...t } = await twoPhones();
      const row = await t.sharedRow(9000);
      await edit(a, row, { scope: 'personal' });
      t.later();
      await edit(b, row);
      await t.reconnect();
      expect([await rowsOn(a), await rowsOn(b)]).toMatchObject([[{ scope: 'personal' }], []]);
    });

    it("give one payment, and the reminder's new amount next month", async () => {
      const { a, b, today, month, ...t } = await twoPhones();
      await a.reminders.save({
        id: 'net',
        scope: 'household',
        title: 'İnternet',
        amountMinor: 100_000,
        dueDate: today,
        repeat: 'monthly',
        leadDays: 0,
      });
      await syncInTurn(a, b);
      await a.reminders.update((await a.reminders.list())[0], { amountMinor: 125_000 });
      t.later();
      await b.bills.pay({ id: '', reminderId: 'net', billPeriod: month });
      await t.reconnect();
      await t.expectOnBoth([{ status: 'realised', amountMinor: 100_000 }]);
      const next = { period: addMonths(month, 1), owedMinor: 125_000 };
      await t.expectOnBoth([{ next }], phone => phone.reminders.list());
    });

    it.each(['offline', 'online'])(
      'fault, sync: keep ₺25.000 when a form opened earlier saves a new day, %s',
      async state => {
        const { a, b, ...t } = await twoPhones();
        await t.sharedBill({ added: true });
        const opened = (await b.templates.find('su'))!;
        await a.templates.update(opened, { ...opened, amountMinor: 2_500_000 });
        if (state === 'online') await t.reconnect();
        t.later();
        await b.templates.update(opened, { ...opened, dayOfMonth: 28 });
        await t.reconnect();
        await t.expectOnBoth({ amountMinor: 2_500_000, dayOfMonth: 28 }, phone =>
          phone.templates.find('su')
        );
        await t.expectOnBoth([{ amountMinor: 2_500_000, date: `${t.month}-28` }]);
        expect(await t.clashes()).toEqual([]);
      }
    );

    it("fault, sync: keep a valuation beside a note and another day's valuation", async () => {
      const { a, b, ...t } = await twoPhones({ sameUser: true });
      const valuations = [1, 2, 3].map(day => ({ date: `2025-01-0${day}`, valueMinor: day }));
      await a.holdings.save(
        {
          id: 'ev',
          assetClass: 'property',
          name: 'Ev',
          kind: 'house',
          valuations: [valuations[0]],
        },
        true
      );
      await syncInTurn(a, b);
      await a.holdings.putValuation('ev', valuations[1]);
      t.later();
      await b.holdings.editProperty('ev', { note: 'Kiracılı' });
      await b.holdings.putValuation('ev', valuations[2]);
      await t.reconnect();
      const copy = { data: { valuations, note: 'Kiracılı' } };
      await t.expectOnBoth([copy, copy], phone => phone.rows("kind = 'holding'"));
      expect(await t.clashes()).toEqual([]);
    });

    it('fault, sync: leave one row when it becomes a template while another phone edits it', async () => {
      const { a, b, ...t } = await twoPhones();
      const row = await t.sharedRow(80_000);
      await a.templates.save(
        { ...row, type: 'expense', id: 'su', title: 'Su', dayOfMonth: 1 },
        row
      );
      t.later();
      await edit(b, row, { amountMinor: 85_000 });
      await t.reconnect();
      await t.expectOnBoth([{ id: row.id, templateId: 'su', amountMinor: 85_000 }]);
    });

    it("bring an edit along with a row that its user's other phone shared", async () => {
      const { a, b, ...t } = await twoPhones({ sameUser: true });
      const row = await t.sharedRow(80_000, { scope: 'personal' });
      await edit(a, row, { scope: 'household', note: 'Su' });
      t.later();
      await edit(b, row, { amountMinor: 85_000 });
      await t.reconnect();
      await t.expectOnBoth([{ scope: 'household', note: 'Su', amountMinor: 85_000 }]);
      expect([await t.clashes(), await t.finder.unsent.list()]).toEqual([[], []]);
    });

    it("make no clash of a paid row's new date and its being set back to unpaid", async () => {
      const { a, b, ...t } = await twoPhones();
      const row = await t.sharedRow(80_000, { status: 'realised' });
      await edit(a, row, { status: 'planned' });
      t.later();
      await edit(b, row, { date: '2025-01-01' });
      await t.reconnect();
      await t.expectOnBoth([{ status: 'planned', date: '2025-01-01' }]);
      expect(await t.clashes()).toEqual([]);
    });
  });

  describe('changes that clash', () => {
    it('give the later amount, and list the other so that it can be used', async () => {
      const { a, b, finder, ...t } = await twoPhones();
      const row = await t.sharedRow(40_000);
      await edit(a, row, { amountMinor: 42_000 });
      t.later();
      await edit(b, row, { amountMinor: 45_000, note: 'Su' });
      await t.reconnect();
      await t.expectOnBoth([{ amountMinor: 45_000 }]);
      expect(await t.clashes()).toMatchObject([
        { cells: ['amountMinor'], data: { amountMinor: 42_000 } },
      ]);

      const undo = await finder.clashes.takeLoser((await t.clashes())[0].seq);
      await undo();
      await finder.clashes.takeLoser((await t.clashes())[0].seq);
      await t.reconnect();
      await t.expectOnBoth([{ amountMinor: 42_000, note: 'Su' }]);
      expect(await t.clashes()).toEqual([]);
    });

    it("list a partner's amount that arrived while the form was open", async () => {
      const { a, b, ...t } = await twoPhones();
      const row = await t.sharedRow(40_000);
      await edit(a, row, { amountMinor: 42_000 });
      await t.reconnect();
      await edit(b, row, { amountMinor: 45_000 });
      await t.reconnect();
      await t.expectOnBoth([{ amountMinor: 45_000 }]);
      expect(await b.clashes.list()).toMatchObject([{ data: { amountMinor: 42_000 } }]);
    });

    it.each([
      ['delete', [], { note: 'Su' }, [{ note: 'Su' }]],
      ['edit', [{ note: 'Su' }], null, []],
    ])('give a later %s, and list the other', async (last, rows, lost, rowsAfterUse) => {
      const { a, b, ...t } = await twoPhones();
      const row = await t.sharedRow(40_000);
      const steps = [() => edit(a, row, { note: 'Su' }), () => b.transactions.remove(row)];
      for (const step of last === 'delete' ? steps : steps.reverse()) {
        t.later();
        await step();
      }
      await t.reconnect();
      await t.expectOnBoth(rows);
      expect(await t.clashes()).toMatchObject([{ data: lost, cells: ['note'] }]);

      await t.finder.clashes.takeLoser((await t.clashes())[0].seq);
      await t.reconnect();
      await t.expectOnBoth(rowsAfterUse);
    });
  });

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
    await b.transactions.remove(row);
    await t.reconnect();
    await t.expectOnBoth([{ status: 'realised' }]);
    expect(await b.clashes.list()).toMatchObject([{ data: null }]);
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
