import { PlanningPage } from './pages/PlanningPage';
import { expect, test } from './support/fixtures';

const GREEN = 'rgb(20, 121, 70)';
const AMBER = 'rgb(188, 131, 0)';
const RED = 'rgb(192, 57, 43)';

let planning: PlanningPage;
test.beforeEach(async ({ app }) => {
  planning = new PlanningPage(app);
  await app.more('Bütçeler');
});

test('acceptance 7: the bar is amber at 80% and red at 100%', async ({ app, ledger }) => {
  await planning.addBudget('Yemek', '1.000');
  await expect(planning.bar('Yemek')).toHaveCSS('background-color', GREEN);

  for (const { amount, colour, words } of [
    { amount: '800', colour: AMBER, words: 'Limite az kaldı' },
    { amount: '200', colour: RED, words: 'Limit doldu' },
    { amount: '0,01', colour: RED, words: 'Limit aşıldı' },
  ]) {
    await app.back();
    await ledger.add({ amount, category: 'Yemek' });
    await app.more('Bütçeler');
    await expect(app.card('Yemek')).toContainText(words);
    await expect(planning.bar('Yemek')).toHaveCSS('background-color', colour);
  }
  await expect(app.card('Yemek')).toContainText(/Aşım\s*₺0,01/);
});

test('fault, amount: 7,40 is ₺7,40 in the budget form', async ({ app }) => {
  await planning.addBudget('Yemek', '7,40');
  await expect(app.card('Yemek')).toContainText(/Limit\s*₺7,40/);
});

test('a budget is edited, deleted and brought back', async ({ app }) => {
  await planning.addBudget('Yemek', '1.000');
  await app.row('Yemek').click();
  await app.fill('Aylık limit', '1.500');
  await app.save();
  await app.row('Yemek').click();
  await app.tap('Sil');
  await expect(app.text('Bir kategori seçip aylık limit belirleyin.')).toBeVisible();
  await app.tap('Geri al');
  await expect(app.card('Yemek')).toContainText('₺1.500,00');
});

test('a second limit for a category replaces the first only when confirmed', async ({ app }) => {
  await planning.addBudget('Yemek', '1.000');
  await planning.fillBudget('Yemek', '2.000');
  await app.tap('Kaydet');
  await app.answer('Vazgeç');
  await expect(app.field('Aylık limit')).toHaveValue('2.000');
  await app.tap('Kaydet');
  await app.answer('Limiti değiştir');
  await expect(app.card('Yemek')).toContainText('₺2.000,00');
});

test("a new month takes last month's limits in one tap", async ({ app, ledger }) => {
  await planning.addBudget('Yemek', '1.000');
  await planning.addBudget('Market', '9.000');
  await ledger.stepMonths(1);
  await app.tap('Önceki ayın limitlerini kullan');
  await expect(app.card('Yemek')).toContainText('₺1.000,00');
  await expect(app.card('Market')).toContainText('₺9.000,00');
  await expect(app.button('Önceki ayın limitlerini kullan')).toBeHidden();
});
