import { addMonthsToDay, periodOf, type Scope } from '@evcek/core';
import { seededRandom } from '@evcek/dev/seededRandom';
import { type BankCard, createBank, type Fact } from './bank';
import type { householdsOnAServer } from './household';
import { addCard, rowOf, rowsOf } from './support';

type Household = Awaited<ReturnType<ReturnType<typeof householdsOnAServer>>>;

const START_MINOR = 5_000_000;

/** Two people live at random, often offline, and the app must agree with their banks. */
export async function liveAtRandom(household: Household, seed: number, steps: number) {
  const random = seededRandom(seed);
  const bank = createBank();
  const phones = [household.owner, household.member];
  const whose = phones.map(() => random.pick(['mine', 'ours'] as const));
  const today = () => phones[0].hardware.clock.today();
  const cards: BankCard[] = [];
  for (const holder of [0, 1, undefined]) {
    const [closingDay, dueDay] = [1 + random.below(31), 1 + random.below(31)];
    const scope = holder === undefined ? 'household' : 'personal';
    const id = await addCard(phones[holder ?? 0], { closingDay, dueDay, scope });
    cards.push({ id, closingDay, holder });
  }
  for (const [by, phone] of phones.entries())
    await phone.atHand.set({ amountMinor: START_MINOR, whose: whose[by] });
  await household.syncBoth();

  const someCard = (by: number) => random.pick([cards[by], cards[2]]);
  const scopeOf = (card: BankCard): Scope => (card === cards[2] ? 'household' : 'personal');
  function wayToPay(by: number) {
    const card = random.next() < 0.7 ? someCard(by) : undefined;
    const shared = card === cards[2] || random.next() < 0.5;
    return { card, scope: shared ? ('household' as const) : ('personal' as const) };
  }
  function happen(by: number, fields: Partial<Fact> = {}) {
    const minor = 100 + random.below(500_000);
    bank.facts.push({ minor, by, date: today(), kind: 'spending', ...wayToPay(by), ...fields });
    return bank.facts.at(-1)!;
  }
  const entryOf = (fact: Fact) =>
    rowOf(Math.abs(fact.minor) / 100, fact.date, {
      type: fact.kind === 'income' ? 'income' : fact.minor < 0 ? 'refund' : 'expense',
      scope: fact.scope,
      cardId: fact.card?.id,
      note: `#${bank.facts.indexOf(fact)}`,
    });
  const type = (fact: Fact) => phones[fact.by].transactions.add([entryOf(fact)]);
  const lastStatement = (card: BankCard) => ({
    cardId: card.id,
    period: periodOf(bank.lastClosing(card, today())),
  });

  async function typeBankTotal(by: number, card = someCard(by)) {
    const bankTotalMinor = bank.debtOn(card, bank.lastClosing(card, today()));
    if (bankTotalMinor >= 0)
      await phones[by].statements.correct(lastStatement(card), { bankTotalMinor });
  }

  async function payCard(by: number, card = someCard(by), minor = 1 + random.below(400_000)) {
    happen(by, { kind: 'cardPayment', card, scope: scopeOf(card), minor });
    return phones[by].statements.pay(lastStatement(card), { amountMinor: minor });
  }

  async function pass(days: number) {
    household.passDays(days);
    for (const phone of phones) await phone.autoPay.run();
  }

  async function expectAtHand() {
    await household.syncBoth();
    for (const [by, phone] of phones.entries()) {
      const outflow = bank.outflowOf(by, whose[by], today());
      expect((await phone.atHand.sheet())!.totalMinor).toBe(START_MINOR - outflow);
    }
  }

  const actions: Record<string, (by: number) => Promise<unknown>> = {
    buy: by => type(happen(by)),
    earn: by => type(happen(by, { kind: 'income', card: undefined, minor: -900_000 })),
    refund: by => type(happen(by, { minor: -1 - random.below(50_000) })),
    async forget(by) {
      const card = someCard(by);
      happen(by, { card, scope: scopeOf(card), forgotten: true });
    },
    async remember(by) {
      const fact = bank.facts.find(one => one.forgotten && one.by === by);
      if (fact) await type(Object.assign(fact, { forgotten: false }));
    },
    async mistypeAndCorrect(by) {
      const entry = entryOf(happen(by));
      const { card, scope } = wayToPay(by);
      await phones[by].transactions.add([{ ...entry, amountMinor: 7, cardId: card?.id, scope }]);
      if (random.next() < 0.5) await phones[by].sync.now();
      const row = (await rowsOf(phones[by])).find(({ note }) => note === entry.note)!;
      await phones[by].transactions.update(row, entry);
    },
    async buyInInstalments(by) {
      const count = 2 + random.below(3);
      const first = happen(by);
      for (let part = 1; part < count; part += 1)
        happen(by, { ...first, date: addMonthsToDay(first.date, part) });
      const purchase = { ...entryOf(first), amountMinor: first.minor * count };
      await phones[by].instalments.add(purchase, { count });
    },
    async payBillInParts(by) {
      const [id, first] = [phones[by].newId(), happen(by)];
      const rest = happen(by, { ...first, minor: 12_345 });
      const { scope, cardId } = entryOf(first);
      const terms = { title: 'Su', dueDate: today(), repeat: 'none', leadDays: 1 } as const;
      const amountMinor = first.minor + rest.minor;
      await phones[by].reminders.save({ ...terms, id, scope, cardId, amountMinor });
      const bill = { id, reminderId: id, billPeriod: periodOf(today()) };
      await phones[by].bills.pay(bill, { amountMinor: first.minor, restOwed: true });
      await phones[by].bills.pay(bill);
    },
    typeBankTotal,
    payCard,
    async payCardAndUndo(by) {
      const undo = await payCard(by);
      if (random.next() < 0.5) await phones[by].sync.now();
      bank.facts.pop();
      await undo();
    },
    sync: by => phones[by].sync.now(),
    passAFewDays: () => pass(1 + random.below(4)),
    passWeeks: () => pass(5 + random.below(15)),
    expectAtHand,
  };

  const all = Object.values(actions);
  for (let step = 0; step < steps; step += 1) await all[random.below(all.length)](random.below(2));

  // Every plan runs out, a last statement shows what was forgotten, and every card is paid off.
  for (const card of cards)
    await type(happen(card.holder ?? 0, { card, scope: scopeOf(card), minor: 9_000_000 }));
  for (const days of [65, 65]) await pass(days).then(household.syncBoth);
  for (const card of cards) {
    await typeBankTotal(card.holder ?? 0, card);
    await payCard(card.holder ?? 1, card, bank.debtOn(card, today()));
  }
  await expectAtHand();
  for (const [by, phone] of phones.entries()) {
    const { expense, income } = await phone.ledger.totals({});
    expect(expense).toEqual({ realised: bank.spendingSeenBy(by), planned: 0 });
    expect(await phone.statements.accounts()).toMatchObject([{ debtMinor: 0 }, { debtMinor: 0 }]);
    if (whose[by] === 'ours')
      expect((await phone.atHand.sheet())!.totalMinor).toBe(
        START_MINOR + income.realised - expense.realised
      );
  }
}
