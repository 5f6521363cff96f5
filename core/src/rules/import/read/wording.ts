/** What banks and apps call things. Every pattern is for folded text. */
import { MAX_INSTALMENTS, MIN_INSTALMENTS } from '../../../model';
import { plainName } from './columnNames';
import type { Cell, InstalmentMark } from './types';

export interface Direction {
  outflow?: boolean;
  kind?: 'refund' | 'transfer';
}

const DIRECTIONS: [RegExp, Direction][] = [
  [/^(b|borc|gider|cikis|giden|harcama|d|dr|debit|exp|expenses?|out)$/, { outflow: true }],
  [/^(a|alacak|gelir|giris|gelen|c|cr|credit|inc|income|in)$/, { outflow: false }],
  [/^(iade|refund)$/, { outflow: false, kind: 'refund' }],
  [/^(transfer out|outgoing transfer)$/, { outflow: true, kind: 'transfer' }],
  [/^(transfer in|incoming transfer)$/, { outflow: false, kind: 'transfer' }],
  [/^transfer$/, { kind: 'transfer' }],
];

/** What a cell of a column such as Borç/Alacak or Tür says. */
export function directionOf(cell: Cell) {
  const word = cell && plainName(cell);
  return word ? DIRECTIONS.find(([pattern]) => pattern.test(word))?.[1] : undefined;
}

export const CARRIED =
  /^(bir )?(onceki|gecen) (donem|ay|ekstre|hesap ozeti).*(borc|bakiye|devir|devred)|son kesilen ekstre|^devreden( bakiye| borc| tutar|$)|^devir( bakiye\w*)?$|^(acilis|kapanis|donem basi|donem sonu) bakiye|^(initial|starting|opening|closing|previous) balance/;

/** A row with no date is a total if it has one of these words anywhere. */
export const TOTAL_WORD = /toplam|total|borcu|bakiye|balance|asgari|limit|(borc|alacak) ?:/;
/** A dated one must say nothing else, since a shop may be called Toplam or Total. */
export const TOTAL_ALONE =
  /^((genel|ara|gunluk|aylik|kart|donem|ekstre) toplami?|toplam( (harcama|borc|alacak|tutar)\w*)?|(donem|ekstre) borcu|grand total|subtotal) ?:?$/;

export const REFUND = /\b(iade|iadesi|iptal|iptali|refund|reversal)\b/;

/** A charge for a transfer, a withdrawal or a card is an expense, whatever else its text says. */
export const CHARGE = /ucret|komisyon|masraf|faiz|bsmv|kkdf|stopaj|aidat|kar payi|\bfee\b/;

export const PAYMENT_ON_CARD =
  /odeme.{0,20}tesekkur|hesa(ptan|binizdan) (yapilan )?(odeme|aktarim)|(sube|atm|internet|sb)[ -]odeme|^odeme($| ?-)|^(otomatik|mobil) odeme$|payment.{0,20}thank|payment received/;
export const PAYMENT_ON_ACCOUNT =
  /\b(kredi ?kart\w*|k\.? ?karti?|kre\.? ?kart\w*|kk)[ \d*.-]{1,24}((borc|ekstre|otomatik|asgari|donem|tutar)\w* |oto\.? ?){0,3}(odeme|tahsilat|borcu)|\bkart (borcu|borc odeme)|\bkart(iniz|in)?a odeme|^((bonus|maximum|world|axess|paraf) ?)?(kart|card) odeme(si)?[ \d*]*$|ekstre (borcu|odeme)|credit card payment/;
/** Proves a payment only on a card's row that is known to be a credit. */
export const PAYMENT_ROUTE = /^odeme|odeme(si|niz)?$|tesekkur|tahsilat|virman|\b(eft|fast|havale)$/;

export const CASH =
  /para (cekme|cekim|yatirma)|nakit (cek|avans|yatir)|\batm\b.{0,30}(cek|yatir|nakit)|atm'?den|cash withdrawal|atm withdrawal/;
export const OWN_TRANSFER =
  /virman|hesaplar\w* arasi|nolu hesa(ba|ptan)|(vadeli|vadesiz|birikim|yatirim|kendi) hesa(ba|ptan|bi\w+)|\b(doviz|altin|fon) (alis|alim|satis|satim)i?\b/;

export const INCOMING = /\b(maas\w*|gelen|geliri?|ikramiye\w*|salary|payroll)\b/;
export const OUTGOING = /\b(pos|alisveris|harcama\w*|fatura\w*|giden|satis|taksi[td]\w*)\b/;

/**
 * Money sent to oneself at another bank. A text that names both parties always has the holder's
 * name once, and so may a salary or a rent.
 */
export function isToHolder(folded: string, holder: string | undefined) {
  if (!holder || !/\b(eft|fast|havale|transfer)/.test(folded) || /maas|kira/.test(folded))
    return false;
  const namesBoth = /gonderen|\bgond\b/.test(folded) && folded.includes('alici');
  const mentions = ` ${folded.replace(/[^a-z]+/g, ' ')} `.split(` ${holder} `).length - 1;
  return mentions > (namesBoth ? 1 : 0);
}

const INSTALMENT_MARKS = [
  /\((\d\d?) ?\/ ?(\d\d?)\)/,
  /taksit\w*[ :]*(\d\d?) ?\/ ?(\d\d?)(?![\d/])/,
  /(?:^|[^\d/.,])(\d\d?) ?\/ ?(\d\d?)\.? ?(?:taksi[td]|tak\b|tks)\w*/,
  /\b(\d\d?) ?\. ?taksi[td]\w*/,
];
const IN_ITS_COLUMN = /(?:^|[^\d.,])(\d\d?) ?(?:\/|-|of) ?(\d\d?)(?![\d.,])/;

export function instalmentIn(folded: string, column: string): InstalmentMark | undefined {
  let found = column && !/\d{4}/.test(column) ? IN_ITS_COLUMN.exec(column) : null;
  for (const pattern of INSTALMENT_MARKS) found ??= pattern.exec(`${folded} ${column}`);
  if (!found) return undefined;
  const [number, count] = [Number(found[1]), found[2] ? Number(found[2]) : undefined];
  const last = count ?? MAX_INSTALMENTS;
  const possible =
    number >= 1 && number <= last && last >= MIN_INSTALMENTS && last <= MAX_INSTALMENTS;
  return possible ? { number, count } : undefined;
}

/** The text that every part of one purchase shares. */
export const withoutInstalment = (folded: string) =>
  INSTALMENT_MARKS.reduce((text, pattern) => text.replace(pattern, ' '), folded);
