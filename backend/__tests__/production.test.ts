import type { SyncRow } from '@evcek/core';
import { Client } from 'pg';
import { clientOf, newAddress, type Person, personOf, refusal, signInAt } from './support/client';
import { describeOnPostgres, postgresDatabase } from './support/databases';
import { runNode } from './support/processes';
import { EXPENSE, rowIn } from './support/rows';
import { startSmtp } from './support/smtp';

const MAIN = 'backend/src/main.ts';

describe('the production server', () => {
  it('names each missing or wrong setting, without its value, and stops', async () => {
    const settings = { SMTP_URL: 'user:secret@host', PORT: 'http' };
    const { status, output } = await runNode([MAIN], settings).ended;
    expect(status).toBe(1);
    expect(output.match(/^\w+ is [\w ]+/gm)).toEqual([
      'DATABASE_URL is missing',
      'SMTP_URL is not valid',
      'PORT is not valid',
    ]);
    expect(output).not.toContain('secret');
  });
});

describeOnPostgres('production servers on one PostgreSQL database', () => {
  let database: Awaited<ReturnType<typeof postgresDatabase>>;
  let smtp: Awaited<ReturnType<typeof startSmtp>>;
  let first: string, second: string;
  const started: ReturnType<typeof runNode>[] = [];

  async function startServer() {
    const settings = { DATABASE_URL: database.url, SMTP_URL: smtp.url, PORT: '0' };
    const server = runNode([MAIN], { ...settings, MAIL_FROM: 'Evcek <evcek@example.com>' });
    started.push(server);
    return { ...server, url: await server.printed(/http:\/\/127\.0\.0\.1:\d+/) };
  }
  const operator = (...args: string[]) =>
    runNode(['backend/src/operator.ts', ...args], { DATABASE_URL: database.url }).ended;
  const signIn = (url: string) => signInAt(url, newAddress('kisi'), smtp.lastCode);

  beforeAll(async () => {
    [database, smtp] = await Promise.all([postgresDatabase(), startSmtp()]);
    // Both find the database empty, and migrate it at the same moment.
    [{ url: first }, { url: second }] = await Promise.all([startServer(), startServer()]);
  });
  afterAll(async () => {
    await Promise.all(started.map(server => server.stop('SIGKILL')));
    await Promise.all([database.drop(), smtp.close()]);
  });

  it('mail a code over SMTP, and share the session that it buys', async () => {
    const person = await signIn(first);
    expect(smtp.mails.at(-1)).toMatchObject({
      from: 'evcek@example.com',
      to: person.email,
      subject: 'Evcek doğrulama kodunuz',
      text: expect.stringContaining('Kod 10 dakika geçerlidir.'),
    });
    expect((await personOf(second, person.session).me()).id).toBe(person.id);
  });

  it('share their rate limits', async () => {
    const email = newAddress('kisi');
    const urls = [1, 2, 3, 4].flatMap(() => [first, second]);
    const answers = await Promise.all(urls.map(url => clientOf(url)('POST /auth/code', { email })));
    expect(answers.filter(answer => answer.status === 204)).toHaveLength(5);
  });

  it("give premium only by the operator's command", async () => {
    const { call, email, me } = await signIn(first);
    expect((await call('POST /dev/premium', { active: true })).status).toBe(404);
    expect((await call('POST /me/purchase', { receipt: 'local:yearly' })).status).toBe(402);
    expect((await operator('grant-premium', email, '31.12.2099')).status).toBe(1);
    expect((await operator('grant-premium', 'yok@example.com')).output).toMatch(/^No account/);

    await operator('grant-premium', email.toUpperCase(), '2099-12-31');
    expect((await me()).isPremium).toBe(true);
    await operator('end-premium', email);
    expect((await me()).isPremium).toBe(false);
  });

  it('show a reader every row that concurrent writers add', async () => {
    const owner = await signIn(first);
    await operator('grant-premium', owner.email);
    const { id, inviteCode } = (await owner.call('POST /household')).body;
    const members = await Promise.all([1, 2, 3].flatMap(() => [signIn(first), signIn(second)]));
    const written: string[] = [];
    let writing = true;

    async function write(member: Person) {
      await member.call('POST /household/join', { code: inviteCode });
      for (let push = 0; push < 60; push++) {
        const rows = Array.from({ length: 1 + (push % 10) }, () => rowIn(id));
        await member.push(...rows);
        written.push(...rows.map(row => row.id));
      }
    }
    async function read() {
      const rows: SyncRow[] = [];
      for (let cursor = '', last = false; !last;) {
        const afterWriters = !writing;
        const page = await personOf(rows.length % 2 ? first : second, owner.session).pull(cursor);
        rows.push(...page.rows);
        [cursor, last] = [page.cursor, afterWriters && !page.more];
      }
      return rows.map(row => row.id);
    }

    const writers = Promise.all(members.map(write)).finally(() => (writing = false));
    const [seen] = await Promise.all([read(), writers]);
    expect(written).toHaveLength(1980);
    expect(seen.sort()).toEqual(written.sort());
  });

  it('lose no acknowledged write, and keep no half batch, when one is killed', async () => {
    const doomed = await startServer();
    const person = await signIn(doomed.url);
    const acknowledged: string[] = [];
    async function writeUntilKilled() {
      for (;;) {
        const rows = Array.from({ length: 10 }, () => rowIn(person.id));
        await person.push(...rows);
        if (acknowledged.push(...rows.map(row => row.id)) >= 500) void doomed.stop('SIGKILL');
      }
    }
    await Promise.allSettled([1, 2, 3, 4].map(writeUntilKilled));

    const stored = (await personOf(second, person.session).rows()).map(row => row.id);
    expect(acknowledged.length).toBeGreaterThanOrEqual(500);
    expect(stored).toEqual(expect.arrayContaining(acknowledged));
    expect(stored.length % 10).toBe(0);
  });

  it('answer a request under way before shutting down', async () => {
    const server = await startServer();
    const person = await signIn(server.url);
    const blocker = new Client(database.url);
    await blocker.connect();
    await blocker.query('BEGIN; LOCK records');

    const pushing = person.push(rowIn(person.id));
    await server.printed(/sync\/push/);
    const ended = server.stop('SIGTERM');
    await server.printed(/Shutting down/);
    await blocker.end();
    expect(await pushing).toEqual(['ok']);
    expect((await ended).status).toBe(0);
  });

  it('outlive their database connections', async () => {
    const { call } = await signIn(first);
    await database.run(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
      WHERE datname = current_database() AND pid <> pg_backend_pid()`);
    await call('GET /health');
    expect(await call('GET /health')).toEqual({ status: 200, body: { status: 'ok' } });
  });

  it("reset old cursors after the operator's after-restore command", async () => {
    const person = await signIn(first);
    const { cursor } = await person.pull();
    expect((await operator('after-restore')).status).toBe(0);
    const returning = await signInAt(second, person.email, smtp.lastCode);
    expect((await returning.pull(cursor)).reset).toBe(true);
  });

  it('log no code, token, address, amount or symbol, even on a fault', async () => {
    const server = await startServer();
    const person = await signIn(server.url);
    await person.push(rowIn(person.id, { data: { ...EXPENSE, amountMinor: 98_765_432_109 } }));
    await person.call('GET /rates?symbols=THYAO');
    expect(await person.call('POST /auth/code', { email: 'kisi@refused.test' })).toEqual(
      refusal(503, 'mailUnavailable')
    );

    const { output } = await server.stop('SIGTERM');
    expect(output).toContain('EENVELOPE');
    const { email, session } = person;
    const secrets = [email, session.token, smtp.lastCode(email), '98765432109', 'THYAO', 'refused'];
    expect(secrets.filter(secret => output.includes(secret))).toEqual([]);
  });
});
