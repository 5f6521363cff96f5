import { expense, partnersOnAServer, put, syncInTurn } from './support/partners';
import { openSyncPhone, type SyncPhone } from './support/syncPhone';
import { edit, rowsOn } from './support/twoPhones';

const partners = partnersOnAServer();

describe.each(['A', 'B'])('after a restore of the server, with %s back first', first => {
  /** One person's two phones. The backup holds a row that was corrected to 400. */
  async function backedUp() {
    const { server, people, owner: a } = await partners();
    const b = await openSyncPhone(server, people.owner);
    async function change(phone: SyncPhone, values: Parameters<typeof edit>[2] | 'delete') {
      server.skipMinutes(1);
      const [row] = await rowsOn(phone);
      await (values === 'delete' ? phone.transactions.remove(row) : edit(phone, row, values));
    }
    await put(a, 'transaction', expense({ scope: 'personal' }));
    await change(a, { amountMinor: 400 });
    await syncInTurn(a, b);
    const restore = await server.backUp();

    /** The server takes A's changes and forgets them. Gives what either phone then lists. */
    async function restored(meanwhile?: () => Promise<void>) {
      await a.sync.now();
      await restore();
      await meanwhile?.();
      const { session } = await server.signIn(people.owner.email);
      for (const phone of [a, b]) phone.restart(session);
      await (first === 'A' ? syncInTurn(a, b, a) : syncInTurn(b, a, b));
      expect(await rowsOn(a)).toEqual(await rowsOn(b));
      return [...(await a.clashes.list()), ...(await b.clashes.list())];
    }
    return { server, a, b, change, restored };
  }

  it('fault, restore: a forgotten edit that loses to a later delete is listed', async () => {
    const { a, b, change, restored } = await backedUp();
    await change(a, { amountMinor: 420 });
    await change(b, 'delete');
    expect(await restored()).toMatchObject([{ data: { amountMinor: 420 } }]);
    expect(await rowsOn(a)).toEqual([]);
  });

  it('fault, restore: an edit that loses to a forgotten delete is listed', async () => {
    const { a, b, change, restored } = await backedUp();
    await change(b, { amountMinor: 450 });
    await change(a, 'delete');
    expect(await restored()).toMatchObject([{ data: { amountMinor: 450 } }]);
    expect(await rowsOn(a)).toEqual([]);
  });

  it('fault, restore: a forgotten value is listed though its row was edited again', async () => {
    const { a, b, change, restored } = await backedUp();
    await change(a, { amountMinor: 420 });
    await change(b, { amountMinor: 450 });
    expect(await restored(() => change(a, { note: 'Pazar' }))).toMatchObject([
      { cells: ['amountMinor'], data: { amountMinor: 420 } },
    ]);
    expect(await rowsOn(a)).toMatchObject([{ amountMinor: 450, note: 'Pazar' }]);
  });

  it('fault, restore: a forgotten budget that the other phone also set is listed', async () => {
    const { server, a, b, restored } = await backedUp();
    const budget = { scope: 'personal', period: '2027-03', categoryId: 'food' } as const;
    await a.budgets.save({ ...budget, limitMinor: 5000 });
    server.skipMinutes(1);
    await b.budgets.save({ ...budget, limitMinor: 6000 });
    expect(await restored()).toMatchObject([{ data: { limitMinor: 5000 } }]);
  });

  it.each([{ amountMinor: 420 }, 'delete'] as const)(
    'lists nothing for a forgotten change that both phones hold (%j)',
    async values => {
      const { a, b, change, restored } = await backedUp();
      await change(a, values);
      await syncInTurn(a, b);
      const rows = await rowsOn(a);
      expect(await restored()).toEqual([]);
      expect(await rowsOn(a)).toEqual(rows);
    }
  );
});
