import { openPhone, type Phone } from '@evcek/dev/phone/nodePhone';
import { selectLive } from '../../src/services/database/records';
import { now, phonesOnAServer } from './support/phones';

const { household } = phonesOnAServer();
const GOAL = { id: 'holiday', title: 'Tatil', targetMinor: 500_000, scope: 'personal' } as const;
const SHARED = { ...GOAL, scope: 'household' } as const;

const read = ({ goals }: Phone) => goals.find(GOAL.id);
const contribute = ({ goals }: Phone, amountMinor: number) =>
  goals.contribute({ goalId: GOAL.id, amountMinor, date: '2027-01-15' });
const contributions = ({ database }: Phone) =>
  database.read(sql => selectLive(sql, 'contribution'));

async function phoneWithReachedGoal() {
  const phone = await openPhone({ now });
  await phone.goals.save(GOAL, 450_000);
  await contribute(phone, 50_000);
  return phone;
}

describe('a goal', () => {
  it('is active again once a mistyped contribution is deleted', async () => {
    const phone = await phoneWithReachedGoal();
    const { status, steps } = (await read(phone))!;
    expect(status).toBe('reached');
    await phone.goals.removeContribution(steps[0]!);
    expect(await read(phone)).toMatchObject({ status: 'active', remainingMinor: 50_000 });
  });

  it('keeps, changes or clears its opening amount', async () => {
    const phone = await phoneWithReachedGoal();
    for (const [opening, savedMinor] of [
      [undefined, 500_000],
      [1000, 51_000],
      [null, 50_000],
    ]) {
      await phone.goals.save(GOAL, opening);
      expect(await read(phone)).toMatchObject({ savedMinor });
    }
  });

  it('is deleted with its contributions, and one undo brings all back', async () => {
    const phone = await phoneWithReachedGoal();
    const before = await read(phone);
    const undo = await phone.goals.remove(GOAL.id);
    expect(await contributions(phone)).toEqual([]);
    await expect(contribute(phone, 100)).rejects.toThrow('recordGone');
    await undo();
    expect(await read(phone)).toEqual(before);
  });
});

describe('a goal in a household', () => {
  it('takes its contributions in and out with it', async () => {
    const { owner, member, syncBoth } = await household();
    await owner.goals.save(GOAL, 1000);
    await contribute(owner, 200);
    await owner.goals.save(SHARED);
    await syncBoth();
    expect(await read(member)).toMatchObject({ savedMinor: 1200 });

    await owner.goals.save(GOAL);
    await syncBoth();
    expect(await read(owner)).toMatchObject({ scope: 'personal', savedMinor: 1200 });
    expect([await read(member), await contributions(member)]).toEqual([null, []]);
  });

  it('adds up what two members put in offline, and then stays shared', async () => {
    const { owner, member, syncBoth } = await household();
    await owner.goals.save(SHARED);
    await syncBoth();
    await contribute(owner, 300);
    await contribute(member, 400);
    await syncBoth();

    await expect(owner.goals.save(GOAL)).rejects.toThrow('notCreator');
    for (const phone of [owner, member])
      expect(await read(phone)).toMatchObject({ scope: 'household', savedMinor: 700 });
  });
});
