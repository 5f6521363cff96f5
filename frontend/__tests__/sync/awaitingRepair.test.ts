import { expense, partnersOnAServer, put, syncInTurn } from './support/partners';
import { edit, rowsOn, twoPhonesOn } from './support/twoPhones';

const partners = partnersOnAServer();

it("fault, double: editing a bill's shared payment does not delete its personal copy", async () => {
  const { a, b, today, sharedBill } = await twoPhonesOn(partners, 'A');
  const ofBill = { ...(await sharedBill()), date: today, amountMinor: 100_000 };
  await put(a, 'transaction', expense({ ...ofBill, status: 'realised' }));
  await a.sync.now();
  const own = expense({ ...ofBill, scope: 'personal', status: 'planned', note: 'Sayaç 4512' });
  await put(b, 'transaction', own);

  // The pull arrives, but the round is cut before repair.
  const { network } = b.mishaps;
  let requests = 0;
  b.mishaps.network = send => (++requests > 1 ? Promise.reject(new Error('Cut')) : send());
  await expect(b.sync.now()).rejects.toThrow();
  b.mishaps.network = network;
  const shared = (await rowsOn(b)).find(row => row.scope === 'household')!;
  await edit(b, shared, { amountMinor: 110_000 });

  await syncInTurn(b, a);
  expect(await rowsOn(b)).toMatchObject([{ scope: 'household', amountMinor: 110_000 }]);
  expect(await b.unsent.list()).toMatchObject([{ reason: 'keptShared', data: { note: own.note } }]);
});

it("fault, close: a former member's contribution to a deleted goal is listed for the owner", async () => {
  const { owner, member } = await partners();
  await put(owner, 'goal', { id: 'tatil', scope: 'household', title: 'Tatil', targetMinor: 500 });
  await syncInTurn(owner, member);
  await member.goals.contribute({ goalId: 'tatil', date: member.clock.today(), amountMinor: 100 });
  await member.household.leave();
  await owner.goals.remove('tatil');
  await owner.household.close();
  await owner.sync.now();

  expect(await owner.rows("kind = 'contribution' AND data IS NOT NULL")).toEqual([]);
  expect(await owner.unsent.list()).toMatchObject([
    { reason: 'parentGone', data: { amountMinor: 100 } },
  ]);
});
