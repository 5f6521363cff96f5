import { billsPhone } from '../bills/support';
import { enter } from '../cards/support';
import { allRows, BILL } from '../ledger/support';
import { account, addCard, aprilPhone, cardFile, importFile, remaining, rowsOf } from './support';

const ON_CARD = { cardId: 'bonus' };

describe('a rent of 25.000, due from 5 March', () => {
  const paid = (day: string, lira: number) => `${day}.2027;FAST KİRA;-${lira},00`;
  async function tenant() {
    const phone = await billsPhone('2027-04-10');
    const rent = { title: 'Kira', categoryId: 'rent', amountMinor: 2_500_000 };
    await phone.reminders.save({ ...BILL, ...rent, dueDate: '2027-03-05' });
    return phone;
  }

  test('fault, import: a part leaves the rest owed, which a later file pays', async () => {
    const phone = await tenant();
    expect((await importFile(phone, account(paid('06.03', 15_000)))).fates).toEqual(['billPart']);
    expect(await phone.next()).toMatchObject({ period: '2027-03', owedMinor: 1_000_000 });
    await importFile(phone, account(paid('29.03', 10_000)));
    expect(await phone.next()).toMatchObject({ period: '2027-04', owedMinor: 2_500_000 });
  });

  test('two parts in one file pay the month, and can be undone', async () => {
    const phone = await tenant();
    const { fates, id } = await importFile(
      phone,
      account(paid('06.03', 5000), paid('09.03', 20_000))
    );
    expect(fates).toEqual(['bill', 'bill']);
    expect(await phone.next()).toMatchObject({ period: '2027-04', owedMinor: 2_500_000 });
    await phone.imports.undo(id);
    expect(await phone.next()).toMatchObject({ period: '2027-03', owedMinor: 2_500_000 });
  });

  test.each(['26.03', '31.03'])("fault, import: paid on %s, it is March's", async day => {
    const phone = await tenant();
    expect((await importFile(phone, account(paid(day, 25_000)))).fates).toEqual(['bill']);
    expect(await phone.next()).toMatchObject({ period: '2027-04' });
  });

  test('files that are imported newest first each pay their own month', async () => {
    const phone = await tenant();
    for (const day of ['05.04', '05.03']) await importFile(phone, account(paid(day, 25_000)));
    expect(await phone.next()).toMatchObject({ period: '2027-05' });
  });
});

test("fault, import: a card's bill that was paid from the account counts once", async () => {
  const phone = await billsPhone('2027-03-10');
  await addCard(phone);
  await phone.reminders.save({
    ...BILL,
    ...ON_CARD,
    dueDate: '2027-03-15',
    autoPayFrom: '2027-03-10',
  });
  phone.moveTo('2027-03-25');
  await phone.autoPay.run();
  await importFile(phone, account('16.03.2027;İSKİ FATURA ÖDEMESİ;-912,40'));
  expect(await remaining(phone)).toBe(-91_240);
  expect(await phone.statements.accounts()).toMatchObject([{ debtMinor: 0 }]);
});

test.each([false, true])(
  'fault, import: a purchase typed as one sum becomes its parts (rest added: %s)',
  async restOfPlan => {
    const phone = await aprilPhone();
    await enter(phone, 3000, '2027-02-09', { note: 'Fırın' });
    const first = cardFile('1111', '10.02.2027;ARÇELİK (1/3);1.000,00');
    const { fates } = await importFile(phone, first, { lines: { 0: { restOfPlan } } });
    expect([fates, (await rowsOf(phone))[0]]).toEqual([
      ['wholePurchase'],
      '2027-02-09 100000 Fırın',
    ]);
    await importFile(phone, cardFile('1111', '10.03.2027;ARÇELİK (2/3);1.000,00'));
    const plans = (await allRows(phone)).map(row => row.instalment!.planId);
    expect([plans.length, new Set(plans).size]).toEqual([restOfPlan ? 3 : 2, 1]);
  }
);

describe('a purchase of 3.000,02 that was typed as one sum in January', () => {
  const part = (month: number) => `10.0${month}.2027;ARÇELİK (${month}/3);1.000,00`;
  async function buyer() {
    const phone = await aprilPhone();
    await enter(phone, 3000, '2027-01-09', { note: 'Fırın', amountMinor: 300_002 });
    return phone;
  }

  test('fault, import: a later part finds it, and each month holds one part', async () => {
    const phone = await buyer();
    const parts = ['2027-01-09 100002 Fırın', '2027-02-09 100000 Fırın', '2027-03-10 100000 Fırın'];
    const { fates } = await importFile(phone, cardFile('1111', part(3)));
    expect([fates, await rowsOf(phone)]).toEqual([['wholePurchase'], parts]);
    expect((await importFile(phone, cardFile('1111', part(2)))).fates).toEqual(['instalment']);
    expect(await rowsOf(phone)).toEqual(parts);
  });

  test('the earliest part in a file takes it, and undoing brings the sum back', async () => {
    const phone = await buyer();
    const { fates, id } = await importFile(phone, cardFile('1111', part(3), part(2)));
    const plans = (await allRows(phone)).map(row => row.instalment!.planId);
    expect([fates, plans.length, new Set(plans).size]).toEqual([['new', 'wholePurchase'], 3, 1]);
    await phone.imports.undo(id);
    expect(await rowsOf(phone)).toEqual(['2027-01-09 300002 Fırın']);
  });

  test('once kept apart from the first part, it stays apart from the next', async () => {
    const phone = await buyer();
    await importFile(phone, cardFile('1111', part(1)), { lines: { 0: { separate: true } } });
    expect((await importFile(phone, cardFile('1111', part(2)))).fates).toEqual(['new']);
  });
});

test("fault, import: a payment before a card's first closing pays its purchases", async () => {
  const phone = await aprilPhone();
  await addCard(phone);
  await enter(phone, 2000, '2027-03-10', ON_CARD);
  await importFile(phone, account('15.03.2027;KREDİ KARTI ÖDEMESİ;-1.500,00'));
  expect(await phone.statements.accounts()).toMatchObject([{ debtMinor: 50_000 }]);
});
