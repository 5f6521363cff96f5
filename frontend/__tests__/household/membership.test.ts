import type { Phone } from '@evcek/dev/phone/nodePhone';
import { entry } from '../ledger/support';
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
