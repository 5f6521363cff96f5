import { partnersOnAServer, syncInTurn } from './support/partners';
import { edit, rowsOn, twoPhonesOn } from './support/twoPhones';

const partners = partnersOnAServer();

it("fault, moves: sharing a row again lists the partner's edit that had brought it back", async () => {
  const { a, b, ...t } = await twoPhonesOn(partners, 'A');
  const change = async (phone: typeof a, values: Parameters<typeof edit>[2]) => {
    t.later();
    await edit(phone, (await rowsOn(phone))[0], values);
  };
  await t.sharedRow(400);
  await change(b, { note: 'Pazar' });
  await change(a, { scope: 'personal', note: 'Manav' });
  await change(b, { amountMinor: 450 });
  await syncInTurn(a, b);
  await change(a, { scope: 'household' });

  await t.reconnect();
  await t.expectOnBoth([{ amountMinor: 450, note: 'Manav' }]);
  expect(await a.clashes.list()).toMatchObject([{ cells: ['note'], data: { note: 'Pazar' } }]);
});
