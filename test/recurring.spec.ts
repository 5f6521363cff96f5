import { expect, test } from './support/fixtures';

const RENT = { title: 'Ev kirası', amount: '15.000', category: 'Kira', day: 31 };

test('acceptance 3: a day-31 template applied twice to February gives one row on the 28th', async ({
  app,
  ledger,
}) => {
  await app.more('Şablonlar');
  await ledger.addTemplate(RENT);
  await ledger.stepMonths(1);
  await app.tap('Seçili aya ekle');
  await expect(app.toast()).toHaveText('Şubat 2027 için 1 işlem eklendi.');
  await app.tap('Tümünü ekle');
  await expect(app.toast()).toHaveText('Şubat 2027 için eklenecek yeni işlem yok.');
  await expect(app.button('Seçili aya ekle')).toBeHidden();
  await app.back();
  await app.tab('İşlemler');
  await expect(app.heading('28 Şubat, Pazar')).toBeVisible();
  await expect(app.row('Ev kirası')).toHaveCount(1);
});

test('acceptance 4: a sixth template opens the paywall and saves nothing, until premium is bought', async ({
  app,
  ledger,
}) => {
  await app.tab('İşlemler');
  await expect(app.row('Reklam')).toBeVisible();
  await app.more('Şablonlar');
  for (const day of [1, 2, 3, 4, 5]) await ledger.addTemplate({ ...RENT, day });
  const limit = app.text('Ücretsiz planda en fazla 5 aktif şablon kullanabilirsiniz.');
  await app.tap('Şablon ekle');
  await expect(limit).toBeVisible();
  await app.back();
  await expect(app.card('Ev kirası')).toHaveCount(5);

  await app.tap('Şablon ekle');
  await app.tap("Premium'a geç");
  await app.fill('Tutar', RENT.amount);
  await app.fill('Ad', RENT.title);
  await ledger.chooseCategory(RENT.category);
  await app.save();
  await expect(app.card('Ev kirası')).toHaveCount(6);
  await app.back();
  await app.tab('İşlemler');
  await expect(app.row('Reklam')).toBeHidden();
});

test("restoring purchases finds only what the store's account has bought", async ({ app }) => {
  await app.more('Ayarlar');
  await app.tap('Satın alımları geri yükle');
  await expect(app.toast()).toHaveText('Geri yüklenecek bir abonelik bulunamadı.');
  await app.page.evaluate(() => localStorage.setItem('local-billing:bought', 'yearly'));
  await app.tap('Satın alımları geri yükle');
  await expect(app.row('Evcek Premium')).toContainText('aktif');
});

test('acceptance 11: marking a reminder paid makes an expense and moves it a month on', async ({
  app,
  ledger,
}) => {
  await app.tap('Hatırlatıcılar');
  await ledger.addReminder({ title: 'Su', amount: '850', category: 'Faturalar' });
  await expect(app.card('Su')).toContainText('Son ödeme: 15 Ocak 2027');
  await app.tap('Ödendi olarak işaretle');
  await expect(app.card('Su')).toContainText('Son ödeme: 15 Şubat 2027');
  await app.back();
  await expect(app.figure('remaining')).toHaveText('-₺850,00');
});

test('a double tap on a reminder pays one month', async ({ app, ledger }) => {
  await app.tap('Hatırlatıcılar');
  await ledger.addReminder({ title: 'Su', amount: '850', category: 'Faturalar' });
  await app.button('Ödendi olarak işaretle').dblclick({ delay: 60 });
  await expect(app.card('Su')).toContainText('15 Şubat');
  await app.back();
  await expect(app.row('Su')).toContainText('15 Şub');
  await expect(app.figure('remaining')).toHaveText('-₺850,00');
});

test('an overdue reminder with no amount asks for one when it is paid', async ({ app, ledger }) => {
  await app.tap('Hatırlatıcılar');
  await ledger.addReminder({ title: 'Telefon', date: '12.1.2027' });
  await expect(app.card('Telefon')).toContainText('3 gün gecikti');
  await app.back();
  await app.tap('Ödendi olarak işaretle: Telefon');
  await app.fill('Tutar', '410');
  await app.save();
  await expect(app.figure('remaining')).toHaveText('-₺410,00');
});

test('fault, amount: 7,40 is ₺7,40 in the template and reminder forms', async ({ app, ledger }) => {
  await app.more('Şablonlar');
  await ledger.addTemplate({ ...RENT, amount: '7,40' });
  await expect(app.card('Ev kirası')).toContainText('₺7,40');
  await app.open('reminders');
  await ledger.addReminder({ title: 'Su', amount: '7,40' });
  await expect(app.card('Su')).toContainText('₺7,40');
});

test('rent with a template and a linked reminder is offered on Home and counted once', async ({
  app,
  ledger,
}) => {
  await app.more('Şablonlar');
  await ledger.addTemplate(RENT);
  await app.row('Ev kirası').click();
  await app.row('Hatırlatıcı ekle').click();
  await expect(app.row('Bağlı şablon')).toContainText('Ev kirası');
  await app.tap('Kaydet');
  await expect(app.row('Hatırlatıcıyı düzenle')).toBeVisible();
  await app.open();
  await expect(app.figure('month-estimate')).toHaveText('-₺15.000,00');
  await app.tap('Tümünü ekle');
  await expect(app.button('Tümünü ekle')).toBeHidden();
  await app.tap('Ödendi olarak işaretle: Ev kirası');
  await expect(app.row('Ev kirası')).toContainText('28 Şub');
  await expect(app.figure('remaining')).toHaveText('-₺15.000,00');
  await expect(app.figure('month-estimate')).toHaveText('-₺15.000,00');
});

test('a transaction becomes a template for the months after it, and can be paused', async ({
  app,
  ledger,
}) => {
  await ledger.add({ amount: '700', category: 'Faturalar', note: 'İnternet' });
  await app.tab('İşlemler');
  await app.row('İnternet').click();
  await app.tap('Şablona dönüştür');
  await expect(app.field('Ayın günü')).toHaveValue('15');
  await app.save();
  await app.tab('Ana sayfa');
  await expect(app.figure('month-estimate')).toHaveText('-₺700,00');
  await ledger.stepMonths(1);
  await expect(app.text('1 şablon bu aya eklenmedi.')).toBeVisible();
  await app.more('Şablonlar');
  await app.row('İnternet').click();
  await app.toggle('Aktif').click();
  await app.save();
  await expect(app.card('İnternet')).toContainText('Duraklatıldı');
});

test('a banner says when notifications are denied', async ({ app }) => {
  await app.page.evaluate(() => localStorage.setItem('local-notifier:denied', 'yes'));
  await app.tap('Hatırlatıcılar');
  await expect(app.text('Bildirimler kapalı. Hatırlatma almak için izin verin.')).toBeVisible();
  await expect(app.button('Ayarları aç')).toBeVisible();
});
