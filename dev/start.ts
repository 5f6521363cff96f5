// `npm start`: the local server and the app, together.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join, resolve } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { startLocalServer } from './server/localServer';

const ROOT = join(__dirname, '..');
const { PORT = '8081', API_PORT = '3000', EVCEK_DATA_DIR = join(ROOT, '.data') } = process.env;
const appUrl = `http://localhost:${PORT}`;

/** With no terminal to ask in, Expo would skip a taken port and leave someone else's page there. */
async function assertFree(port: string) {
  const probe = createServer().listen(Number(port), 'localhost');
  await once(probe, 'listening');
  await once(probe.close(), 'close');
}

/** Waits for Expo, then has it build the page's script, so that the page opens at once. */
async function pageReady() {
  let html = '';
  while (!html)
    html = await fetch(appUrl).then(
      answer => answer.text(),
      () => pause(250, '')
    );
  const script = /<script src="([^"]+)"/.exec(html)?.[1]?.replaceAll('&amp;', '&');
  const built = await fetch(appUrl + (script ?? ''));
  await built.arrayBuffer();
  if (!built.ok) throw new Error('The app could not be built. The cause is printed above.');
}

async function start() {
  const { lan, demo } = parseArgs({
    options: { lan: { type: 'boolean' }, demo: { type: 'boolean' } },
  }).values;
  const dataDir = resolve(EVCEK_DATA_DIR);
  await assertFree(PORT);
  const server = await startLocalServer({
    port: Number(API_PORT),
    host: lan ? '0.0.0.0' : '127.0.0.1',
    dataDir,
  });

  const expo = spawn(
    process.execPath,
    ['scripts/expo.mjs', 'start', '--dev-client', '--port', PORT, lan ? '--lan' : '--localhost'],
    {
      cwd: ROOT,
      env: { ...process.env, EVCEK_PORTS: 'local', EXPO_PUBLIC_API_PORT: API_PORT },
      stdio: ['ignore', 'inherit', 'inherit'],
    }
  );
  let stopping = false;
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) {
    process.on(event, () => {
      stopping = true;
      expo.kill();
    });
  }
  expo.on('exit', () => void server.close().finally(() => process.exit(stopping ? 0 : 1)));

  // Loaded only when asked for: the sample phones need a native SQLite that the app does not.
  const seeding = demo
    ? import('./demo/seedDemo').then(({ seedDemo }) => seedDemo(server))
    : undefined;
  const [accounts] = await Promise.all([seeding, pageReady()]);

  console.log(`
Evcek: ${appUrl}

Sign in as ${accounts?.join(' or ') ?? 'any e-mail address'}.
The code is printed here and saved in ${join(dataDir, 'outbox')}.
On a phone: install a development build (docs/phone.md), ${lan ? 'then' : 'run `npm start -- --lan`, and'} pick this computer in it.
`);
}

start().catch((error: unknown) => {
  const inUse = error instanceof Error && error.message.includes('EADDRINUSE');
  console.error(inUse ? `${error.message}\nChoose another with PORT or API_PORT.` : error);
  process.exit(1);
});
