import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runNode } from '@evcek/backend/__tests__/support/processes';
import { expect, type Page, test } from '@playwright/test';
import { AppPage } from '../pages/AppPage';
import { LedgerPage } from '../pages/LedgerPage';
import { SignInPage } from '../pages/SignInPage';
import { freePort } from './freePort';

test('npm start leads to Kalan, and the rows outlive a restart', async ({ page, browser }) => {
  const settings = {
    PORT: await freePort(),
    API_PORT: await freePort(),
    EVCEK_DATA_DIR: test.info().outputPath('data'),
  };
  const outbox = join(settings.EVCEK_DATA_DIR, 'outbox');
  const lastCode = () =>
    /\d{8}/.exec(readFileSync(join(outbox, readdirSync(outbox).sort().at(-1)!), 'utf8'))![0];

  async function whileRunning(tab: Page, work: (app: AppPage) => Promise<void>) {
    const started = runNode(['dev/start.ts'], settings);
    try {
      const app = new AppPage(tab, await started.printed(/(?<=Evcek: )http\S+/));
      await app.open();
      await new SignInPage(app, { lastCode }).signIn('uye@example.com');
      await work(app);
    } finally {
      await tab.close();
      await started.stop('SIGTERM');
    }
  }

  await whileRunning(page, async app => {
    const pushed = page.waitForResponse(
      answer => answer.request().postData()?.includes('groceries') ?? false
    );
    await new LedgerPage(app).add({ amount: '1.234,56', category: 'Market' });
    await pushed;
  });
  await whileRunning(await browser.newPage(), app =>
    expect(app.figure('remaining')).toHaveText('-₺1.234,56')
  );
});
