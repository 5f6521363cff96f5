import { MAX_PUSH_ROWS, PROBLEM_STATUS } from '@evcek/core';
import fc from 'fast-check';
import { clientOf, type Person, refusal } from './support/client';
import { ENGINES } from './support/databases';
import { at, rowIn, tombstoneOf } from './support/rows';
import { startTestServer, type TestServer } from './support/testServer';

const OPEN_ROUTES = [
  'GET /health',
  'POST /auth/code',
  'POST /auth/verify',
  'POST /auth/session',
  'GET /deletions/someone',
];

describe.each(ENGINES)('the API on $engine', ({ createDatabase }) => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(await createDatabase());
  });
  afterAll(() => server.close());

  /** Read from the OpenAPI description, so that a new route is covered from its first day. */
  async function allRoutes() {
    const { paths } = (await server.call('GET /openapi.json')).body;
    return Object.entries<Record<string, { requestBody?: unknown }>>(paths)
      .filter(([path]) => !path.startsWith('/dev/'))
      .flatMap(([path, methods]) =>
        Object.entries(methods).map(([method, { requestBody }]) => ({
          route: `${method.toUpperCase()} ${path.replace('{id}', 'someone')}`,
          takesBody: requestBody !== undefined,
        }))
      );
  }

  it('needs a session on every route but sign-in, health and deletions', async () => {
    const open: string[] = [];
    for (const { route } of await allRoutes()) {
      const answers = [await server.call(route), await clientOf(server.url, 'made-up')(route)];
      if (answers.some(answer => answer.body?.code !== 'unauthorised')) open.push(route);
    }
    expect(open).toEqual(OPEN_ROUTES);
  });

  describe.each(['stranger', 'neighbour', 'exMember', 'member'] as const)('to a %s', role => {
    let home: Awaited<ReturnType<TestServer['household']>>;
    let visitor: Person;
    let own: ReturnType<typeof rowIn>, shared: typeof own;
    const inside = role === 'member';

    beforeAll(async () => {
      home = await server.household();
      [own, shared] = [rowIn(home.owner.id), rowIn(home.id)];
      await home.owner.push(own, shared);
      visitor = role === 'neighbour' ? (await server.household()).owner : await server.signIn();
      if (inside || role === 'exMember') await server.invite(home.owner, visitor);
      if (role === 'exMember') await home.owner.call(`DELETE /household/members/${visitor.id}`);
    });

    it("gives only their own rows, even with the owner's cursor", async () => {
      expect(await visitor.rows()).toMatchObject(inside ? [shared] : []);
      const { cursor } = await home.owner.pull();
      await home.owner.push(rowIn(home.owner.id));
      expect((await visitor.pull(cursor)).rows).toMatchObject(inside ? [shared] : []);
    });

    it('refuses a write to a space that is not theirs, and shows nothing of it', async () => {
      const writes = [
        tombstoneOf(own, at(1)),
        tombstoneOf(own, at(99)),
        tombstoneOf(shared, at(99)),
      ];
      expect(await visitor.results(...writes)).toEqual([
        { status: 'forbidden' },
        { status: 'forbidden' },
        { status: inside ? 'ok' : 'forbidden' },
      ]);
    });

    it('shows neither the invite nor an address', async () => {
      const { inviteCode } = (await home.owner.call('GET /household')).body;
      const seen = JSON.stringify([await visitor.call('GET /household'), await visitor.pull()]);
      expect(seen).not.toContain(inviteCode);
      expect(seen).not.toContain(home.owner.email);
      expect(seen.includes(home.id)).toBe(inside);
    });

    it("lets them change nothing of the household's or the owner's", async () => {
      const state = async () => {
        const { rows, user, household } = await home.owner.pull();
        const members = household?.members.filter(({ id }) => id !== visitor.id);
        return { rows, user, household: { ...household, members } };
      };
      const before = await state();
      const removal = await visitor.call(`DELETE /household/members/${home.member.id}`);
      expect(removal.status).toBe(inside ? 403 : 404);
      await visitor.call('POST /household/invite');
      await visitor.call('DELETE /household');
      await visitor.call('PATCH /me', { id: home.owner.id, displayName: 'Başkası' });
      await visitor.call('DELETE /auth/other-sessions');
      await visitor.call('POST /household/leave');
      await visitor.call('DELETE /me');
      expect(await state()).toEqual(before);
    });
  });

  describe('given malformed input', () => {
    it('answers any odd body with a 4xx and its code', async () => {
      const person = await server.signIn();
      const odd = fc.oneof(fc.jsonValue(), fc.constantFrom('\0', '\ud83d', 'x'.repeat(5000)));
      const fields = ['email', 'code', 'identityToken', 'displayName', 'receipt', 'rows'];
      const bodies = fc.oneof(odd, fc.dictionary(fc.constantFrom(...fields), odd));

      for (const { route } of (await allRoutes()).filter(({ takesBody }) => takesBody)) {
        for (const body of fc.sample(bodies, { seed: 6, numRuns: 40 })) {
          const answer = await person.call(route, body);
          if (answer.status < 400) continue;
          expect(answer.status).toBeLessThan(500);
          expect(PROBLEM_STATUS).toHaveProperty(answer.body.code, answer.status);
        }
      }
    });

    it.each([
      ['GET /sync/pull?since=2026-03-05', 400, 'badRequest'],
      ['GET /sync/pull?since=%00', 400, 'badRequest'],
      ['GET /sync/pull?since=a&since=b', 400, 'badRequest'],
      ['DELETE /household/members/%00', 400, 'badRequest'],
      ['DELETE /household/members/%E0%A4%A', 400, 'badRequest'],
      ['GET /nowhere', 404, 'notFound'],
    ])('refuses %s', async (request, status, code) => {
      expect(await (await server.signIn()).call(request)).toEqual(refusal(status, code));
    });

    it.each([
      ['application/json', '{"email":'],
      ['application/json', ''],
      ['text/html', '<p>'],
    ])('refuses the %s body %j', async (type, body) => {
      const headers = { 'content-type': type };
      const answer = await fetch(`${server.url}/auth/code`, { method: 'POST', headers, body });
      expect([answer.status, await answer.text()]).toEqual([400, '{"code":"badRequest"}']);
    });

    it('refuses too many rows and too many bytes', async () => {
      const person = await server.signIn();
      const push = (rows: unknown[]) => person.call('POST /sync/push', { rows });
      const tooMany = Array.from({ length: MAX_PUSH_ROWS + 1 }, () => rowIn(person.id));
      expect(await push(tooMany)).toEqual(refusal(400, 'badRequest'));
      expect(await push(['x'.repeat(2 * 1024 * 1024)])).toEqual(refusal(413, 'tooLarge'));
      expect(await person.rows()).toEqual([]);
    });
  });
});
