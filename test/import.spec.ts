import { KEPT_BACKUP } from '@evcek/frontend/__tests__/export/support';
import { entry } from '@evcek/frontend/__tests__/ledger/support';
import { readFileSync } from 'node:fs';
import type { AppPage } from './pages/AppPage';
import { ExportPage } from './pages/ExportPage';
import { expect, test } from './support/fixtures';

test.use({ now: '2027-03-28T10:00:00+03:00' });

const sample = (name: string) =>
  readFileSync(require.resolve(`@evcek/frontend/__tests__/import/fixtures/${name}`));

const choose = (app: AppPage, content: string | Buffer) =>
  new ExportPage(app).chooseFile(Buffer.from(content));

test('an Excel statement takes two taps, adds nothing twice, and is undone after a restart', async ({
  app,
}) => {
  await app.more('İçe aktar');
  await choose(app, sample('garanti-account.xls'));
  await expect(app.figure('import-remaining')).toHaveText('₺66.401,00');
  await app.tap('İşlemleri ekle');
  await expect(app.text('9 işlem eklendi')).toBeVisible();

  await app.page.context().setOffline(true);
  await choose(app, sample('garanti-account.xls'));
  await expect(app.heading('Zaten var')).toBeVisible();
  await expect(app.button('İşlemleri ekle')).toBeDisabled();
  await app.page.context().setOffline(false);

  await app.open();
  await expect(app.figure('remaining')).toHaveText('₺66.401,00');
  await app.more('İçe aktar');
  await app.tap('Geri al');
  await app.answer('Geri al');
  await expect(app.heading('Önceki içe aktarmalar')).toBeHidden();
  await app.open();
  await expect(app.figure('remaining')).toHaveText('₺0,00');
});

test("a card's file asks which card, and a category changes with its like", async ({
  app,
  seed,
}) => {
  await seed(async phone => {
    await phone.cards.add({ name: 'Axess', closingDay: 22, dueDay: 1, scope: 'personal' });
    await phone.transactions.add([
      entry({ date: '2027-03-07', amountMinor: 98_000, note: 'Kitap' }),
    ]);
  });
  await expect(app.figure('remaining')).toHaveText('-₺980,00');
  await app.more('İçe aktar');
  await choose(app, sample('akbank-card.csv'));
  await app.tap('İşlemleri ekle');
  await expect(app.alert()).toContainText('hangi karta');
  await app.choose('Axess');

  await app.page.mouse.wheel(0, 700);
  const trams = app.row('ÇINGIRAKLI TRAMVAY');
  await trams.first().click();
  await app.sheet().getByText('Çocuk').click();
  await expect(trams.nth(1)).toContainText('Çocuk');
  await app.tap('İşlemleri ekle');
  await expect(app.text('7 işlem eklendi · 1 işlem eşleşti')).toBeVisible();
});

test('a doubtful date is shown both ways, and an unreadable row can be completed', async ({
  app,
}) => {
  await app.more('İçe aktar');
  await choose(app, 'Tarih;Açıklama;Tutar\n03/02/2027;MANAV;-100\n03/04/2027;KASAP;iki yüz\n');
  await expect(app.option('3 Şubat 2027')).toBeChecked();
  await app.choose('2 Mart 2027');
  await expect(app.option('2 Mart 2027')).toBeChecked();
  await app.tap('İncele');
  await app.fill('Lira tutarı', '200');
  await app.answer('Yeni işlem olarak ekle');
  await app.answer('Kapat');
  await app.tap('İşlemleri ekle');
  await app.tap('Göster');
  await expect(app.row('KASAP')).toContainText('-₺200,00');
  await expect(app.row('MANAV')).toBeVisible();
});

test('a PDF is refused with what to download, and a backup goes to restore', async ({ app }) => {
  await app.more('İçe aktar');
  await choose(app, '%PDF-1.7');
  await expect(app.alert()).toContainText(/PDF.*Excel veya CSV/);
  await choose(app, KEPT_BACKUP);
  await expect(app.button('Geri yükle', app.sheet())).toBeVisible();
});
