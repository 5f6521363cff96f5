import { foldText } from '../../../text';
import { mapInSteps } from '../steps';
import { mostlyFits } from './balance';
import { isMoney } from './columnNames';
import { alignColumns, chooseRoles, sampleColumns } from './columns';
import { chooseOrder, readsTwoWays, splitDateInColumn, toDay } from './dates';
import { chooseDirections } from './directions';
import { readFigures } from './figures';
import { lineMaker, textUnder } from './lines';
import { sourceOf } from './source';
import type { Table } from './tables';
import type { Corrections, Doubt, Layout, Role } from './types';
import { directionOf } from './wording';

/** Decides each column once, from all its values, and then reads the rows. */
export function* readTable(table: Table, corrections: Corrections, userName?: string) {
  const { rows } = table;
  const key = [table.key, rows[0]?.heading.source, rows[0]?.heading.account].join(' ');
  const corrected = corrections[key] ?? {};
  const doubts: Doubt[] = [];

  alignColumns(table);
  const columns = sampleColumns(table);
  const guessed = chooseRoles(columns);
  if (!guessed.includes('date') || !guessed.some(isMoney)) return null;
  const roles = corrected.roles?.length === guessed.length ? corrected.roles : guessed;
  function column(role: Role) {
    const index = roles.indexOf(role);
    return rows.map(row => (index < 0 ? '' : (row.cells[index] ?? '')));
  }

  const twoSided = !roles.includes('amount');
  const { figures, mark, check, doubt } = yield* readFigures(column, twoSided, corrected.mark);
  if (doubt) doubts.push(doubt);

  const dates = yield* mapInSteps(column('date'), splitDateInColumn);
  const found = chooseOrder(dates, mostlyFits(check));
  const order = found.sure ? found.order : (corrected.order ?? found.order);
  if (!found.sure) {
    const date = dates.find(readsTwoWays) ?? null;
    const readings = { dayFirst: toDay(date, 'dayFirst'), monthFirst: toDay(date, 'monthFirst') };
    doubts.push({ about: 'order', cell: String(column('date')[dates.indexOf(date)]), readings });
  }

  const [textOf, labelOf] = [textUnder(roles, 'text'), textUnder(roles, 'label')];
  const sideOf = textUnder(roles, 'direction');
  const readings = yield* mapInSteps(rows, (row, index) => {
    const [text, figure = { minor: 0, cell: '' }] = [textOf(row), figures[index]];
    const [minor, move] = [figure.minor ?? 0, check.moves[index]];
    // A card's running figure is a debt, which says nothing of the sign.
    const proves = move && Math.abs(move) === Math.abs(minor) && row.heading.source !== 'card';
    return {
      row,
      text,
      folded: foldText(text),
      figure,
      minor,
      move: proves ? move : undefined,
      date: toDay(dates[index] ?? null, order),
      direction: directionOf(sideOf(row)),
      label: labelOf(row) || sideOf(row),
    };
  });

  const stated =
    corrected.source ??
    sourceOf(
      table,
      roles,
      readings.map(row => row.folded)
    );
  const { source, outSign, guessedSign, isOutflow, ...signs } = yield* chooseDirections(readings, {
    twoSided,
    source: stated,
    outSign: corrected.outSign,
  });
  if (signs.doubt) doubts.push(signs.doubt);

  const balanceBreaks =
    check.fitting + check.breaks.length > 0 ? check.breaks.map(at => rows[at]?.number ?? 0) : null;
  const layout: Layout = {
    key,
    roles,
    source,
    order,
    mark,
    outSign,
    doubts,
    balanceBreaks,
    corrected: key in corrections,
    guessedSign,
    columns: columns.map(({ name, values }) => ({ name, example: String(values[0] ?? '') })),
  };
  const lineOf = lineMaker(layout, rows, userName);
  const lines = yield* mapInSteps(readings, reading => ({
    place: reading.row.place,
    line: lineOf({ ...reading, outflow: isOutflow(reading) }),
  }));
  return { layout, lines };
}
