import { periodsFrom } from '@evcek/core';
import { entry } from '@evcek/frontend/__tests__/ledger/support';
import { ExportPage } from './pages/ExportPage';
import { expect, test } from './support/fixtures';

const MONTHS = 'Ocak Şubat Mart Nisan Mayıs Haziran Temmuz Ağustos Eylül Ekim Kasım Aralık';
const SAME_SHAPE = 0.88;

test('acceptance 12: the yearly PDF has twelve monthly rows and totals', async ({ app, seed }) => {
  await seed(phone =>
    phone.transactions.add(
      periodsFrom('2026-01', 12).flatMap((period, index) => [
        entry({ date: `${period}-01`, type: 'income', categoryId: 'salary', amountMinor: 90_000 }),
        entry({ date: `${period}-28`, amountMinor: (100 + index) * 100 }),
      ])
    )
  );
  const reports = new ExportPage(app);
  await reports.openReports();
  await app.choose('Yıllık rapor');
  await app.tap('Önceki yıl');
  await expect(app.text('24 işlem')).toBeVisible();

  const { name, lines } = await reports.generatePdf();
  expect(name).toBe('evcek-yillik-rapor-2026');
  const first = lines.indexOf('Ay Alınan gelir Ödenen gider Kalan') + 1;
  expect(lines.slice(first, first + 13)).toEqual([
    ...MONTHS.split(' ').map(
      (month, index) => `${month} ₺900,00 ₺${100 + index},00 ₺${800 - index},00`
    ),
    'Toplam ₺10.800,00 ₺1.266,00 ₺9.534,00',
  ]);
});

test('fault, export: the page image shows ₺1.234,56 and Sağlık', async ({ app, ledger }) => {
  await ledger.add({ amount: '1.234,56', category: 'Sağlık' });
  const reports = new ExportPage(app);
  await reports.openReports();
  const { likeness } = await reports.generatePdf();

  expect(await likeness('₺1.234,56', '700Bold')).toBeGreaterThan(SAME_SHAPE);
  expect(await likeness('Sağlık', '500Medium')).toBeGreaterThan(SAME_SHAPE);
  // The comparison notices one wrong letter.
  expect(await likeness('₺1.234,56', '700Bold', '£1.234,56')).toBeLessThan(SAME_SHAPE);
  expect(await likeness('Sağlık', '500Medium', 'Sağlik')).toBeLessThan(SAME_SHAPE);
});

test('fault, date: 29 February counts in February, on Home and in the PDF', async ({
  app,
  ledger,
}) => {
  await app.leaveUntil('2028-03-02T10:00:00+03:00');
  await ledger.add(
    { amount: '100', category: 'Market', date: '28.02.2028' },
    { amount: '290', category: 'Market', date: '29.02.2028' },
    { amount: '50', category: 'Market', date: '01.03.2028' }
  );
  await app.tab('Ana sayfa');
  await expect(app.figure('remaining')).toHaveText('-₺50,00');
  await ledger.stepMonths(-1);
  await expect(app.figure('remaining')).toHaveText('-₺390,00');

  const reports = new ExportPage(app);
  await reports.openReports();
  expect((await reports.generatePdf()).lines).toEqual(
    expect.arrayContaining(['Toplam %100,0 2 ₺390,00', '29.02.2028 Market Ödendi -₺290,00'])
  );
  await ledger.stepMonths(1);
  expect((await reports.generatePdf()).lines).toContain('Toplam %100,0 1 ₺50,00');
});

test('a long month prints offline and unmasked, with a head on every page', async ({
  app,
  seed,
  context,
}) => {
  const notes = Array.from({ length: 80 }, (_, index) => `<b>Çiğ köfte</b> & ayran ${index}`);
  await seed(phone => phone.transactions.add(notes.map(note => entry({ note }))));
  const reports = new ExportPage(app);
  await reports.openReports();
  await app.tap('Tutarları gizle');
  await expect(app.text('Tutarlar PDF dosyasında gizlenmez.')).toBeVisible();
  await context.setOffline(true);

  const { pages, lines } = await reports.generatePdf();
  expect(lines.filter(line => line.includes('ayran'))).toEqual(
    notes.map(note => `15.01.2027 Market ${note} Ödendi -₺100,00`)
  );
  expect(pages).toHaveLength(3);
  for (const page of pages) expect(page).toContain('Tarih Kategori Açıklama Durum Tutar');
});
