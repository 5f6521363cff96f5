import { expense, partnersOnAServer, put, syncInTurn } from './support/partners';

const partners = partnersOnAServer();

it('fault, restore: a household that was closed after the backup stays closed', async () => {
  const { server, people, owner, member } = await partners();
  await put(
    owner,
    'transaction',
    expense({ id: 'kept', amountMinor: 100 }),
    expense({ id: 'deleted' })
  );
  await put(member, 'transaction', expense({ id: 'edited' }));
  await syncInTurn(member, owner);
  const restore = await server.backUp();
  await member.household.leave();
  await owner.household.close();
  server.skipMinutes(1);
  await put(owner, 'transaction', expense({ id: 'edited', scope: 'personal', amountMinor: 20 }));
  await owner.database.write(writer =>
    writer.remove('transaction', { id: 'deleted', scope: 'personal' })
  );
  await owner.sync.now();

  await restore();
  owner.restart((await server.signIn(people.owner.email)).session);
  await owner.sync.now();
  expect(await owner.household.current()).toBeNull();
  expect(owner.paid()).toEqual({ count: 2, amountMinor: 120 });
  expect(await owner.unsent.list()).toEqual([]);
});
