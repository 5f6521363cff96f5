import { type Person, refusal } from './support/client';
import { ENGINES } from './support/databases';
import { at, EXPENSE, holdingIn, rowIn } from './support/rows';
import { startTestServer, type TestServer } from './support/testServer';
import { until } from './support/until';

const BILL = {
  ...EXPENSE,
  title: 'Kira',
  dayOfMonth: 5,
  dueDate: '2026-03-05',
  repeat: 'monthly',
  leadDays: 0,
};
const CARD = { name: 'Bonus', closingDay: 20, dueDay: 30 };

/** Makes rows with readable ids. Each expense has a note that its maker typed. */
const rowsIn = (space: string) => ({
  row: (kind: string, id: string, data: object) => rowIn(space, { kind, id, data }),
  expense: (id: string, fields: object = {}) =>
    rowIn(space, { id, data: { ...EXPENSE, note: 'Özel', ...fields } }),
});

/** The notes of the live rows, by id. */
async function notesSeenBy(person: Person) {
  const live = (await person.rows()).filter(row => row.data);
  return Object.fromEntries(
    live.map(({ id, data }) => [id, (data as { note?: string }).note ?? null])
  );
}

async function store(person: Person, ...rows: object[]) {
  expect(await person.push(...rows)).toEqual(rows.map(() => 'ok'));
}

