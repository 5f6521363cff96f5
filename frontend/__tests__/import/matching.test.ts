import { allRows, entry } from '../ledger/support';
import { sample } from './reading';
import { account, aprilPhone, importFile, previewOf, remaining, rowsOf } from './support';

const bare = (...rows: string[]) => ['Tarih;Açıklama;Tutar', ...rows].join('\n');
const METRO = '03.03.2027;METRO;-27,00';

test('fault, import: identical rows are separate purchases, and a second import adds none', async () => {
  const phone = await aprilPhone();
  const file = bare(METRO, METRO, '03.03.2027;MARKET;-412,30');
  expect((await importFile(phone, file)).added).toBe(3);
  expect((await importFile(phone, file)).added).toBe(0);
  expect([await remaining(phone), (await phone.imports.past()).length]).toEqual([-46_630, 1]);
});

test('fault, import: a return on a card lowers spending and is no income', async () => {
  const phone = await aprilPhone();
  await importFile(
    phone,
    bare('01.03.2027;KUM;1.800,00', '02.03.2027;TAŞ;450,00', '04.03.2027;KUM;-600,00')
  );
  expect(await phone.ledger.totals({})).toMatchObject({
    expense: { realised: 165_000 },
    income: { realised: 0 },
  });
});

test('fault, import: all dates are read in one order, and a day that does not exist is named', async () => {
  const file = bare(
    '02/03/2027;A;-100',
    '11/03/2027;B;-200',
    '25/03/2027;C;-300',
    '31/02/2027;D;-50'
  );
  const { months, groups } = await importFile(await aprilPhone(), file);
  expect(months).toEqual([{ period: '2027-03', before: 0, after: -60_000 }]);
  expect(groups.unreadable).toMatchObject([
    { reason: 'badDate', line: { row: 5, unread: '31/02/2027' } },
  ]);
});

test('an overlapping file adds only what is new, and a deleted row stays deleted', async () => {
  const phone = await aprilPhone();
  await phone.transactions.add([entry({ date: '2027-03-01', amountMinor: 5000, note: 'Simit' })]);
  await importFile(phone, account(METRO, '02.03.2027;FIRIN;-50,00', '02.03.2027;KASAP;-90,00'));
  for (const row of (await allRows(phone)).slice(0, 2)) await phone.transactions.remove(row);

  const later = account('02.03.2027;FIRIN;-50,00', '02.03.2027;KASAP;-90,00', METRO, METRO);
  expect((await importFile(phone, later)).fates).toEqual(['deleted', 'deleted', 'imported', 'new']);
  await importFile(phone, later, { lines: { 1: { separate: true } } });
  expect(await remaining(phone)).toBe(-14_400);
});

test('a typed row is matched one to one, nearest date first, and keeps what was typed', async () => {
  const phone = await aprilPhone();
  const typed = { date: '2027-03-10', note: 'Öğle yemeği', categoryId: 'food' };
  await phone.transactions.add([entry(typed), entry({ date: '2027-03-28', note: 'Uzak' })]);
  const file = account(
    '04.03.2027;A;-100',
    '11.03.2027;B;-100',
    '10.03.2027;C;100',
    '20.03.2027;D;-100'
  );
  expect((await importFile(phone, file)).fates).toEqual(['new', 'typed', 'new', 'new']);
  expect(await allRows(phone)).toContainEqual(expect.objectContaining(typed));
  // It has been matched, so it answers for no other line.
  expect((await previewOf(phone, account('12.03.2027;E;-100'))).fates).toEqual(['new']);
});

test('imported rows are one only on the same day, worded alike or kept in an app', async () => {
  const phone = await aprilPhone();
  await importFile(phone, account(METRO));
  const fateOf = async (file: string) => (await previewOf(phone, file)).fates[0];
  expect(await fateOf(account('04.03.2027;METRO;-27,00'))).toBe('new');
  expect(await fateOf(account('03.03.2027;SİMİT;-27,00'))).toBe('new');
  expect(await fateOf(account(METRO).replace('0000 11', '0000 22'))).toBe('new');
  expect(await fateOf(bare(METRO))).toBe('imported');
  expect(await fateOf(account('03.03.2027;METRO İSTANBUL TR;-27,00'))).toBe('otherFile');
  expect(await fateOf('date,category,amount,note\n2027-03-03,Ulaşım,-27,işe giderken')).toBe(
    'otherFile'
  );
});

