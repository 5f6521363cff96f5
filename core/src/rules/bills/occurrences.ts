import { addMonths, monthsBetween, periodOf } from '../../calendar';
import { type Day, LAST_DAY, type Period, type Reminder, type Transaction } from '../../model';
import { sumOf } from '../../money';
import { amountIn, type Bill, type BillRow, dueDateIn } from './bill';

const MONTHS_APART = { none: 1, monthly: 1, quarterly: 3, halfYearly: 6, yearly: 12 };

/** A bill in one month. */
export interface Occurrence {
  bill: Bill;
  period: Period;
  state: 'due' | 'partPaid' | 'paid' | 'skipped';
  date: Day;
  /** What is left to pay while it is unpaid. `null` for a reminder with no amount. */
  owedMinor: number | null;
  paidMinor: number;
  payments: BillRow[];
  /** The planned row that stands for it in the ledger. */
  row?: BillRow;
  /** Planned rows that a payment or another row has replaced. They count nowhere. */
  replaced: BillRow[];
  /** Only a template expects it: it is in the estimate, and not yet among the due payments. */
  notAdded: boolean;
  /** Auto-pay will pay it on its date. */
  paysItself: boolean;
}

export const firstPeriodOf = ({ period, dueDate }: Reminder) => period ?? periodOf(dueDate);

const lastPeriodOf = ({ repeat, reminder, lastPeriod }: Bill) =>
  reminder && repeat === 'none' ? firstPeriodOf(reminder) : (lastPeriod ?? periodOf(LAST_DAY));

/** Whether the month is in step with the bill's repeat, and not after its last. */
export const fallsIn = (bill: Bill, period: Period) =>
  period <= lastPeriodOf(bill) &&
  (!bill.reminder ||
    monthsBetween(firstPeriodOf(bill.reminder), period) % MONTHS_APART[bill.repeat] === 0);

export const skipsIn = ({ skips }: Bill, month: Period) =>
  skips.filter(({ period, through = period }) => period <= month && month <= through);

type Payment = Pick<Transaction, 'amountMinor' | 'partOf'>;
const paidBy = (payments: readonly Payment[]) => sumOf(payments, row => row.amountMinor);

/** Part payments from two phones can come to more than was due. */
export function isOverpaid(payments: readonly Payment[]) {
  const due = Math.max(...payments.map(({ partOf = 0 }) => partOf));
  return payments.length > 1 && due > 0 && paidBy(payments) > due;
}

/** The state of one month, whether or not the bill owes it. */
export function occurrenceIn(bill: Bill, period: Period): Occurrence {
  const rows = bill.rows.filter(row => row.billPeriod === period);
  const payments = rows.filter(row => row.status === 'realised');
  const replaced = rows.filter(row => row.status === 'planned');
  const paidMinor = paidBy(payments);
  const rest = Math.min(...payments.map(({ partOf = 0 }) => partOf)) - paidMinor;
  const paid = rest <= 0 || bill.paidMonths.has(period);
  const begun = paid || paidMinor > 0;
  const row = begun ? undefined : replaced.shift();
  const date = row?.date ?? payments.find(one => one.restDate)?.restDate ?? dueDateIn(bill, period);

  const automatic = bill.autoPayFrom !== undefined && date >= bill.autoPayFrom;
  const owed = automatic || (!!bill.reminder && period >= firstPeriodOf(bill.reminder));
  const skips = skipsIn(bill, period);
  const reopened = skips.some(skip => skip.reopened);
  const skipped = !row && !reopened && skips.some(skip => !(skip.rowDeleted && owed));

  return {
    bill,
    period,
    state: paid ? 'paid' : skipped ? 'skipped' : begun ? 'partPaid' : 'due',
    date,
    owedMinor: paid ? 0 : begun ? rest : (row?.amountMinor ?? amountIn(bill, period)),
    paidMinor,
    payments,
    row,
    replaced,
    notAdded: !owed && !begun && !row && !(reopened && bill.reminder),
    paysItself: automatic && !reopened && payments.every(payment => payment.date < date),
  };
}

export const isUnpaid = ({ state }: Occurrence) => state === 'due' || state === 'partPaid';

/**
 * A bill's occurrences in order: every month that has a row, and every month that it owes, up to
 * the first unpaid one after `through`. A reminder owes from its first month, auto-pay from the day
 * it was switched on, and a template from this month.
 */
export function occurrencesOf(bill: Bill, today: Day, through = periodOf(today)): Occurrence[] {
  const { template, reminder, autoPayFrom = today } = bill;
  const thisMonth = periodOf(today);
  const reminded = reminder ? firstPeriodOf(reminder) : thisMonth;
  const [first = reminded] = template ? [reminded, thisMonth, periodOf(autoPayFrom)].sort() : [];

  const recorded = new Set([
    ...bill.rows.flatMap(row => row.billPeriod ?? []),
    ...bill.skips.flatMap(skip => (reminder && skip.reopened ? skip.period : [])),
  ]);
  const found = [...recorded].map(period => occurrenceIn(bill, period));

  for (let period = first; period <= lastPeriodOf(bill); period = addMonths(period, 1)) {
    if (recorded.has(period) || bill.paidMonths.has(period) || !fallsIn(bill, period)) continue;
    const occurrence = occurrenceIn(bill, period);
    if (period >= thisMonth || !occurrence.notAdded) found.push(occurrence);
    if (period > through && period >= reminded && isUnpaid(occurrence)) break;
  }
  return found.sort((a, b) => (a.period < b.period ? -1 : 1));
}

/** Oldest first. A paused bill owes nothing. */
export const unpaidOf = (bill: Bill, today: Day, through?: Period) =>
  bill.active ? occurrencesOf(bill, today, through).filter(isUnpaid) : [];

/** Where a payment goes unless the user picks another month. */
export const nextDueOf = (bill: Bill, today: Day) =>
  occurrencesOf(bill, today).find(one => isUnpaid(one) && !one.notAdded);
