import { periodOf } from '@evcek/core';
import { expense, partnersOnAServer, put, syncInTurn } from './support/partners';
import { interrupt, type SyncPhone } from './support/syncPhone';

const partners = partnersOnAServer();
const THERAPY = {
  id: 'terapi',
  name: 'Terapi',
  type: 'expense',
  icon: 'medkit',
  archived: false,
} as const;

const find = async (phone: SyncPhone) => (await phone.transactions.find('market'))!;

async function withPlannedRow() {
  const phones = await partners();
  await put(phones.owner, 'transaction', expense({ status: 'planned' }));
  await syncInTurn(phones.owner, phones.member);
  return { ...phones, row: await find(phones.owner) };
}

describe('undoing the sharing of the books', () => {
  async function shared() {
    const { people, owner } = await partners();
    const row = expense({ scope: 'personal', categoryId: THERAPY.id });
    await owner.categories.save(THERAPY);
    await put(owner, 'transaction', row);
    await owner.sync.now();
    const before = await owner.rows();
    return {
      people,
      owner,
      before,
      undo: await owner.sharedBooks.share({ from: periodOf(row.date) }),
    };
  }

  it('fault, sync: sends the household nothing if it was done offline', async () => {
    const { people, owner, before, undo } = await shared();
    expect(await owner.rows("scope = 'household'")).toHaveLength(2);
    await undo();
    expect(await owner.rows()).toEqual(before);
    await owner.sync.now();
    expect(await people.member.rows()).toEqual([]);
  });

  it('takes back the copied category too if it was sent', async () => {
    const { people, owner, undo } = await shared();
    await owner.sync.now();
    await undo();
    await owner.sync.now();
    expect(await people.member.rows()).toMatchObject([{ data: null }, { data: null }]);
    expect(await find(owner)).toMatchObject({ scope: 'personal' });
  });

  it('leaves a copied category that another shared row has come to use', async () => {
    const { people, owner, undo } = await shared();
    await put(owner, 'transaction', expense({ id: 'seans', categoryId: THERAPY.id }));
    await undo();
    await owner.sync.now();
    expect(await people.member.rows()).toMatchObject([{ id: THERAPY.id }, { id: 'seans' }]);
  });
});

describe('undoing what was sent', () => {
  it("takes back a tick, and leaves the partner's later note and amount", async () => {
    const { owner, member, row } = await withPlannedRow();
    const { undo } = await owner.bills.pay(row, { amountMinor: 100 });
    await syncInTurn(owner, member);
    const opened = await find(member);
    await member.transactions.update(opened, { ...opened, amountMinor: 200, note: 'Pazar' });
    await syncInTurn(member, owner);
    await undo();
    await syncInTurn(owner, member);
    expect(await find(member)).toEqual({ ...row, amountMinor: 200, note: 'Pazar' });
  });

  it('works when the answer to the push was lost, and lists no clash with itself', async () => {
    const { owner, member, row } = await withPlannedRow();
    const { undo } = await owner.bills.pay(row, { amountMinor: 100 });
    interrupt(owner, '/sync/push', () => Promise.reject(new Error('Lost')));
    await expect(owner.sync.now()).rejects.toThrow('offline');
    await undo();
    await syncInTurn(owner, member);
    expect([await find(member), await owner.clashes.list()]).toEqual([row, []]);
  });

  it('works after the server has corrected a fast clock', async () => {
    const { owner, member, row } = await withPlannedRow();
    owner.mishaps.clockErrorMs = 3_600_000;
    const { undo } = await owner.bills.pay(row);
    await owner.sync.now();
    await undo();
    await syncInTurn(owner, member);
    expect(await find(member)).toEqual(row);
  });

  it('brings a deleted payment back with who made it, and when', async () => {
    const { server, owner, member, row } = await withPlannedRow();
    await owner.bills.pay(row, { date: row.date });
    await syncInTurn(owner, member);
    const paid = await find(member);
    server.skipMinutes(5);
    const undo = await member.transactions.remove(paid);
    await member.sync.now();
    await undo();
    await syncInTurn(member, owner);
    expect(await find(owner)).toEqual(paid);
  });

  it("brings back the partner's edit that a delete had beaten", async () => {
    const { server, owner, member, row } = await withPlannedRow();
    await member.transactions.update(row, { ...row, note: 'Pazar' });
    server.skipMinutes(1);
    const undo = await owner.transactions.remove(row);
    await syncInTurn(owner, member);
    await undo();
    await syncInTurn(owner, member, owner);
    expect([await find(owner), await member.clashes.list()]).toEqual([
      { ...row, note: 'Pazar' },
      [],
    ]);
  });

  it("gives back the partner's budget that the action had beaten", async () => {
    const { server, owner, member } = await partners();
    const budget = { scope: 'household', categoryId: 'food', period: '2027-03' } as const;
    await owner.budgets.save({ ...budget, limitMinor: 500 });
    server.skipMinutes(1);
    const undo = await member.budgets.save({ ...budget, limitMinor: 600 });
    await syncInTurn(owner, member);
    await undo();
    await syncInTurn(member, owner);
    expect(await owner.budgets.list(budget.period)).toMatchObject([{ limitMinor: 500 }]);
    expect(await member.clashes.list()).toEqual([]);
  });
});
