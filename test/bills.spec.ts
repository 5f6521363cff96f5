import { expect, test } from './support/fixtures';

const WATER = {
  id: 'water',
  scope: 'personal',
  title: 'Su',
  amountMinor: 85_000,
  categoryId: 'bills',
  dueDate: '2027-01-20',
  repeat: 'monthly',
  leadDays: 1,
} as const;

test('rent that arrives in two parts is expected until the second, and is then among its past payments', async ({
  app,
  ledger,
}) => {
  const rent = { type: 'Gelir', category: 'Kira geliri' } as const;
  await app.more('Şablonlar');
  await ledger.addTemplate({ ...rent, title: 'Daire', amount: '25.000', day: 20 });
  await app.back();
  await app.tab('Ana sayfa');
  await ledger.fill({ ...rent, amount: '15.000' });
  await app.tap('Alındı olarak işaretle');
  await app.answer('Kalanı sonra');
  await expect(app.figure('remaining')).toHaveText('₺15.000,00');
  await expect(app.figure('month-estimate')).toHaveText('₺25.000,00');
  await expect(app.row('Daire')).toContainText(/Kısmen alındı.*₺10\.000,00/);

  await app.tap('Alındı olarak işaretle: Daire');
  await expect(app.figure('remaining')).toHaveText('₺25.000,00');
  await app.more('Şablonlar');
  await expect(app.card('Daire')).toContainText('Alındı');
  await app.tap('Geçmiş ödemeler');
  await expect(app.row('Ocak 2027')).toHaveCount(2);
});

test('a payment lowered from its toast asks about the rest, and one far ahead asks first', async ({
  app,
  seed,
}) => {
  await seed(phone => phone.reminders.save(WATER));
  await app.tap('Ödendi olarak işaretle: Su');
  await expect(app.toast()).toContainText('Su');
  await app.tap('Tutarı değiştir');
  await app.fill('Tutar', '500');
  await app.tap('Kaydet');
  await app.answer('Tamamı bu kadar');
  await expect(app.figure('month-estimate')).toHaveText('-₺500,00');

  await app.tap('Ödendi olarak işaretle: Su');
  await expect(app.sheet()).toContainText('20 Şubat 2027');
  await app.answer('Vazgeç');
  await expect(app.figure('remaining')).toHaveText('-₺500,00');
});

test('long arrears are skipped at once, and a card skips a month and takes it back', async ({
  app,
  seed,
}) => {
  await seed(phone => phone.reminders.save({ ...WATER, dueDate: '2017-01-20' }));
  await expect(app.row('Su').first()).toContainText('120 ödeme gecikti');
  await app.tap('Geciken ayları atla');
  await expect(app.figure('month-estimate')).toHaveText('-₺850,00');

  await app.tap('Hatırlatıcılar');
  await app.tap('Bu ayı atla');
  await expect(app.card('Su')).toContainText(/20 Şubat 2027.*Atlandı/);
  await app.tap('Atlamayı geri al');
  await expect(app.card('Su')).toContainText('20 Ocak 2027');
});

test('auto-pay pays what fell due while the app was away, up to the last month', async ({
  app,
  seed,
}) => {
  await seed(phone => phone.reminders.save(WATER));
  await app.tap('Hatırlatıcılar');
  await app.row('Su').click();
  await app.choose('3 ayda bir');
  await app.toggle('Otomatik ödeme').click();
  await app.row('Son ay').click();
  await app.choose('Haziran 2027');
  await app.save();
  await app.leaveUntil('2027-08-01T10:00:00+03:00');
  await expect(app.card('Su')).toContainText('Sona erdi');
  await app.tap('Geçmiş ödemeler');
  await expect(app.button(/Otomatik ödeme.*Ödendi/)).toHaveText([/20 Nisan/, /20 Ocak/]);
});

test('fault, bill: a new plan is not offered as a payment that the month expects', async ({
  app,
  ledger,
  seed,
}) => {
  await seed(phone => phone.reminders.save(WATER));
  await ledger.fill({ amount: '10.000', category: 'Faturalar' });
  await expect(app.text(/iki kez sayılmasın/)).toBeVisible();
  await app.button(/^Taksit/).click();
  await app.choose('9 taksit');
  await expect(app.text(/iki kez sayılmasın/)).toBeHidden();
});

test('fault, bill: linking a personal reminder to a shared template says that it becomes shared', async ({
  app,
  seed,
}) => {
  await seed(async phone => {
    await phone.premium.purchase('yearly');
    await phone.household.create();
    await phone.reminders.save(WATER);
    await phone.templates.save({
      ...WATER,
      id: 'shared',
      scope: 'household',
      title: 'İSKİ',
      type: 'expense',
      dayOfMonth: 20,
    });
  });
  await expect(app.figure('month-estimate')).toHaveText('-₺1.700,00');
  await app.tap('Hatırlatıcılar');
  await app.row('Su').click();
  await app.row('Bağlı şablon').click();
  await app.choose('İSKİ');
  await expect(app.text(/^Hatırlatıcı ortak olur: Su\./)).toBeVisible();
  await app.save();
  await app.back();
  await expect(app.figure('month-estimate')).toHaveText('-₺850,00');
});
