const KEY_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
const LONGEST_WORD = 30;
const KEYS = KEY_ROWS.join(' ');

/**
 * Only long or very common words are restored. Short names of things are one slip away from other
 * things: kira and bira, kredi and kedi, tatil and tatlı.
 */
const RESTORABLE =
  /^(harc[ai].|market|fatura|toplam|butce|gider|gelir|kazan[dc]|biriktir|tasarruf|kategori|karsilastir|ortalama|ulasim|sagli[kg]|egitim|aboneli|eglence|varli[kg]|arali[kg]|masraf|maasim|odedi|verdi|(kadar|gecen|haric|kaldi|nereye|spen[dt]|much|month)$|spending|grocer|expense|budget|receive|income)/;

const RUN_TOGETHER =
  /^(ne(?=ka?da?r)|(?:bu|gecen)(?=ay|yil|sene)|en(?=cok|fazla)|kac(?=para|tl|lira)|(?:ay|yil|sene)(?=sonu|basindan))(.+)/;

/** "nekadar" and "geçenay" as two words each. */
export const separated = (word: string) => RUN_TOGETHER.exec(word)?.slice(1) ?? [word];

/** What a word may have been before one slip: a letter doubled, added, dropped, swapped or missed by a key. */
export function respellings(word: string) {
  if (word.length > LONGEST_WORD) return [];
  const slips = Array.from({ length: word.length }, (_, index) => {
    const [head, letter, tail] = [
      word.slice(0, index + 1),
      word.charAt(index + 1),
      word.slice(index + 2),
    ];
    const key = KEYS.indexOf(letter);
    return [
      head + tail,
      head + tail.charAt(0) + letter + tail.slice(1),
      ...[key - 1, key + 1].map(beside => head + KEYS.charAt(beside) + tail),
      ...Array.from(KEY_ROWS.join(''), dropped => head + dropped + letter + tail),
    ];
  });
  return [
    word.replace(/(.)\1{2,}|(.)\2$/g, '$1$2'),
    ...slips.flat().filter(slip => RESTORABLE.test(slip)),
  ];
}
