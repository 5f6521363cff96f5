import { EXPENSE } from '@evcek/backend/__tests__/support/rows';
import { addMonths, occurrenceIn, periodOf } from '@evcek/core';
import { formatOnePhone } from './support/formatOnePhone';
import { partnersOnAServer, syncInTurn } from './support/partners';
import { openSyncPhone, type SyncPhone } from './support/syncPhone';

const partners = partnersOnAServer();
const BILL = { ...EXPENSE, amountMinor: 80_000, status: 'planned' } as const;
const PAID = { amountMinor: 93_500, status: 'realised' } as const;

/** The member still has 1.0, and has shared a planned bill with it. */
async function mixedHousehold() {
  const { server, people, owner } = await partners();
  const old = formatOnePhone(server, people.member, people.id);
  old.write('transaction', 'su', BILL);
  expect(await old.sync()).toBe('ok');
  await owner.sync.now();
  server.skipMinutes(1);
  const opened = (await owner.transactions.find('su'))!;
  return { server, people, owner, old, opened };
}

describe('a 1.0 phone', () => {
  it('syncs until its space holds format 2, is then refused, and loses nothing once updated', async () => {
    const { server, owner, old, opened } = await mixedHousehold();
    expect(await old.sync()).toBe('ok');
    await owner.transactions.update(opened, { ...opened, ...PAID, cardId: 'bonus' });
    await owner.sync.now();

    server.skipMinutes(1);
    old.write('transaction', 'su', { ...BILL, note: 'Şubat' });
    old.write('transaction', 'market', EXPENSE);
    expect(await old.sync()).toBe('updateRequired');

    const member = await old.update();
    await syncInTurn(member, owner);
    expect(await owner.rows()).toEqual(await member.rows());
    expect(await owner.rows()).toMatchObject([
      { data: EXPENSE },
      { data: { ...PAID, note: 'Şubat', cardId: 'bonus' } },
    ]);
    expect(await member.clashes.list()).toMatchObject([
      { cells: ['amountMinor'], data: { amountMinor: 80_000 } },
    ]);
  });

  it.each([
    ['note', { ...BILL, note: 'Şubat' }, { ...BILL, ...PAID }],
    ['delete', null, { ...BILL, ...PAID }],
    ['payment', { ...BILL, ...PAID }, { ...BILL, note: 'Şubat' }],
  ])(
    "never undoes a payment when its queued %s meets another 1.0 phone's whole row",
    async (_, queued, sent) => {
      const { server, people, old } = await mixedHousehold();
      const other = formatOnePhone(server, people.owner, people.id);
      other.write('transaction', 'su', sent);
      await other.sync();
      server.skipMinutes(1);
      old.write('transaction', 'su', queued);

      const member = await old.update();
      await member.sync.now();
      const [row, listed] = [await member.transactions.find('su'), await member.clashes.list()];
      expect(row).toMatchObject(PAID);
      expect(listed.map(({ cell }) => cell).sort()).toEqual(
        queued ? ['amountMinor', 'note'] : [null]
      );
    }
  );

  it('sends a queued edit as it is if no one else has changed the row', async () => {
    const { owner, old } = await mixedHousehold();
    old.write('transaction', 'su', { ...BILL, amountMinor: 1 });
    const member = await old.update();
    await syncInTurn(member, owner);
    expect(await owner.transactions.find('su')).toMatchObject({ amountMinor: 1 });
    expect(await member.clashes.list()).toEqual([]);
  });

  it("gives its bills' months the same state on an updated phone and on a new one", async () => {
    const { server, people, owner, old } = await mixedHousehold();
    const months = [0, 1, 2].map(count => addMonths(periodOf(owner.clock.today()), count));
    const terms = { title: 'Kira', amountMinor: 32_000, categoryId: 'rent' };
    old.write('template', 'kira', { ...terms, type: 'expense', dayOfMonth: 5, active: true });
    old.write('transaction', `template:kira:${months[0]}`, { ...EXPENSE, templateId: 'kira' });
    old.write('transaction', `template:kira:${months[1]}`, null);
    const dates = { dueDate: `${months[1]}-05`, anchorDay: 5, repeat: 'monthly', leadDays: 1 };
    old.write('reminder', 'net', { ...terms, ...dates, linkedTemplateId: null });
    old.write('transaction', `reminder:net:${months[1]}-05`, EXPENSE);
    await old.sync();

    const phones = [await old.update(), await openSyncPhone(server, people.owner)];
    await phones[1].sync.now();
    const statesOn = async (phone: SyncPhone, link: object) => {
      const bill = (await phone.bills.find(link))!;
      return months.map(month => occurrenceIn(bill, month).state);
    };
    for (const phone of phones) {
      expect(await statesOn(phone, { templateId: 'kira' })).toEqual(['paid', 'skipped', 'due']);
      expect((await statesOn(phone, { reminderId: 'net' })).slice(1)).toEqual(['paid', 'due']);
    }
    await syncInTurn(...phones, ...phones);
    expect(await phones[0].rows()).toEqual(await phones[1].rows());
  });
});
