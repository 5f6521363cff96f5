import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { MAX_PUSH_ROWS } from '@evcek/core';
import { Client } from 'pg';
import { personOf, refusal } from './support/client';
import { describeOnPostgres } from './support/databases';
import { type Deployment, startDeployment } from './support/deployment';
import { rowIn } from './support/rows';
import { until } from './support/until';

/** Stands before the test's database. `silence` leaves its connections open, but carrying nothing. */
async function startRelay(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets: Socket[] = [];
  const relay = createServer(near => {
    const far = connect(Number(port || 5432), hostname);
    near.pipe(far).pipe(near);
    sockets.push(...[near, far].map(socket => socket.on('error', () => undefined)));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  return {
    url: Object.assign(new URL(databaseUrl), { host }).href,
    silence: () => sockets.forEach(socket => socket.unpipe()),
    close() {
      sockets.forEach(socket => socket.destroy());
      relay.close();
    },
  };
}

describeOnPostgres('a production server', () => {
  let site: Deployment;
  beforeEach(async () => {
    site = await startDeployment();
  });
  afterEach(() => site.close());

  it('fault, outage: gives up on database connections that go silent, and opens new ones', async () => {
    const relay = await startRelay(site.database.url);
    try {
      const { url } = await site.startServer({ DATABASE_URL: relay.url });
      const person = await site.signIn(url);
      const pushAtOnce = (length: number) =>
        Promise.all(
          Array.from({ length }, () => person.call('POST /sync/push', { rows: [rowIn(person.id)] }))
        );
      await pushAtOnce(30);

      relay.silence();
      expect(await pushAtOnce(10)).toContainEqual(refusal(500, 'serverFault'));
      expect((await pushAtOnce(30)).filter(answer => answer.status !== 200)).toEqual([]);
    } finally {
      relay.close();
    }
  });

  it('fault, deletion: answers before a slow erasure ends, and finishes it after a kill', async () => {
    const server = await site.startServer();
    const [owner, member] = [await site.signIn(server.url), await site.signIn(server.url)];
    await site.database.run("UPDATE users SET premium_until = '2099-01-01'");
    const { id, inviteCode } = (await owner.call('POST /household')).body;
    await member.call('POST /household/join', { code: inviteCode });
    for (const space of [id, id, owner.id, owner.id, owner.id]) {
      await owner.push(...Array.from({ length: MAX_PUSH_ROWS }, () => rowIn(space)));
    }

    const blocker = new Client(site.database.url);
    await blocker.connect();
    await blocker.query('BEGIN; LOCK records IN SHARE MODE');
    expect((await owner.call('DELETE /me')).status).toBe(204);
    await server.stop('SIGKILL');
    await blocker.end();

    const { url } = await site.startServer();
    const live = () => site.database.run('SELECT FROM records WHERE data IS NOT NULL LIMIT 1');
    await until(async () => (await live()).length === 0);
    expect((await personOf(url, member.session).pull()).erasures).toMatchObject([
      { userId: owner.id, counts: { transaction: 2000 } },
    ]);
  });
});
