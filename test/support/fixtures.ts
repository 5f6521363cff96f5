import { randomUUID } from 'node:crypto';
import { serveWeb } from '@evcek/dev/browser/webBuild';
import { type Phone, signInPhone } from '@evcek/dev/phone/nodePhone';
import { startLocalServer } from '@evcek/dev/server/localServer';
import { test as base, type BrowserContext, type Page } from '@playwright/test';
import { AppPage } from '../pages/AppPage';
import { LedgerPage } from '../pages/LedgerPage';
import { SignInPage } from '../pages/SignInPage';

export { expect } from '@playwright/test';

export const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

interface Fixtures {
  /** What the device's clock shows at the start. Change it with `test.use`. */
  now: string;
  email: string;
  /** The app before sign-in. */
  visitor: AppPage;
  entrance: SignInPage;
  /** The app on Home, signed in to a fresh account. */
  app: AppPage;
  ledger: LedgerPage;
  /** Opens the app in a second browser, signed in to this address. */
  otherDevice: (email: string) => Promise<AppPage>;
  /** Writes to the account from another phone, and reloads the app so that it syncs. */
  seed: (write: (phone: Phone) => Promise<unknown>) => Promise<void>;
}

interface WorkerFixtures {
  server: Awaited<ReturnType<typeof startLocalServer>>;
  webUrl: string;
}

/**
 * A closing screen takes the browser's history back, which finishes later and would close a screen
 * opened meanwhile. A test taps sooner than a person can, so a cover makes its next tap wait.
 */
function coverWhileGoingBack() {
  const go = history.go.bind(history);
  history.go = steps => {
    const cover = document.body.appendChild(document.createElement('div'));
    cover.style.cssText = 'position: fixed; inset: 0; z-index: 99999';
    addEventListener('popstate', () => cover.remove(), { once: true });
    setTimeout(() => cover.remove(), 5000);
    go(steps);
  };
}

async function visit(page: Page, url: string, now: string) {
  const app = new AppPage(page, url);
  await page.clock.setSystemTime(now);
  await page.addInitScript(coverWhileGoingBack);
  await app.open();
  return app;
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  server: [
    async ({}, use) => {
      const server = await startLocalServer({ quiet: true });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  webUrl: [
    async ({ server }, use) => {
      const web = await serveWeb(server.url);
      await use(web.url);
      await web.close();
    },
    { scope: 'worker' },
  ],

  now: ['2027-01-15T10:00:00+03:00', { option: true }],
  email: ({}, use) => use(newEmail()),
  visitor: async ({ page, webUrl, now, server }, use, info) => {
    const errors: string[] = [];
    page.on('console', line => line.type() === 'error' && errors.push(line.text()));
    await use(await visit(page, webUrl, now));
    if (info.status !== 'passed') await info.attach('console errors', { body: errors.join('\n') });
    server.faults.clear();
  },
  entrance: ({ visitor, server }, use) => use(new SignInPage(visitor, server.outbox)),
  app: async ({ visitor, entrance, email }, use) => {
    await entrance.signIn(email);
    await use(visitor);
  },
  ledger: ({ visitor }, use) => use(new LedgerPage(visitor)),

  otherDevice: async ({ browser, server, webUrl, now }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async email => {
      const context = await browser.newContext();
      contexts.push(context);
      const app = await visit(await context.newPage(), webUrl, now);
      await new SignInPage(app, server.outbox).signIn(email);
      return app;
    });
    for (const context of contexts) await context.close();
  },

  seed: ({ app, server, email, now }, use) =>
    use(async write => {
      const phone = await signInPhone(server, email, { now: () => Date.parse(now) });
      await phone.sync.now();
      await write(phone);
      await phone.sync.now();
      await app.page.reload();
    }),
});
