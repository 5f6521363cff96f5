import { foldText } from '../../../text';
import { countOf } from '../lists';
import { mapInSteps } from '../steps';
import { mostlyFits } from './balance';
import { isMoney } from './columnNames';
import { alignColumns, chooseRoles, sampleColumns } from './columns';
import { chooseOrder, readsTwoWays, splitDateInColumn, toDay } from './dates';
import { readFigures } from './figures';
import { lineMaker, textUnder } from './lines';
import { chooseOutSign, soundsIncoming } from './signs';
import { sourceOf } from './source';
import type { Table } from './tables';
import type { Corrections, Doubt, Layout, Role } from './types';
import { directionOf, INCOMING } from './wording';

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

  const [textOf, directions] = [textUnder(roles, 'text'), column('direction')];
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
      direction: directionOf(directions[index] ?? ''),
    };
  });

  const stated =
    corrected.source ??
    sourceOf(
      table,
      roles,
      readings.map(row => row.folded)
    );
  const moving = readings.filter(row => row.date && row.minor);
  const outs = moving.filter(row => row.direction?.outflow);
  const unsigned = !twoSided && moving.every(row => row.minor > 0);
  const byDirection =
    !twoSided &&
    moving.some(row => row.direction?.outflow !== undefined) &&
    countOf(outs, row => row.minor < 0) * 2 <= outs.length;
  const sign =
    twoSided || byDirection || outs.length > 0
      ? ({ outSign: 'negative', sure: true } as const)
      : yield* chooseOutSign(moving, stated);
  const outSign = corrected.outSign ?? sign.outSign;
  const example = moving.find(({ folded }) => !soundsIncoming(folded) && !INCOMING.test(folded));
  if (example && (!sign.sure || outSign !== sign.outSign))
    doubts.push({ about: 'outSign', text: example.text, minor: example.minor });
  const source = stated ?? (outSign === 'positive' && !unsigned ? 'card' : 'account');

  const bareGoesOut = outSign === 'positive' || moving.some(row => (row.move ?? 0) < 0);
  function isOutflow({ minor, move, folded, direction }: (typeof readings)[number]) {
    if (minor === 0) return direction?.outflow ?? true;
    if (byDirection)
      return ((direction?.outflow ?? true) === minor > 0) === (outSign === 'negative');
    if (!unsigned) return minor < 0 === (outSign === 'negative');
    if (move) return move < 0;
    const comesIn = soundsIncoming(folded) || (source !== 'card' && INCOMING.test(folded));
    return !comesIn && bareGoesOut;
  }

  const balanceBreaks =
    check.fitting + check.breaks.length > 0 ? check.breaks.map(at => rows[at]?.number ?? 0) : null;
  const layout: Layout = {
    ...{ key, roles, source, order, mark, outSign, doubts, balanceBreaks },
    corrected: key in corrections,
    guessedSign: sign.outSign,
    columns: columns.map(({ name, values }) => ({ name, example: String(values[0] ?? '') })),
  };
  const lineOf = lineMaker(layout, rows, userName);
  const lines = yield* mapInSteps(readings, reading => ({
    place: reading.row.place,
    line: lineOf({ ...reading, outflow: isOutflow(reading) }),
  }));
  return { layout, lines };
}
