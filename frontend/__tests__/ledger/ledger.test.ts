import { allRows, entry, phoneOn } from './support';

describe('search', () => {
  async function finds(text: string, filter = {}) {
    const phone = await phoneOn();
    await phone.transactions.add([
      entry({ note: 'İSKİ faturası', categoryId: 'dues', date: '2019-03-05' }),
      entry({ note: 'IŞIK Market', status: 'planned' }),
      entry({ note: 'Eczane', categoryId: 'health', amountMinor: 91_240 }),
      entry({ note: "%50 indirim_'" }),
    ]);
    const { rows } = await phone.ledger.page({ text, ...filter });
    expect((await phone.ledger.totals({ text, ...filter })).count).toBe(rows.length);
    return rows.map(row => row.note);
  }

  test('fault, text: folds Turkish letters, across all months', async () => {
    expect(await finds('iski')).toEqual(['İSKİ faturası']);
    expect(await finds('ışık')).toEqual(['IŞIK Market']);
  });

  test.each([
    'SAGLIK',
    '912,40',
    '912',
    '₺912.4',
    'eczane sağlık',
    'eczane 912',
    '-912,40',
    '-₺912,40',
    '912,40 TL eczane',
  ])('%s finds the pharmacy', async text => {
    expect(await finds(text)).toEqual(['Eczane']);
  });

  test.each(['%', '_', "'"])('%s is only text', async text => {
    expect(await finds(text)).toEqual(["%50 indirim_'"]);
  });

  test('fault, search: finds instalments by that word, and narrows to a year', async () => {
    const phone = await phoneOn();
    await phone.transactions.add([entry({ note: 'Taksi' })]);
    await phone.instalments.add(entry({ note: 'Fırın', date: '2026-12-05' }), { count: 3 });
    expect((await phone.ledger.totals({ text: 'TAKSİT' })).count).toBe(3);
    expect((await phone.ledger.totals({ text: 'taksi' })).count).toBe(1);
    expect(
      (await phone.ledger.totals({ text: 'taksit', from: '2027-01', to: '2027-12' })).count
    ).toBe(2);
    expect(await phone.ledger.years()).toEqual([2027, 2026]);
  });

  test('fault, search: finds a row by the currency that it was typed in', async () => {
    const phone = await phoneOn();
    const foreign = { currency: 'USD', amountMinor: 1000, rate: '42.35' };
    await phone.transactions.add([entry({ note: 'Otel', foreign }), entry({ note: 'Otel' })]);
    expect((await phone.ledger.page({ text: 'USD' })).rows).toMatchObject([{ foreign }]);
    expect((await phone.ledger.totals({ text: 'otel usd' })).count).toBe(1);
    expect((await phone.ledger.totals({ text: 'EUR' })).count).toBe(0);
  });

  test('combines with the filters', async () => {
    expect(await finds('market', { status: 'planned' })).toEqual(['IŞIK Market']);
    expect(await finds('market', { type: 'income' })).toEqual([]);
  });
});

test('pages hold each row once, even within one day', async () => {
  const phone = await phoneOn();
  await phone.transactions.add(
    Array.from({ length: 120 }, (_, index) => entry({ amountMinor: 120 - index }))
  );
  const amounts: number[] = [];
  let after;
  do {
    const page = await phone.ledger.page({}, { after });
    amounts.push(...page.rows.map(row => row.amountMinor));
    after = page.next;
  } while (after);
  expect(amounts).toEqual(Array.from({ length: 120 }, (_, index) => index + 1));
});

test('"this and later ones" carries only what changed, and one undo brings them all back', async () => {
  const phone = await phoneOn();
  await phone.instalments.add(entry({ amountMinor: 1003 }), { count: 4 });
  const [first] = await allRows(phone);
  await phone.transactions.update(first, { ...first, note: 'Fırın' }, 'later');
  const [, , third] = await allRows(phone);
  await phone.transactions.update(
    third,
    { ...third, amountMinor: 300, date: '2027-03-31' },
    'later'
  );
  const edited = await allRows(phone);
  expect(edited.map(row => `${row.date} ${row.amountMinor} ${row.status} ${row.note}`)).toEqual([
    '2027-01-15 253 realised Fırın',
    '2027-02-15 250 planned Fırın',
    '2027-03-31 300 planned Fırın',
    '2027-04-30 300 planned Fırın',
  ]);

  const undo = await phone.transactions.remove(edited[1], 'later');
  expect(await allRows(phone)).toEqual([edited[0]]);
  await undo();
  expect(await allRows(phone)).toEqual(edited);
});

test('a batch with one bad row saves nothing', async () => {
  const phone = await phoneOn();
  const rows = [...Array.from({ length: 1500 }, () => entry()), entry({ amountMinor: 0 })];
  await expect(phone.transactions.add(rows)).rejects.toThrow();
  expect((await phone.ledger.totals({})).count).toBe(0);
});

test('notes are suggested by the start of a word, latest first and once each', async () => {
  const phone = await phoneOn();
  await phone.transactions.add(
    ['Şok market', 'Pazar', 'Şofben', 'Şok market', 'Kaşok'].map(note => entry({ note }))
  );
  expect((await phone.ledger.suggestNotes('so', 'expense')).map(row => row.note)).toEqual([
    'Şok market',
    'Şofben',
  ]);
});

test('an edit in a form that was open keeps a payment made meanwhile', async () => {
  const phone = await phoneOn();
  await phone.transactions.add([entry({ status: 'planned' })]);
  const [opened] = await allRows(phone);
  await phone.bills.pay(opened, { amountMinor: 341_275 });
  await phone.transactions.update(opened, entry({ status: 'planned', note: 'Doğal gaz' }));
  expect(await allRows(phone)).toMatchObject([
    { status: 'realised', amountMinor: 341_275, note: 'Doğal gaz' },
  ]);
});
