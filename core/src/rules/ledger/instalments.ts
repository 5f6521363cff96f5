import { addMonthsToDay, dayOfMonthOf, lastDayOf, periodOf } from '../../calendar';
import type { Day, Transaction } from '../../model';
import { sumOf } from '../../money';
import type { Reading } from '../../reading';
import { statusOn } from './status';

/** One row of a plan. A plan is nothing but its rows. */
export type Instalment = Transaction & { instalment: NonNullable<Transaction['instalment']> };

export const isInstalment = <Row extends Transaction>(row: Row): row is Row & Instalment =>
  row.instalment !== null;

const isPaid = ({ status }: Transaction) => status === 'realised';

/** Equal parts, with the odd kuruş on the first. */
export function instalmentAmounts(totalMinor: number, count: number) {
  const odd = totalMinor % count;
  const each = (totalMinor - odd) / count;
  return { first: each + odd, each };
}

export interface PlanTerms {
  count: number;
  /** The part that falls on the purchase's date. Earlier ones get no row. */
  firstNumber?: number;
  autoPay?: boolean;
}

/** One row a month from the purchase's date. After the first, those still ahead are planned. */
export function splitPurchase(
  purchase: Transaction,
  { planId, count, firstNumber = 1, autoPay = true }: PlanTerms & { planId: string },
  today: Day
): Instalment[] {
  const { first, each } = instalmentAmounts(purchase.amountMinor, count);
  const earlierMinor = firstNumber > 1 ? first + each * (firstNumber - 2) : undefined;
  return Array.from({ length: count - firstNumber + 1 }, (_, index) => {
    const date = addMonthsToDay(purchase.date, index);
    const number = firstNumber + index;
    const status = index > 0 && isPaid(purchase) ? statusOn(date, today) : purchase.status;
    // A part entered as unpaid though its day has come waits for the user.
    const paysItself = autoPay && (status === 'realised' || date > today);
    return {
      ...purchase,
      date,
      status,
      amountMinor: number === 1 ? first : each,
      foreign: undefined,
      autoPay: paysItself || undefined,
      instalment: { planId, count, number, earlierMinor },
    };
  });
}

const FOLLOWED = ['amountMinor', 'categoryId', 'note', 'cardId', 'propertyId'] as const;

/** What an edit of one part, for "this and later", changes in a later one. */
export function followEdit(
  later: Instalment,
  before: Instalment,
  after: Transaction,
  today: Day
): Partial<Transaction> {
  const changed = FOLLOWED.filter(field => before[field] !== after[field]);
  const copied = Object.fromEntries(changed.map(field => [field, after[field]]));
  const scheduledFrom = ({ date }: Transaction) =>
    addMonthsToDay(date, later.instalment.number - before.instalment.number);

  if (before.status !== after.status) {
    if (!isPaid(after) && before.date !== after.date)
      return { ...copied, status: after.status, date: scheduledFrom(after) };
    if (later.status === after.status) return copied;
    const date = isPaid(after) && later.date > today ? today : later.date;
    return { ...copied, status: after.status, date };
  }
  const paidEarly = isPaid(later) && periodOf(later.date) < periodOf(scheduledFrom(before));
  if (before.date === after.date || paidEarly) return copied;
  const date = scheduledFrom(after);
  return {
    ...copied,
    date,
    status: isPaid(after) || date > today ? statusOn(date, today) : later.status,
  };
}

/** `parts` are in the order of their numbers, and there is at least one. */
export function planOf<Part extends Instalment>(parts: readonly [Part, ...Part[]]) {
  const unpaid = parts.filter(part => !isPaid(part));
  const { planId, number, earlierMinor = 0 } = parts[0].instalment;
  /** The part that speaks for the plan, since edits go from a part onwards. */
  const current = unpaid[0] ?? parts.at(-1) ?? parts[0];
  return {
    id: planId,
    parts,
    unpaid,
    current,
    count: current.instalment.count,
    paidCount: (earlierMinor > 0 ? number - 1 : 0) + parts.length - unpaid.length,
    totalMinor: earlierMinor + sumOf(parts, part => part.amountMinor),
    leftMinor: sumOf(unpaid, part => part.amountMinor),
    autoPay: unpaid.some(part => part.autoPay),
  };
}
export type Plan<Part extends Instalment = Instalment> = ReturnType<typeof planOf<Part>>;

export type PlanProblem = 'belowPaid' | 'tooFewParts';

/** The unpaid parts of a plan with a new total and count. What is left is spread over them. */
export function respread(
  plan: Plan,
  { totalMinor, count }: Pick<Plan, 'totalMinor' | 'count'>
): Reading<{ number: number; date: Day; amountMinor: number }[], PlanProblem> {
  const { parts, unpaid } = plan;
  const numberOf = (part: Instalment) => part.instalment.number;
  const highest = Math.max(...parts.map(numberOf));
  // A part that was paid early has lost its place in the schedule, and the first never has.
  const anchor = unpaid.at(-1) ?? parts[0];
  const anchorDay =
    anchor.date === lastDayOf(periodOf(anchor.date))
      ? Math.max(...parts.map(part => dayOfMonthOf(part.date)))
      : undefined;
  const added = Array.from({ length: Math.max(0, count - highest) }, (_, index) => {
    const number = highest + 1 + index;
    return { number, date: addMonthsToDay(anchor.date, number - numberOf(anchor), anchorDay) };
  });
  const open = [
    ...unpaid.map(part => ({ number: numberOf(part), date: part.date })),
    ...added,
  ].filter(({ number }) => number <= count);

  const leftMinor = totalMinor - (plan.totalMinor - plan.leftMinor);
  const dropsPaid = parts.some(part => isPaid(part) && numberOf(part) > count);
  if (dropsPaid || (open.length === 0 && leftMinor > 0)) return { problem: 'tooFewParts' };
  if (leftMinor < open.length) return { problem: 'belowPaid' };
  const { first, each } = instalmentAmounts(leftMinor, open.length);
  return {
    value: open.map((part, index) => ({ ...part, amountMinor: index === 0 ? first : each })),
  };
}

/** What the plans still ask of each month, in order. Overdue parts count in the current one. */
export function committedByMonth(plans: readonly Plan[], today: Day) {
  const months = new Map<string, number>();
  for (const { date, amountMinor } of plans.flatMap(plan => plan.unpaid)) {
    const period = periodOf(date < today ? today : date);
    months.set(period, (months.get(period) ?? 0) + amountMinor);
  }
  return [...months.keys()]
    .sort()
    .map(period => ({ period, amountMinor: months.get(period) ?? 0 }));
}
