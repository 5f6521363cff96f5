import { expect, test } from './support/fixtures';

test('fault, amount: the field keeps what is typed and shows how it is read', async ({ app }) => {
  await app.tap('İşlem ekle');
  for (const [typed, read] of [
    ['7,40', '₺7,40'],
    ['12.500', '₺12.500,00'],
    ['1.234', '₺1.234,00'],
    ['1234.56', '₺1.234,56'],
    ['1.234,56', '₺1.234,56'],
    ['86,5', '₺86,50'],
  ]) {
    await app.field('Tutar').clear();
    await app.field('Tutar').pressSequentially(typed);
    await expect(app.field('Tutar')).toHaveValue(typed);
    await expect(app.text(read)).toBeVisible();
  }
  await app.choose('Market');
  await app.save();
  await expect(app.figure('remaining')).toHaveText('-₺86,50');
});

test('fault, amount: a doubtful amount is refused with its cause, and nothing is saved', async ({
  app,
  ledger,
}) => {
  await ledger.fill({ amount: '1,234', category: 'Market' });
  await app.tap('Kaydet');
  await expect(app.alert()).toContainText('Bu tutar iki türlü okunabilir. 1.234 lira için');
  await app.fill('Tutar', '1000,000');
  await app.tap('Kaydet');
  await expect(app.alert()).toContainText('Kuruş için en fazla iki rakam');
  await app.tap('Kapat');
  await app.answer('Kaydetmeden çık');
  await expect(app.figure('remaining')).toHaveText('₺0,00');
});

test('fault, amount: changing only the note leaves the amount alone', async ({ app, ledger }) => {
  await ledger.add({ amount: '1.019,99', category: 'Market' });
  await app.tab('İşlemler');
  await app.row('Market').click();
  await app.fill('Açıklama', 'x'.repeat(201));
  await app.tap('Kaydet');
  await expect(app.alert()).toHaveText('En fazla 200 karakter yazabilirsiniz.');
  await app.fill('Açıklama', '<b>Pazar</b>');
  await app.save();
  await expect(app.row('<b>Pazar</b>')).toContainText('₺1.019,99');
  await app.tab('Ana sayfa');
  await expect(app.figure('remaining')).toHaveText('-₺1.019,99');
});

test('a double tap saves once', async ({ app, ledger }) => {
  await ledger.fill({ amount: '10', category: 'Market' });
  await app.button('Kaydet').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect(app.figure('remaining')).toHaveText('-₺10,00');
  await app.page.reload();
  await expect(app.figure('remaining')).toHaveText('-₺10,00');
});

test('a salary that was planned is received, not counted twice', async ({ app, ledger }) => {
  await ledger.add({ type: 'Gelir', amount: '70.000', category: 'Maaş', date: '20.1.2027' });
  await ledger.fill({ type: 'Gelir', amount: '72.000', category: 'Maaş' });
  await app.tap(/Alındı olarak işaretle/);
  await expect(app.figure('remaining')).toHaveText('₺72.000,00');
  await expect(app.figure('month-estimate')).toHaveText('₺72.000,00');
});

test('a salary typed before its template is added counts once too', async ({ app, ledger }) => {
  await app.more('Şablonlar');
  await ledger.addTemplate({
    type: 'Gelir',
    amount: '72.000',
    category: 'Maaş',
    title: 'Maaş',
    day: 15,
  });
  await app.open();
  await ledger.fill({ type: 'Gelir', amount: '72.000', category: 'Maaş' });
  await app.tap('Alındı olarak işaretle');
  await expect(app.figure('remaining')).toHaveText('₺72.000,00');
  await expect(app.figure('month-estimate')).toHaveText('₺72.000,00');
});

test('typing after "Tutarı değiştir" replaces the amount', async ({ app, ledger }) => {
  await ledger.add({ amount: '650', category: 'Faturalar', status: 'Ödenecek' });
  await app.tap('Ödendi olarak işaretle: Faturalar');
  await app.tap('Tutarı değiştir');
  await expect.poll(() => app.page.evaluate(() => String(getSelection()))).toBe('650');
  await app.page.keyboard.type('712\n');
  await expect(app.figure('remaining')).toHaveText('-₺712,00');
});

test('a category added from the form is the chosen one', async ({ app, ledger }) => {
  await ledger.fill({ amount: '90', category: 'Market' });
  await app.tap('Tümü');
  await app.tap('Kategori ekle');
  await app.fill('Ad', 'Kedi');
  await app.tap('Kaydet');
  await expect(app.option('Kedi')).toBeChecked();
});

test('a note suggests earlier ones with their category, and a row can be duplicated', async ({
  app,
  ledger,
}) => {
  await app.tab('İşlemler');
  await ledger.add({ amount: '100', category: 'Sağlık', note: 'Eczane' });
  await ledger.fill({ amount: '20', category: 'Market', note: 'ecz' });
  await app.tap('Eczane · Sağlık');
  await expect(app.option('Sağlık')).toBeChecked();
  await app.save();
  await app.row('Eczane').filter({ hasText: '₺20,00' }).click();
  await app.tap('Kopyasını oluştur');
  await expect(app.heading('İşlem ekle')).toBeVisible();
  await app.save();
  await expect(app.row('Eczane')).toHaveCount(3);
  await expect(app.figure('remaining')).toHaveText('-₺140,00');
});

test('a date is picked from a calendar that starts on Monday, and a wrong one is explained', async ({
  app,
  ledger,
}) => {
  await ledger.fill({ amount: '10', category: 'Market' });
  await app.typeDate('Tarih', '31.02.2027');
  await expect(app.alert()).toContainText('Takvimde böyle bir gün yok.');
  await expect(app.sheet()).toContainText('PztSalÇarPerCumCmtPaz');
  await app.choose('20 Ocak 2027');
  await expect(app.option('Ödenecek')).toBeChecked();
});
