import type { Page } from '@playwright/test';
import { AppPage } from './pages/AppPage';
import { expect, test } from './support/fixtures';

/** Makes SQLite refuse every statement that holds `part`, until the returned function is called. */
async function breakSql(page: Page, part: string) {
  const mend = await page.evaluateHandle(text => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (message.data?.source?.includes(text)) message.data.source = 'not SQL';
      postMessage.call(this, message);
    };
    return () => void (Worker.prototype.postMessage = postMessage);
  }, part);
  return () => mend.evaluate(restore => restore());
}

test('a failed save says so and keeps what was typed', async ({ app, ledger, page }) => {
  await ledger.fill({ amount: '75,25', category: 'Market', note: 'Pazar' });
  const mend = await breakSql(page, 'INSERT INTO records');
  await app.tap('Kaydet');
  await expect(app.alert()).toContainText('Kaydedilemedi.');
  await expect(app.field('Açıklama')).toHaveValue('Pazar');
  await mend();
  await app.save();
  await expect(app.figure('remaining')).toHaveText('-₺75,25');
});

test('a failed read shows no zero in place of Kalan', async ({ app, page }) => {
  const mend = await breakSql(page, 'FROM monthTotals');
  await app.tap('Sonraki ay');
  await expect(app.text('Kayıtlar okunamadı. Tekrar deneyin.')).toBeVisible();
  await expect(app.figure('remaining')).toHaveText('—');
  await mend();
  await app.tap('Tekrar dene');
  await expect(app.figure('remaining')).toHaveText('₺0,00');
  await expect(app.figure('month-estimate')).toHaveText('₺0,00');
});

test('a screen that throws says so, and the rest of the app goes on', async ({
  app,
  ledger,
  page,
}) => {
  await ledger.add({ amount: '10', category: 'Market' });
  // Only the doughnut needs trigonometry.
  await page.evaluate(() => Object.assign(Math, { sin: undefined }));
  await app.more('Aylık dağılım');
  await expect(app.heading('Bu ekran açılamadı')).toBeVisible();
  await app.back();
  await app.tab('Ana sayfa');
  await expect(app.figure('remaining')).toHaveText('-₺10,00');
});

test('damaged settings fall back to the defaults, and those that 1.0 stored still apply', async ({
  app,
  ledger,
  page,
}) => {
  await ledger.add({ amount: '10', category: 'Market' });
  for (const damaged of ['{"locale":', '{"locale":"xx","viewScope":7}']) {
    await page.evaluate(text => localStorage.setItem('preferences', text), damaged);
    await page.reload();
    await expect(app.row('Kalan')).toContainText('-₺10,00');
  }
  const stored = '{"locale":"en","privacyDefault":true,"viewScope":"all","formScope":"household"}';
  await page.evaluate(text => localStorage.setItem('preferences', text), stored);
  await page.reload();
  await expect(app.button('Show amounts')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('preferences'))).toBe(stored);
});

test('a server that answers with HTML gets a clear message at sign-in', async ({
  visitor: app,
  server,
  email,
}) => {
  server.faults.set({ answer: 'html' });
  await app.tap('E-posta ile devam et');
  await app.fill('E-posta', email);
  await app.tap('Kod gönder');
  await expect(app.alert()).toContainText('Sunucudan beklenmeyen bir yanıt geldi.');
  await expect(app.field('E-posta')).toHaveValue(email);
});

test('a server that never answers holds up neither the start nor a save', async ({
  app,
  ledger,
  page,
}) => {
  await page.route('**/api/**', () => undefined);
  await page.reload();
  await ledger.add({ amount: '10', category: 'Market' });
  await expect(app.figure('remaining')).toHaveText('-₺10,00');
  await expect(app.text(/Çevrimdışı/)).toBeVisible({ timeout: 90_000 });
});

test('a second tab says that the app is open elsewhere, and opens once the first closes', async ({
  app,
  context,
}) => {
  const second = new AppPage(await context.newPage(), app.url);
  await second.open();
  await expect(second.text(/Evcek başka bir sekmede açık/)).toBeVisible();
  await app.page.close();
  await second.tap('Tekrar dene');
  await expect(second.figure('remaining')).toHaveText('₺0,00');
});
