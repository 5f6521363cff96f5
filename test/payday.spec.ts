import { CardsPage } from './pages/CardsPage';
import { expect, test } from './support/fixtures';

test.use({ now: '2027-03-04T10:00:00+03:00' });

// Every expected figure was worked out apart from the app. Günlük is Harcanabilir over the days left.
test('a household with a salary on the 15th and a card lives March and April', async ({
  app,
  ledger,
  seed,
}) => {
  test.slow();
  const cards = new CardsPage(app, ledger);
  const on = (day: string, what: string, steps: () => Promise<unknown>) =>
    test.step(`${day}: ${what}`, () => app.leaveUntil(`2027-${day}T11:00:00+03:00`).then(steps));

  await seed(async ({ templates }) => {
    for (const [title, type, id, amountMinor, dayOfMonth] of [
      ['Maaş', 'income', 'salary', 6_000_000, 15],
      ['Ev kirası', 'expense', 'rent', 2_000_000, 5],
    ] as const) {
      const terms = { title, type, amountMinor, dayOfMonth };
      await templates.save({ ...terms, id, categoryId: id, scope: 'personal' });
    }
  });

  await on('03-04', 'a card, a bill on it, and Eldeki para', async () => {
    await expect(app.figure('month-estimate')).toHaveText('₺40.000,00');
    await expect(app.text('Maaş gününe kadar')).toBeHidden();
    await app.more('Kartlar');
    await app.tap('Kart ekle');
    await app.fill('Ad', 'Bonus');
    await app.fill('Hesap kesim günü', '20');
    await app.fill('Son ödeme günü', '30');
    await app.save();
    await app.back();
    await app.tap('Şablonlar');
    await app.tap('Şablon ekle');
    await app.fill('Tutar', '700');
    await app.fill('Ad', 'İnternet');
    await ledger.chooseCategory('Faturalar');
    await app.fill('Ayın günü', '18');
    await app.choose('Bonus');
    await app.save();
    await app.back();
    await app.tap('Eldeki para');
    await app.fill('Tutar', '29.800');
    await app.save();
    await cards.backHome(1);
    await app.tap('Tümünü ekle');
    await cards.expectHome('0', '39.300', '29.800', '890,90', '9.800');

    await cards.buy({ amount: '2.000', category: 'Market' }, 'Bonus');
    // The form remembers the card, so this takes the usual three taps.
    await ledger.add({ amount: '750', category: 'Yemek' });
    await cards.expectHome('-2.750', '36.550', '29.800', '890,90', '9.800');
    await expect(app.text('Maaştan sonraki kart borcu ₺2.750,00')).toBeVisible();
  });

  await on('03-05', 'part of the rent', async () => {
    await cards.tick('Ev kirası');
    await app.tap('Tutarı değiştir');
    await app.fill('Tutar', '15.000');
    await app.tap('Kaydet');
    await app.answer('Kalanı sonra');
    await cards.expectHome('-17.750', '36.550', '14.800', '980', '9.800');
  });

  await on('03-10', 'the rest of it, 9.000 in three instalments, and cash', async () => {
    await cards.tick('Ev kirası');
    await cards.expectHome('-22.750', '36.550', '9.800', '1.960', '9.800');
    await ledger.add({ amount: '9.000', category: 'Ev eşyası', instalments: 3 });
    await cards.buy({ amount: '300', category: 'Yemek' }, 'Nakit veya hesap');
    await cards.expectHome('-26.050', '33.250', '9.500', '1.900', '9.500');
  });

  await on('03-15', 'payday, with a statement of 6.450 and rent ahead', async () => {
    await cards.tick('Maaş');
    await cards.expectHome('33.950', '33.250', '69.500', '1.388,70', '43.050');
    await app.row('Maaş gününe kadar').click();
    await cards.expectLine('Yaklaşan ödemeler', '-₺20.000,00');
    await cards.expectLine('Kart ekstreleri', '-₺6.450,00');
    await app.back();
    await cards.buy({ amount: '3.200', category: 'Giyim ve bakım' }, 'Bonus');
    await cards.expectHome('30.750', '30.050', '69.500', '1.285,48', '39.850');
  });

  await on('03-18', 'the bill on the card, and a refund to it', async () => {
    await cards.tick('İnternet');
    await ledger.add({ type: 'İade', amount: '1.200', category: 'Giyim ve bakım' });
    await cards.expectHome('31.250', '31.250', '69.500', '1.466,07', '41.050');
  });

  await on('03-22', 'the bank says 9.100 against our 8.450', async () => {
    await cards.openLastStatement();
    await app.row('Ekstre tutarını gir').click();
    await app.fill('Ekstre tutarı', '9.100');
    await app.save();
    await cards.expectLine('Girilmemiş kart harcaması', '+₺650,00');
    await cards.backHome(2);
    await cards.expectHome('30.600', '30.600', '69.500', '1.683,33', '40.400');

    await ledger.add({ amount: '400', category: 'Market', date: '12.03.2027' });
    await app.row('Bonus').first().click();
    await cards.expectLine('Girilmemiş kart harcaması', '+₺250,00');
    await app.back();
    await cards.expectHome('30.600', '30.600', '69.500', '1.683,33', '40.400');
  });

  await on('03-30', '8.000 of the statement', async () => {
    await app.row('Bonus').first().click();
    await app.tap('Ödendi olarak işaretle');
    await app.fill('Tutar', '8.000');
    await expect(app.text('Kalan ₺1.100,00 sonraki ekstreye devreder.')).toBeVisible();
    await app.save();
    await app.back();
    await cards.expectHome('30.600', '30.600', '61.500', '2.525', '40.400');
  });

  await on('04-01', "a new month, with March's 5.700 as usual spending", async () => {
    await cards.expectHome('0', '36.300', '61.500', '2.964,28', '41.500');
    await cards.expectLine('Olağan harcamalarla', '₺30.600,00');
    await expect(app.text('Maaştan sonraki kart borcu ₺1.100,00')).toBeVisible();
  });

  await on('04-05', 'rent, and 500 less at hand than the books say', async () => {
    await app.tap('Tümünü ekle');
    await cards.tick('Ev kirası');
    await cards.expectHome('-20.000', '36.300', '41.500', '4.150', '41.500');
    await app.row('Eldeki para').click();
    await cards.expectLine('Devreden · 1 Nis', '₺61.500,00');
    await app.tap('Tutarı güncelle');
    await app.fill('Tutar', '41.000');
    await app.tap('Kaydet');
    await app.answer('Gider olarak ekle');
    await cards.expectLine('Devreden · 5 Nis', '₺41.000,00');
    await app.back();
    await cards.expectHome('-20.500', '35.800', '41.000', '4.100', '41.000');
  });

  await on('04-14', 'an instalment has paid itself, and the salary comes early', async () => {
    await cards.tick('Maaş');
    await cards.expectHome('36.500', '35.800', '101.000', '2.458,06', '76.200');
  });

  await on('04-25', "April's statement: 1.100 carried, 3.000 and 700", async () => {
    await cards.tick('İnternet');
    await expect(app.row('İnternet')).toBeHidden();
    await expect(app.row('Bonus').first()).toContainText('30 Nis · Ekstre₺4.800,00');
    await cards.tick('Bonus');
    await cards.expectHome('35.800', '35.800', '96.200', '3.810', '76.200');
  });
});

