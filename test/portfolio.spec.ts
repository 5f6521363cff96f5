import { recordPastDays } from '@evcek/dev/phone/pastSnapshots';
import { expect, test } from './support/portfolioFixtures';

const DOLLARS = { type: 'Döviz', symbol: 'dolar', quantity: '100' } as const;

test('acceptance 5: 100 dollars at 32,00 are worth ₺3.200,00', async ({
  app,
  portfolio,
  market,
}) => {
  market.prices = { USD: '32.00 TRY' };
  await app.tab('Portföy');
  await expect(app.text('Portföyünüz boş. İlk varlığınızı ekleyin.')).toBeVisible();
  await portfolio.addHoldings(DOLLARS);
  await expect(app.row('ABD doları')).toContainText('100 USD × ₺32,00₺3.200,00');
  await portfolio.expectEverywhere('₺3.200,00');
});

test('acceptance 6: offline, the cached rates show with their time', async ({
  app,
  portfolio,
  market,
  page,
}) => {
  market.prices = { USD: '32.00 TRY' };
  await portfolio.addHoldings(DOLLARS);
  await expect(portfolio.total()).toHaveText('₺3.200,00');

  await page.route(/\/(rates|sync)\b/, route => route.abort());
  await page.clock.setSystemTime('2027-01-16T08:00:00+03:00');
  await app.open('portfolio');
  await expect(app.text('Son kur güncellemesi: 15 Oca 09:41')).toBeVisible();
  await expect(app.text(/^Kurlar yenilenemedi/)).toBeVisible();
  await expect(app.row('ABD doları')).toContainText('₺3.200,00');
  await app.open();
  await expect(app.text('Son kur güncellemesi: 15 Oca 09:41')).toBeVisible();
});

test('the worked portfolio adds up to the kuruş', async ({ app, portfolio, market }) => {
  market.prices = { USD: '42 TRY', XAU: '4000 USD', BTC: '90000 USD' };
  await portfolio.addProperty({ name: 'Daire', value: '6.400.000', share: '1/2' });
  await portfolio.addProperty({ name: 'Tarla', kind: 'Tarla', value: '2.150.000', share: '3/16' });
  await portfolio.addHoldings(
    { type: 'Altın', symbol: '22 ayar bilezik', quantity: '60' },
    { type: 'Altın', symbol: 'Çeyrek altın', quantity: '12' },
    { ...DOLLARS, quantity: '2.500' },
    { type: 'Kripto para', symbol: 'bitcoin', quantity: '0,0125' },
    { type: 'Fon', symbol: 'Emeklilik fonu', quantity: '250.000', price: '0,124563' }
  );
  await portfolio.expectEverywhere('₺4.187.509,67');
  await expect(app.text('₺584.384,67')).toBeVisible();
  await expect(app.row('22 ayar bilezik')).toContainText('60 gr × ₺4.947,61₺296.856,62');
});

test('rates refresh at most once a minute, and show their change', async ({
  app,
  portfolio,
  market,
  page,
}) => {
  market.prices = { USD: '32 TRY' };
  await portfolio.addHoldings(DOLLARS);
  await expect(portfolio.total()).toHaveText('₺3.200,00');
  market.prices = { USD: '32.8 TRY' };
  await app.tap('Kurları yenile');
  await expect(app.toast()).toContainText('dakikada en fazla bir kez');
  await expect(portfolio.total()).toHaveText('₺3.200,00');

  await page.clock.setSystemTime('2027-01-15T10:05:00+03:00');
  await app.tap('Kurları yenile');
  await expect(app.row('ABD doları')).toContainText('₺3.280,00+%2,5bugün');
});

test('a typed symbol is priced, shows its gain, and can be deleted and brought back', async ({
  app,
  portfolio,
  market,
}) => {
  market.prices = { ISMEN: '45 TRY' };
  await portfolio.fillHolding({ type: 'Hisse senedi', symbol: ' ismen', quantity: '1.000' });
  await app.fill('Ortalama maliyet', '37.500');
  await app.tap('Kaydet');
  await expect(app.alert()).toContainText('37500 veya 37,5.');
  await app.tap('37,5');
  await app.save();
  await expect(app.row('ISMEN')).toContainText('Kâr %20,0₺45.000,00');

  await app.row('ISMEN').click();
  await expect(app.text('+₺7.500,00')).toBeVisible();
  await app.tap('Sil');
  await expect(portfolio.total()).toHaveText('₺0,00');
  await app.tap('Geri al');
  await expect(portfolio.total()).toHaveText('₺45.000,00');
});

test('fault, valuation: eight decimals of a coin are kept', async ({ app, portfolio, market }) => {
  market.prices = { USD: '32.00 TRY', BTC: '60000.00 USD' };
  await portfolio.addHoldings({ type: 'Kripto para', symbol: 'btc', quantity: '0,00123456' });
  await expect(portfolio.total()).toHaveText('₺2.370,36');
  await app.row('Bitcoin').click();
  await expect(app.field('Miktar')).toHaveValue('0,00123456');
});

