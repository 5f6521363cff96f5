import type { Day } from '../../../model';
import { foldText } from '../../../text';
import { splitAmount } from './amounts';
import { currencyIn, LIRA } from './currencies';
import { splitDate, toDay } from './dates';
import type { Cell } from './types';

/** What the title block and the headings so far say about the rows under them. */
export interface Heading {
  source?: 'account' | 'card';
  /** The last four digits of the account or card. */
  account?: string;
  currency?: string;
  /** The currency of the title's own figures, which counts where none is stated. */
  figuresIn?: string;
  pending?: boolean;
  /** The holder's folded name. */
  holder?: string;
  closingDate?: Day;
  dueDate?: Day;
}

const DATES = /\d{4}-\d\d-\d\d|\d\d?[./-]\d\d?[./-]\d{4}|\d\d? [a-z]{3,} \d{4}/g;
const FIGURES = /\d[\d.,]{0,16}[.,]\d\d?(?!\d)/g;
const NUMBER = /[\d*x•][\d*x• -]{4,38}\d/;
const OF_A_CARD =
  /kredi karti|credit card|kesim tarihi|asgari|kart.{0,20}ekstre|donem ici|kart turu/;
const OF_AN_ACCOUNT = /\biban\b|vadesiz|hesap (hareket|no|numara)/;
const ABOUT_MONEY =
  /^\S+$|doviz|birim|currency|vadesiz|hesa[pb]|ekstre|islem|harcama|hareket|bakiye|borc|kart|provizyon|iban|account|balance/;
/** "Cad." is short for a street, and the code of the Canadian dollar. */
const STREET = /\bcad(\.| (sube|sb|no))/;
/** A sentence about pending rows, not a heading above them. */
const A_REMARK = /dahil|haric|(maz|mez|[dtl]ir)\.?$/;
const HOLDER =
  /^(?:sayin|adi? soyadi?|hesap sahibi|musteri(?: adi| unvani)?)[ :]+([a-z]+(?: [a-z]+){1,3}),?$/;

export const PENDING = /provizyon|bekleyen|beklemede|pending/;

/** Words of a title block, whose dates and figures are no transactions. */
export const TITLE_WORDS =
  /tarihi|borcu|bakiye|limit|asgari|donemi|iban|balance|exported|generated/;

export const joinCells = (cells: readonly Cell[]) => cells.filter(cell => cell !== '').join(' ');

/** The last four digits of the first account or card number in a folded text. */
export function lastDigitsIn(folded: string) {
  const number = NUMBER.exec(folded.replace(DATES, '|').replace(FIGURES, '|'))?.[0];
  return /\d{4}$/.exec(number?.replace(/[ -]/g, '') ?? '')?.[0];
}

function dateAfter(label: RegExp, folded: string) {
  const [written] = folded.split(label)[1]?.match(DATES) ?? [];
  return (written && toDay(splitDate(written), 'dayFirst')) || undefined;
}

function accountAfter({ account, source }: Heading, folded: string) {
  const digits = lastDigitsIn(folded);
  // Each card of a statement has a heading. An account is named several ways, and the first counts.
  if (/kart|card/.test(folded) && source !== 'account') return digits ?? account;
  return account ?? (/hesap|iban|account/.test(folded) ? digits : undefined);
}

/** Takes in one more row that is no transaction. */
export function withHeading(known: Heading, cells: readonly Cell[]): Heading {
  const folded = foldText(joinCells(cells));
  const hasFigure = folded.replace(DATES, '').search(FIGURES) >= 0;
  const currency = ABOUT_MONEY.test(folded) ? currencyIn(folded.replace(STREET, '')) : undefined;
  const startsSection =
    !hasFigure &&
    !cells.some(splitAmount) &&
    /provizyon|pending|islem|hareket|ekstre|harcama/.test(folded);
  const ofAnAccount = known.source === 'account' && !/kesim tarihi|asgari/.test(folded);
  return {
    source:
      OF_A_CARD.test(folded) && !ofAnAccount
        ? 'card'
        : (known.source ?? (OF_AN_ACCOUNT.test(folded) ? 'account' : undefined)),
    account: accountAfter(known, folded),
    currency: hasFigure ? known.currency : (currency ?? known.currency),
    figuresIn:
      hasFigure && known.figuresIn !== LIRA ? (currency ?? known.figuresIn) : known.figuresIn,
    pending: startsSection ? PENDING.test(folded) && !A_REMARK.test(folded) : known.pending,
    holder: known.holder ?? HOLDER.exec(folded)?.[1],
    closingDate: known.closingDate ?? dateAfter(/kesim tarihi|ekstre tarihi/, folded),
    dueDate: known.dueDate ?? dateAfter(/son odeme tarihi/, folded),
  };
}
