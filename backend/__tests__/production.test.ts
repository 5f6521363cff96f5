import type { SyncRow } from '@evcek/core';
import { Client } from 'pg';
import { clientOf, newAddress, type Person, personOf, refusal } from './support/client';
import { describeOnPostgres } from './support/databases';
import { type Deployment, startDeployment } from './support/deployment';
import { EXPENSE, rowIn } from './support/rows';
import { until } from './support/until';

const END_CONNECTIONS = `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
  WHERE datname = current_database() AND pid <> pg_backend_pid()`;

describeOnPostgres('production servers on one PostgreSQL database', () => {
  let site: Deployment;
  let first: string, second: string;

  beforeAll(async () => {
    site = await startDeployment();
    // Both find the database empty, and migrate it at the same moment.
    [{ url: first }, { url: second }] = await Promise.all([site.startServer(), site.startServer()]);
  });
  afterAll(() => site.close());

  it('mail a code over SMTP, and share the session that it buys', async () => {
    const person = await site.signIn(first);
    expect(site.smtp.mails.at(-1)).toMatchObject({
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
    const { call, email, me } = await site.signIn(first);
    expect((await call('POST /dev/premium', { active: true })).status).toBe(404);
    expect((await call('POST /me/purchase', { receipt: 'local:yearly' })).status).toBe(402);
    expect((await site.operator('grant-premium', email, '31.12.2099')).status).toBe(1);
    expect((await site.operator('grant-premium', 'yok@example.com')).output).toMatch(/^No account/);

    await site.operator('grant-premium', email.toUpperCase(), '2099-12-31');
    expect((await me()).isPremium).toBe(true);
    await site.operator('end-premium', email);
    expect((await me()).isPremium).toBe(false);
  });

  it('show a reader every row that concurrent writers add', async () => {
    const owner = await site.signIn(first);
    await site.operator('grant-premium', owner.email);
    const { id, inviteCode } = (await owner.call('POST /household')).body;
    const members = await Promise.all(
      [1, 2, 3].flatMap(() => [site.signIn(first), site.signIn(second)])
    );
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
    const doomed = await site.startServer();
    const person = await site.signIn(doomed.url);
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

  it('answer a request under way, and a waiting pull, before shutting down', async () => {
    const server = await site.startServer();
    const person = await site.signIn(server.url);
    const waiting = person.awaitNews((await personOf(first, person.session).pull()).cursor);
    await server.printed(/sync\/pull/);
    const blocker = new Client(site.database.url);
    await blocker.connect();
    await blocker.query('BEGIN; LOCK records');

    const pushing = person.push(rowIn(person.id));
    await server.printed(/sync\/push/);
    const ended = server.stop('SIGTERM');
    await server.printed(/Shutting down/);
    expect(await waiting).toMatchObject({ status: 200, body: { rows: [] } });
    await blocker.end();
    expect(await pushing).toEqual(['ok']);
    expect((await ended).status).toBe(0);
  });

  it('outlive their database connections', async () => {
    const { call } = await site.signIn(first);
    await site.database.run(END_CONNECTIONS);
    await call('GET /health');
    expect(await call('GET /health')).toEqual({ status: 200, body: { status: 'ok' } });
  });

  it('wake a pull that waits on one for a write to the other, also after a lost connection', async () => {
    const server = await site.startServer();
    const person = await site.signIn(second);
    const listeners = () =>
      site.database.run(`SELECT pid FROM pg_stat_activity
        WHERE datname = current_database() AND query LIKE 'LISTEN%' AND state = 'idle'`);
    const { length } = await listeners();
    await site.database.run(END_CONNECTIONS);
    await until(async () => (await listeners()).length >= length);

    const waiting = personOf(server.url, person.session).awaitNews((await person.pull()).cursor);
    await server.printed(/sync\/pull/);
    await clientOf(server.url)('GET /health');
    const row = rowIn(person.id);
    await person.push(row);
    expect((await waiting).body.rows).toMatchObject([row]);
  });

  it('fault, mail: keep the allowance and the delivered code when a mail fails', async () => {
    const [call, email] = [clientOf(first), newAddress('kisi')];
    const ask = () => call('POST /auth/code', { email });
    await ask();
    for (const [status, text] of [
      [451, 'Later'],
      [550, '5.7.1 Relaying denied'],
    ] as const) {
      site.smtp.refuseAll(status, text);
      for (let tries = 0; tries < 3; tries++)
        expect(await ask()).toEqual(refusal(503, 'mailUnavailable'));
    }
    site.smtp.refuseAll();
    expect(
      (await call('POST /auth/verify', { email, code: site.smtp.lastCode(email) })).status
    ).toBe(200);
    expect((await ask()).status).toBe(204);
  });

  it('fault, mail: say that an address is refused, and not to try again', async () => {
    expect(await clientOf(first)('POST /auth/code', { email: 'kisi@refused.test' })).toEqual(
      refusal(422, 'addressRefused')
    );
  });

  it("fault, limits: let no caller behind an unnamed proxy use up the others' sign-ins", async () => {
    const askFrom = async (forwarded?: string) => {
      const call = clientOf(first, undefined, forwarded ? { 'x-forwarded-for': forwarded } : {});
      return (await call('POST /auth/code', { email: newAddress('kisi') })).status;
    };
    await Promise.all([askFrom('203.0.113.7'), askFrom('10.0.0.5'), askFrom()]);
    await site.database.run('UPDATE counters SET used = 1000');

    const callers = ['203.0.113.7', '203.0.113.9, 203.0.113.7', '203.0.113.8', undefined];
    expect(await Promise.all(callers.map(askFrom))).toEqual([429, 429, 204, 204]);
    // A load balancer before the proxy has passed on no caller's address.
    expect(await askFrom('10.0.0.5')).toBe(204);
  });

  it('log no code, token, address, amount or symbol, even on a fault', async () => {
    const server = await site.startServer();
    const person = await site.signIn(server.url);
    await person.push(rowIn(person.id, { data: { ...EXPENSE, amountMinor: 98_765_432_109 } }));
    await person.call('GET /rates?symbols=THYAO');
    site.smtp.refuseAll(451, `Mail for ${person.email} is refused for now`);
    await person.call('POST /auth/code', { email: person.email });
    site.smtp.refuseAll();

    const { output } = await server.stop('SIGTERM');
    expect(output).toContain('EENVELOPE');
    const { email, session } = person;
    const secrets = [
      email,
      session.token,
      site.smtp.lastCode(email),
      '98765432109',
      'THYAO',
      'refused',
    ];
    expect(secrets.filter(secret => output.includes(secret))).toEqual([]);
  });
});