test('any line can be switched, and an unreadable one completed', async () => {
  const phone = await aprilPhone();
  await phone.transactions.add([entry({ date: '2027-03-01', note: 'Elle' })]);
  const file = account(
    '01.03.2027;A;-100',
    '02.03.2027;VİRMAN;-20',
    '03.03.2027;C;-30',
    '32.03.2027;D;-40'
  );
  const lines = {
    0: { separate: true },
    1: { type: 'expense' },
    2: { skip: true },
    3: { type: 'expense', date: '2027-03-31' },
  } as const;
  await importFile(phone, file, { lines });
  expect(await rowsOf(phone)).toEqual([
    '2027-03-01 10000 Elle',
    '2027-03-01 10000 A',
    '2027-03-02 2000 VİRMAN',
    '2027-03-31 4000 D',
  ]);
  expect((await previewOf(phone, file)).fates).toEqual(['imported', 'imported', 'new', 'imported']);
});

test('categories come from the user, then from common shops, and change with their like', async () => {
  const phone = await aprilPhone();
  await phone.transactions.add([entry({ note: 'Migros', categoryId: 'children' })]);
  const file = account(
    '01.03.2027;POS 4411 MİGROS KADIKÖY İSTANBUL TR;-1',
    '02.03.2027;OPET MALTEPE;-2',
    '03.03.2027;SATIŞ-0000****0101-KUTUKURDU MAĞAZA;-3',
    '04.03.2027;İADE KUTUKURDU MAĞAZA ANKARA;3'
  );
  const { items } = await previewOf(phone, file);
  expect(items.map(item => item.categoryId)).toEqual([
    'children',
    'car',
    'otherExpense',
    'otherExpense',
  ]);
  await importFile(phone, file, { categories: { [items[2].like!]: 'gifts' } });
  expect((await allRows(phone)).slice(-2)).toMatchObject([
    { categoryId: 'gifts' },
    { categoryId: 'gifts' },
  ]);
  expect(
    (await previewOf(phone, account('01.04.2027;KUTUKURDU MAĞAZA;-9'))).items[0].categoryId
  ).toBe('gifts');
});

test("another app's categories come along, and join those of the same name", async () => {
  const phone = await aprilPhone();
  await importFile(phone, sample('money-manager.xlsx'));
  const categories = await phone.categories.list();
  const names = (await allRows(phone)).map(
    row => categories.find(({ id }) => id === row.categoryId)!.name
  );
  expect([...new Set(names)].sort()).toEqual([
    'Ek gelir',
    'Faturalar',
    'Kira',
    'Maaş',
    'Market',
    'Ulaşım',
    'Yemek',
  ]);
  expect(categories.filter(({ id }) => id.includes(':'))).toMatchObject([
    { name: 'Ek gelir', type: 'income' },
  ]);
});

test('a note keeps no card number, IBAN or identity number', async () => {
  const phone = await aprilPhone();
  const text =
    'TR33 0006 1005 1978 6457 8413 26 tr330006100519786457841326 4111-1111-1111-1234 TCKN:12345678901 NO 5500000000005678';
  await importFile(phone, account(`01.03.2027;${text};-1`, `02.03.2027;${'UZUN '.repeat(80)};-1`));
  const [first, second] = await allRows(phone);
  expect(first.note).toBe('****1326 ****1326 ****1234 TCKN:**** NO ****5678');
  expect(second.note).toHaveLength(199);
});

test('corrected columns are remembered for the next file of that layout', async () => {
  const phone = await aprilPhone();
  const fileOf = (day: string) => `Tarih;Açıklama;Tutar;Ödenen\n${day}.03.2027;MANAV;-100;-80`;
  const file = await phone.imports.open(new File([fileOf('01')], 'a.csv'));
  const importer = await phone.imports.load();
  await importer.correct(file, file.layouts[0].key, { roles: ['date', 'text', null, 'amount'] });
  expect((await previewOf(phone, fileOf('02'))).items[0].amountMinor).toBe(8000);
  await importer.correct(file, file.layouts[0].key, null);
  expect((await previewOf(phone, fileOf('02'))).items[0].amountMinor).toBe(10_000);
});
