/** Matches folded words by how they start, since Turkish adds its grammar at the end. */
const stems = (...lists: string[]) => new RegExp(`\\b(${lists.join('|')})`);

/** A word from each list, in either order. */
const both = (one: string, other: string) => `^(?=.*\\b(${one}))(?=.*\\b(${other}))`;

const ASSETS =
  'altin(?!d)|doviz|dolar|euro|avro|hisse(?![dt])|borsa|fon(?!k)|kripto|bitcoin|btc|coin|' +
  'gayrimenkul|arsa|gold|dollar|stock|shares|funds?\\b|crypto|propert|real estate';
const TRADING =
  'al(ayim|alim|sam|sak|inir|mali)|sat(ayim|alim|sam|sak|ilir|mali)|bozdur|' +
  '(yuksel|art|dus|cik|ol)([aeiu]r\\b|[ae]c[ae]k)|fiyat|kuru?\\b|oner|tavsiye|mantikli|' +
  'buy|sell|will\\b|price|rate\\b|recommend|best\\b';
const INCOME = 'gelir|kazan(c|di[mk]|iyo|mis[iy])|income|earn';
const EXPENSES = 'harc[ai]|gider|masraf|spen[dt]|expens';
const CHANGE =
  'art(t|an|is|mis|iyo)|yuksel|zam(?!an)|pahalan|azal|dus(tu|mus|en)|degis|kiyas|karsilastir|' +
  'aya gore|aydan (daha|fazla|cok)|' +
  'rose|ris(e|ing)|increas|(went|gone|going|go) (up|down)|gr[eo]w|fell|compar|chang|than last';

/** The first that matches decides, so the narrower topics come first. */
const TOPICS = [
  [
    'markets',
    stems(
      both(ASSETS, TRADING),
      '(dolar|euro|avro|altin|bitcoin|btc) (bugun )?(kac|ne ?kadar)|hangi (hisse|fon|coin|kripto)',
      'yatirim (yap|tavsiye|oner)|yatir(ayim|sam|mali)|kredi cek|faiz|enflasyon',
      '(param|birikim)\\w* \\w+ degerlendir',
      'invest(ing)?\\b|which (stock|fund|coin)|interest rate|inflation'
    ),
  ],
  [
    'otherRecords',
    stems(
      'hedef(ler)?(im|e\\b)|hatirlat|yaklasan|son odeme|borcum(uz)? (ne ?kadar|kac|var|kal)',
      '(my|our) (savings )?goal|remind|upcoming|owe\\b'
    ),
  ],
  ['budgets', stems('butce(?!\\w* nere)|limit|ast[iy][mk]', 'budget|overspen')],
  ['wealth', stems(both('birikim', 'dagil|var\\b'))],
  [
    'saving',
    stems(
      'tas+ar+uf|birik|kenara|kis(abil|mal|mam|ayim|sam|arim|inti)|azalt|dusur|art+ir(abil|mak)',
      'sav(e|ing)|cut\\b|reduc|aside|afford'
    ),
  ],
  [
    'wealth',
    stems(
      ASSETS,
      '(mal)?varli[kg]|portfoy|servet|yatirim|mulk|net deger|(evim|dairem|tarlam)\\w* deger',
      'net worth|asset|portfolio|wealth|investment|diversif'
    ),
  ],
  ['balance', stems(both(INCOME, EXPENSES))],
  ['income', stems(both(INCOME, CHANGE))],
  ['rises', stems(CHANGE)],
  [
    'spending',
    stems(
      EXPENSES,
      'ode(di|me|n|yece)|verdi[mk]|para(m|miz)? yetm',
      both('para|maas|butce|gelir|kadar|nere|cok', 'git(ti|mis)|gidi?yo|uctu|bitti'),
      'cost|pa(y|id)\\b|money (go|went)'
    ),
  ],
  ['income', stems(INCOME)],
  [
    'balance',
    stems(
      'kal(an|di|ir|acak|mis|iyo)|param(iz)? var|bakiye|ay sonu|ozet|artida|ekside|ay nasil',
      'durumum|(mali|finansal|maddi|genel|ay) durum|^durum|oneri|tavsiye(n| ver)|ne yapmali',
      'left\\b|remain|balance|summar|overview',
      '(am i|are we) doing|financ|any (advice|tips|suggestion)|you suggest'
    ),
  ],
] as const;

export type QuestionTopic = (typeof TOPICS)[number][0];

/** What a question in Turkish or English is about, as far as its folded words show. */
export const topicOf = (words: string): QuestionTopic | undefined =>
  TOPICS.find(([, pattern]) => pattern.test(words))?.[0];
