import { MAX_AMOUNT_MINOR, parseAmount, type ScopeFilter, tidyText } from '@evcek/core';
import type { Phone } from '@evcek/dev/phone/nodePhone';
import fc from 'fast-check';
import Papa from 'papaparse';
import { entry, phoneOn } from '../ledger/support';
import { lastShared } from './support';

async function recordsIn(phone: Phone, scope: ScopeFilter = 'all') {
  await phone.csv.share(scope);
  const options = { delimiter: ';', newline: '\r\n', header: true, skipEmptyLines: true } as const;
  return Papa.parse<Record<string, string>>(lastShared(phone).text, options).data;
}

test('writes what Turkish Excel reads, oldest first', async () => {
  const phone = await phoneOn();
  await phone.instalments.add(entry({ amountMinor: 246_912, note: 'Fırın' }), { count: 2 });
  await phone.transactions.add([
    entry({ type: 'income', categoryId: 'salary', date: '2026-03-05' }),
  ]);
  await phone.csv.share('all');
  expect(lastShared(phone)).toEqual({
    name: 'evcek-islemler-2027-01-15.csv',
    text: [
      '\uFEFFTarih;Tür;Kategori;Açıklama;Tutar;Durum;Kapsam;Taksit;Kart;Gayrimenkul;Döviz',
      '05.03.2026;Gelir;Maaş;;100,00;Alındı;Kişisel;;;;',
      '15.01.2027;Gider;Market;Fırın;1.234,56;Ödendi;Kişisel;Taksit 1/2;;;',
      '15.02.2027;Gider;Market;Fırın;1.234,56;Ödenecek;Kişisel;Taksit 2/2;;;',
      '',
    ].join('\r\n'),
  });
});

test('an empty ledger gives the headings alone', async () => {
  const phone = await phoneOn();
  await phone.hardware.i18n.changeLanguage('en');
  await phone.csv.share('all');
  expect(lastShared(phone).text).toMatch(/^\uFEFFDate;Type;Category;[^\r\n]+\r\n$/);
});

test('a formula stays text in a category name, and over two lines', async () => {
  const phone = await phoneOn();
  await phone.categories.save({
    id: 'own',
    name: '+A1',
    type: 'expense',
    icon: 'paw',
    archived: false,
  });
  await phone.transactions.add([entry({ categoryId: 'own', note: '=1+1\n+2' })]);
  expect(await recordsIn(phone)).toMatchObject([{ Kategori: "'+A1", Açıklama: "'=1+1\n+2" }]);
});

test("a household's file holds and names its scope", async () => {
  const phone = await phoneOn(undefined, { user: { householdId: 'home' } });
  await phone.transactions.add([entry(), entry({ scope: 'household' })]);
  expect(await recordsIn(phone, 'household')).toMatchObject([{ Kapsam: 'Ortak' }]);
  expect(lastShared(phone).name).toBe('evcek-islemler-2027-01-15-ortak.csv');
});

test.each([2000, 2500])('%i rows of one day come out once each, with progress', async count => {
  const phone = await phoneOn();
  const notes = Array.from({ length: count }, (_, index) => `not ${index}`);
  await phone.transactions.add(notes.map(note => entry({ note })));
  expect((await recordsIn(phone)).map(record => record.Açıklama)).toEqual(notes);

  const progress: number[] = [];
  await phone.csv.share('all', done => progress.push(done));
  expect([progress[0], progress.at(-1)]).toEqual([1000 / count, 1]);
});

test('any note and amount read back as they were saved', async () => {
  const letter = fc.oneof(
    fc.constantFrom(...';",\r\n\t =+-@ğİ'),
    fc.string({ unit: 'binary', maxLength: 1 })
  );
  const row = fc.record({
    note: fc.string({ unit: letter }).map(tidyText),
    amountMinor: fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(row), async rows => {
      const phone = await phoneOn();
      await phone.transactions.add(rows.map(entry));
      const records = await recordsIn(phone);
      expect(records.map(({ Açıklama, Tutar }) => [Açıklama, parseAmount(Tutar).value])).toEqual(
        rows.map(({ note, amountMinor }) => [note.replace(/^[=+@-]/, "'$&"), amountMinor])
      );
    }),
    { seed: 7, numRuns: 60 }
  );
});
