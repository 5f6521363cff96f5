import { expect, test } from './support/fixtures';

test('acceptance 1: an expense typed as 1.234,56 is listed as ₺1.234,56', async ({ app }) => {
  await app.tab('İşlemler');
  await expect(app.text('İlk gelirinizi ekleyin.')).toBeVisible();
  await app.tap('İşlem ekle');
  await expect(app.field('Tutar')).toBeFocused();
  await app.page.keyboard.type('1.234,56');
  await app.choose('Market');
  await app.save();
  await expect(app.row('Market')).toContainText('₺1.234,56');
});

test('acceptance 2: Kalan counts only what is realised, and each figure opens its rows', async ({
  app,
  ledger,
}) => {
  await ledger.add(
    { type: 'Gelir', amount: '10000', category: 'Maaş' },
    { type: 'Gelir', amount: '2000', category: 'Kira geliri', status: 'Bekleniyor' },
    { amount: '3000', category: 'Market' }
  );
  await expect(app.figure('remaining')).toHaveText('₺7.000,00');
  await app.text('Planlanan ₺12.000,00').click();
  await expect(app.text('2 işlem')).toBeVisible();
  await expect(app.text('₺12.000,00')).toBeVisible();
  await app.back();
  await app.row('Ödenen gider').click();
  await expect(app.text('1 işlem')).toBeVisible();
  await expect(app.row('Market')).toContainText('-₺3.000,00');
});

test('acceptance 9: privacy mode masks every amount on Home', async ({ app, ledger }) => {
  await ledger.add(
    { type: 'Gelir', amount: '10000', category: 'Maaş' },
    { amount: '650', category: 'Faturalar', status: 'Ödenecek' }
  );
  await app.tap('Tutarları gizle');
  await expect(app.figure('remaining')).toHaveText('•••• ₺');
  await expect(app.row('Faturalar')).toContainText('•••• ₺');
  await app.tap('Ödendi olarak işaretle: Faturalar');
  await expect(app.toast()).toContainText('•••• ₺');
  expect(await app.page.locator('body').ariaSnapshot()).not.toMatch(/₺\d|\d,\d\d/);
});

test('the worked month gives the same Kalan and estimate at each step', async ({ app, ledger }) => {
  await ledger.add(
    ...['28.000', '2.750', '6.420,35', '8.315,40', '912,40'].map(amount => ({
      amount,
      category: 'Market',
    })),
    { amount: '24.999', category: 'Ev eşyası', instalments: 9 },
    { type: 'Gelir', amount: '72.000', category: 'Maaş', status: 'Bekleniyor' },
    { type: 'Gelir', amount: '46.000', category: 'Maaş', note: 'İkinci maaş', date: '25.1.2027' },
    {
      amount: '2.800',
      category: 'Faturalar',
      note: 'Doğal gaz',
      date: '13 ocak 2027',
      status: 'Ödenecek',
    },
    ...['650', '700', '480'].map(amount => ({ amount, category: 'Faturalar', date: '20/01/2027' }))
  );
  async function expectFigures(remaining: string, estimate: string) {
    await expect(app.figure('remaining')).toHaveText(remaining);
    await expect(app.figure('month-estimate')).toHaveText(estimate);
  }
  await expectFigures('-₺49.175,87', '₺64.194,13');
  await app.tap('Alındı olarak işaretle: Maaş');
  await expectFigures('₺22.824,13', '₺64.194,13');

  await expect(app.row('Doğal gaz')).toContainText('Gecikti');
  await app.tap('Ödendi olarak işaretle: Doğal gaz');
  await expect(app.toast()).toContainText('₺2.800,00');
  await app.tap('Tutarı değiştir');
  await app.fill('Tutar', '3.412,75');
  await expect(app.text('Yeni kalan: ₺19.411,38')).toBeVisible();
  await app.save();
  await expectFigures('₺19.411,38', '₺63.581,38');

  await app.row('Ay sonu tahmini').click();
  await expect(app.row('Beklenen gelir')).toContainText('+₺46.000,00');
  await expect(app.row('Ödenecek gider')).toContainText('-₺1.830,00');
  await app.back();
  await ledger.stepMonths(2);
  await expect(app.row('Ev eşyası')).toContainText('Taksit 3/9');
  await expectFigures('₺0,00', '-₺2.777,66');
});

