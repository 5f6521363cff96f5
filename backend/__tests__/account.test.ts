import { refusal } from './support/client';
import { ENGINES } from './support/databases';
import { at, EXPENSE, holdingIn, rowIn } from './support/rows';
import { startTestServer, type TestServer } from './support/testServer';

describe.each(ENGINES)('an account on $engine', ({ createDatabase }) => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(await createDatabase());
  });
  afterAll(() => server.close());

  it('sets its own name and nothing else', async () => {
    const person = await server.signIn();
    const changes = { displayName: ' Üye ', isPremium: true, householdId: 'x', email: 'a@b.co' };
    expect((await person.call('PATCH /me', changes)).body).toEqual({
      ...person.session.user,
      displayName: 'Üye',
    });
  });

  it('gets premium only from a receipt that the verifier accepts', async () => {
    const { call, me } = await server.signIn();
    const buy = (receipt: string) => call('POST /me/purchase', { receipt });
    expect(await buy('made-up')).toEqual(refusal(402, 'receiptRefused'));
    expect((await me()).isPremium).toBe(false);
    expect((await buy('local:yearly')).body.isPremium).toBe(true);
  });

  describe('when deleted', () => {
    it('leaves no trace, and takes a household with no members along', async () => {
      const { id, owner, member } = await server.household();
      await member.call('POST /household/leave');
      await owner.push(rowIn(owner.id), rowIn(id));
      await server.call('POST /auth/code', { email: owner.email });
      const everything = async () =>
        JSON.stringify(
          await server.database.run(`SELECT
          (SELECT json_agg(t) FROM users t) a, (SELECT json_agg(t) FROM sessions t) b,
          (SELECT json_agg(t) FROM spaces t) c, (SELECT json_agg(t) FROM records t) d,
          (SELECT json_agg(t) FROM households t) e, (SELECT json_agg(t) FROM memberships t) f,
          (SELECT json_agg(t) FROM sign_in_codes t) g, (SELECT json_agg(t) FROM counters t) h`)
        );
      const traces = new RegExp([owner.id, owner.email, id].join('|'));

      expect(await everything()).toMatch(traces);
      expect((await owner.call('DELETE /me')).status).toBe(204);
      expect(await everything()).not.toMatch(traces);
      expect(await owner.call('GET /me')).toEqual(refusal(401, 'unauthorised'));
      expect(await (await server.signIn(owner.email)).rows()).toEqual([]);
    });

    it('passes its household to the longest-standing member', async () => {
      const { id, owner, member } = await server.household();
      const newcomer = await server.signIn();
      await server.invite(owner, newcomer);
      await owner.call('DELETE /me');
      expect((await newcomer.call('GET /household')).body).toMatchObject({
        id,
        ownerId: member.id,
        members: [{ id: member.id }, { id: newcomer.id }],
      });
      expect((await member.me()).isPremium).toBe(false);
    });

    it('erases its shared transactions and holdings for good, and keeps what is joint', async () => {
      const { id, owner, member } = await server.household();
      const goal = rowIn(id, { kind: 'goal', data: { title: 'Tatil', targetMinor: 500_000 } });
      const [expense, holding, ownersExpense] = [rowIn(id), holdingIn(id), rowIn(id)];
      await member.push(goal, expense, holding);
      await owner.push(ownersExpense);
      await member.call('DELETE /me');

      const live = (await owner.rows()).filter(row => row.data).map(row => row.id);
      expect(live).toEqual([goal.id, ownersExpense.id]);
      server.skipMinutes(1);
      const lateEdit = { ...expense, createdBy: member.id, updatedAt: server.now() };
      expect(await owner.push(lateEdit, { ...goal, updatedAt: at(20) })).toEqual([
        'forbidden',
        'ok',
      ]);
    });

    it("keeps what it entered for another member's template or reminder", async () => {
      const { id, owner, member } = await server.household();
      const data = {
        ...EXPENSE,
        title: 'Kira',
        dayOfMonth: 5,
        dueDate: '2026-03-05',
        repeat: 'none',
        leadDays: 0,
      };
      await owner.push(
        rowIn(id, { kind: 'template', id: 'rent', data }),
        rowIn(id, { kind: 'reminder', id: 'tax', data })
      );
      const joint = ['template:rent:2026-03', 'reminder:tax:2026-03-05'];
      const payments = [...joint, 'template:gym:2026-03'].map(rowId => rowIn(id, { id: rowId }));
      await member.push(rowIn(id, { kind: 'template', id: 'gym', data }), ...payments);
      await member.call('DELETE /me');

      const left = (await owner.rows()).filter(row => row.kind === 'transaction' && row.data);
      expect(left.map(row => row.id)).toEqual(joint);
    });

    it("does not stop the others adding a template to a month that held the account's row", async () => {
      const { id, owner, member } = await server.household();
      const rent = rowIn(id, { id: 'template:rent:2026-03' });
      await member.push(rent);
      await member.call('DELETE /me');
      server.skipMinutes(1);
      await owner.push({ ...rent, createdBy: owner.id, updatedAt: server.now() });
      expect(await owner.rows()).toMatchObject([{ deleted: false, createdBy: owner.id }]);
    });
  });
});
