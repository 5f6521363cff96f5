import { PlanningPage } from './pages/PlanningPage';
import { expect, test } from './support/fixtures';

let planning: PlanningPage;
test.beforeEach(async ({ app }) => {
  planning = new PlanningPage(app);
  await app.more('Birikim hedefleri');
});

test('acceptance 8: a goal is reached when the last 500 goes in', async ({ app }) => {
  await planning.addGoal({ title: 'Tatil', target: '5.000', opening: '4.500' });
  await expect(app.card('Tatil')).toContainText('Kalan ₺500,00');
  await expect(app.card('Tatil')).toContainText('Tahmini süre: —');
  await planning.contribute('500');
  await expect(app.card('Tatil')).toContainText('Hedefe ulaşıldı');
});

test('fault, amount: 7,40 is ₺7,40 in the goal and contribution forms', async ({ app }) => {
  await planning.addGoal({ title: 'Kumbara', target: '7,40', opening: '7,40' });
  await expect(app.card('Kumbara')).toContainText(/Biriken\s*₺7,40\s*Hedef\s*₺7,40/);
  await app.row('Kumbara').click();
  await planning.contribute('7,40');
  await expect(app.text('₺14,80')).toBeVisible();
});

test('the history shows what remained after each step, and drops a mistyped one', async ({
  app,
}) => {
  await planning.addGoal({
    title: 'Tatil',
    target: '10.000',
    opening: '1.000',
    deadline: '30.06.2027',
  });
  await app.row('Tatil').click();
  await planning.contribute('3.000');
  await planning.contribute('1.500');
  await expect(app.text(/^Kalan ₺/)).toHaveText([
    'Kalan ₺4.500,00',
    'Kalan ₺6.000,00',
    'Kalan ₺9.000,00',
  ]);
  await expect(app.text('Tahmini süre: 3 ay')).toBeVisible();
  await expect(app.text('Son tarih: 30 Haz')).toBeVisible();

  await app.tap('Sil: 15 Ocak 2027, ₺3.000,00');
  await expect(app.text(/^Kalan ₺/)).toHaveText(['Kalan ₺7.500,00', 'Kalan ₺9.000,00']);
  await expect(app.text('Tahmini süre: 15 ay')).toBeVisible();
});

test('a reached goal is archived and restored, and a higher target reopens it', async ({ app }) => {
  await planning.addGoal({ title: 'Tatil', target: '100', opening: '100' });
  await app.tap('Arşivle');
  await expect(app.heading('Arşiv')).toBeVisible();
  await app.tap('Arşivden çıkar');
  await expect(app.heading('Arşiv')).toBeHidden();

  await app.row('Tatil').click();
  await app.tap('Düzenle');
  await app.fill('Hedef tutar', '250');
  await app.save();
  await app.back();
  await expect(app.card('Tatil')).toContainText('Kalan ₺150,00');
});

test('a deleted goal comes back with its contributions', async ({ app }) => {
  await planning.addGoal({ title: 'Tatil', target: '5.000' });
  await planning.contribute('750');
  await app.row('Tatil').click();
  await app.tap('Düzenle');
  await app.tap('Sil');
  await expect(app.text('İlk birikim hedefinizi oluşturun.')).toBeVisible();
  await app.tap('Geri al');
  await expect(app.card('Tatil')).toContainText('Kalan ₺4.250,00');
});
