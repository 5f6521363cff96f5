import { accountRoutes, householdRoutes } from '@evcek/core';
import { signInPhone } from '@evcek/dev/phone/nodePhone';
import { devRoutes } from '@evcek/dev/server/devRoutes';
import { newEmail } from './support/fixtures';
import { expect, test } from './support/portfolioFixtures';

const FLAT = { name: 'Daire', value: '6.400.000', share: '1/2', date: '05.01.2027' };

test('half a flat shows its share, its gain and its value per m², offline', async ({
  app,
  portfolio,
  context,
}) => {
  await app.tab('Portföy');
  await context.setOffline(true);
  await portfolio.fillProperty({
    ...FLAT,
    area: '120',
    purchase: { price: '4.100.000', date: '12.03.2024' },
  });
  await expect(app.text('Hisseniz: ₺3.200.000,00')).toBeVisible();
  await expect(app.field('Tamamının tahmini değeri')).toBeVisible();
  await app.save();
  await portfolio.expectEverywhere('₺3.200.000,00');

  await app.row('Daire').click();
  for (const text of [
    'Konut · 120 m² · Hisse 1/2',
    'Tamamı ₺6.400.000,00',
    '₺2.050.000,00',
    'Değer artışı %56,1',
    '+₺1.150.000,00',
    /^Son TÜFE verisi: Ekim 2026/,
    '₺53.333,33',
  ])
    await expect(app.text(text)).toBeVisible();
  await expect(app.row('12 Mart 2024')).toContainText('Alış₺4.100.000,00');

  await app.tap('Düzenle');
  await app.fill('Hisse', '1/4');
  await app.save();
  await expect(app.text('+₺575.000,00')).toBeVisible();
});

test('the form names all that is wrong at once', async ({ app, portfolio }) => {
  await portfolio.fillProperty({ name: ' ', value: '', share: '16/3', area: 'geniş' });
  await app.tap('Kaydet');
  await expect(app.alert()).toHaveText([
    /Tutar boş/,
    /doldurun/,
    /ikinciyi geçmemeli/,
    /Sayı olarak okunamadı/,
  ]);
});

test('valuations are back-dated, typed as a percent, corrected and deleted', async ({
  app,
  portfolio,
}) => {
  await portfolio.addProperty(FLAT);
  await app.row('Daire').click();

  await portfolio.fillValuation('5.000.000', '01.09.2025');
  await expect(app.text(/bugünkü değer değişmez/)).toBeVisible();
  await app.save();
  await expect(app.text('Tamamı ₺6.400.000,00')).toBeVisible();
  await expect(app.text('Değer artışı %28,0')).toBeVisible();

  await app.tap('Değeri güncelle');
  await app.choose('% düşüş');
  await app.fill('Değişim (%)', '100');
  await app.tap('Kaydet');
  await expect(app.alert()).toHaveText('Tutar sıfırdan büyük olmalı.');
  await app.fill('Değişim (%)', '2,5');
  await app.save();
  await expect(app.row('15 Ocak 2027')).toContainText('₺6.240.000,00-%2,5');

  await app.row('1 Eylül 2025').click();
  await app.fill('Tamamının tahmini değeri', '5.200.000');
  await app.typeDate('Değerleme tarihi', '01.10.2025');
  await app.save();
  await expect(app.row('1 Ekim 2025')).toContainText('₺5.200.000,00');
  await expect(app.row('1 Eylül 2025')).toBeHidden();

  await app.row('15 Ocak 2027').click();
  await app.tap('Sil');
  await expect(app.text('Tamamı ₺6.400.000,00')).toBeVisible();
  await app.tap('Geri al');
  await expect(app.text('Tamamı ₺6.240.000,00')).toBeVisible();
});

test('ten times or a tenth of the last value asks first', async ({ app, portfolio }) => {
  await portfolio.addProperty(FLAT);
  await app.row('Daire').click();
  await portfolio.fillValuation('64.000.000');
  await app.tap('Kaydet');
  await expect(app.sheet()).toContainText('Yazdığınız: ₺64.000.000,00');
  await app.answer('Vazgeç');
  await app.fill('Tamamının tahmini değeri', '640.000');
  await app.tap('Kaydet');
  await app.answer('Yine de kaydet');
  await expect(app.text('Tamamı ₺640.000,00')).toBeVisible();
});

test('a sold property stops counting and stays viewable, and deleting has undo', async ({
  app,
  portfolio,
}) => {
  await portfolio.addProperty(FLAT);
  await app.row('Daire').click();
  await app.tap('Satıldı olarak işaretle');
  await app.fill('Tamamının satış fiyatı', '7.000.000');
  await app.typeDate('Satış tarihi', '01.01.2027');
  await app.tap('Kaydet');
  await expect(app.alert()).toContainText('son değerlemeden önce olamaz');
  await app.choose('Dün');
  await app.save();
  await expect(app.text(/^Satıldı: 14 Ocak 2027/)).toBeVisible();
  await expect(app.text('+₺300.000,00')).toBeVisible();
  await app.back();
  await portfolio.expectEverywhere('₺0,00');
  await expect(app.heading('Satılanlar')).toBeVisible();

  await app.row('Daire').click();
  await app.tap('Satışı düzenle');
  await app.tap('Satışı iptal et');
  await app.tap('Düzenle');
  await app.tap('Sil');
  await expect(app.text('Portföyünüz boş. İlk varlığınızı ekleyin.')).toBeVisible();
  await app.tap('Geri al');
  await expect(portfolio.total()).toHaveText('₺3.200.000,00');
});

test("a shared property is read-only for the household, and never in another's total", async ({
  app,
  portfolio,
  seed,
  server,
  otherDevice,
}) => {
  const partnerEmail = newEmail();
  await seed(async phone => {
    await phone.api.call(devRoutes.premium, { body: { active: true } });
    await phone.api.call(accountRoutes.updateMe, { body: { displayName: 'Yönetici' } });
    const { inviteCode } = await phone.api.call(householdRoutes.create, {});
    const partner = await signInPhone(server, partnerEmail);
    await partner.api.call(householdRoutes.join, { body: { code: inviteCode ?? '' } });
  });
  await portfolio.fillProperty(FLAT);
  await app.toggle('Haneyle paylaş').click();
  await app.save();

  const partner = await otherDevice(partnerEmail);
  await partner.tab('Portföy');
  await expect(partner.row('Daire')).toContainText('Yönetici₺3.200.000,00');
  await expect(partner.figure('net-worth')).toHaveText('₺0,00');
  await partner.row('Daire').click();
  await expect(partner.text(/^Paylaşan: Yönetici/)).toBeVisible();
  await expect(partner.page.getByRole('button')).toHaveCount(2);

  await app.row('Daire').click();
  await app.tap('Düzenle');
  await app.toggle('Haneyle paylaş').click();
  await app.save();
  await expect(partner.text('Portföyünüz boş. İlk varlığınızı ekleyin.')).toBeVisible();
});
