import type { Kind } from '@evcek/core';
import type { Phone } from '@evcek/dev/phone/nodePhone';
import { selectLive } from '../../src/services/database/records';
import { BILL, entry, RENT } from '../ledger/support';
import { couple, server } from './support';

const newsOf = (phone: Phone) => phone.sync.now().then(phone.household.news);
const NO_NEWS = { changes: [], erasures: [] };

test('fault, household: a removed member is told, and that premium ended, until they rejoin', async () => {
  const { people, owner, member } = await couple();
  expect(await newsOf(member)).toEqual(NO_NEWS);
  await owner.household.removeMember(member.user.getState().id);
  await member.sync.now();
  expect((await newsOf(member)).changes).toEqual(['removed', 'premiumEnded']);
  expect(await newsOf(owner)).toEqual(NO_NEWS);

  await server.invite(people.owner, people.member);
  expect(await newsOf(member)).toEqual(NO_NEWS);
});

test('someone who leaves hears only that premium ended', async () => {
  const { member } = await couple();
  await member.household.leave();
  expect((await newsOf(member)).changes).toEqual(['premiumEnded']);
});

test('fault, household: the heir of a deleted owner is told what went, once', async () => {
  const { people, owner, member } = await couple();
  await owner.profile.rename('Baba');
  await owner.transactions.add([entry({ scope: 'household' }), entry({ scope: 'household' })]);
  for (const phone of [owner, member]) await phone.sync.now();
  await people.owner.call('DELETE /me');

  expect(await newsOf(member)).toMatchObject({
    changes: ['owner', 'premiumEnded'],
    erasures: [{ name: 'Baba', transactions: 2, holdings: 0 }],
  });
  await member.household.dismissNews();
  expect(await newsOf(member)).toEqual(NO_NEWS);
});

test.each([
  ['household', 800_000],
  ['personal', 300_000],
] as const)('fault, household: closing keeps the %s budget when asked to', async (keep, limit) => {
  const { owner, member } = await couple();
  const budget = (categoryId: string, scope: typeof keep, limitMinor: number) =>
    ({ categoryId, period: '2027-01', scope, limitMinor }) as const;
  await owner.budgets.save(budget('groceries', 'personal', 300_000));
  await member.budgets.save(budget('groceries', 'household', 800_000));
  await member.budgets.save(budget('food', 'household', 50_000));
  await member.sync.now();

  const clash = { own: { categoryId: 'groceries', limitMinor: 300_000 }, sharedMinor: 800_000 };
  expect(await owner.household.budgetClashes()).toMatchObject([clash]);
  await expect(owner.household.close(keep)).rejects.toMatchObject({ code: 'householdHasMembers' });
  expect(await owner.household.budgetClashes()).toMatchObject([clash]);

  await member.household.leave();
  await owner.household.close(keep);
  const limits = (await owner.budgets.list('2027-01')).map(({ limitMinor }) => limitMinor);
  expect(limits.toSorted((a, b) => a - b)).toEqual([50_000, limit]);
  expect(await newsOf(owner)).toEqual(NO_NEWS);
});

test('fault, household: forms on shared records that were open at a removal save as personal', async () => {
  const { owner, member } = await couple();
  const [shared, personal] = [{ scope: 'household' }, { scope: 'personal' }] as const;
  const limit = { categoryId: 'food', period: '2027-01', limitMinor: 1 };
  const goal = { id: 'goal', title: 'Tatil', targetMinor: 1 };
  await owner.transactions.add([entry(shared)]);
  await owner.templates.save({ ...RENT, ...shared });
  await owner.reminders.save({ ...BILL, ...shared });
  await owner.budgets.save({ ...limit, ...shared });
  await owner.goals.save({ ...goal, ...shared });
  for (const phone of [owner, member]) await phone.sync.now();
  const first = async <K extends Kind>(kind: K) =>
    (await member.database.read(sql => selectLive(sql, kind)))[0];
  const opened = {
    transaction: await first('transaction'),
    template: await first('template'),
    reminder: await first('reminder'),
    budget: await first('budget'),
    goal: await first('goal'),
  };
  await owner.household.removeMember(member.user.getState().id);
  await member.sync.now();

  const typed = { ...personal, amountMinor: 777 };
  const saves = await Promise.allSettled([
    member.transactions.update(opened.transaction, entry(typed)),
    member.templates.update(opened.template, typed),
    member.reminders.update(opened.reminder, typed),
    member.budgets.save({ ...limit, ...personal, limitMinor: 777 }, opened.budget),
    member.goals.save({ ...goal, ...personal, targetMinor: 777 }, null, opened.goal),
  ]);
  expect(saves).toMatchObject(Array(5).fill({ status: 'fulfilled' }));
  await member.sync.now();
  for (const kind of Object.keys(opened) as Kind[])
    expect(Object.values(await first(kind))).toEqual(expect.arrayContaining(['personal', 777]));
});
