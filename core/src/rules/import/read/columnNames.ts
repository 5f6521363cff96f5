import { foldText } from '../../../text';
import { CURRENCY } from './currencies';
import type { Cell, Role } from './types';

const MONEY = 'tutar|meblag|miktar|amount|bedel|fiyat';

/**
 * What a column's name suggests. The first match counts, and `null` rules a column out. Of two
 * columns with one role, the lower rank wins.
 */
const NAMES: [pattern: RegExp, role: Role | null, rank?: number][] = [
  [/acikl|descr/, 'text'],
  [/puan|bonus|chip|\bmil\b|point|limit|asgari|bloke|split|kalan (taksit|borc)/, null],
  [/kesim|son odeme|baslangic|bitis|(ekstre|rapor|olusturma) tarih|(donem|ekstre) borcu/, null],
  [/dekont|\bfis\b|referans|reference|\bsira\b|\bid\b|islem (no|kodu)|\bkuru?\b|ek hesap/, null],
  [/^(islem )?(saati?|time)$|^no$|sube|kanal|iban|tckn|vkn/, null],
  [/valor|value date|hesaba giris|muhasebe|post(ed|ing)|provizyon tarih/, 'date', 1],
  [/tarih|\b(tar|trh)\b|\bdate|^(period|gun|day)$|zaman/, 'date'],
  [/bakiye|\bbak\b|balance|^kalan( tutar)?$/, 'balance'],
  [/borc.*alacak|alacak.*borc|^b a$|gelir.*gider|income.*expense|debit.*credit/, 'amount', 3],
  [/\bborc\b|^(cikan|cikis|giden|gider|cekilen)\b|debit|withdraw|outflow|(money|paid) out/, 'out'],
  [
    /alacak|^(giren|giris|gelen|gelir|yatan|yatirilan)\b|^credit|deposit|inflow|(money|paid) in/,
    'in',
  ],
  [/^expenses?$/, 'out'],
  [/^income$/, 'in'],
  [/^converted amount|^(donem|ekstre\w*)( yansiyan)? tutar/, 'amount'],
  [new RegExp(`(orijinal|original|doviz|yabanci|foreign|ref currency).*(${MONEY})`), 'amount', 4],
  [new RegExp(`(toplam|total|komisyon|masraf|vergi).*(${MONEY})`), 'amount', 3],
  [new RegExp(`${MONEY}|\\btut\\b|^(${CURRENCY})( karsiligi)?$`), 'amount', 1],
  [/doviz|para birimi|\bpb\b|currency|^birim$/, 'currency'],
  [/taksit|instal/, 'instalment'],
  [/subcategory|alt kategori|category group/, null],
  [/kategori|category/, 'category'],
  [/durum|status|^state$/, 'status'],
  [/^transfer$/, 'transfer'],
  [/^(kart|card)$/, 'card'],
  [/^(gayrimenkul|property)$/, 'property'],
  [/^(accounts?|wallet|hesap|cuzdan)( name| adi)?$|kart n|card n/, 'account'],
  [/etiket|sektor|\b(tipi?|turu?|type)$/, 'label'],
  [/detay|detail|is ?yeri|magaza|firma|merchant|payee|alici|gonderen|karsi taraf/, 'text'],
  [/^(notes?|not|notlar|memo|title|baslik|islem|islemler|islem adi|harcama)$/, 'text'],
];

const LONGEST_NAME = 40;

/** A name as it is compared: folded, with no punctuation. */
export const plainName = (name: Cell) =>
  foldText(String(name))
    .replace(/[^a-z\d₺$€£]+/g, ' ')
    .trim();

/** `undefined` for a name that says nothing. */
export function meaningOf(name: Cell) {
  const plain = plainName(name);
  const found = plain.length <= LONGEST_NAME && NAMES.find(([pattern]) => pattern.test(plain));
  return found ? { role: found[1], rank: found[2] ?? 0 } : undefined;
}

export const isMoney = (role: Role | null | undefined) =>
  role === 'amount' || role === 'out' || role === 'in';

/** Whether the cells name a date, and an amount or a description. */
export function namesColumns(cells: readonly Cell[]) {
  const roles = cells.map(cell => meaningOf(cell)?.role);
  return roles.includes('date') && (roles.some(isMoney) || roles.includes('text'));
}
