import type { Entry } from '../../src/services/ledger/transactionService';
import { expense, partnersOnAServer, put, syncInTurn } from './support/partners';
import { openSyncPhone, type SyncPhone } from './support/syncPhone';

const partners = partnersOnAServer();

async function editOnlyRow(phone: SyncPhone, values: Partial<Entry>) {
  const [row] = (await phone.ledger.page({})).rows;
  await phone.transactions.update(row, { ...row, ...values });
}

describe('when a partner deletes their account', () => {
  async function withPartnersPlannedRow() {
    const household = await partners();
    const { owner, member } = household;
    await put(member, 'transaction', expense({ status: 'planned', note: 'Tesisatçı' }));
    await syncInTurn(member, owner);
    return household;
  }

  it.each(['offline', 'after the backup that the server goes back to'])(
    'fault, deletion: a payment of their row stays, though it was made %s',
    async when => {
      const { server, people, owner } = await withPartnersPlannedRow();
      const restore = await server.backUp();
      await editOnlyRow(owner, { status: 'realised' });
      if (when !== 'offline') await owner.sync.now();
      server.skipMinutes(1);
      await people.member.call('DELETE /me');
      if (when !== 'offline') await restore();
      const person = await server.signIn(people.owner.email);
      owner.restart(person.session);

      const newPhone = await openSyncPhone(server, person);
      await syncInTurn(owner, newPhone);
      expect(await owner.unsent.list()).toEqual([]);
      expect(await owner.clashes.list()).toEqual([]);
      expect(await newPhone.rows()).toMatchObject([
        { scope: 'household', createdBy: person.id, data: { status: 'realised' } },
      ]);
    }
  );

  it('fault, deletion: no list keeps the words of an erased row', async () => {
    const { server, people, owner, member } = await withPartnersPlannedRow();
    await editOnlyRow(member, { note: 'Özel' });
    server.skipMinutes(1);
    await editOnlyRow(owner, { note: 'Musluk' });
    await syncInTurn(member, owner);
    expect(await owner.clashes.list()).toHaveLength(1);

    await people.member.call('DELETE /me');
    await owner.sync.now();
    expect(await owner.clashes.list()).toEqual([]);
  });
});
