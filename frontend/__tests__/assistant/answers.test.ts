import { writeLira } from '@evcek/core';
import type { Phone } from '@evcek/dev/phone/nodePhone';
import { BILL, RENT } from '../ledger/support';
import { phonesOnAServer, spend } from '../planning/support/phones';

const { signIn } = phonesOnAServer();
const CATEGORY = { type: 'expense', icon: 'paw', archived: false } as const;

async function replyTo(phone: Phone, question: string) {
  await phone.assistant.ask(question, 'all');
  return (await phone.assistant.thread()).messages[0]?.text;
}

test('fault, assistant: a renamed or merged category is found by its old name', async () => {
  const phone = await signIn();
  await phone.categories.save({ ...CATEGORY, id: 'groceries', name: 'Market ve pazar' });
  await spend(phone, 30_000, { categoryId: 'groceries' });
  expect(await replyTo(phone, 'Markete ne kadar harcadım?')).toMatch(
    /^Ocak 2027, Market ve pazar .*\n.*₺300,00/
  );

  await spend(phone, 5000, { categoryId: 'food' });
  await phone.categories.merge(
    (await phone.categories.list()).find(({ id }) => id === 'food')!,
    'groceries'
  );
  expect(await replyTo(phone, 'Yemeğe ne verdim?')).toMatch(
    /^Ocak 2027, Market ve pazar .*\n.*₺350,00/
  );
});

test('fault, assistant: a category named Ev does not hide the value of the house', async () => {
  const phone = await signIn();
  await phone.categories.save({ ...CATEGORY, id: 'home', name: 'Ev' });
  const valuations = [{ date: '2027-01-01', valueMinor: 450_000_000 }];
  await phone.database.write(writer =>
    writer.put('holding', {
      id: 'flat',
      scope: 'personal',
      assetClass: 'property',
      name: 'Daire',
      kind: 'house',
      valuations,
    })
  );
  expect(await replyTo(phone, 'Evimin değeri ne kadar?')).toContain('₺4.500.000,00');
});

test("fault, assistant: a question about an earlier month's budget gets that month's", async () => {
  const phone = await signIn();
  for (const period of ['2026-01', '2026-12', '2027-01'])
    await phone.budgets.save({ categoryId: 'food', period, limitMinor: 10_000, scope: 'personal' });
  await spend(phone, 12_500, { date: '2026-12-20' });
  await spend(phone, 1000, { date: '2026-01-20' });
  expect(await replyTo(phone, 'Geçen ay bütçemi aştım mı?')).toMatch(
    /^Aralık 2026, bütçe\nLimit aşımı var.\n.*₺25,00 aşıldı/
  );
  expect(await replyTo(phone, 'Geçen ocak bütçemi aştım mı?')).toMatch(
    /^Ocak 2026, bütçe\nLimit aşımı yok.\n.*kalan ₺90,00/
  );
});

test("the month's end is Home's estimate, with bills that have no row, a paused one, old arrears and refunds", async () => {
  const phone = await signIn();
  await phone.database.write(async writer => {
    await writer.put('template', RENT);
    await writer.put('template', { ...RENT, id: 'paused', active: false });
    await writer.put('template', {
      ...RENT,
      id: 'pay',
      title: 'Gizli',
      type: 'income',
      categoryId: 'salary',
      amountMinor: 7_000_000,
    });
    await writer.put('reminder', { ...BILL, title: 'Gizli', dueDate: '2026-11-20' });
    await writer.put('reminder', { ...BILL, id: 'open', dueDate: '2027-01-25', amountMinor: null });
  });
  await spend(phone, 100_000);
  await spend(phone, 900, { status: 'planned', templateId: 'paused', billPeriod: '2027-01' });
  await spend(phone, 20_000, { status: 'planned', date: '2024-05-01' });
  await spend(phone, 3000, { status: 'planned', type: 'refund', date: '2027-01-28' });
  await spend(phone, 400, {
    status: 'planned',
    type: 'income',
    categoryId: 'bonus',
    date: '2026-12-01',
  });
  await spend(phone, 50, { status: 'planned', date: '2027-02-01' });
  const call = jest.spyOn(phone.api, 'call');

  const reply = await replyTo(phone, 'Ay sonunda elimde ne kadar kalır?');

  const { totalMinor } = (await phone.outlook.estimate('2027-01', 'all'))!;
  expect(totalMinor).toBe(7_000_000 - RENT.amountMinor - 3 * BILL.amountMinor - 117_000);
  expect(reply).toContain(`gerçekleşirse kalan:\n${writeLira(totalMinor)}`);
  expect(JSON.stringify(call.mock.lastCall?.[1])).not.toContain('Gizli');
});

test('a question with no answer offers others under their own names, until the next is answered', async () => {
  const phone = await signIn();
  await phone.categories.save({ ...CATEGORY, id: 'pet', name: 'Pamuk' });
  await spend(phone, 30_000, { categoryId: 'pet' });
  expect(await replyTo(phone, 'Pamuğa dün ne harcadım?')).not.toContain('₺');
  const [offer = ''] = (await phone.assistant.thread()).offers;
  expect(offer).toBe('Bu ay Pamuk için ne kadar ödedim?');
  expect(await replyTo(phone, offer)).toContain('₺300,00');
  expect((await phone.assistant.thread()).offers).toEqual([]);
});
