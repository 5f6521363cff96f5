import { execFile } from 'node:child_process';
import { appendFile, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { clientOf, personOf, refusal } from './support/client';
import { describeOnPostgres, postgresDatabase, type TestDatabase } from './support/databases';
import { type Deployment, startDeployment } from './support/deployment';
import { rowIn } from './support/rows';

const run = promisify(execFile);

describeOnPostgres('a copy made with pg_dump', () => {
  let site: Deployment;
  const copies: TestDatabase[] = [];
  beforeEach(async () => {
    site = await startDeployment();
  });
  afterEach(() => site.close());
  afterAll(() => Promise.all(copies.map(copy => copy.drop())));

  const file = () => join(site.folder, 'evcek.dump');
  const dump = () => run('pg_dump', ['--format=custom', `--file=${file()}`, site.database.url]);
  const load = (...options: string[]) =>
    run('pg_restore', ['--no-owner', ...options, `--dbname=${site.settings.DATABASE_URL}`, file()]);

  async function loadIntoNewDatabase() {
    const copy = await postgresDatabase();
    copies.push(copy);
    site.settings.DATABASE_URL = copy.url;
    await load();
  }

  it('fault, restore: is not served until after-restore, which repeats each later deletion', async () => {
    const server = await site.startServer();
    const [owner, removed, heir] = await Promise.all([1, 2, 3].map(() => site.signIn(server.url)));
    await site.database.run("UPDATE users SET premium_until = '2099-01-01'");
    const { id, inviteCode } = (await owner.call('POST /household')).body;
    await removed.call('POST /household/join', { code: inviteCode });
    const goal = rowIn(id, { kind: 'goal', data: { title: 'Tatil', targetMinor: 500_000 } });
    await owner.push(goal, rowIn(id), rowIn(owner.id));
    await dump();

    await heir.call('POST /household/join', { code: inviteCode });
    await owner.call(`DELETE /household/members/${removed.id}`);
    await appendFile(site.settings.DELETIONS_FILE, '\n{"userId":"cut short by a cra');
    await owner.call('DELETE /me');
    const { cursor } = await heir.pull();
    await server.stop('SIGKILL');
    await loadIntoNewDatabase();

    await expect(site.startServer()).rejects.toThrow('after-restore');
    expect(await site.operator('after-move')).toMatchObject({ status: 1 });
    expect(await site.operator('after-restore')).toMatchObject({ status: 0 });

    const { url } = await site.startServer();
    const page = await (await site.signIn(url, heir.email)).pull(cursor);
    expect(page).toMatchObject({
      reset: true,
      household: { id, ownerId: heir.id, members: [{ id: heir.id }] },
    });
    expect(page.rows.filter(row => row.data)).toMatchObject([goal]);
    expect(await (await site.signIn(url, removed.email)).rows()).toEqual([]);
    expect(await (await site.signIn(url, owner.email)).rows()).toEqual([]);
    expect((await clientOf(url)(`GET /deletions/${owner.id}`)).body).toEqual({ deleted: true });
    expect(await readFile(site.settings.DELETIONS_FILE, 'utf8')).not.toContain('@');
  }, 120_000);

  it('is noticed under a running server too, and after-move keeps sessions and cursors', async () => {
    const server = await site.startServer();
    const person = await site.signIn(server.url);
    const { cursor } = await person.pull();
    await site.database.run('VACUUM (FULL, FREEZE) origin');
    expect((await person.call('GET /me')).status).toBe(200);

    await dump();
    await load('--clean');
    for (const route of ['GET /sync/pull', 'GET /health']) {
      expect(await person.call(route)).toEqual(refusal(503, 'serverPaused'));
    }
    await server.printed(/after-move/);
    await expect(site.startServer()).rejects.toThrow(/after-restore.*after-move/s);

    await site.operator('after-move');
    expect(await personOf(server.url, person.session).pull(cursor)).toMatchObject({ reset: false });
  });

  it('is noticed though it was made before the upgrade from 1.0', async () => {
    await site.database.run(await readFile(join(__dirname, 'fixtures/server-1.0.sql'), 'utf8'));
    await dump();
    await (await site.startServer()).stop('SIGTERM');
    await loadIntoNewDatabase();
    await expect(site.startServer()).rejects.toThrow('after-restore');
  });

  it('fault, restore: is noticed by its age alone, as a snapshot of the files must be', async () => {
    const server = await site.startServer();
    const [{ claims }] = (await site.database.run('TABLE origin')) as { claims: number }[];
    await server.stop('SIGTERM');
    // The same identifiers, and the count that it had while the server ran.
    await site.database.run(`UPDATE origin SET claims = ${claims},
      fingerprint = regexp_replace(fingerprint, '[0-9]+$', pg_current_xact_id()::xid::text)`);
    await expect(site.startServer()).rejects.toThrow('after-restore');
  });

  it("needs the server's own file of deletions, which also holds the operator's", async () => {
    const server = await site.startServer();
    const person = await site.signIn(server.url);
    expect(await site.operator('delete-account', person.email)).toMatchObject({ status: 0 });
    expect(await person.call('GET /me')).toEqual(refusal(401, 'unauthorised'));
    expect(await readFile(site.settings.DELETIONS_FILE, 'utf8')).toContain(person.id);

    site.settings.DELETIONS_FILE += '.other';
    expect((await site.operator('after-restore')).output).toContain('--deletions-lost');
    expect(await site.operator('after-restore', '--deletions-lost')).toMatchObject({ status: 0 });
  });
});
