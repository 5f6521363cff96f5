/** The edits in the table of docs/sync.md, on the services that the screens call. */
import { addMonths } from '@evcek/core';
import { partnersOnAServer, syncInTurn } from './support/partners';
import { edit, rowsOn, twoPhonesOn } from './support/twoPhones';

const partners = partnersOnAServer();

describe.each(['A', 'B'])('when %s reconnects first', first => {
  const twoPhones = twoPhonesOn.bind(null, partners, first);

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
});
