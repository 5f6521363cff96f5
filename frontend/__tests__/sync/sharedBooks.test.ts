import { derivedIds, rowFromTemplate } from '@evcek/core';
import { allUnpaidOccurrences } from '../../src/services/bills/occurrences';
import { expense, partnersOnAServer, put, syncInTurn } from './support/partners';
import type { SyncPhone } from './support/syncPhone';

const partners = partnersOnAServer();
const scope = 'personal';
const EVERYTHING = { from: '2026-03', recurring: true, budgets: true };

const liveRows = async (phone: SyncPhone) =>
  (await phone.rows('data IS NOT NULL')).map(({ id, scope, data }) => ({ id, scope, data }));
const liveIds = async (phone: SyncPhone) => (await liveRows(phone)).map(row => row.id);

/** February's rent was paid by ticking its row, so its reminder still says February. */
async function booksKeptAlone() {
  const { owner, member } = await partners();
  const rent = {
    id: 'rent',
    scope,
    type: 'expense',
    title: 'Kira',
    amountMinor: 100,
    categoryId: 'rent',
    dayOfMonth: 5,
    active: true,
  } as const;
  const pets = { type: 'expense', icon: 'paw', scope } as const;
  await put(
    owner,
    'category',
    { ...pets, id: 'cat', name: 'Kedi' },
    { ...pets, id: 'dog', name: 'Köpek' }
  );
  await put(owner, 'template', rent);
  await put(owner, 'reminder', {
    id: 'due',
    scope,
    title: 'Kira',
    dueDate: '2026-02-05',
    repeat: 'monthly',
    leadDays: 0,
    linkedTemplateId: 'rent',
  });
  await put(owner, 'goal', { id: 'tatil', scope, title: 'Tatil', targetMinor: 100 });
  await put(
    owner,
    'transaction',
    { ...rowFromTemplate(rent, '2026-02'), scope, status: 'realised' },
    expense({ id: 'february', scope, date: '2026-02-28', categoryId: 'dog' }),
    expense({ id: 'march', scope, date: '2026-03-01', categoryId: 'cat' })
  );
  await owner.sync.now();
  return { owner, member };
}

describe('sharing books that were kept alone', () => {
  it('shows the partner what was chosen, with its categories, and nothing else', async () => {
    const { owner, member } = await booksKeptAlone();
    const paid = owner.paid();
    await owner.sharedBooks.share({ ...EVERYTHING, recurring: false });
    await syncInTurn(owner, member);
    expect(await liveIds(member)).toEqual(['cat', 'march']);
    expect(owner.paid()).toEqual(paid);
  });

  it('does not show a payment that stays personal as overdue', async () => {
    const { owner, member } = await booksKeptAlone();
    await owner.sharedBooks.share(EVERYTHING);
    await syncInTurn(owner, member);
    const unpaid = await member.database.read(sql => allUnpaidOccurrences(sql, '2026-03-31'));
    expect(unpaid).toMatchObject([{ date: '2026-03-05', amountMinor: 100 }]);
  });

  it("takes along a shared month's rent that was paid the month before", async () => {
    const { owner, member } = await booksKeptAlone();
    const id = derivedIds.templateRow('rent', '2026-03');
    await put(owner, 'transaction', expense({ id, scope, date: '2026-02-27' }));
    await owner.sharedBooks.share(EVERYTHING);
    await syncInTurn(owner, member);
    expect(await liveIds(member)).toEqual(['cat', 'due', 'rent', 'march', id]);
  });

  it("moves budgets, but never over the household's own", async () => {
    const { owner, member } = await partners();
    const limit = (categoryId: string, period: string) =>
      ({
        id: derivedIds.budget(categoryId, period),
        scope,
        categoryId,
        period,
        limitMinor: 1,
      }) as const;
    await put(member, 'budget', { ...limit('food', '2026-03'), scope: 'household', limitMinor: 9 });
    await put(
      owner,
      'budget',
      limit('food', '2026-03'),
      limit('car', '2026-03'),
      limit('car', '2026-02')
    );
    await syncInTurn(member, owner);

    expect(await owner.sharedBooks.preview('2026-03')).toEqual({ recurring: 0, budgets: 1 });
    await owner.sharedBooks.share(EVERYTHING);
    await syncInTurn(owner, member);
    expect(await liveRows(member)).toMatchObject([
      { id: '2026-03:car' },
      { id: '2026-03:food', data: { limitMinor: 9 } },
    ]);
  });

  it('can be undone after it has synced', async () => {
    const { owner, member } = await booksKeptAlone();
    const before = await liveRows(owner);
    const undo = await owner.sharedBooks.share(EVERYTHING);
    await syncInTurn(owner, member);
    await undo();
    await syncInTurn(owner, member);
    expect(await liveRows(owner)).toEqual(expect.arrayContaining(before));
    // The partner may already have used the category.
    expect(await liveIds(member)).toEqual(['cat']);
  });
});
