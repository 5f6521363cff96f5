import { type Day, remainingOf, totalsOf } from '@evcek/core';
import type { LedgerRow } from '../../services/ledger/ledgerQueries';

export type DayItem =
  | { kind: 'day'; key: string; date: Day; netMinor: number }
  | { kind: 'row'; key: string; row: LedgerRow; first: boolean; last: boolean };

/** Puts a heading before each day's rows. A day that the next page may continue shows no sum yet. */
export function dayItems(rows: readonly LedgerRow[], hasMore: boolean): DayItem[] {
  const days = new Map<Day, LedgerRow[]>();
  for (const row of rows) {
    const day = days.get(row.date) ?? [];
    day.push(row);
    days.set(row.date, day);
  }
  return [...days].flatMap(([date, day], index): DayItem[] => [
    {
      kind: 'day',
      key: date,
      date,
      netMinor: hasMore && index === days.size - 1 ? 0 : remainingOf(totalsOf(day)),
    },
    ...day.map((row, place): DayItem => ({
      kind: 'row',
      key: row.scope + row.id,
      row,
      first: place === 0,
      last: place === day.length - 1,
    })),
  ]);
}
