import { expense, partnersOnAServer, put, syncInTurn } from './support/partners';
import { interrupt, openSyncPhone } from './support/syncPhone';

const partners = partnersOnAServer();

describe('after the server goes back to a backup', () => {
  async function restoredWithoutTwoRows() {
    const { server, people, owner, member } = await partners();
    const restore = await server.backUp();
    await put(member, 'transaction', expense(), expense({ id: 'own', scope: 'personal' }));
    await member.sync.now();
    await restore();
    owner.restart((await server.signIn(people.owner.email)).session);
    const person = await server.signIn(people.member.email);
    member.restart(person.session);
    await member.sync.now();
    return { owner, member, person };
  }

  it('sends personal rows again, and holds shared ones until the member rejoins', async () => {
    const { owner, member, person } = await restoredWithoutTwoRows();
    expect(await person.rows()).toMatchObject([{ id: 'own' }]);
    expect(await member.household.current()).toMatchObject({ onHold: true });
    expect(member.paid()).toMatchObject({ count: 2 });

    await owner.household.renewInvite();
    await member.household.join((await owner.household.current())?.inviteCode ?? '');
    await owner.sync.now();
    expect(await owner.rows()).toMatchObject([{ id: 'market', createdBy: person.id }]);
  });

  it('keeps a row that was being shared, even if only its tombstone reached the server', async () => {
    const { server, people, member } = await partners();
    const restore = await server.backUp();
    await put(member, 'transaction', expense({ scope: 'personal' }));
    await put(member, 'transaction', expense());
    await restore();
    member.restart((await server.signIn(people.member.email)).session);
    interrupt(member, '/sync/push', () => Promise.reject(new Error('Lost')));
    await expect(member.sync.now()).rejects.toThrow('offline');

    await member.household.giveUpHold();
    await member.sync.now();
    expect(member.paid()).toMatchObject({ count: 1 });
  });

  it.each([0, 1])(
    'lists the loser where a change that the server forgot meets another (%i)',
    async first => {
      const { server, people, owner } = await partners();
      const phones = [owner, await openSyncPhone(server, people.owner)];
      const amount = (amountMinor: number) => expense({ scope: 'personal', amountMinor });
      await put(owner, 'transaction', amount(400));
      await syncInTurn(...phones);
      const restore = await server.backUp();
      await put(phones[first], 'transaction', amount(420));
      server.skipMinutes(1);
      await put(phones[1 - first], 'transaction', amount(450));
      await owner.sync.now();
      await restore();
      const { session } = await server.signIn(people.owner.email);
      for (const phone of phones) phone.restart(session);

      await syncInTurn(phones[1], owner);
      expect(owner.paid()).toMatchObject({ amountMinor: 450 });
      expect(await owner.clashes.list()).toMatchObject([{ data: { amountMinor: 420 } }]);
    }
  );

  it('lists the shared rows of a member who gives up waiting', async () => {
    const { member } = await restoredWithoutTwoRows();
    await member.household.giveUpHold();
    await member.sync.now();
    expect(await member.household.current()).toBeNull();
    expect(await member.unsent.list()).toMatchObject([{ id: 'market' }]);
  });
});

describe('a new account under the same address', () => {
  it("takes over the file's personal rows, and none of the partner's", async () => {
    const { server, people, owner, member } = await partners();
    await put(owner, 'transaction', expense({ id: 'partners' }));
    await put(member, 'transaction', expense(), expense({ id: 'own', scope: 'personal' }));
    await syncInTurn(owner, member);
    await people.member.call('DELETE /me');

    const person = await server.signIn(people.member.email);
    member.restart(person.session);
    await member.sync.adoptFile();
    await member.sync.now();
    expect(await person.rows()).toMatchObject([{ id: 'own', space: person.id }]);
    expect(await member.rows()).toMatchObject([{ id: 'own', createdBy: person.id }]);
    expect(await member.unsent.list()).toMatchObject([{ id: 'market' }]);
  });
});
