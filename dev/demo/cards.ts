import { addMonths, firstDayOf, hasClosed, periodOf } from '@evcek/core';
import type { LedgerRow } from '@evcek/frontend/src/services/ledger/ledgerQueries';
import type { Phone } from '../phone/nodePhone';

const MONTHS_ON_CARDS = 6;
const MOST_ROWS = 1000;
const PAID_IN_CASH = /pazarı|Manav|Fırın|simit|Taksi|arçlı|Düğün|Kuaför/;
const FORGOTTEN_MINOR = 64_000;
const DAILY_MINOR = 145_000;

const isCardPurchase = (row: LedgerRow) =>
  row.type !== 'income' && !row.billPeriod && !row.propertyId && !PAID_IN_CASH.test(row.note);

/** Pays each statement on its due date, and types a bank's total for the latest. */
async function keepStatements(phone: Phone, cardId: string) {
  const today = phone.hardware.clock.today();
  const account = await phone.statements.account(cardId, MONTHS_ON_CARDS + 2);
  const closed = account?.statements.filter(hasClosed) ?? [];
  for (const { period, dueDate } of closed) {
    const key = { cardId, period };
    if (period === closed.at(-1)?.period) {
      const ours = (await phone.statements.find(key))?.statement.totalMinor ?? 0;
      await phone.statements.correct(key, { bankTotalMinor: ours + FORGOTTEN_MINOR });
    }
    if (dueDate < today) await phone.statements.pay(key, { date: dueDate });
  }
}

/** Puts the last months' purchases on a shared and a personal card, and types Eldeki para. */
export async function seedCards(phone: Phone) {
  const cardIds = {
    household: await phone.cards.add({
      name: 'Ev kartı',
      closingDay: 2,
      dueDay: 12,
      scope: 'household',
    }),
    personal: await phone.cards.add({
      name: 'Maaş kartı',
      closingDay: 20,
      dueDay: 30,
      scope: 'personal',
    }),
  };
  const today = phone.hardware.clock.today();
  const from = firstDayOf(addMonths(periodOf(today), -MONTHS_ON_CARDS));
  const { rows } = await phone.ledger.page({ from }, { size: MOST_ROWS });
  await phone.database.write(writer =>
    writer.patchMany(
      'transaction',
      rows.filter(isCardPurchase).map(row => [row, { cardId: cardIds[row.scope] }])
    )
  );
  for (const cardId of Object.values(cardIds)) await keepStatements(phone, cardId);

  // Whatever the day, the amount covers what is due and leaves a little for each day.
  await phone.atHand.set({ amountMinor: 0, whose: 'ours' });
  const days = (await phone.payday.outlook())?.days ?? [];
  const needed = days.map((day, index) => DAILY_MINOR * (index + 1) - day.amountMinor);
  await phone.atHand.set({ amountMinor: Math.ceil(Math.max(0, ...needed) / 50_000) * 50_000 });
  const cash = { type: 'expense', status: 'realised', scope: 'household', date: today } as const;
  await phone.transactions.add([
    { ...cash, categoryId: 'groceries', note: 'Semt pazarı', amountMinor: 58_000 },
    { ...cash, categoryId: 'children', note: 'Harçlık', amountMinor: 20_000 },
  ]);
}