test('a swipe deletes, undo brings it back, and Kalan follows on every screen', async ({
  app,
  ledger,
}) => {
  await ledger.add({ amount: '100', category: 'Market' }, { amount: '50', category: 'Yemek' });
  await app.tab('İşlemler');
  await ledger.swipeAway('Market');
  await expect(app.figure('remaining')).toHaveText('-₺50,00');
  await app.tap('Geri al');
  await expect(app.figure('remaining')).toHaveText('-₺150,00');
  await app.row('Yemek').click();
  await app.tap('Sil');
  await app.tab('Ana sayfa');
  await expect(app.figure('remaining')).toHaveText('-₺100,00');
});

test('a payment overdue from last month stays on Home, and asks for its date', async ({
  app,
  ledger,
}) => {
  await ledger.add({ amount: '500', category: 'Aidat', date: '28.12.2026', status: 'Ödenecek' });
  await app.tap('Ödendi olarak işaretle: Aidat');
  await app.answer('Bugün');
  await expect(app.figure('remaining')).toHaveText('-₺500,00');
});

test('today moves on when the app comes back in a new month', async ({ app, ledger }) => {
  await ledger.add({ amount: '500', category: 'Aidat' });
  await app.leaveUntil('2027-02-01T00:10:00+03:00');
  await expect(app.button('Şubat 2027')).toBeVisible();
  await expect(app.figure('remaining')).toHaveText('₺0,00');
});

test('search crosses months, combines with filters and totals what matches', async ({
  app,
  ledger,
}) => {
  await ledger.add(
    { amount: '300', category: 'Faturalar', note: 'İSKİ faturası', date: '5 mart 2019' },
    { amount: '200', category: 'Faturalar', note: 'İSKİ ocak', status: 'Ödenecek' },
    { amount: '40', category: 'Market', note: 'IŞIK Market' }
  );
  await app.tab('İşlemler');
  await app.tap('Ara');
  await app.field('Ara').pressSequentially('iski');
  await expect(app.text('2 işlem')).toBeVisible();
  await expect(app.text('₺500,00')).toBeVisible();
  await app.tap('Durum');
  await app.choose('Alındı / Ödendi');
  await expect(app.text('1 işlem')).toBeVisible();
  await expect(app.heading('5 Mart 2019, Salı')).toBeVisible();
});

test('the breakdown shows the change from last month and leads to the rows', async ({
  app,
  ledger,
}) => {
  await ledger.add(
    { amount: '800', category: 'Market', date: '5.12.2026' },
    { amount: '900', category: 'Market', note: 'Pazar' },
    { amount: '300', category: 'Yemek' }
  );
  await app.more('Aylık dağılım');
  await expect(app.row('Market')).toHaveAccessibleName('Market %75,0 ₺900,00 +%12,5');
  await app.row('Market').click();
  await expect(app.row('Pazar')).toBeVisible();
  await app.back();
  await app.choose('12 ay');
  await expect(app.row('Aralık 2026')).toContainText('-₺800,00');
});

test('a category can be added, renamed, archived and restored, and stays on its rows', async ({
  app,
  ledger,
}) => {
  await app.more('Kategoriler');
  await app.tap('Kategori ekle');
  await app.fill('Ad', 'Kedi');
  await app.choose('Pati');
  await app.save();
  await app.back();
  await ledger.add({ amount: '90', category: 'Kedi' });
  await app.more('Kategoriler');
  await app.tap('Kedi');
  await app.fill('Ad', 'Evcil hayvan');
  await app.save();
  await app.tap('Evcil hayvan');
  await app.row('Arşivle').click();
  await expect(app.heading('Arşiv')).toBeVisible();
  await app.open('transactions');
  await expect(app.row('Evcil hayvan')).toContainText('₺90,00');
  await app.more('Kategoriler');
  await app.tap('Evcil hayvan');
  await app.row('Arşivden çıkar').click();
  await expect(app.button('Evcil hayvan')).toBeVisible();
  await expect(app.heading('Arşiv')).toBeHidden();
});
