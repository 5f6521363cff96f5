import { billsPhone } from '../bills/support';
import { allRows, BILL, entry, phoneOn, RENT } from '../ledger/support';
import {
  account,
  addCard,
  aprilPhone,
  cardFile,
  importFile,
  previewOf,
  remaining,
  rowsOf,
} from './support';

describe('bills', () => {
  test('a line pays the bill that it answers, at its real amount', async () => {
    const phone = await billsPhone('2027-03-25');
    await phone.reminders.save({ ...BILL, dueDate: '2027-03-15' });
    await phone.templates.save({ ...RENT, dayOfMonth: 5 });
    const file = account(
      '06.03.2027;TAŞ EMLAK MART KİRASI;-15.000,00',
      '16.03.2027;İSKİ FATURA ÖDEMESİ;-912,40',
      '15.03.2027;ENERJİSA FATURA;-850,00'
    );
    const { fates, id } = await importFile(phone, file);
    expect(fates).toEqual(['bill', 'bill', 'new']);
    expect(await rowsOf(phone)).toEqual([
      '2027-03-06 1500000 Kira',
      '2027-03-15 85000 ENERJİSA FATURA',
      '2027-03-16 91240 Su',
    ]);
    expect(await phone.estimate()).toBe(-1_676_240);

    await phone.imports.undo(id);
    expect([await phone.estimate(), await rowsOf(phone)]).toEqual([-1_585_000, []]);
  });

  test('a bill that paid itself is corrected, and not paid again', async () => {
    const phone = await billsPhone('2027-03-10');
    await phone.reminders.save({ ...BILL, dueDate: '2027-03-15', autoPayFrom: '2027-03-10' });
    phone.moveTo('2027-03-25');
    await phone.autoPay.run();
    expect(await remaining(phone)).toBe(-85_000);
    await importFile(phone, account('17.03.2027;SERİNOLUK SU FATURASI;-912,40'));
    expect(await rowsOf(phone)).toEqual(['2027-03-15 91240 Su']);
  });

  test('a purchase that happens to cost the same does not pay a bill', async () => {
    const phone = await billsPhone('2027-03-25');
    await phone.reminders.save({ ...BILL, dueDate: '2027-03-15' });
    expect((await previewOf(phone, account('15.03.2027;MİGROS;-850'))).fates).toEqual(['new']);
  });
});