describe.each(ENGINES)('a deleted account on $engine', ({ createDatabase }) => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(await createDatabase());
  });
  afterAll(() => server.close());

  it('leaves only its id, and takes a household with no members along', async () => {
    const { id, owner, member } = await server.household();
    await member.call('POST /household/leave');
    await owner.push(rowIn(owner.id), rowIn(id));
    await owner.call('POST /me/purchase', { receipt: 'local:yearly' });
    await server.call('POST /auth/code', { email: owner.email });
    const tablesWith = (trace: string) =>
      server.database.run(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'
        AND table_to_xml(tablename::regclass, false, false, '')::text ~ '${trace}'`);
    const deletion = async () => (await server.call(`GET /deletions/${owner.id}`)).body;

    expect(await deletion()).toEqual({ deleted: false });
    expect((await owner.call('DELETE /me')).status).toBe(204);
    expect(await deletion()).toEqual({ deleted: true });
    expect(await tablesWith(owner.email)).toEqual([]);
    expect(await tablesWith(`${owner.id}|${id}`)).toEqual([{ tablename: 'deletions' }]);
    expect(await owner.call('DELETE /me')).toEqual(refusal(401, 'unauthorised'));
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

  it('erases its transactions and holdings for good, keeps what is joint, and tells the members', async () => {
    const { id, owner, member } = await server.household();
    const { row, expense } = rowsIn(id);
    const goal = row('goal', 'goal', { title: 'Tatil', targetMinor: 500_000 });
    await store(member, goal, expense('one'), expense('two'), holdingIn(id));
    await store(owner, expense('owners'));
    await member.call('DELETE /me');

    expect(await notesSeenBy(owner)).toEqual({ goal: null, owners: 'Özel' });
    expect((await owner.pull()).erasures).toEqual([
      { userId: member.id, at: expect.any(String), counts: { transaction: 2, holding: 1 } },
    ]);
    server.skipMinutes(1);
    const lateEdit = { ...expense('one'), createdBy: member.id, updatedAt: server.now() };
    expect(await owner.push(lateEdit, { ...goal, updatedAt: at(20) })).toEqual(['forbidden', 'ok']);

    const newcomer = await server.signIn();
    await server.invite(owner, newcomer);
    expect((await newcomer.pull()).erasures).toEqual([]);
  });

  it.each(['as a member', 'after leaving'])(
    "fault, deletion: %s, keeps a partner's payments and every row of a shared bill",
    async when => {
      const { id, owner, member } = await server.household();
      const { row, expense } = rowsIn(id);
      const rent = (billPeriod: string) => ({ templateId: 'rent', billPeriod });
      await store(
        member,
        row('template', 'rent', BILL),
        row('skip', 'skip', { templateId: 'rent', period: '2026-01' }),
        expense('paid-by-partner', { ...rent('2026-02'), realisedBy: owner.id }),
        expense('paid-by-self', rent('2026-03')),
        expense('unpaid', { ...rent('2026-04'), status: 'planned' }),
        expense('one-off-paid-by-partner', { realisedBy: owner.id }),
        expense('of-a-personal-bill', { templateId: 'gym', billPeriod: '2026-03' }),
        expense('own')
      );
      if (when === 'after leaving') await member.call('POST /household/leave');
      await member.call('DELETE /me');

      expect(await notesSeenBy(owner)).toEqual({
        rent: null,
        skip: null,
        'paid-by-partner': 'Özel',
        'paid-by-self': 'Kira',
        unpaid: 'Kira',
        'one-off-paid-by-partner': 'Özel',
      });
      const { rows, erasures } = await owner.pull();
      expect(rows.filter(row => row.createdBy === owner.id)).toHaveLength(2);
      expect(erasures).toMatchObject([{ counts: { transaction: 2 } }]);
    }
  );

  it('keeps a payment that 1.0 stored, which names its reminder only in its id', async () => {
    const { id, owner, member } = await server.household();
    const { row, expense } = rowsIn(id);
    const payment = expense('reminder:tax:2026-03-05');
    await store(member, row('reminder', 'tax', BILL), payment);
    await server.database.run(
      `UPDATE records SET stamps = NULL, data = '${JSON.stringify(payment.data)}' WHERE id = '${payment.id}'`
    );
    await member.call('DELETE /me');
    expect(await notesSeenBy(owner)).toEqual({ tax: null, [payment.id]: 'Kira' });
  });

  it('keeps a card or a plan whole if a partner has used it, and else erases it whole', async () => {
    const { id, owner, member } = await server.household();
    const { row, expense } = rowsIn(id);
    const withCardAndPlan = (name: string, firstPaidBy: string) => [
      row('card', name, CARD),
      row('statement', `statement:${name}:2026-03`, { cardId: name, period: '2026-03' }),
      row('cardPayment', `${name}-payment`, {
        cardId: name,
        period: '2026-03',
        amountMinor: 100,
        date: '2026-03-30',
        realisedAt: '2026-03-30',
        realisedBy: member.id,
      }),
      expense(`${name}-purchase`, { cardId: name }),
      ...[{ realisedBy: firstPaidBy }, { status: 'planned' }].map((fields, index) =>
        expense(`${name}-part-${index + 1}`, {
          ...fields,
          instalment: { planId: `${name}-plan`, number: index + 1, count: 2 },
        })
      ),
    ];
    await store(
      member,
      ...withCardAndPlan('own', member.id),
      ...withCardAndPlan('joint', owner.id)
    );
    await store(owner, expense('partners-purchase', { cardId: 'joint' }));
    await member.call('DELETE /me');

    expect(await notesSeenBy(owner)).toEqual({
      joint: null,
      'statement:joint:2026-03': null,
      'joint-payment': null,
      'joint-purchase': '',
      'joint-part-1': 'Özel',
      'joint-part-2': '',
      'partners-purchase': 'Özel',
    });
  });

  it('fault, deletion: erases purchases on a personal card, though a partner ticked a bill on it', async () => {
    const { id, owner, member } = await server.household();
    const { row, expense } = rowsIn(id);
    const onCard = { cardId: 'personal' };
    await store(
      member,
      rowsIn(member.id).row('card', 'personal', CARD),
      row('template', 'rent', { ...BILL, ...onCard }),
      expense('purchase', onCard)
    );
    await store(owner, expense('ticked', { ...onCard, templateId: 'rent', billPeriod: '2026-03' }));
    await member.call('DELETE /me');
    expect(await notesSeenBy(owner)).toEqual({ rent: null, ticked: 'Özel' });
  });

  it("erases rows that a partner's phone brings back after a restore", async () => {
    const { id, owner, member } = await server.household();
    const restore = await server.backUp();
    const expense = { ...rowsIn(id).expense('later'), createdBy: member.id };
    await store(member, expense);
    await member.call('DELETE /me');
    await restore();

    const returning = await server.signIn(owner.email);
    await store(returning, expense);
    await until(async () => (await returning.rows()).every(row => row.deleted));
    expect(await returning.rows()).toMatchObject([{ id: 'later', createdBy: null }]);
  });
});