test('fault, valuation: a holding with no rate is left out, with a warning', async ({
  app,
  portfolio,
  market,
  page,
}) => {
  market.prices = { AAPL: '150.00 USD', USD: '32.00 TRY' };
  // The server never forgets a price, so the dollar is taken out of the question.
  await page.route('**/rates*', route =>
    route.continue({ url: route.request().url().replace('USD', '') })
  );
  await portfolio.addProperty({ name: 'Daire', value: '2.000.000' });
  await portfolio.addHoldings({ type: 'Hisse senedi', symbol: 'apple', quantity: '10' });
  await expect(app.row('AAPL')).toContainText('Fiyat alınamadı');
  await portfolio.expectEverywhere(
    '₺2.000.000,00',
    'Fiyatı alınamayan 1 varlık toplama dahil edilmedi.'
  );

  await page.unrouteAll();
  await app.leaveUntil('2027-01-15T10:05:00+03:00');
  await portfolio.expectEverywhere('₺2.048.000,00');
});

test('fault, privacy: the total, the tooltip, the axis and quantities are masked', async ({
  app,
  portfolio,
}) => {
  await portfolio.addHoldings({ type: 'Döviz', symbol: 'tl', quantity: '250.000' });
  await expect(portfolio.total()).toHaveText('₺250.000,00');
  await app.tap('Tutarları gizle');
  await expect(app.row('Türk lirası')).not.toContainText(/\d/);

  await portfolio.openChart();
  await portfolio.touchChart(0.5);
  await expect(portfolio.total()).toHaveText('•••• ₺');
  const amounts = await portfolio.chart().getByText('₺').allTextContents();
  expect(amounts.length).toBeGreaterThan(2);
  expect(new Set(amounts)).toEqual(new Set(['•••• ₺']));
  expect(await app.page.locator('#root').innerHTML()).not.toMatch(/₺\d|250\.000/);
});

test.describe('over several days', () => {
  test.use({ now: '2027-03-01T10:00:00+03:00' });

  test("fault, valuation: a later rate or quantity leaves a past day's point alone", async ({
    app,
    portfolio,
    market,
  }) => {
    market.prices = { USD: '32.00 TRY' };
    await portfolio.addHoldings(DOLLARS);
    await expect(portfolio.total()).toHaveText('₺3.200,00');
    market.prices = { USD: '35.00 TRY' };
    await app.leaveUntil('2027-03-02T09:00:00+03:00');
    await app.row('ABD doları').click();
    await app.fill('Miktar', '200');
    await app.save();

    await portfolio.expectEverywhere('₺7.000,00');
    await portfolio.openChart();
    await portfolio.touchChart(0);
    await expect(portfolio.chart()).toContainText('1 Mart 2027₺3.200,00');
  });

  test('fault, valuation: a new valuation leaves earlier days alone, and none is zero', async ({
    app,
    portfolio,
  }) => {
    await portfolio.addProperty({ name: 'Daire', value: '2.000.000', date: '01.03.2026' });
    await expect(app.row('Daire')).toContainText('Değeri güncelle');
    await app.leaveUntil('2027-03-05T09:00:00+03:00');
    await app.row('Daire').click();
    await expect(app.text(/altı aydan fazla/)).toBeVisible();
    await portfolio.fillValuation('2.500.000');
    await app.save();
    await expect(app.text(/altı aydan fazla/)).toBeHidden();
    await app.back();

    await portfolio.expectEverywhere('₺2.500.000,00');
    await portfolio.openChart();
    await portfolio.touchChart(0.4);
    await expect(portfolio.chart()).toContainText('1 Mart 2027₺2.000.000,00');
    await portfolio.touchChart(0.6);
    await expect(portfolio.chart()).toContainText('5 Mart 2027₺2.500.000,00');
  });

  test('the chart spaces points by date, and marks missing prices and new property', async ({
    app,
    portfolio,
    seed,
    page,
  }) => {
    const errors: string[] = [];
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));
    await seed(phone =>
      recordPastDays(phone, [
        ['2026-12-01', 9000],
        ['2026-12-10', 100, 1],
        ['2026-12-19', 200, 1],
        ['2026-12-28', 9500],
      ])
    );
    await portfolio.addHoldings({ type: 'Döviz', symbol: 'TRY', quantity: '10.000' });
    await portfolio.addProperty({ name: 'Bağ', value: '50.000' });
    await portfolio.openChart();
    await expect(portfolio.chart()).toContainText('Toplama eklendi: Bağ');
    await expect(app.text('+₺51.000,00')).toBeVisible();

    await portfolio.touchChart(0.2);
    await expect(portfolio.chart()).toContainText(/19 Aralık 2026₺200,00.*1 varlık eksik/);
    await app.choose('Gayrimenkul hariç');
    await app.choose('1 ay');
    await expect(portfolio.chart()).toContainText('1 Mart 2027₺10.000,00');
    expect(errors).toEqual([]);
  });
});
