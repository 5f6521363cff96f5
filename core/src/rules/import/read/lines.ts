import { type Day, MAX_AMOUNT_MINOR } from '../../../model';
import { foldText } from '../../../text';
import { likelierMark, splitAmount } from './amounts';
import { isMoney, plainName } from './columnNames';
import { isBlank } from './columns';
import { currencyIn, currencyOfCell, LIRA } from './currencies';
import type { Figure } from './figures';
import { joinCells, lastDigitsIn, PENDING, TITLE_WORDS } from './headings';
import { kindOf } from './kinds';
import type { TableRow } from './tables';
import type { Cell, Format, Line, Role } from './types';
import { CARRIED, type Direction, instalmentIn, TOTAL_ALONE, TOTAL_WORD } from './wording';

/** What the columns' decisions have made of one row. */
export interface RowReading {
  row: TableRow;
  date: Day | null;
  figure: Figure;
  outflow: boolean;
  text: string;
  folded: string;
  label: string;
  direction?: Direction;
}

const PLANNED = /^(odenecek|bekleniyor|to pay|expected)$/;
const UNKNOWN_CURRENCY = '¤';

/** Returns a reader of what a row holds in the columns that have a role. */
export function textUnder(roles: Format['roles'], role: Role) {
  const indexes = roles.flatMap((other, index) => (other === role ? [index] : []));
  if (indexes.length === 0) return () => '';
  return ({ cells }: TableRow) =>
    [...new Set(indexes.map(index => cells[index]).filter(cell => !isBlank(cell)))].join(' · ');
}

/** A decimal comma with no quotes, in a file split at commas, leaves its kuruş past the header. */
const spillsOver = ({ cells, names }: TableRow) =>
  cells.length > names.length && /^\d\d?( ?TL)?$/.test(String(cells.at(-1)));

/** Returns the function that makes a row a line, or `null` where it holds no money. */
export function lineMaker({ roles, source }: Format, rows: readonly TableRow[], userName?: string) {
  const under = (role: Role) => textUnder(roles, role);
  const [dateOf, currencyCell, accountOf] = [under('date'), under('currency'), under('account')];
  const [categoryOf, statusOf] = [under('category'), under('status')];
  const [cardOf, propertyOf, foreignOf] = [under('card'), under('property'), under('foreign')];
  const [instalmentOf, transferOf] = [under('instalment'), under('transfer')];
  const isOwnCsv = roles.includes('status') && roles.includes('instalment');
  const accounts = new Set(source === 'app' ? rows.map(accountOf) : []);

  const named = new Map<Cell, string | undefined>();
  function currencyNamed(name: Cell = '') {
    if (!named.has(name)) named.set(name, currencyIn(plainName(name)));
    return named.get(name);
  }

  /** From the nearest thing that names one: the cell, its column, its row, then the headings. */
  const currencyOf = ({ row, figure }: RowReading) =>
    figure.currency ??
    currencyNamed(row.names[roles.findIndex(isMoney)]) ??
    // Beside an amount abroad, a bank's currency column is about that one.
    (source !== 'app' && foreignOf(row) ? undefined : currencyOfCell(currencyCell(row))) ??
    row.heading.currency ??
    row.heading.figuresIn ??
    LIRA;

  /** A row whose only amount is in the column for another currency. */
  function abroad(row: TableRow) {
    const amount = splitAmount(foreignOf(row));
    const amountMinor = amount?.[likelierMark(amount)];
    if (!amountMinor) return undefined;
    const currency =
      amount.currency ??
      currencyNamed(row.names[roles.indexOf('foreign')]) ??
      currencyOfCell(currencyCell(row));
    return { kind: 'foreign', amountMinor, currency: currency ?? UNKNOWN_CURRENCY } as const;
  }

  function accountIn(row: TableRow) {
    const own = foldText(accountOf(row));
    if (source === 'app') return own || undefined;
    return (source === 'card' && own ? lastDigitsIn(own) : undefined) ?? row.heading.account;
  }

  return (reading: RowReading): Line | null => {
    const { row, date, figure, outflow, text, folded, direction } = reading;
    const amountMinor = Math.abs(figure.minor ?? 0);
    const currency = currencyOf(reading);
    const line: Line = {
      row: row.number,
      kind: 'zero',
      date,
      amountMinor,
      outflow,
      text,
      folded,
      source,
      account: accountIn(row),
      currency: currency === LIRA ? undefined : currency,
      category: categoryOf(row) || (source !== 'app' && reading.label) || undefined,
    };
    // In an app that states each row's type, a note is the user's own and proves nothing.
    const typed = source === 'app' && direction !== undefined;

    if (!typed && (CARRIED.test(folded) || CARRIED.test(foldText(line.category ?? ''))))
      return { ...line, kind: 'carried' };
    if (!date) {
      const whole = joinCells(row.cells);
      const words = foldText(whole);
      if (!amountMinor && !(row.hasDate && row.hasAmount)) return null;
      if (row.hasDate ? !/\d/.test(dateOf(row)) && TITLE_WORDS.test(words) : TOTAL_WORD.test(words))
        return { ...line, kind: 'total', text: text || dateOf(row) };
      return { ...line, kind: dateOf(row) ? 'badDate' : 'noDate', unread: dateOf(row) };
    }
    if (figure.minor === null || amountMinor > MAX_AMOUNT_MINOR || spillsOver(row))
      return { ...line, kind: 'badAmount', amountMinor: 0, unread: String(figure.cell) };
    if (amountMinor === 0) return { ...line, ...abroad(row) };
    if (!typed && TOTAL_ALONE.test(folded)) return { ...line, kind: 'total' };

    const status = foldText(statusOf(row));
    const planned = PLANNED.test(status);
    if (
      row.heading.pending ||
      PENDING.test(status) ||
      (!typed && (planned || /^(acik )?provizyon/.test(folded)))
    )
      return { ...line, kind: 'pending' };
    if (line.currency) return { ...line, kind: 'foreign' };
    if (
      /^(true|yes|evet|1)$/i.test(transferOf(row)) ||
      (text && !line.category && accounts.has(text))
    )
      return { ...line, kind: 'transfer' };

    return Object.assign(line, {
      kind: kindOf(line, direction, row.heading.holder ?? userName),
      instalment: instalmentIn(typed ? '' : folded, foldText(instalmentOf(row))),
      own:
        typed && isOwnCsv
          ? { planned, card: cardOf(row), property: propertyOf(row), foreign: foreignOf(row) }
          : undefined,
    });
  };
}
