import { newAddress } from '@evcek/backend/__tests__/support/client';
import { anyDatabase } from '@evcek/backend/__tests__/support/databases';
import { startTestServer, type TestServer } from '@evcek/backend/__tests__/support/testServer';
import { type Phone, signInPhone } from '@evcek/dev/phone/nodePhone';
import { allRows, entry } from '../ledger/support';
import { backupOf, KEPT_BACKUP, recordsOf, restore, withRows } from './support';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer(await anyDatabase());
});
afterAll(() => server.close());

async function syncedRows(phone: Phone) {
  await phone.sync.now();
  expect([await phone.sync.waiting(), await phone.unsent.count()]).toEqual([0, 0]);
  return allRows(phone);
}

/** An owner with one personal expense in a backup, and a new phone that has not synced yet. */
async function backedUpOwner() {
  const { email } = (await server.household()).owner;
  const phone = await signInPhone(server, email);
  await phone.transactions.add([entry()]);
  const [row] = await syncedRows(phone);
  return { phone, row, backup: await backupOf(phone), newPhone: await signInPhone(server, email) };
}

test("another account's backup becomes the user's own, on all their phones", async () => {
  const email = newAddress('uye');
  const [phone, other] = [await signInPhone(server, email), await signInPhone(server, email)];
  await restore(phone, KEPT_BACKUP);
  await syncedRows(phone);
  await syncedRows(other);
  const creators = (await recordsOf(other)).map(record => record.createdBy);
  expect(creators).toEqual(Array(21).fill(phone.user.getState().id));
});

test('a row that moved to the household is not doubled, even by a phone that has not heard', async () => {
  const { phone, newPhone, row, backup } = await backedUpOwner();
  await phone.transactions.update(row, entry({ scope: 'household' }));
  for (const each of [phone, newPhone]) {
    await restore(each, backup, true);
    expect(await syncedRows(each)).toMatchObject([{ scope: 'household' }]);
  }
});

test('a delete that the phone has not heard of holds, until the user asks for the row', async () => {
  const { phone, newPhone, row, backup } = await backedUpOwner();
  await phone.transactions.remove(row);
  await phone.sync.now();

  await restore(newPhone, backup);
  expect(await syncedRows(newPhone)).toEqual([]);
  await restore(newPhone, backup, true);
  expect(await syncedRows(newPhone)).toEqual([row]);
  expect(await syncedRows(phone)).toEqual([row]);
});

test('rows stamped in the future sync, and overwrite nothing', async () => {
  const { phone, newPhone, row, backup } = await backedUpOwner();
  await phone.transactions.update(row, entry({ note: 'Yeni' }));
  await phone.sync.now();

  const updatedAt = '2150-01-01T00:00:00.000Z';
  const ahead = withRows(backup, ([first]) =>
    [first.id, 'unsynced'].map(id => ({ ...first, id, updatedAt }))
  );
  await restore(newPhone, ahead);
  await syncedRows(newPhone);
  expect(await syncedRows(phone)).toMatchObject([{ note: 'Yeni' }, { id: 'unsynced' }]);
});
