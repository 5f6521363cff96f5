import { partnersOnAServer, syncInTurn } from './support/partners';
import { openSyncPhone } from './support/syncPhone';
import { edit, rowsOn, twoPhonesOn } from './support/twoPhones';

const partners = partnersOnAServer();

it('fault, removal: the Eldeki para typed last stays when both phones carry theirs on', async () => {
  const { server, people, owner, member } = await partners();
  const tablet = await openSyncPhone(server, people.member);
  await member.atHand.set({ amountMinor: 1000 });
  server.skipMinutes(1);
  await member.transactions.add([
    {
      type: 'expense',
      categoryId: 'bills',
      status: 'realised',
      note: '',
      scope: 'household',
      date: member.clock.today(),
      amountMinor: 100,
    },
  ]);
  await syncInTurn(member, tablet);
  server.skipMinutes(1);
  await member.atHand.set({ amountMinor: 5000 });
  server.skipMinutes(1);
  await member.transactions.add([
    { ...(await rowsOn(member))[0], id: 'next', realisedAt: undefined },
  ]);
  await member.sync.now();

  await owner.household.removeMember(people.member.id);
  await member.sync.now();
  server.skipMinutes(1);
  await syncInTurn(tablet, member);
  for (const phone of [member, tablet])
    expect(await phone.atHand.sheet()).toMatchObject({ totalMinor: 4900 });
});

it('fault, bills: changing a bill lists the note of a row that a part payment replaced', async () => {
  const { a, b, ...t } = await twoPhonesOn(partners, 'A');
  const link = await t.sharedBill({ added: true });
  await a.bills.pay(link, { amountMinor: 40_000, restOwed: true });
  t.later();
  await edit(b, (await rowsOn(b))[0], { note: 'Sayaç 1234' });
  await t.reconnect();

  const { template } = (await b.bills.find(link))!;
  await b.templates.update(template!, { title: 'İSKİ' });
  expect(await b.clashes.list()).toMatchObject([{ data: { note: 'Sayaç 1234' } }]);
});

it.each(['A', 'B', 'an open form'])(
  'fault, bills: an amount typed into a reminder unaware of its link is listed (%s)',
  async first => {
    const { a, b, month, ...t } = await twoPhonesOn(partners, first);
    const link = await t.sharedBill();
    await a.reminders.save({
      id: 'fatura',
      scope: 'household',
      type: 'expense',
      title: 'Su',
      amountMinor: 100_000,
      categoryId: 'bills',
      dueDate: `${month}-01`,
      repeat: 'monthly',
      leadDays: 1,
    });
    await syncInTurn(a, b);
    const opened = (await b.bills.find({ reminderId: 'fatura' }))!.reminder!;
    await a.reminders.update(opened, { linkedTemplateId: link.templateId });
    if (first === 'an open form') await syncInTurn(a, b);
    await b.reminders.update(opened, { amountMinor: 125_000 });
    await t.reconnect();

    const finder = first === 'B' ? a : b;
    await finder.clashes.takeLoser((await finder.clashes.list())[0].seq);
    await syncInTurn(finder, a, b);
    await t.expectOnBoth({ amountMinor: 125_000 }, phone => phone.bills.find(link));
  }
);