describe('instalments', () => {
  test("a line is its plan's part, whether due or paid, and corrects it", async () => {
    const phone = await phoneOn('2027-03-12');
    await phone.instalments.add(
      entry({ date: '2027-01-14', amountMinor: 400_000, note: 'Buzdolabı' }),
      { count: 4 }
    );
    const file = cardFile(
      '1111',
      '13.02.2027;BEYAZ EŞYA (2/4);1.000,03',
      '11.03.2027;BEYAZ EŞYA (3/4);1.000,03'
    );
    expect((await importFile(phone, file)).fates).toEqual(['instalment', 'instalment']);
    expect((await allRows(phone)).map(row => `${row.status} ${row.amountMinor}`)).toEqual([
      'realised 100000',
      'realised 100003',
      'realised 100003',
      'planned 100000',
    ]);
  });

  test('a new part offers the rest of its plan, which the next file then pays', async () => {
    const phone = await billsPhone('2027-03-10');
    const file = cardFile('1111', '19.02.2027;MOBİLYA (02/04);500,00');
    expect((await previewOf(phone, file)).items[0].laterParts).toBe(2);
    await importFile(phone, file, { lines: { 0: { restOfPlan: true } } });
    phone.moveTo('2027-03-25');
    await importFile(phone, cardFile('1111', '19.03.2027;MOBİLYA (03/04);500,00'));
    const [{ instalment }] = await allRows(phone);
    expect(await phone.instalments.find(instalment!.planId)).toMatchObject({
      totalMinor: 200_000,
      paidCount: 3,
      leftMinor: 50_000,
    });
  });

  test("parts printed with the purchase's date each go to their own month", async () => {
    const phone = await aprilPhone();
    for (const part of [1, 2, 3, 2])
      await importFile(phone, cardFile('1111', `31.01.2027;HALI (${part}/6);300,00`));
    const rows = await allRows(phone);
    expect(rows.map(row => row.date)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
    expect(new Set(rows.map(row => row.instalment!.planId)).size).toBe(1);
  });

  test('parts that have their own dates keep them in a file of several months', async () => {
    const file = cardFile(
      '1111',
      ...[1, 2, 3].map(month => `15.0${month}.2027;HALI (${month + 1}/6);300,00`)
    );
    const { items } = await previewOf(await aprilPhone(), file);
    expect(items.map(item => item.date)).toEqual(['2027-01-15', '2027-02-15', '2027-03-15']);
  });

  test('a part too old for its statement shows that in a first file too', async () => {
    const file = cardFile(
      '1111',
      '10.12.2026;HALI 4. Taksit;300,00',
      '08.02.2027;OPTİK (2/3);90,00',
      '05.03.2027;MANAV;10,00'
    );
    const { items } = await previewOf(await aprilPhone(), file);
    expect(items.map(item => item.date)).toEqual(['2027-03-10', '2027-03-08', '2027-03-05']);
  });
});

describe('cards', () => {
  const MARCH = { cardId: 'bonus', period: '2027-03' };
  const PURCHASES = cardFile('1111', '10.03.2027;KOTON;2.000,00', '10.03.2027;OPET;750,00');
  const paymentOf = (amount: string) =>
    account(`29.03.2027;KREDİ KARTI ÖDEMESİ 0000 **** **** 1111;-${amount}`);

  test("new and matched rows take the card, which is asked once, and another card's never match", async () => {
    const phone = await aprilPhone();
    await addCard(phone);
    await addCard(phone, { id: 'axess', name: 'Axess' });
    await phone.transactions.add([
      entry({ date: '2027-03-09', amountMinor: 200_000 }),
      entry({ date: '2027-03-09', amountMinor: 75_000, cardId: 'axess' }),
    ]);
    expect((await importFile(phone, PURCHASES, { cardId: 'bonus' })).fates).toEqual([
      'typed',
      'new',
    ]);
    await importFile(phone, cardFile('1111', '11.03.2027;MANAV;5,00'));
    expect((await allRows(phone)).map(row => row.cardId)).toEqual([
      'bonus',
      'axess',
      'bonus',
      'bonus',
    ]);
  });

  test("a shared card's rows are shared", async () => {
    const phone = await aprilPhone({ user: { householdId: 'household' } });
    await addCard(phone, { scope: 'household' });
    await phone.transactions.add([entry({ date: '2027-03-09', amountMinor: 200_000 })]);
    await importFile(phone, PURCHASES, { cardId: 'bonus' });
    expect((await allRows(phone)).map(row => row.scope)).toEqual(['household', 'household']);
  });

  test("a payment pays its statement once, from the account's file and the card's", async () => {
    const phone = await aprilPhone();
    await addCard(phone);
    await importFile(phone, PURCHASES, { cardId: 'bonus' });
    expect((await importFile(phone, paymentOf('2.750,00'))).fates).toEqual(['paysStatement']);
    const onCard = cardFile('1111', '30.03.2027;ÖDEMENİZ İÇİN TEŞEKKÜR EDERİZ;-2.750,00');
    expect((await importFile(phone, onCard)).fates).toEqual(['paymentRecorded']);
    expect((await importFile(phone, paymentOf('2.750,00'))).fates).toEqual(['imported']);
    expect((await phone.statements.find(MARCH))!.statement).toMatchObject({
      state: 'paid',
      owedMinor: 0,
    });
    expect(await remaining(phone)).toBe(-275_000);
  });

  test("a payment with no purchases can be its statement's total, on a card made for it", async () => {
    const phone = await aprilPhone();
    expect((await previewOf(phone, paymentOf('3.400,00'))).fates).toEqual(['purchasesMissing']);
    const first = await importFile(phone, paymentOf('3.400,00'), {
      lines: { 0: { payment: 'total' } },
    });
    expect((await phone.cards.choices()).cards).toMatchObject([
      { name: 'Kredi kartı 1111', closingDay: 19, dueDay: 29 },
    ]);
    expect(first.months).toEqual([{ period: '2027-03', before: 0, after: -340_000 }]);

    const second = await importFile(phone, PURCHASES);
    expect(await remaining(phone)).toBe(-340_000);
    expect((await allRows(phone)).at(-1)!.amountMinor).toBe(65_000);

    for (const { id } of [second, first]) await phone.imports.undo(id);
    expect([await rowsOf(phone), (await phone.cards.choices()).cards]).toEqual([[], []]);
  });

  test('purchases imported with no card are not offered again as a total', async () => {
    const phone = await aprilPhone();
    await importFile(phone, PURCHASES);
    expect((await previewOf(phone, paymentOf('2.750,00'))).fates).toEqual(['cardPayment']);
  });
});
