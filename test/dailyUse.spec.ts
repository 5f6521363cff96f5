import { entry } from '@evcek/frontend/__tests__/ledger/support';
import { expect, test } from './support/fixtures';

test.describe(() => {
  test.use({ viewport: { width: 393, height: 852 } });

  test('a plan starts midway, is corrected and is paid off', async ({ app, ledger }) => {
    await ledger.fill({ amount: '2.777,66', category: 'Market' });
    await expect(app.row('Taksit')).toBeInViewport({ ratio: 1 });
    await app.row('Taksit').click();
    await app.choose('9 taksit');
    await app.choose('Taksit tutarı');
    await app.row('Başlangıç').click();
    await app.choose('Taksit 4/9');
    await app.save();
    await expect(app.figure('remaining')).toHaveText('-₺2.777,66');
    await expect(app.text('Ekside')).toBeVisible();

    await app.more('Taksitler');
    await expect(app.card('Market')).toContainText(/4\/9 ödendi.*₺13\.888,30.*₺24\.998,94/);
    await app.choose('Aylara göre');
    await expect(app.text('Haziran 2027')).toBeVisible();
    await app.choose('Planlar');
    await app.row('Market').click();
    await app.tap('Planı düzelt');
    await app.fill('Taksit sayısı', '4');
    await app.tap('Kaydet');
    await expect(app.alert()).toContainText('Taksit sayısını artırın');
    await app.fill('Taksit sayısı', '6');
    await expect(app.text('Kalan taksitler: 2 × ₺6.944,15')).toBeVisible();
    await app.save();
    await app.tap('Erken kapat');
    await app.answer('Erken kapat');
    await expect(app.text('6/6 ödendi')).toBeVisible();
  });
});

test('a purchase in dollars, and its refund from the row', async ({ app, ledger }) => {
  await ledger.fill({ amount: '1.200', category: 'Market', note: 'Sipariş' });
  await app.tap('Para birimi: TL');
  await app.choose(/^USD/);
  await expect(app.field('Kur')).not.toBeEmpty();
  await app.fill('Kur', '42,35');
  await app.save();
  await expect(app.figure('remaining')).toHaveText('-₺50.820,00');

  await app.tab('İşlemler');
  await expect(app.row('Sipariş')).toContainText('1.200,00 USD');
  await app.row('Sipariş').click();
  await app.tap('İade ekle');
  await expect(app.option('İade')).toBeChecked();
  await app.fill('Tutar', '200');
  await app.save();
  await expect(app.figure('remaining')).toHaveText('-₺42.350,00');
});

test('fault, list: today is in view, filters hold, and every delete can be undone', async ({
  app,
  ledger,
  seed,
}) => {
  await seed(phone =>
    phone.transactions.add([
      ...['Ekmek', 'Süt', 'Su'].map(note => entry({ note, categoryId: 'bills' })),
      ...[20, 21, 22, 23, 24, 25].map(day => entry({ date: `2027-01-${day}`, status: 'planned' })),
    ])
  );
  await app.tab('İşlemler');
  await expect(app.button('İleri tarihli 6 işlem')).toBeVisible();
  await expect(app.heading('Bugün')).toBeInViewport();

  for (const note of ['Su', 'Süt']) {
    await ledger.swipeAway(note);
    await expect(app.toast()).toContainText(`İşlem silindi. ${note}`);
    await expect(app.row(note)).toBeHidden();
  }
  for (const left of ['-₺200,00', '-₺300,00']) {
    await app.tap('Geri al');
    await expect(app.figure('remaining')).toHaveText(left);
  }

  await app.tap('Kategori');
  await app.choose('Faturalar');
  await app.tap('Tür');
  await app.choose('Gider');
  await expect(app.text('3 işlem')).toBeVisible();

  await app.tap('İşlem seç');
  await app.tap('Tümünü seç');
  await expect(app.heading('3 işlem seçildi')).toBeVisible();
  await app.page.getByRole('checkbox', { name: /^Su / }).click();
  await app.tap('Kategori değiştir');
  await app.choose('Yemek');
  await expect(app.toast()).toContainText('2 işlem değişti. Kategori: Yemek');
  await expect(app.text('1 işlem')).toBeVisible();
});

test('fault, double tap: on a bin deletes one contribution, and on Geri al pays nothing', async ({
  app,
  seed,
}) => {
  await seed(async phone => {
    await phone.goals.save({
      id: 'trip',
      scope: 'personal',
      title: 'Tatil',
      targetMinor: 900_000,
      deadline: '2027-01-01',
    });
    for (const day of [10, 11, 12])
      await phone.goals.contribute({ goalId: 'trip', amountMinor: 10_000, date: `2027-01-${day}` });
    await phone.transactions.add(
      Array.from({ length: 12 }, (_, n) => entry({ status: 'planned', note: `Fatura ${n}` }))
    );
  });
  await app.tab('İşlemler');
  await app.tap('Ödendi olarak işaretle: Fatura 11');
  await expect(app.figure('remaining')).toHaveText('-₺100,00');
  await app.button('Geri al').dblclick({ delay: 60 });
  await expect(app.figure('remaining')).toHaveText('₺0,00');

  await app.more('Birikim hedefleri');
  await expect(app.text('Son tarih geçti: 1 Oca')).toBeVisible();
  await app.row('Tatil').click();
  await app.button(/^Sil: 12 Ocak/).dblclick({ delay: 60 });
  await app.row('11 Ocak 2027').click();
  await app.fill('Tutar', '250');
  await app.save();
  await expect(app.text('₺350,00')).toBeVisible();
});

test('fault, copy: masks its amount, and asks for a category in place of an archived one', async ({
  app,
  ledger,
}) => {
  await ledger.add({ amount: '640', category: 'Aidat' });
  await app.more('Kategoriler');
  await app.tap('Aidat');
  await app.fill('Ad', 'Eski aidat');
  await app.row('Arşivle').click();
  await expect(app.toast()).toContainText('Kategori arşivlendi: Eski aidat');
  await app.back();

  await app.tab('İşlemler');
  await app.tap('Tutarları gizle');
  await app.row('Eski aidat').click();
  await app.tap('Kopyasını oluştur');
  await expect(app.heading('İşlem ekle')).toBeVisible();
  await expect(app.field('Tutar')).toHaveValue('•••• ₺');
  await app.tap('Kaydet');
  await expect(app.alert()).toHaveText('Bir kategori seçin.');
});

test("fault, month: an empty month's entry is dated in it, and Home returns to today", async ({
  app,
  ledger,
}) => {
  await ledger.stepMonths(-2);
  await app.row('Aylık dağılım').click();
  await app.tap('Gider ekle');
  await expect(app.button('Tarih seç: 1 Kasım 2026')).toBeVisible();
  await app.tap('Kapat');
  await app.back();
  await app.leaveUntil('2027-02-02T09:00:00+03:00');
  await expect(app.text('Şubat 2027')).toBeVisible();
});
