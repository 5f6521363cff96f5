import { periodsFrom } from '@evcek/core';
import { expect, test } from './support/portfolioFixtures';

test.describe('a landlord', () => {
  test.use({ now: '2025-11-10T10:00:00+03:00' });

  test('lets a flat, links its past, collects the rent and renews it at the legal cap', async ({
    app,
    portfolio,
    seed,
  }) => {
    const row = { scope: 'personal', status: 'realised' } as const;
    await seed(phone =>
      phone.database.write(writer =>
        writer.putMany('transaction', [
          ...periodsFrom('2024-11', 12).map(
            period =>
              ({
                ...row,
                id: period,
                type: 'income',
                categoryId: 'rentalIncome',
                date: `${period}-05`,
                amountMinor: 15_000_00,
              }) as const
          ),
          {
            ...row,
            id: 'roof',
            type: 'expense',
            categoryId: 'repairs',
            date: '2025-04-02',
            amountMinor: 26_400_00,
          },
        ])
      )
    );
    await portfolio.addProperty({
      name: 'Daire',
      value: '6.400.000',
      share: '1/2',
      date: '01.12.2024',
      purchase: { price: '4.000.000', date: '15.12.2023' },
    });
    await app.row('Daire').click();
    // Prices rose %44,38 over that year.
    await expect(app.figure('real-gain')).toHaveText(/^\+₺312\.42\d,\d\d$/);

    await app.row('Önceki işlemleri bağla').click();
    await app.tap('Tümünü seç');
    await app.choose('Tamir ve bakım');
    await app.page.getByRole('checkbox', { name: /Tamir/ }).click();
    await app.tap('Seçilenleri bağla');
    await expect(app.toast()).toContainText('13 işlem bağlandı');
    await app.tap('Hisseme ait');
    await expect(app.figure('net-yield')).toHaveText('%4,8');
    await expect(app.row('2025')).toContainText(/Kira\s*₺150\.000,00\s*Gider\s*₺26\.400,00/);
    await app.row('Ödenen giderler').click();
    await expect(app.row('Tamir ve bakım')).toContainText('-₺26.400,00');
    await app.back();

    await app.row('Emlak vergisi hatırlatıcısı ekle').click();
    await expect(app.row('Emlak vergisi Sıradaki:')).toContainText('30 Kas');
    await app.tap('Kiraya ver');
    await app.fill('Aylık kira', '25.000');
    await app.typeDate('Sözleşme başlangıcı', '05.01.2025');
    await expect(app.text('Beklenen ilk kira: 5 Kasım 2025')).toBeVisible();
    await app.save();
    await expect(app.row('Geciken kira')).toContainText('₺25.000,00');
    await expect(app.row('Kira yenileme')).toBeHidden();
    await app.row('Geciken kira').click();
    await app.tap(/^Alındı olarak işaretle/);
    await expect(app.text('Geciken kira yok.')).toBeVisible();
    await app.back();

    await app.leaveUntil('2026-01-06T10:00:00+03:00');
    await expect(app.row('Geciken kira')).toContainText('₺50.000,00');
    await expect(app.row('Kira yenileme')).toContainText('Yasal artış sınırı: %34,88');
    await app.row('Kira yenileme').click();
    await expect(app.text('₺33.720,00')).toBeVisible();
    await app.fill('Artış oranı (%)', '40');
    await expect(app.text(/^Yasal artış sınırının üzerinde/)).toBeVisible();
    await app.fill('Artış oranı (%)', '34,88');
    await app.save();
    await expect(app.row('Geciken kira')).toContainText('₺58.720,00');
    await expect(app.row('Kira yenileme')).toBeHidden();
  });
});

test('a tenant sees the renewal on Home, and types a rate that the index lacks', async ({
  app,
  seed,
}) => {
  await seed(phone =>
    phone.templates.save({
      id: 'rent',
      scope: 'personal',
      type: 'expense',
      categoryId: 'rent',
      title: 'Ev kirası',
      amountMinor: 20_000_00,
      dayOfMonth: 25,
    })
  );
  await expect(app.figure('month-estimate')).toHaveText('-₺20.000,00');
  await app.open('bill?id=rent');
  await app.row('Kira sözleşmesi').click();
  await app.typeDate('Sözleşme başlangıcı', '25.01.2024');
  await app.save();

  await app.open();
  await app.row('Kira yenileme').click();
  await expect(app.text(/Aralık 2026 TÜFE verisi henüz yok.*Ekim 2026.*%31,23/)).toBeVisible();
  await app.fill('Artış oranı (%)', '%30');
  await app.save();
  await expect(app.figure('month-estimate')).toHaveText('-₺26.000,00');
  await expect(app.row('Kira yenileme')).toBeHidden();
});
