import { mapInSteps, type Steps } from '../steps';
import { dependsOnMark, likelierMark, markOf, splitAmount, toMinor } from './amounts';
import { checkBalance } from './balance';
import { isBlank } from './columns';
import type { Cell, DecimalMark, Doubt, Role } from './types';

/** A row's money. Of two columns, what goes out is negative. */
export interface Figure {
  /** `null` where a cell holds something that is no amount. */
  minor: number | null;
  cell: Cell;
  currency?: string;
}

function* readColumn(cells: readonly Cell[]) {
  const amounts = yield* mapInSteps(cells, splitAmount);
  return { cells, amounts, mark: markOf(amounts) };
}
type MoneyColumn = ReturnType<typeof readColumn> extends Steps<infer Column> ? Column : never;

function figuresIn({ cells, amounts, mark }: MoneyColumn, fallback: DecimalMark): Figure[] {
  return cells.map((cell, index) => ({
    cell,
    minor: isBlank(cell) ? 0 : toMinor(amounts[index], mark ?? fallback),
    currency: amounts[index]?.currency,
  }));
}

/** Where purchases are bare and credits have a plus, the plus does a minus's job. */
function withPlusAsMinus(column: MoneyColumn): MoneyColumn {
  const signs = new Set(
    column.amounts.filter(amount => amount?.[','] || amount?.['.']).map(amount => amount?.sign)
  );
  if (!signs.has('+') || signs.has('-')) return column;
  const amounts = column.amounts.map(
    amount => amount && { ...amount, sign: amount.sign ? ('' as const) : ('-' as const) }
  );
  return { ...column, amounts };
}

/** One figure from a column of money out and one of money in, whichever sign the first is given. */
function netOf(outs: readonly Figure[], ins: readonly Figure[]) {
  const usualSign = Math.sign(outs.reduce((lead, { minor }) => lead + Math.sign(minor ?? 0), 0.5));
  return outs.map((out, index): Figure => {
    const into = ins[index] ?? out;
    if (out.minor === null || into.minor === null) return out.minor === null ? out : into;
    return { ...(out.minor ? out : into), minor: into.minor - out.minor * usualSign };
  });
}

/**
 * Reads a table's money. Each column's decimal mark comes from its own values, or else from the
 * running balance, the other columns or the user, in that order.
 */
export function* readFigures(
  column: (role: Role) => Cell[],
  twoSided: boolean,
  chosen?: DecimalMark
) {
  const balance = yield* readColumn(column('balance'));
  const sides = twoSided
    ? [yield* readColumn(column('out')), yield* readColumn(column('in'))]
    : [withPlusAsMinus(yield* readColumn(column('amount')))];

  function* readWith(mark: DecimalMark) {
    const [first = [], second] = sides.map(side => figuresIn(side, mark));
    const figures = second ? netOf(first, second) : first;
    yield;
    const balances = balance.amounts.map(amount => toMinor(amount, balance.mark ?? mark));
    return {
      mark,
      figures,
      check: checkBalance(
        figures.map(figure => figure.minor),
        balances
      ),
    };
  }

  const known = [...sides, balance].find(side => side.mark)?.mark;
  const open = sides.find(side => !side.mark && side.amounts.some(dependsOnMark));
  if (!open) return { ...(yield* readWith(known ?? ',')), doubt: undefined };

  const [comma, dot] = [yield* readWith(','), yield* readWith('.')];
  const lead = comma.check.fitting - dot.check.fitting;
  const proven = lead === 0 ? known : lead > 0 ? ',' : '.';
  const example = open.amounts.findIndex(dependsOnMark);
  const readings = open.amounts[example];
  const mark = proven ?? chosen ?? likelierMark(readings);
  const doubt: Doubt | undefined =
    readings && !proven
      ? { about: 'mark', cell: String(open.cells[example]), readings }
      : undefined;
  return { ...(mark === ',' ? comma : dot), doubt };
}
