import { selectContributions } from '../../src/services/goals/goalQueries';
import { partnersOnAServer, put, syncInTurn } from './support/partners';

const partners = partnersOnAServer();

it('fault, form: a contribution corrected after a change of household goes to its goal', async () => {
  const { server, people, owner, member } = await partners();
  const goal = { id: 'tatil', title: 'Tatil', targetMinor: 500 };
  await put(member, 'goal', { ...goal, scope: 'household' });
  await member.goals.contribute({ goalId: 'tatil', date: member.clock.today(), amountMinor: 100 });
  const [opened] = await member.database.read(sql => selectContributions(sql, 'tatil'));

  await people.owner.call(`DELETE /household/members/${people.member.id}`);
  await member.sync.now();
  const listed = (await member.unsent.list()).filter(({ kind }) => kind === 'goal');
  await member.unsent.keepAsPersonal(listed.map(({ seq }) => seq));
  await server.invite(people.owner, people.member);
  await member.sync.now();
  await member.goals.correctContribution(opened, { ...opened, amountMinor: 120 });

  await syncInTurn(member, owner);
  expect(await member.rows("kind = 'contribution'")).toMatchObject([
    { scope: 'personal', data: { amountMinor: 120 } },
  ]);
  expect(await owner.rows("kind = 'contribution'")).toEqual([]);
});
