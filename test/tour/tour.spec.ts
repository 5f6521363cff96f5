import { join } from 'node:path';
import { seedHousehold } from '@evcek/dev/demo/seedDemo';
import { signInPhone } from '@evcek/dev/phone/nodePhone';
import { catalogues } from '@evcek/frontend/src/i18n';
import type { Page } from '@playwright/test';
import { expect, newEmail, test } from '../support/fixtures';
import { seedExtremes } from './extremes';
import { flawsOn } from './flaws';
import { BARE_STOPS, stopsFor } from './stops';

const PICTURES = join(__dirname, '../.output/tour');
const HEIGHT = 844;
const TALLEST = 1500;

const USUAL = {
  width: 390,
  colorScheme: 'light',
  locale: 'tr',
  masked: false,
  textSize: '100%',
} as const;
const PASSES = [
  { ...USUAL, name: 'empty', seed: undefined, width: 320 },
  { ...USUAL, name: 'full', seed: seedHousehold },
  { ...USUAL, name: 'private', seed: seedHousehold, colorScheme: 'dark', masked: true },
  { ...USUAL, name: 'extreme', seed: seedExtremes, colorScheme: 'dark', width: 320, locale: 'en' },
  { ...USUAL, name: 'large-text', seed: seedHousehold, width: 360, textSize: '130%' },
] as const;

const isPage = ({ pathname }: URL) => !pathname.startsWith('/api/') && !pathname.includes('.');

/** Grows the window to the screen's whole content, so that all of it is checked and pictured. */
async function unroll(page: Page, width: number) {
  const hidden = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter(box => getComputedStyle(box).overflowY === 'auto')
        .map(box => box.scrollHeight - box.clientHeight)
    )
  );
  await page.setViewportSize({ width, height: Math.min(HEIGHT + hidden, TALLEST) });
}

async function untilStill(page: Page) {
  let before = '';
  await expect(async () => {
    const earlier = before;
    before = await page.locator('body').ariaSnapshot();
    expect(before).toContain('heading');
    expect(before).not.toMatch(/progressbar "(Yükleniyor|Loading)"/);
    expect(before).toBe(earlier);
  }).toPass({ intervals: [250] });
}

for (const { name, seed, width, colorScheme, locale, masked, textSize } of PASSES) {
  test.describe(name, () => {
    test.use({ colorScheme, viewport: { width, height: HEIGHT } });

    test('every route looks finished', async ({
      visitor: app,
      entrance,
      page,
      server,
      email,
      now,
    }) => {
      test.setTimeout(1_200_000);
      const flaws: string[] = [];
      page.on('pageerror', error => flaws.push(`${page.url()} threw ${error.message}`));
      page.on(
        'console',
        line => line.type() === 'error' && flaws.push(`${page.url()} logged ${line.text()}`)
      );

      async function inspect(screen: string) {
        await untilStill(page);
        await unroll(page, width);
        await untilStill(page);
        await page.screenshot({ path: join(PICTURES, name, `${screen}.png`) });
        // The paywall's prices stay readable.
        const found = await flawsOn(page, { masked: masked && screen !== 'Paywall' });
        flaws.push(...new Set(found.map(flaw => `${screen}: ${flaw}`)));
        await page.setViewportSize({ width, height: HEIGHT });
      }

      const phoneOf = (address: string) =>
        signInPhone(server, address, { now: () => Date.parse(now) });
      const phone = await phoneOf(email);
      await seed?.(phone, await phoneOf(newEmail()));
      await phone.sync.now();

      await page.route(isPage, async route => {
        const body = (await (await route.fetch()).text()).replace(
          '<html',
          `<html style="font-size: ${textSize}"`
        );
        await route.fulfill({ body, contentType: 'text/html' });
      });
      await app.open();
      await inspect('SignIn');
      const synced = page.waitForResponse(
        async answer => answer.url().includes('/sync/pull') && !(await answer.json()).more,
        { timeout: 120_000 }
      );
      await entrance.askForCode(email);
      await inspect('SignInCode');
      await entrance.enterCode(server.outbox.lastCode(email));
      await expect(app.button('Şimdi değil')).toBeVisible();
      await synced;
      await inspect('LockSetup');
      await app.tap('Şimdi değil');
      await expect(app.figure('remaining')).toContainText('₺');
      await page.evaluate(
        preferences => localStorage.setItem('preferences', JSON.stringify(preferences)),
        { locale, privacyDefault: masked }
      );

      const { common, problems } = catalogues[locale];
      for (const { route, path, params } of seed ? await stopsFor(phone) : BARE_STOPS) {
        await app.open(`${path}?${new URLSearchParams(params)}`);
        await inspect(route);
        const missed = [common.crashTitle, ...(seed ? [problems.recordGone] : [])];
        const shown = await page.locator('body').innerText();
        if (
          new URL(page.url()).pathname !== `/${path}` ||
          missed.some(text => shown.includes(text))
        )
          flaws.push(`${route}: did not open`);
      }
      expect(flaws).toEqual([]);
    });
  });
}
