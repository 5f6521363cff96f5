import { openPhone, type Phone, type PhoneOptions } from '@evcek/dev/phone/nodePhone';
import type { CardValues } from '../../src/services/cards/cardService';
import { selectDueStatements } from '../../src/services/cards/statements';
import type { Entry } from '../../src/services/ledger/transactionService';

export const lira = (amount: number) => Math.round(amount * 100);

/** A phone whose clock stands still at noon until the test moves it to another day. */
export async function phoneFrom(firstDay: string, options?: PhoneOptions) {
  let day = firstDay;
  const phone = await openPhone({ now: () => Date.parse(`${day}T12:00`), ...options });
  return Object.assign(phone, { goTo: (next: string) => void (day = next) });
}

export const addCard = (phone: Phone, values: Partial<CardValues> = {}) =>
  phone.cards.add({ name: 'Bonus', closingDay: 20, dueDay: 30, scope: 'personal', ...values });

export const rowOf = (amount: number, date: string, fields: Partial<Entry> = {}): Entry => ({
  type: 'expense',
  status: 'realised',
  scope: 'personal',
  categoryId: fields.type === 'income' ? 'otherIncome' : 'groceries',
  note: '',
  amountMinor: lira(amount),
  date,
  ...fields,
});

export const enter = (phone: Phone, ...row: Parameters<typeof rowOf>) =>
  phone.transactions.add([rowOf(...row)]);

export const addTemplate = (
  phone: Phone,
  amount: number,
  dayOfMonth: number,
  fields: Partial<Parameters<Phone['templates']['save']>[0]> = {}
) =>
  phone.templates.save({
    id: phone.newId(),
    scope: 'personal',
    type: 'income',
    title: 'Maaş',
    categoryId: 'salary',
    amountMinor: lira(amount),
    dayOfMonth,
    ...fields,
  });

export const spent = async (phone: Phone, from?: string, to = from) =>
  (await phone.ledger.totals({ from, to })).expense.realised / 100;

export const atHandOf = async (phone: Phone) => (await phone.atHand.sheet())!.totalMinor / 100;

export const rowsOf = async (phone: Phone) => (await phone.ledger.page({}, { size: 10_000 })).rows;

export const unentered = async (phone: Phone) =>
  (await rowsOf(phone))
    .filter(row => row.statementPeriod)
    .map(row => [row.date, row.amountMinor / 100]);

export const dueOn = async (phone: Phone) =>
  (await phone.database.read(sql => selectDueStatements(sql, phone.hardware.clock.today()))).map(
    ({ date, amountMinor }) => [date, amountMinor && amountMinor / 100]
  );
