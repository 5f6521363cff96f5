import { plainWords } from './mentions';

/** Matches folded words by how they start, since Turkish adds its grammar at the end. */
const stems = (...lists: string[]) => new RegExp(`\\b(${lists.join('|')})`);

const ASSETS =
  'altin(?!d)|doviz|dolar|euro|avro|hisse(?![dt])|borsa|fon(?!k)|kripto|bitcoin|btc|coin|gayrimenkul|arsa|' +
  'gold|dollar|stock|shares|funds?\\b|crypto|propert|real estate';
const TRADING =
  'al(ayim|alim|sam|sak|inir|mali|mak)|sat(ayim|alim|sam|sak|ilir|mali|mak)|bozdur|' +
  '(yuksel|art|dus|cik|ol)([aeiu]r\\b|[ae]c[ae]k)|fiyat|kuru?\\b|oner|tavsiye|mantikli|' +
  'buy|sell|will\\b|price|rate\\b|recommend|best\\b';
const INCOME = 'gelir|kazan|income|earn';
const SPENDING =
  'harca|gider|masraf|ode(di|me|n)|git(ti|mis)|gidi?yo|nere(ye|lere)|verdi|yetm[ie]|' +
  'spen[dt]|expens|cost|pa(y|id)\\b|money (go|went)';

/** The first that matches decides, so the narrower topics come first. */
const TOPICS = [
  [
    'markets',
    stems(
      `(${ASSETS}).* (${TRADING})|(${TRADING}).* (${ASSETS})`,
      '(dolar|euro|avro|altin|bitcoin|btc) (bugun )?(kac|ne ?kadar)|hangi (hisse|fon|coin|kripto)',
      'yatirim (yap|tavsiye|oner)|yatir(ayim|sam|mali)|kredi cek|faiz|enflasyon',
      'invest(ing)?\\b|which (stock|fund|coin)|interest rate|inflation'
    ),
  ],
  ['budgets', stems('butce|limit|ast[iy][mk]', 'budget|overspen')],
  ['wealth', stems('birikim.* dagil')],
  [
    'saving',
    stems(
      'tas+ar+uf|birik|kenara|kis(abil|mal|mam|ayim|sam|arim|inti)|azalt|dusur|para art+ir',
      'sav(e|ing)|cut\\b|reduc|aside'
    ),
  ],
  [
    'wealth',
    stems(
      '(mal)?varli[kg]|portfoy|servet|yatirim|mulk',
      ASSETS,
      'net worth|asset|portfolio|wealth|investment'
    ),
  ],
  [
    'rises',
    stems(
      'art(t|an|is|mis|iyo)|yuksel|zam(?!an)|pahalan|degis|kiyas|karsilastir|aya gore|aydan (daha|fazla|cok)',
      'rose|ris(e|ing)|increas|(went|gone|going|go) up|gr[eo]w|compar|chang|than last'
    ),
  ],
  [
    'balance',
    stems(
      `(${INCOME}).* (gider|harca|expens|spen)`,
      'kal(an|di|ir|acak|mis|iyo)|param(iz)? var|bakiye|ay sonu|ozet',
      'left\\b|remain|balance|summar|overview'
    ),
  ],
  ['spending', stems(SPENDING)],
  ['income', stems(INCOME)],
  [
    'balance',
    stems(
      'durumum|(mali|finansal|maddi|genel|ay) durum|^durum|oneri(n|r)|tavsiyen|ne yapmali',
      '(am i|are we) doing|financ|any (advice|tips|suggestion)|you suggest'
    ),
  ],
] as const;

export type QuestionTopic = (typeof TOPICS)[number][0];

/** What a question in Turkish or English is about, as far as its words show. */
export function topicOf(question: string): QuestionTopic | undefined {
  const words = plainWords(question);
  return TOPICS.find(([, pattern]) => pattern.test(words))?.[0];
}
