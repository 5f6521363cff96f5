/** What people do in the app besides editing in a form, through the services that screens call. */
import { addMonths, type Kind, periodOf, type Scope } from '@evcek/core';
import { type Expected, selectExpected } from '../../../src/services/bills/expected';
import { canBecomeTemplate } from '../../../src/services/bills/templateService';
import { selectLive, type Stored } from '../../../src/services/database/records';
import type { Handset, World } from './world';

/** People mostly touch the same few records, which is what makes their changes meet. */
export async function anyLive<K extends Kind>(
  { dice }: World,
  phone: Handset,
  kind: K,
  condition = 'TRUE'
) {
  const own = kind === 'holding' ? "scope = 'personal'" : "data ->> 'statementPeriod' IS NULL";
  const rows = await phone.database.read(sql =>
    selectLive(
      sql,
      kind,
      `${own} AND ${condition} ORDER BY id ${dice.pick(['ASC', 'DESC'])} LIMIT 2`
    )
  );
  return rows.length > 0 ? dice.pick(rows) : undefined;
}

/** Each tap under the kind of row that it types into. It may return the way to undo it. */
export function tapsOn(
  world: World,
  phone: Handset,
  scope: Scope
): Record<Kind, Record<string, () => Promise<unknown>>> {
  const { dice, amount, text } = world;
  const date = phone.clock.today();
  const period = addMonths(periodOf(date), dice.below(4) ? 0 : 1);

  const key = () => ({ id: phone.newId(), scope });
  const holdings = phone.holdings.correcting;

  const withAny =
    <K extends Kind>(kind: K, use: (row: Stored<K>) => unknown) =>
    async () => {
      const row = await anyLive(world, phone, kind);
      return row && use(row);
    };
  const withExpected = (use: (item: Expected) => unknown) => async () => {
    const items = await phone.database.read(sql =>
      selectExpected(sql, { today: date, through: `${period}-28` })
    );
    return items.length > 0 && use(dice.pick(items.slice(0, 2)));
  };
  const spending = async () => ({
    type: 'expense' as const,
    scope,
    amountMinor: amount(),
    categoryId: (await anyLive(world, phone, 'category'))?.id ?? 'food',
    cardId: dice.oneIn(4) ? (await anyLive(world, phone, 'card'))?.id : undefined,
  });
  const entry = async () => ({
    ...(await spending()),
    date,
    note: text(),
    status: dice.pick(['planned', 'realised'] as const),
  });
  const terms = () => ({
    title: text(),
    autoPayFrom: dice.oneIn(3) ? `${periodOf(date)}-01` : undefined,
  });
  const valuation = () => ({ date: `2025-01-0${1 + dice.below(3)}`, valueMinor: amount() });

  return {
    transaction: {
      add: async () => phone.transactions.add([await entry()]),
      remove: withAny('transaction', row => phone.transactions.remove(row)),
      tick: withExpected(item => phone.bills.pay(item)),
      pay: withExpected(item => phone.bills.pay(item, { amountMinor: amount() })),
      payPart: withExpected(item =>
        phone.bills.pay(item, { amountMinor: 4_000_000, note: text(), restOwed: true })
      ),
      shareBooks: () => phone.sharedBooks.share({ from: periodOf(date) }),
      addPlan: async () =>
        phone.instalments.add({ ...(await entry()), amountMinor: 900 }, { count: 2 }),
      payOffPlan: withAny(
        'transaction',
        row => row.instalment && phone.instalments.payOff(row.instalment.planId)
      ),
    },
    template: {
      add: async () =>
        phone.templates.save({ ...(await spending()), ...key(), ...terms(), dayOfMonth: 1 }),
      drawFromRow: withAny(
        'transaction',
        row =>
          canBecomeTemplate(row, phone.user.getState().id) &&
          phone.templates.save(
            { ...row, type: 'expense', ...key(), title: text(), dayOfMonth: 1 },
            row
          )
      ),
      addToMonth: () => phone.templates.addToMonth(period),
      autoPay: () => phone.autoPay.run(),
      remove: withAny('template', row => dice.oneIn(3) && phone.templates.remove(row)),
    },
    reminder: {
      add: async () =>
        phone.reminders.save({
          ...(await spending()),
          ...key(),
          ...terms(),
          dueDate: `${period}-01`,
          repeat: 'monthly',
          leadDays: 1,
        }),
      link: withAny('template', ({ id }) =>
        withAny('reminder', row => phone.reminders.update(row, { linkedTemplateId: id }))()
      ),
      remove: withAny('reminder', row => dice.oneIn(3) && phone.reminders.remove(row)),
    },
    skip: {
      skip: withExpected(item => item.billPeriod && phone.bills.skip(item, [item.billPeriod])),
      unskip: withAny('skip', skip => phone.bills.unskip(skip, skip.period)),
    },
    category: {
      add: () =>
        phone.categories.save({
          id: phone.newId(),
          name: text(),
          type: 'expense',
          icon: 'paw',
          archived: false,
        }),
      remove: withAny(
        'category',
        async ({ id }) =>
          (await phone.categories.standing(id)).canDelete && phone.categories.remove(id)
      ),
    },
    budget: {
      set: () => phone.budgets.save({ scope, period, categoryId: 'food', limitMinor: amount() }),
      carryOver: () => phone.budgets.carryOver(period),
      remove: withAny('budget', row => phone.budgets.remove(row)),
    },
    goal: {
      add: () => phone.goals.save({ ...key(), title: text(), targetMinor: amount() }),
      remove: withAny('goal', ({ id }) => dice.oneIn(2) && phone.goals.remove(id)),
    },
    contribution: {
      add: withAny('goal', ({ id }) =>
        phone.goals.contribute({ goalId: id, date, amountMinor: amount() })
      ),
    },
    card: {
      add: () => phone.cards.add({ scope, name: text(), closingDay: 1, dueDay: 11 }),
      remove: withAny('card', ({ id }) => dice.oneIn(2) && phone.cards.remove(id)),
    },
    statement: {
      typeTotal: withAny('card', ({ id }) =>
        phone.statements.correct({ cardId: id, period }, { bankTotalMinor: amount() })
      ),
    },
    cardPayment: {
      pay: withAny('card', ({ id }) =>
        phone.statements.pay({ cardId: id, period }, dice.oneIn(2) ? {} : { amountMinor: amount() })
      ),
    },
    holding: {
      add: () =>
        holdings.save(
          {
            id: phone.newId(),
            assetClass: 'property',
            kind: 'house',
            name: text(),
            valuations: [valuation()],
          },
          scope === 'household'
        ),
      revalue: withAny('holding', ({ id }) => holdings.putValuation(id, valuation())),
      share: withAny('holding', ({ id }) => holdings.editProperty(id, {}, dice.oneIn(2))),
      remove: withAny('holding', ({ id }) => dice.oneIn(2) && holdings.remove(id)),
    },
    snapshot: { record: () => phone.portfolio.keepCurrent() },
    atHand: { type: () => phone.atHand.set({ amountMinor: amount() }) },
    importLine: {
      // Its first line is the same on every phone.
      async importFile() {
        const day = date.split('-').reverse().join('.');
        const csv = `Tarih;Açıklama;Tutar\n${day};MARKET;-412,30\n${day};${text()};-${amount() % 10_000},00`;
        const file = await phone.imports.open(new File([csv], 'ekstre.csv'));
        const { id } = await (
          await phone.imports.load()
        ).save(file, { scope, lines: {}, categories: {} });
        return id > 0 && (() => phone.imports.undo(id));
      },
    },
  };
}
