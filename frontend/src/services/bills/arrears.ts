import { type Bill, type Day, type Period, periodOf, sumOf } from '@evcek/core';
import type { Expected } from './expected';

const FOLDED_FROM = 3;

/** One line of a list. With `arrears` it is the oldest of those months, and stands for them all. */
export type DueLine = Expected & { arrears?: { periods: Period[]; amountMinor: number } };

/** Folds each bill's long arrears into one line. */
export function foldArrears(items: readonly Expected[], today: Day): DueLine[] {
  const lateBillOf = ({ occurrence, date }: Expected) =>
    date < periodOf(today) ? occurrence?.bill : undefined;
  const late = new Map<Bill | undefined, Expected[]>();
  for (const item of items) {
    const bill = lateBillOf(item);
    if (bill && !late.has(bill)) late.set(bill, []);
    late.get(bill)?.push(item);
  }
  return items.flatMap(item => {
    const arrears = late.get(lateBillOf(item)) ?? [];
    if (arrears.length < FOLDED_FROM) return item;
    if (arrears[0] !== item) return [];
    const periods = arrears.flatMap(({ billPeriod }) => billPeriod ?? []).sort();
    return {
      ...item,
      arrears: { periods, amountMinor: sumOf(arrears, one => one.amountMinor ?? 0) },
    };
  });
}
