import { selectLive } from '../../src/services/database/records';
import { partnersOnAServer, put, syncInTurn } from './support/partners';
import { twoPhonesOn } from './support/twoPhones';

const partners = partnersOnAServer();

it('fault, moves: an edit that follows a moved row lists the value typed on it there', async () => {
  const { a, b, ...t } = await twoPhonesOn(partners, 'B', { sameUser: true });
  await a.cards.add({ scope: 'household', name: 'Bonus', closingDay: 1, dueDay: 11 });
  const [card] = await a.database.read(sql => selectLive(sql, 'card'));
  const typeTotal = (phone: typeof a, bankTotalMinor: number) => {
    t.later();
    return phone.statements.correct({ cardId: card.id, period: t.month }, { bankTotalMinor });
  };
  await typeTotal(a, 100);
  await syncInTurn(a, b);
  t.later();
  await b.cards.update(card, { ...card, scope: 'personal' });
  await typeTotal(b, 200);
  await typeTotal(a, 300);
  await a.sync.now();
  await typeTotal(a, 400);

  await t.reconnect();
  await t.expectOnBoth([{ scope: 'personal', bankTotalMinor: 400 }], phone =>
    phone.database.read(sql => selectLive(sql, 'statement'))
  );
  expect(await a.clashes.list()).toMatchObject([{ data: { bankTotalMinor: 200 } }]);
});

it("fault, moves: sharing a goal again keeps the partner's correction of a contribution", async () => {
  const { a, b, ...t } = await twoPhonesOn(partners, 'A');
  const goal = { id: 'tatil', title: 'Tatil', targetMinor: 500 };
  const share = async (scope: 'personal' | 'household') => {
    t.later();
    const [opened] = await a.database.read(sql => selectLive(sql, 'goal'));
    await a.goals.save({ ...goal, scope }, undefined, opened);
  };
  await share('personal');
  // As sync leaves a contribution that was corrected while its goal was being unshared.
  const given = { id: 'ocak', goalId: goal.id, date: t.today };
  await put(a, 'contribution', { ...given, scope: 'household', amountMinor: 120 });
  const [corrected] = await a.rows("kind = 'contribution'");
  await put(a, 'contribution', { ...given, scope: 'personal', amountMinor: 100 });
  await a.database.write(writer => writer.saveRaw([corrected]));

  await share('household');
  await t.reconnect();
  expect(await b.database.read(sql => selectLive(sql, 'contribution'))).toMatchObject([
    { amountMinor: 120 },
  ]);
});
