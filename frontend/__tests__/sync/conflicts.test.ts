import { DOLLARS, rowIn } from '@evcek/backend/__tests__/support/rows';

import { expense, partnersOnAServer, put, syncInTurn } from './support/partners';
import { interrupt, openSyncPhone, type SyncPhone } from './support/syncPhone';

const partners = partnersOnAServer();
const live = (phone: SyncPhone) => phone.rows('data IS NOT NULL');
const keepAll = async ({ unsent }: SyncPhone) =>
  unsent.keepAsPersonal((await unsent.list()).map(entry => entry.seq));

describe('a removed member', () => {
  it("loses the household's rows and premium, and can keep what was not sent", async () => {
    const { people, owner, member } = await partners();
    const category = { id: 'pets', name: 'Kedi', type: 'expense', icon: 'paw' } as const;
    await put(owner, 'category', { ...category, scope: 'household' });
    await put(owner, 'transaction', expense());
    await syncInTurn(owner, member);
    await put(member, 'transaction', expense({ id: 'vet', categoryId: 'pets', amountMinor: 700 }));
    await owner.household.removeMember(people.member.id);

    await member.sync.now();
    expect(member.user.getState()).toMatchObject({ householdId: null, isPremium: false });
    expect(member.paid()).toMatchObject({ count: 0 });
    expect(await member.unsent.list()).toMatchObject([{ id: 'vet', reason: 'noHousehold' }]);

    await keepAll(member);
    expect(await live(member)).toMatchObject([
      { id: 'pets', scope: 'personal' },
      { id: 'vet', scope: 'personal' },
    ]);
    expect(await member.unsent.count()).toBe(0);
  });

  it.each(['before', 'during'])(
    'keeps a row that they were sharing, if removed %s the round',
    async when => {
      const { people, owner, member } = await partners();
      await put(member, 'transaction', expense({ scope: 'personal' }));
      await member.sync.now();
      await put(member, 'transaction', expense());

      const remove = () => owner.household.removeMember(people.member.id);
      if (when === 'before') await remove();
      else interrupt(member, '/sync/pull', remove);
      await syncInTurn(member, member);
      expect(await live(member)).toMatchObject([{ scope: 'personal', queued: false }]);
    }
  );
});

