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

it('fault, close: a row that is live in both spaces is repaired before the household closes', async () => {
  const { server, people, owner, member } = await partners();
  await put(owner, 'transaction', expense());
  await syncInTurn(owner, member);
  await put(owner, 'transaction', expense({ scope: 'personal', amountMinor: 420 }));
  await owner.sync.now();
  server.skipMinutes(1);
  await put(member, 'transaction', expense({ amountMinor: 450 }));
  await member.household.leave();

  expect((await people.owner.call('DELETE /household')).body).toEqual({ code: 'householdChanged' });
  await owner.household.close();
  expect(owner.paid()).toEqual({ count: 1, amountMinor: 450 });
  expect(await owner.unsent.list()).toMatchObject([{ data: { amountMinor: 420 } }]);
});
