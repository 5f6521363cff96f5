import { mkdtemp, readdir, readFile, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { personOf, signInAt } from '@evcek/backend/__tests__/support/client';
import { runNode } from '@evcek/backend/__tests__/support/processes';
import { rowIn } from '@evcek/backend/__tests__/support/rows';
import { startLocalServer } from '../server/localServer';

const START = `require('./dev/server/localServer')
  .startLocalServer({ dataDir: process.argv[1] })
  .then(server => console.log(server.url))`;

describe('the local server on disk', () => {
  let dataDir: string;
  beforeAll(async () => {
    dataDir = await mkdtemp(join(tmpdir(), 'evcek-'));
  });
  afterAll(() => rm(dataDir, { recursive: true }));

  const start = () => startLocalServer({ dataDir, quiet: true });
  async function signInOnce() {
    const { url, outbox, close } = await start();
    return signInAt(url, 'uye@example.com', outbox.lastCode).finally(close);
  }

  it('saves each mail as plain text', async () => {
    await signInOnce();
    const [name = ''] = await readdir(join(dataDir, 'outbox'));
    const mail = await readFile(join(dataDir, 'outbox', name), 'utf8');
    expect(mail).toMatch(/^To: uye@example.com\n[^]*Doğrulama kodunuz: \d{8}/);
  });

  it('refuses a folder in use, and opens it with its rows, even elsewhere, once that server is killed', async () => {
    const { id, session } = await signInOnce();
    const row = rowIn(id);
    const other = runNode(['--eval', START, dataDir]);
    try {
      await personOf(await other.printed(/http:\S+/), session).push(row);
      await expect(start()).rejects.toThrow('Another Evcek server is using');
    } finally {
      await other.stop('SIGKILL');
    }

    await rename(dataDir, (dataDir += '-moved'));
    const { url, close } = await start();
    expect(await personOf(url, session).rows().finally(close)).toMatchObject([row]);
  });
});
