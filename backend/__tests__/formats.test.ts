import { FORMAT, FORMAT_HEADER } from '@evcek/core';
import { inFormat, type Person, personOf, refusal } from './support/client';
import { anyDatabase } from './support/databases';
import { rowIn } from './support/rows';
import { startTestServer, type TestServer } from './support/testServer';

const UPDATE_REQUIRED = refusal(426, 'updateRequired');

describe('formats', () => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(await anyDatabase());
  });
  afterAll(() => server.close());

  const onOldApp = ({ session }: Person) => personOf(server.url, session, {});

  it('serve a caller with no header until one of its spaces holds format 2', async () => {
    const { id, owner, member } = await server.household();
    const old = onOldApp(member);
    await owner.push(rowIn(owner.id), rowIn(id, { data: 'not stored' }));
    expect(await old.push(rowIn(id))).toEqual(['ok']);
    const waiting = old.awaitNews((await old.pull()).cursor);

    await owner.push(rowIn(id));
    const queued = rowIn(member.id);
    expect(await waiting).toEqual(UPDATE_REQUIRED);
    expect(await old.call('POST /sync/push', { rows: [queued] })).toEqual(UPDATE_REQUIRED);
    expect(await member.pull()).toMatchObject({ format: FORMAT, rows: [{}, {}] });
    expect(await member.push(queued)).toEqual(['ok']);
  });

  it("go with a closed household's rows, and never stop a deletion", async () => {
    const { id, owner, member } = await server.household();
    const old = onOldApp(owner);
    await member.push(rowIn(id));
    await member.call('POST /household/leave');
    await old.call('DELETE /household');
    expect(await old.call('GET /sync/pull')).toEqual(UPDATE_REQUIRED);
    expect((await old.call('DELETE /me')).status).toBe(204);
  });

  it.each([
    [FORMAT + 1, refusal(426, 'serverOutdated')],
    ['iki', refusal(400, 'badRequest')],
    [0, refusal(400, 'badRequest')],
  ])('store nothing from a caller of format %s', async (format, answer) => {
    const person = await server.signIn();
    const { call } = personOf(server.url, person.session, inFormat(format));
    expect(await call('POST /sync/push', { rows: [rowIn(person.id)] })).toEqual(answer);
    expect(await call('GET /sync/pull')).toEqual(answer);
    expect(await person.rows()).toEqual([]);
  });

  it('may be named by a page of another origin', async () => {
    const { headers } = await fetch(`${server.url}/sync/pull`, {
      method: 'OPTIONS',
      headers: {
        origin: 'https://app.example.com',
        'access-control-request-method': 'GET',
        'access-control-request-headers': `authorization,${FORMAT_HEADER}`,
      },
    });
    expect(headers.get('access-control-allow-headers')).toContain(FORMAT_HEADER);
  });
});