test('Home offers Eldeki para, warns of the day it runs out, and a reminder becomes a shared card', async ({
  app,
  ledger,
  seed,
}) => {
  const cards = new CardsPage(app, ledger);
  await seed(async ({ premium, household, transactions, reminders }) => {
    await premium.purchase('yearly');
    await household.create();
    const row = { type: 'expense', status: 'planned', scope: 'personal' } as const;
    await transactions.add([
      {
        ...row,
        categoryId: 'food',
        note: '',
        date: '2027-03-01',
        amountMinor: 10_000,
        status: 'realised',
      },
      { ...row, categoryId: 'bills', note: 'Su', date: '2027-03-02', amountMinor: 50_000 },
      {
        ...row,
        categoryId: 'salary',
        note: '',
        date: '2027-03-15',
        amountMinor: 6_000_000,
        type: 'income',
      },
    ]);
    const due = { dueDate: '2027-03-12', repeat: 'monthly', leadDays: 1 } as const;
    await reminders.save({
      ...due,
      id: 'old',
      scope: 'personal',
      title: 'Ev kartı',
      amountMinor: 800_000,
    });
  });

  await app.row('Para maaş gününe yeter mi?').click();
  await app.fill('Tutar', '6.000');
  await app.choose('Bizim');
  await app.save();
  await expect(app.alert()).toContainText('12 Mart, Cuma. Eksik kalan tutar: ₺2.500,00');
  await cards.tick('Su');
  await app.answer(/2 Mart 2027/);
  await cards.expectHome('-600', '51.400', '6.000', '0', '-2.000');

  await app.more('Kartlar');
  await app.tap('Ev kartı');
  await expect(app.text('Bu borcun son ödeme tarihi: 12 Mart 2027')).toBeVisible();
  await app.choose('Ortak');
  await app.save();
  await cards.backHome(1);
  await cards.expectHome('-600', '59.400', '6.000', '0', '-2.000');

  await ledger.fill({ amount: '250', category: 'Market' });
  await app.choose('Ev kartı');
  await expect(app.option('Ortak')).toBeChecked();
  await expect(app.option('Ev kartı')).toBeChecked();
  await app.choose('Kişisel');
  await expect(app.option('Nakit veya hesap')).toBeChecked();
  await app.save();
  await expect(app.figure('at-hand')).toHaveText('₺5.750,00');
});
