import { openPhone, type Phone } from '@evcek/dev/phone/nodePhone';
import { now, phonesOnAServer, spend } from './support/phones';

const { household } = phonesOnAServer();
const FOOD = {
  categoryId: 'food',
  period: '2027-01',
  limitMinor: 100_000,
  scope: 'personal',
} as const;
const SHARED = { ...FOOD, scope: 'household' } as const;

const shown = async ({ budgets }: Phone, period = '2027-01') =>
  (await budgets.list(period)).map(
    one => `${one.scope} ${one.categoryId} ${one.spentMinor}/${one.limitMinor}`
  );

describe('a budget', () => {
  it('counts the paid expenses of its category, month and scope', async () => {
    const { owner, member, syncBoth } = await household();
    await owner.budgets.save(FOOD);
    await owner.budgets.save(SHARED);
    await spend(owner, 100);
    await spend(owner, 1, { status: 'planned' });
    await spend(owner, 2, { date: '2026-12-31' });
    await spend(owner, 4, { categoryId: 'rent' });
    await spend(member, 8);
    await spend(member, 500, { scope: 'household' });
    await syncBoth();
    expect(await shown(owner)).toEqual(['household food 500/100000', 'personal food 100/100000']);
    expect(await shown(member)).toEqual(['household food 500/100000']);
  });

  it('leaves nothing behind when its category changes, and warns of a limit in the way', async () => {
    const phone = await openPhone({ now });
    await phone.budgets.save(FOOD);
    const [edited] = await phone.budgets.list('2027-01');
    expect(await phone.budgets.wouldReplace(FOOD)).toBe(true);
    expect(await phone.budgets.wouldReplace(FOOD, edited)).toBe(false);
    await phone.budgets.save({ ...FOOD, categoryId: 'car' }, edited);
    expect(await shown(phone)).toEqual(['personal car 0/100000']);
  });

  it('is taken out of the household only by whoever made it', async () => {
    const { owner, member, syncBoth } = await household();
    await owner.budgets.save(SHARED);
    await syncBoth();
    const [edited] = await member.budgets.list('2027-01');
    await expect(member.budgets.save(FOOD, edited)).rejects.toThrow('notCreator');
    await owner.budgets.save(FOOD, edited);
    await syncBoth();
    expect([await shown(owner), await shown(member)]).toEqual([['personal food 0/100000'], []]);
  });
});

describe("last month's limits", () => {
  it('are copied once, without archived categories, and can be taken back', async () => {
    const phone = await openPhone({ now });
    await phone.budgets.save(FOOD);
    await phone.budgets.save({ ...FOOD, categoryId: 'car' });
    await phone.categories.save({
      id: 'car',
      name: 'Araba',
      type: 'expense',
      icon: 'car',
      archived: true,
    });
    expect(await phone.budgets.carriable('2027-02')).toHaveLength(1);

    const undo = await phone.budgets.carryOver('2027-02');
    expect(await shown(phone, '2027-02')).toEqual(['personal food 0/100000']);
    expect(await phone.budgets.carriable('2027-02')).toHaveLength(0);
    await undo();
    expect(await shown(phone, '2027-02')).toEqual([]);
  });

  it('fault, budget: are still offered once one is added, and after a month with none', async () => {
    const phone = await openPhone({ now });
    for (const categoryId of ['food', 'car', 'rent'])
      await phone.budgets.save({ ...FOOD, categoryId });
    expect(await phone.budgets.carriable('2027-03')).toHaveLength(3);
    await phone.budgets.save({ ...FOOD, period: '2027-02' });
    expect(await phone.budgets.carriable('2027-02')).toMatchObject([
      { categoryId: 'car' },
      { categoryId: 'rent' },
    ]);
  });

  it('never overwrite a limit that another phone has set for the new month', async () => {
    const { owner, member, syncBoth } = await household();
    await owner.budgets.save(SHARED);
    await syncBoth();
    await member.budgets.save({ ...SHARED, period: '2027-02', limitMinor: 150_000 });
    await owner.budgets.carryOver('2027-02');
    await syncBoth();
    expect(await shown(owner, '2027-02')).toEqual(['household food 0/150000']);
  });
});
