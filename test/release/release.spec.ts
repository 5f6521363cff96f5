import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { startDeployment } from '@evcek/backend/__tests__/support/deployment';
import { serveWeb } from '@evcek/dev/browser/webBuild';
import { expect, test } from '@playwright/test';
import { AppPage } from '../pages/AppPage';
import { LedgerPage } from '../pages/LedgerPage';
import { SignInPage } from '../pages/SignInPage';
import { freePort } from './freePort';

const ROOT = join(__dirname, '../..');
const OUTPUT = join(ROOT, 'frontend/.expo/release');
const WEB_SCRIPT_BUDGET = 1_300_000;
/** The import readers load on demand. */
const LOADED_AT_START = /^(?!importer-|workbookWorker-).*\.js$/;
let port: string;
let apiUrl: string;

const run = (script: string, args: string[], env = {}) =>
  spawnSync(process.execPath, [`scripts/${script}.mjs`, ...args], {
    cwd: ROOT,
    env: { ...process.env, ...env },
    encoding: 'utf8',
  });

function filesOf(platform: string, ending: RegExp) {
  const folder = join(OUTPUT, '_expo/static/js', platform);
  return readdirSync(folder)
    .filter(name => ending.test(name))
    .map(name => readFileSync(join(folder, name)));
}

test.describe.configure({ mode: 'serial' });

test.beforeAll(async () => {
  port = await freePort();
  apiUrl = `http://127.0.0.1:${port}`;
  const { status, stderr } = run('bundle', ['--source-maps', '--output-dir', OUTPUT], {
    EXPO_PUBLIC_API_URL: apiUrl,
  });
  expect(status, stderr).toBe(0);
});

for (const address of ['', 'http://api.example.com', 'http://localhost.example.com']) {
  test(`a release build with the API address "${address}" fails with a clear message`, () => {
    const { status, stderr } = run('bundle', [], { EXPO_PUBLIC_API_URL: address });
    expect(status).toBe(1);
    expect(stderr).toContain('needs the https:// address of its API');
  });
}

for (const platform of ['ios', 'android', 'web']) {
  test(`the ${platform} bundle holds the API address and nothing from dev/ or test/`, () => {
    expect(filesOf(platform, /\.(js|hbc)$/).some(code => code.includes(apiUrl))).toBe(true);
    const sources: string[] = filesOf(platform, /\.map$/).flatMap(
      map => JSON.parse(String(map)).sources
    );
    const ours = sources.filter(source => !source.includes('node_modules'));
    expect(ours).toContain('/adapters/src/index.ts');
    expect(ours.filter(source => /\/(dev|test|backend|__tests__)\//.test(source))).toEqual([]);
  });
}

test('the web script that loads at start stays within its budget', () => {
  const bytes = filesOf('web', LOADED_AT_START).reduce(
    (sum, code) => sum + gzipSync(code).length,
    0
  );
  console.log(`Web script: ${bytes} bytes gzipped`);
  expect(bytes).toBeLessThanOrEqual(WEB_SCRIPT_BUDGET);
});

test('the web export and the production server carry a user from sign-in to Kalan', async ({
  page,
}) => {
  const [site, web] = await Promise.all([startDeployment(), serveWeb(apiUrl, OUTPUT)]);
  try {
    await site.startServer({ PORT: port });
    const app = new AppPage(page, web.url);
    await app.open();
    await new SignInPage(app, site.smtp).signIn('uye@example.com');
    await new LedgerPage(app).add({ type: 'Gelir', amount: '72.000', category: 'Maaş' });
    await expect(app.figure('remaining')).toHaveText('₺72.000,00');

    await app.open('premium');
    await expect(app.text('Bu sürümde satın alma yapılamıyor.')).toBeVisible();
    await site.operator('grant-premium', 'uye@example.com');
    await page.reload();
    await expect(app.text('Premium aboneliğiniz aktif.')).toBeVisible();
  } finally {
    await Promise.all([site.close(), web.close()]);
  }
});
