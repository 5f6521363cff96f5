import { expect, test } from './support/portfolioFixtures';

test('fault, valuation: the app asks before it changes the past, and the chart outlives the last holding', async ({
  app,
  portfolio,
}) => {
  async function expectFirstPoint(total: string) {
    await portfolio.openChart();
    await portfolio.touchChart(0);
    await expect(portfolio.chart()).toContainText(`15 Ocak 2027${total}`);
    await app.back();
  }
  await portfolio.addProperty({ name: 'Tarla', value: '1.600.000', share: '3/16' });
  await app.leaveUntil('2027-01-20T10:00:00+03:00');

  await app.row('Tarla').click();
  await app.tap('Düzenle');
  await app.fill('Hisse', '6/16');
  await expect(app.option('Bir tarihten itibaren değişti')).toBeChecked();
  await app.save();
  await app.back();
  await expect(portfolio.total()).toHaveText('₺600.000,00');
  await expectFirstPoint('₺300.000,00');

  await app.row('Tarla').click();
  await app.row('15 Ocak 2027').click();
  await app.fill('Tamamının tahmini değeri', '3.200.000');
  await app.tap('Kaydet');
  await app.answer('Vazgeç');
  await app.tap('Kaydet');
  await app.answer('Geçmişi düzelt');
  await app.tap('Düzenle');
  await app.tap('Sil');
  await app.answer('Artık benim değil');
  await app.back();
  await expect(portfolio.total()).toHaveText('₺0,00');
  await expect(app.row('Tarla')).toBeHidden();
  await expectFirstPoint('₺600.000,00');

  await app.tap('Kaldırılanları göster');
  await app.row('Tarla').click();
  await app.tap('Listeye geri koy');
  await app.tap('Düzenle');
  await app.tap('Sil');
  await app.answer('Yanlışlıkla girmiştim');
  await expectFirstPoint('₺0,00');
});

test('savings, a car and an unquoted stock count at typed values, shown with their date', async ({
  app,
  portfolio,
}) => {
  await portfolio.addHoldings({ type: 'Hisse senedi', symbol: 'yokas', quantity: '10' });
  await expect(app.row('YOKAS')).toContainText('Fiyat alınamadı');
  await app.row('YOKAS').click();
  await app.fill('Birim fiyat', '12,5');
  await app.save();
  for (const [type, name, field, amount] of [
    ['Mevduat', 'Vadeli', 'Tutar', '150.000,50'],
    ['Diğer varlık', 'Araba', 'Tahmini değer', '900.000'],
  ]) {
    await app.tap('Varlık ekle');
    await app.choose(type);
    await app.fill('Ad', name);
    await app.fill(field, amount);
    await app.save();
  }
  await expect(portfolio.total()).toHaveText('₺1.050.125,50');

  await app.leaveUntil('2027-01-20T10:00:00+03:00');
  await app.row('Araba').click();
  await app.fill('Tahmini değer', '850.000');
  await app.save();
  await expect(app.row('YOKAS')).toContainText('₺125,0015 Oca');
  await expect(app.row('Araba')).toContainText('₺850.000,00Bugün');
  await portfolio.openChart();
  await expect(app.page.locator('#root')).toContainText(
    /Değer değişimi\D+-₺50\.000,00Eklenen ve çıkan\D+₺0,00/
  );
});
