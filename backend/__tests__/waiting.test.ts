import { refusal } from './support/client';
import { ENGINES } from './support/databases';
import { rowIn } from './support/rows';
import { startTestServer, type TestServer } from './support/testServer';

type Home = Awaited<ReturnType<TestServer['household']>>;

describe.each(ENGINES)('a waiting pull on $engine', ({ createDatabase }) => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(await createDatabase());
  });
  afterAll(() => server.close());

  /** A short wait beside the long one runs out first, so the long one has read and is waiting. */
  async function startWaiting({ member }: Home, count = 1) {
    const { cursor } = await member.pull();
    const answers = Array.from({ length: count }, () => member.awaitNews(cursor));
    expect((await member.awaitNews(cursor, 0.05)).body).toMatchObject({ rows: [], cursor });
    return answers;
  }

  it.each<[string, (home: Home) => Promise<unknown>, object]>([
    ["a partner's row", ({ id, owner }) => owner.push(rowIn(id)), { rows: [{ deleted: false }] }],
    [
      'a row of their own',
      ({ member }) => member.push(rowIn(member.id)),
      { rows: [{ deleted: false }] },
    ],
    [
      "a partner's new name",
      ({ owner }) => owner.call('PATCH /me', { displayName: 'Eş' }),
      { household: { members: [{ name: 'Eş' }, {}] } },
    ],
    [
      'a new member',
      async ({ owner }) => server.invite(owner, await server.signIn()),
      { household: { members: [{}, {}, {}] } },
    ],
    [
      "the end of the owner's premium",
      ({ owner }) => server.operator.setPremium(owner.email, null),
      { user: { isPremium: false } },
    ],
    [
      'a removal',
      ({ owner, member }) => owner.call(`DELETE /household/members/${member.id}`),
      { household: null },
    ],
    ['a sign-out', ({ member }) => member.call('DELETE /auth/session'), { code: 'unauthorised' }],
    ['a deletion', ({ member }) => member.call('DELETE /me'), { code: 'unauthorised' }],
  ])('is ended by %s', async (_, act, news) => {
    const home = await server.household();
    const [answer] = await startWaiting(home);
    await act(home);
    expect((await answer).body).toMatchObject(news);
  });

  it("holds no connection, and says nothing of a partner's personal rows", async () => {
    const home = await server.household();
    const answers = await startWaiting(home, 40);
    const shared = rowIn(home.id);
    await home.owner.push(rowIn(home.owner.id));
    await home.owner.push(shared);
    for (const { body } of await Promise.all(answers)) expect(body.rows).toMatchObject([shared]);
  });

  it('does not wait if the household changed between two pulls', async () => {
    const { owner, member } = await server.household();
    const { cursor } = await owner.pull();
    await member.call('POST /household/leave');
    expect((await owner.awaitNews(cursor)).body.household.members).toHaveLength(1);
  }, 30_000);

  it('hears of a change that falls between its read and its wait', async () => {
    const { id, owner, member } = await server.household();
    const { cursor } = await member.pull();
    const { overviews } = server.store;
    const { bySession } = overviews;
    jest.spyOn(overviews, 'bySession').mockImplementationOnce(async hash => {
      const account = await bySession(hash);
      await owner.push(rowIn(id));
      await owner.pull();
      return account;
    });
    expect((await member.awaitNews(cursor, 20)).body.rows).toHaveLength(1);
  });

  it('refuses a wait past the limit', async () => {
    expect(await (await server.signIn()).awaitNews('', 51)).toEqual(refusal(400, 'badRequest'));
  });
});
