import { phonesOnAServer } from '../planning/support/phones';
import { allRows, entry, phoneOn } from './support';

const { household } = phonesOnAServer();

test('a category reaches the selected rows of its type, and one undo takes it back', async () => {
  const phone = await phoneOn();
  await phone.transactions.add([
    entry(),
    entry({ type: 'refund' }),
    entry({ type: 'income', categoryId: 'salary' }),
  ]);
  const rows = await allRows(phone);
  const { count, undo } = await phone.transactions.changeMany(rows, { categoryId: 'food' });
  expect([count, (await allRows(phone)).map(row => row.categoryId)]).toEqual([
    2,
    ['food', 'food', 'salary'],
  ]);
  await undo();

  const { undo: undoDelete } = await phone.transactions.removeMany(rows.slice(1));
  expect(await allRows(phone)).toEqual([rows[0]]);
  await undoDelete();
  expect(await allRows(phone)).toEqual(rows);
});

test("a partner's shared row stays shared when the selection is made personal", async () => {
  const { owner, member, syncBoth } = await household();
  await owner.transactions.add([entry({ scope: 'household', note: 'own' })]);
  await member.transactions.add([entry({ scope: 'household', note: 'theirs' })]);
  await syncBoth();
  const { count } = await owner.transactions.changeMany(await allRows(owner), {
    scope: 'personal',
  });
  await syncBoth();
  expect([count, await allRows(member)]).toMatchObject([1, [{ note: 'theirs' }]]);
});
