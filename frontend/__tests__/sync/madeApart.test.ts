import { expense, partnersOnAServer, put, syncInTurn } from './support/partners';
import { openSyncPhone } from './support/syncPhone';
import { edit, rowsOn } from './support/twoPhones';

const partners = partnersOnAServer();

describe('fault, derived id: two rows that partners made apart are not one moved row', () => {
  it("so sharing one lists the other's values", async () => {
    const { server, owner, member } = await partners();
    await put(member, 'transaction', expense({ note: 'Pazar' }));
    server.skipMinutes(1);
    await put(owner, 'transaction', expense({ scope: 'personal', note: 'Manav' }));
    await syncInTurn(owner, member);
    await edit(owner, (await rowsOn(owner))[0], { scope: 'household' });
    await owner.sync.now();
    expect(await rowsOn(owner)).toMatchObject([{ note: 'Manav' }]);
    expect(await owner.clashes.list()).toMatchObject([{ data: { note: 'Pazar' } }]);
  });

  it('so an edit of the personal one does not reach the shared one', async () => {
    const { server, people, owner, member } = await partners();
    const tablet = await openSyncPhone(server, people.member);
    await put(member, 'transaction', expense({ scope: 'personal' }));
    await syncInTurn(member, tablet);
    server.skipMinutes(1);
    await put(owner, 'transaction', expense({ scope: 'personal', note: 'Manav' }));
    await edit(owner, (await rowsOn(owner))[0], { scope: 'household' });
    await syncInTurn(owner, member);
    server.skipMinutes(1);
    await edit(tablet, (await rowsOn(tablet))[0], { note: 'Hediye' });

    await syncInTurn(tablet, owner);
    expect(await rowsOn(owner)).toMatchObject([{ note: 'Manav' }]);
    expect(await tablet.unsent.list()).toMatchObject([{ data: { note: 'Hediye' } }]);
  });
});
