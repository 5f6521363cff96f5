import { expense, partnersOnAServer, put, syncInTurn } from './support/partners';
import { openSyncPhone, type SyncPhone } from './support/syncPhone';
import { edit, rowsOn } from './support/twoPhones';

const partners = partnersOnAServer();

it('fault, deletes: an edit that brought a row back is listed when a third phone overwrites it', async () => {
  const { server, people, owner, member } = await partners();
  const tablet = await openSyncPhone(server, people.owner);
  async function change(phone: SyncPhone, values: Parameters<typeof edit>[2]) {
    server.skipMinutes(1);
    await edit(phone, (await rowsOn(phone))[0], values);
  }
  await put(owner, 'transaction', expense());
  await syncInTurn(owner, member);
  await change(member, { amountMinor: 420 });
  await change(owner, { amountMinor: 450 });
  await syncInTurn(owner, tablet);
  await owner.transactions.remove((await rowsOn(owner))[0]);
  await change(member, { note: 'Pazar' });
  await change(tablet, { categoryId: 'bills' });

  await syncInTurn(owner, member, tablet);
  expect(await rowsOn(tablet)).toMatchObject([{ amountMinor: 450, note: 'Pazar' }]);
  expect(await tablet.clashes.list()).toMatchObject([{ data: { amountMinor: 420 } }]);
});