describe('two phones at once', () => {
  it('fault, sync: count once a row that one took out and the other edited, also when it is kept', async () => {
    const { server, owner, member } = await partners();
    await put(owner, 'transaction', expense());
    await syncInTurn(owner, member);
    await put(owner, 'transaction', expense({ scope: 'personal', amountMinor: 100 }));
    server.skipMinutes(1);
    await put(member, 'transaction', expense({ amountMinor: 200, note: 'Pazar' }));
    await syncInTurn(member, owner);
    expect(owner.paid()).toEqual({ count: 1, amountMinor: 200 });
    expect(await owner.unsent.list()).toMatchObject([{ reason: 'keptShared' }]);

    await keepAll(owner);
    await syncInTurn(owner, member);
    expect(await live(owner)).toMatchObject([
      { id: 'market', scope: 'personal', data: { amountMinor: 100, note: 'Pazar' } },
    ]);
    expect(member.paid()).toMatchObject({ count: 0 });
  });

  it.each(['personal', 'household'] as const)(
    'keep paid personal rent, first entered as %s, however often a partner adds its template',
    async firstScope => {
      const { owner, member } = await partners();
      const rent = {
        id: 'rent',
        scope: 'household',
        type: 'expense',
        title: 'Kira',
        amountMinor: 1_500_000,
        categoryId: 'rent',
        dayOfMonth: 5,
        active: true,
      } as const;
      await put(owner, 'template', rent);
      await owner.templates.addToMonth('2027-01');
      const row = (await owner.transactions.find('template:rent:2027-01'))!;
      for (const scope of [firstScope, 'personal'] as const) {
        await put(owner, 'transaction', { ...row, scope, status: 'realised' });
      }
      for (let taps = 0; taps < 2; taps++) {
        await syncInTurn(owner, member);
        await member.templates.addToMonth('2027-01', ['rent']);
        await syncInTurn(member, owner, member);
      }
      expect(owner.paid()).toEqual({ count: 1, amountMinor: 1_500_000 });
      expect(await owner.unsent.count()).toBe(0);
      expect(await live(member)).toMatchObject([{ kind: 'template' }]);
    }
  );

  it('keep an edit that has the same stamp as a delete', async () => {
    const { owner, member } = await partners();
    await put(owner, 'transaction', expense());
    await syncInTurn(owner, member);
    owner.mishaps.clockErrorMs = member.mishaps.clockErrorMs = -3_600_000;
    await owner.database.write(writer => writer.remove('transaction', expense()));
    await put(member, 'transaction', expense({ amountMinor: 200 }));
    await syncInTurn(owner, member, owner);
    expect(owner.paid()).toEqual({ count: 1, amountMinor: 200 });
  });

  it('keep a category that one deleted while the other was using it', async () => {
    const { owner, member } = await partners();
    const pets = {
      id: 'pets',
      scope: 'household',
      name: 'Kedi',
      type: 'expense',
      icon: 'paw',
    } as const;
    await put(owner, 'category', pets);
    await syncInTurn(owner, member);
    await owner.database.write(writer => writer.remove('category', pets));
    await put(member, 'transaction', expense({ categoryId: 'pets' }));
    await syncInTurn(owner, member, owner);
    expect(await live(owner)).toMatchObject([{ id: 'pets' }, { id: 'market' }]);
  });

  it('do not publish an unshared holding again by editing it', async () => {
    const { server, people, owner, member } = await partners();
    const tablet = await openSyncPhone(server, people.owner);
    const copies = (quantity: string) =>
      (['personal', 'household'] as const).map(scope => ({
        ...DOLLARS,
        id: 'usd',
        quantity,
        scope,
      }));
    await put(owner, 'holding', ...copies('100'));
    await syncInTurn(owner, tablet);
    await owner.database.write(writer =>
      writer.remove('holding', { id: 'usd', scope: 'household' })
    );
    server.skipMinutes(1);
    await put(tablet, 'holding', ...copies('900'));

    await syncInTurn(owner, tablet, member, owner);
    expect(await live(member)).toEqual([]);
    expect(await live(owner)).toEqual(await live(tablet));
  });

  it('bring a contribution to a goal that was shared before this phone knew of the household', async () => {
    const { server, people, owner, member } = await partners();
    const goal = { id: 'tatil', title: 'Tatil', targetMinor: 500_000 };
    const saving = { id: 'saving', goalId: 'tatil', amountMinor: 100, date: '2026-03-05' };
    await put(owner, 'goal', { ...goal, scope: 'personal' });
    await put(owner, 'goal', { ...goal, scope: 'household' });
    const tablet = await openSyncPhone(server, people.owner);
    await people.owner.push(
      rowIn(people.owner.id, { kind: 'contribution', id: 'saving', data: saving })
    );

    await syncInTurn(owner, tablet, tablet, member);
    expect(await live(member)).toMatchObject([{ id: 'saving' }, { id: 'tatil' }]);
  });

  it('come to rest when a card is made personal while the partner types its total', async () => {
    const { owner, member } = await partners();
    const card = { name: 'Bonus', closingDay: 20, dueDay: 30 };
    const cardId = await owner.cards.add({ ...card, scope: 'household' });
    const statement = { cardId, period: '2026-03' };
    await syncInTurn(owner, member);
    await owner.cards.update((await owner.cards.choices()).cards[0], {
      ...card,
      scope: 'personal',
    });
    await member.statements.correct(statement, { bankTotalMinor: 300 });
    await member.sync.now();
    await owner.statements.correct(statement, { bankTotalMinor: 400 });

    await syncInTurn(owner, member, owner, member);
    expect(await live(member)).toEqual([]);
    expect(owner.paid()).toEqual({ count: 1, amountMinor: 400 });
  });

  it('tell a member whose contribution missed a goal that left the household', async () => {
    const { owner, member } = await partners();
    const goal = { id: 'tatil', title: 'Tatil', targetMinor: 500_000 };
    await put(owner, 'goal', { ...goal, scope: 'household' });
    await syncInTurn(owner, member);
    await put(owner, 'goal', { ...goal, scope: 'personal' });
    const saving = { id: 'saving', goalId: 'tatil', amountMinor: 100, date: '2026-03-05' };
    await put(member, 'contribution', { ...saving, scope: 'household' });

    await syncInTurn(owner, member, owner);
    expect(await member.unsent.list()).toMatchObject([{ reason: 'parentGone', canKeep: false }]);
    expect(await live(owner)).toMatchObject([{ kind: 'goal' }]);
  });
});

describe('a refused write', () => {
  it("does not bring back a deleted account's expense", async () => {
    const { server, people, owner, member } = await partners();
    await put(member, 'transaction', expense());
    await syncInTurn(member, owner);
    await people.member.call('DELETE /me');
    server.skipMinutes(1);
    await put(owner, 'transaction', expense({ amountMinor: 1 }));

    await owner.sync.now();
    expect(await live(owner)).toEqual([]);
    expect(await owner.unsent.list()).toMatchObject([{ reason: 'refused' }]);
  });

  it('is listed, and holds up no other row', async () => {
    const { owner, member } = await partners();
    await put(member, 'transaction', expense({ id: 'damaged' }), expense());
    member.file.exec(
      "UPDATE records SET data = json_set(data, '$.type', '?') WHERE id = 'damaged'"
    );
    await syncInTurn(member, owner);
    expect(await live(member)).toEqual(await live(owner));
    expect(await live(owner)).toMatchObject([{ id: 'market' }]);
    expect(await member.unsent.list()).toMatchObject([{ id: 'damaged', reason: 'refused' }]);
  });
});
