import { withoutInstalment } from '../read/wording';
import { commonCategory } from '../shops';

/** What banks put around a shop's name, and the largest cities. */
const FILLERS = new Set(
  (
    'pos sanal satis alisveris alisverisi harcama harcamasi iade iadesi iptal kart karti no nolu ' +
    'odeme odemesi otomatik talimat fatura faturasi abone islem islemi tutari mutabakat ref ' +
    'taksit taksiti taksidi taksitli eft fast havale giden gelen transfer gonderen alici temassiz ' +
    'iyzico paytr param ltd sti san tic as ve www com tr tur tl istanbul ankara izmir bursa antalya ' +
    'ocak subat mart nisan mayis haziran temmuz agustos eylul ekim kasim aralik'
  ).split(' ')
);

export const wordsOf = (folded: string) =>
  (folded.match(/\b(?:[a-z]{2,}|a101|n11)\b/g) ?? []).filter(word => !FILLERS.has(word));

/** The words that a shop's rows have in common: a chain's name, or else the first two. */
export function shopOf(folded: string) {
  const [first = '', second] = wordsOf(withoutInstalment(folded.split(/is ?yeri ?:/)[1] ?? folded));
  return second && !commonCategory(first, 'expense') ? `${first} ${second}` : first;
}

const SHORTEST_STEM = 4;

/** "Kira" and "kirası" are one word. */
const isSameWord = (a: string, b: string) =>
  (a === b && a.length > 2) ||
  (Math.min(a.length, b.length) >= SHORTEST_STEM && (a.startsWith(b) || b.startsWith(a)));

/** A user names a bill for what it is, and a bank for who is paid. Model-labelled. */
const UTILITIES = [
  /elektrik|enerjisa|[bt]edas|ayedas|ck (bogazici|akdeniz|enerji)|electric/,
  /\bga[sz]\b|dogal ?gaz|igdas|(baskent|izmir|bursa)gaz/,
  /\b(su|iski|aski|izsu|buski|asat|water)\b/,
  /internet|ttnet|superonline|turknet|turksat|telekom/,
  /telefon|\b(gsm|phone)\b|turkcell|vodafone|telekom/,
];

const CHANNEL = /\b(internet|mobil|cep)\w*[ -]+(sube|sb|bank|alisveris|pos|eft|fast|havale)\w*/g;

export function nameOf(whole: string) {
  const folded = whole.replace(CHANNEL, ' ');
  return { words: wordsOf(folded), utilities: UTILITIES.filter(pattern => pattern.test(folded)) };
}
export type Name = ReturnType<typeof nameOf>;

/** `undefined` where the names neither agree nor rule each other out. */
export function namesAgree(a: Name, b: Name) {
  if (a.utilities.length > 0 && b.utilities.length > 0)
    return a.utilities.some(utility => b.utilities.includes(utility));
  return a.words.some(word => b.words.some(other => isSameWord(word, other))) || undefined;
}
