import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';

/** The headless shell comes first: it draws no browser around each test's page. */
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

const onPath = () =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => NAMES.map(name => join(folder, name)))
    .find(path => existsSync(path));

/** The browser named by `CHROMIUM_PATH` or found on PATH, or else Playwright's own. */
export const launchOptions = () => ({ executablePath: process.env.CHROMIUM_PATH ?? onPath() });

export function ensureChromium() {
  if (launchOptions().executablePath ?? existsSync(chromium.executablePath())) return;
  // Debian's own package brings the system libraries that a downloaded browser would lack.
  const useApt =
    process.getuid?.() === 0 &&
    existsSync('/etc/debian_version') &&
    !existsSync('/etc/lsb-release');
  execSync(
    useApt
      ? 'apt-get update -qq && apt-get install -y -qq chromium-headless-shell'
      : 'npx playwright install chromium',
    { stdio: 'inherit' }
  );
}

/** A phone-sized browser with a temporary profile on disk, where an incognito one would use memory. */
export function launchChromium() {
  ensureChromium();
  return chromium.launchPersistentContext('', {
    ...launchOptions(),
    viewport: { width: 390, height: 844 },
  });
}
