import { ensureChromium, launchOptions } from '@evcek/dev/browser/chromium';
import { defineConfig } from '@playwright/test';

ensureChromium();

// The phones that tests run in Node keep the same calendar as the browser.
process.env.TZ = 'Europe/Istanbul';

export default defineConfig({
  globalSetup: './support/exportOnce.ts',
  testIgnore: 'release/**',
  outputDir: '.output/results',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: launchOptions(),
    viewport: { width: 390, height: 844 },
    timezoneId: process.env.TZ,
    // The app is Turkish whatever the device's language.
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
