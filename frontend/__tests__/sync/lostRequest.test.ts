import { partnersOnAServer, syncInTurn } from './support/partners';
import { noNetwork, openSyncPhone, type SyncPhone } from './support/syncPhone';
import { edit, rowsOn, twoPhonesOn } from './support/twoPhones';

const partners = partnersOnAServer();

async function losePush(phone: SyncPhone) {
  phone.mishaps.network = (send, path) => (path === '/sync/push' ? noNetwork(send, path) : send());
  await expect(phone.sync.now()).rejects.toThrow('offline');
  phone.mishaps.network = undefined;
}

describe('fault, lost request: a push that never came is not taken to have been seen', () => {
  it('where two edits each bring back a deleted row', async () => {
    const household = await partners();
    const { a, b, ...t } = await twoPhonesOn(() => Promise.resolve(household), 'B');
    const row = await t.sharedRow(400);
    const deleter = await openSyncPhone(household.server, household.people.owner);
    await deleter.sync.now();
    await deleter.transactions.remove(row);
    await deleter.sync.now();
    t.later();
    await edit(a, row, { amountMinor: 420 });
    await losePush(a);
    t.later();
    await edit(b, row, { amountMinor: 450 });

    await t.reconnect();
    await t.expectOnBoth([{ amountMinor: 450 }]);
    expect((await a.clashes.list())[0]).toMatchObject({ data: { amountMinor: 420 } });
  });

  it('where two phones each made a row personal, and the household then closed', async () => {
    const household = await partners();
    const { a, b, ...t } = await twoPhonesOn(() => Promise.resolve(household), 'B', {
      sameUser: true,
    });
    const row = await t.sharedRow(400);
    t.later();
    await edit(a, row, { scope: 'personal', amountMinor: 420 });
    await losePush(a);
    t.later();
    await edit(b, row, { scope: 'personal', amountMinor: 450 });
    await household.member.household.leave();
    await b.household.close();

    await syncInTurn(a, b);
    expect(await rowsOn(a)).toMatchObject([{ amountMinor: 450 }]);
    expect(await t.clashes()).toMatchObject([{ data: { amountMinor: 420 } }]);
  });
});
