import { countOf } from '../lists';

type Minors = readonly (number | null)[];

/** How far the balance moved at each row, going through the rows in the order given. */
function movesAlong(order: readonly number[], amounts: Minors, balances: Minors) {
  const moves = amounts.map((): number | null => null);
  let before: number | null = null;
  for (const index of order) {
    const after = balances[index] ?? null;
    if (after === null && !amounts[index]) continue;
    if (before !== null && after !== null && amounts[index]) moves[index] = after - before;
    before = after;
  }
  const fits = (index: number) => Math.abs(moves[index] ?? NaN) === Math.abs(amounts[index] ?? NaN);
  const checked = order.filter(index => moves[index] !== null);
  return { moves, fitting: countOf(checked, fits), breaks: checked.filter(index => !fits(index)) };
}

/** Checks amounts against a running balance, whether the rows run oldest or newest first. */
export function checkBalance(amounts: Minors, balances: Minors) {
  const order = amounts.map((_, index) => index);
  const down = movesAlong(order, amounts, balances);
  const up = movesAlong(order.reverse(), amounts, balances);
  const exact = ({ moves }: typeof up) =>
    countOf(order, at => moves[at] && moves[at] === amounts[at]);
  return (up.fitting - down.fitting || exact(up) - exact(down)) > 0 ? up : down;
}
export type BalanceCheck = ReturnType<typeof checkBalance>;

export const mostlyFits = ({ fitting, breaks }: BalanceCheck) => fitting > breaks.length;

export const followBalance = (amounts: Minors, balances: Minors) =>
  mostlyFits(checkBalance(amounts, balances));
