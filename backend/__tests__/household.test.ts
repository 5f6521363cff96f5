import { type Person, refusal } from './support/client';
import { ENGINES } from './support/databases';
import { at, holdingIn, rowIn, tombstoneOf } from './support/rows';
import { startTestServer, type TestServer } from './support/testServer';

const codeOf = async (owner: Person): Promise<string> =>
  (await owner.call('GET /household')).body.inviteCode;
const join = (person: Person, code: string) => person.call('POST /household/join', { code });

describe.each(ENGINES)('a household on $engine', ({ createDatabase }) => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(await createDatabase());
  });
  afterAll(() => server.close());

  it('is created once, and only with premium', async () => {
    const { call } = await server.signIn();
    expect(await call('POST /household')).toEqual(refusal(402, 'premiumRequired'));
    await call('POST /dev/premium', { active: true });
    const answers = await Promise.all([call('POST /household'), call('POST /household')]);
    expect(answers.map(answer => answer.status).sort()).toEqual([200, 409]);
  });

  it('takes its code in any letter case and with spaces', async () => {
    const { id, owner } = await server.household();
    const code = await codeOf(owner);
    expect(code).toMatch(/^[A-Z2-9]{8}$/);
    const typed = ` ${code.slice(0, 4).toLowerCase()} ${code.slice(4)} `;
    expect((await join(await server.signIn(), typed)).body).toMatchObject({ id, inviteCode: null });
  });

  it('tells an unknown code from one that is over 48 hours old', async () => {
    const { owner } = await server.household();
    const [early, late, code] = [await server.signIn(), await server.signIn(), await codeOf(owner)];
    server.skipMinutes(48 * 60 - 1);
    expect((await join(early, code)).status).toBe(200);
    server.skipMinutes(1);
    expect(await join(late, code)).toEqual(refusal(410, 'inviteExpired'));

    await owner.call('POST /household/invite');
    expect(await join(late, code)).toEqual(refusal(404, 'inviteUnknown'));
    expect((await join(late, await codeOf(owner))).status).toBe(200);
  });

  it('stops someone who keeps trying codes', async () => {
    const { owner } = await server.household();
    const guest = await server.signIn();
    for (let tries = 0; tries < 10; tries++) await join(guest, 'AAAAAAAA');
    expect(await join(guest, await codeOf(owner))).toEqual(refusal(429, 'tooManyTries'));
  });

  it('lets a person into one household at a time', async () => {
    const [first, second] = [await server.household(), await server.household()];
    const guest = await server.signIn();
    const codes = [await codeOf(first.owner), await codeOf(second.owner)];
    const answers = await Promise.all(codes.map(code => join(guest, code)));
    expect(answers.map(answer => answer.status).sort()).toEqual([200, 409]);
  });

  it("shares the owner's premium, and when that ends keeps the ledger and stops invites", async () => {
    const { id, owner, member } = await server.household();
    const code = await codeOf(owner);
    expect((await member.me()).isPremium).toBe(true);

    await server.operator.setPremium(owner.email, new Date(+server.now() + 60_000));
    server.skipMinutes(1);
    expect((await member.me()).isPremium).toBe(false);
    expect(await member.push(rowIn(id))).toEqual(['ok']);
    expect(await owner.call('POST /household/invite')).toEqual(refusal(402, 'premiumRequired'));
    expect(await join(await server.signIn(), code)).toEqual(refusal(410, 'inviteExpired'));
  });

  it('replaces its code when a member is removed', async () => {
    const { owner, member } = await server.household();
    const code = await codeOf(owner);
    await owner.call(`DELETE /household/members/${member.id}`);
    expect(await member.me()).toMatchObject({ householdId: null, isPremium: false });
    expect(await join(member, code)).toEqual(refusal(404, 'inviteUnknown'));
  });

  it("keeps a leaver's expenses, unshares their holdings and leaves them their own rows", async () => {
    const { id, owner, member } = await server.household();
    const [own, expense, holding] = [rowIn(member.id), rowIn(id), holdingIn(id)];
    await member.push(own, expense, holding);
    await member.call('POST /household/leave');
    expect(await member.rows()).toMatchObject([own]);
    expect(await owner.rows()).toMatchObject([expense, { id: holding.id, data: null }]);
  });

  it('cannot lose its owner while it has members', async () => {
    const { owner } = await server.household();
    const stillOccupied = refusal(409, 'householdHasMembers');
    expect(await owner.call('DELETE /household')).toEqual(stillOccupied);
    expect(await owner.call('POST /household/leave')).toEqual(stillOccupied);
    expect((await owner.call(`DELETE /household/members/${owner.id}`)).status).toBe(403);
  });

  it('hands its rows to the owner when closed', async () => {
    const { id, owner, member } = await server.household();
    const budgetIn = (space: string, limitMinor: number) =>
      rowIn(space, {
        kind: 'budget',
        id: '2026-03:food',
        data: { categoryId: 'food', period: '2026-03', limitMinor },
      });
    const [moved, members, ownBudget] = [rowIn(id), rowIn(id), budgetIn(owner.id, 100)];
    await owner.push(tombstoneOf({ ...moved, space: owner.id }, at(10)), moved);
    await owner.push(ownBudget, budgetIn(id, 999), holdingIn(id), tombstoneOf(rowIn(id), at(1)));
    await member.push(members);
    await member.call('POST /household/leave');

    expect((await owner.call('DELETE /household')).status).toBe(204);
    expect((await owner.pull()).household).toBeNull();
    expect(await owner.rows()).toMatchObject([
      ownBudget,
      { id: moved.id, space: owner.id, deleted: false },
      { id: members.id, space: owner.id, deleted: false, createdBy: owner.id },
    ]);
  });
});
