import { foldText } from '../../text';

/** Latin letters with their accents, for use inside a character class. */
export const LETTERS = 'a-zA-ZÀ-ÖØ-öø-ž';

const WORD = new RegExp(`[${LETTERS}\\d]+(?:['’][${LETTERS}]+)?`, 'g');

/** What may follow a folded noun: plural, possessive, case and question, or the English plural. */
const ENDINGS =
  /^(e?s|(l[ae]r)?([iu]?[mn]([iu]z)?|s?[iu])?(n?[dt][ae](n|ki)?|[ny]?[aeiu]|n?[iu]n|y?l[ae])?(m[iu])?)$/;

/** A last consonant softens before a vowel: yemek, yemeğe; kitap, kitaba. */
const SOFTENED: Record<string, string> = { k: 'g', p: 'b', t: 'd' };

const wordsOf = (text: string) =>
  Array.from(text.matchAll(WORD), ({ 0: word, index }) => ({
    folded: foldText(word).replace("'", ''),
    start: index,
    end: index + word.length,
  }));

/** The words alone, folded: "Market'e NE kadar?" is "markete ne kadar". */
export const plainWords = (text: string) =>
  wordsOf(text)
    .map(word => word.folded)
    .join(' ');

function isFormOf(noun: string, word = '') {
  const softened = noun.replace(/[kpt]$/, last => SOFTENED[last] ?? last);
  return [noun, softened].some(
    stem => word.startsWith(stem) && ENDINGS.test(word.slice(stem.length))
  );
}

/** Finds where a text gives a name, in any case, with or without Turkish letters and suffixes. */
export function mentionFinder(text: string) {
  const words = wordsOf(text);
  return (name: string) => {
    const nouns = wordsOf(name);
    return words.flatMap(({ start }, index) => {
      const run = words.slice(index, index + nouns.length);
      const last = run[nouns.length - 1];
      const matches = nouns.every(({ folded }, place) => isFormOf(folded, run[place]?.folded));
      return last && matches ? [{ start, end: last.end }] : [];
    });
  };
}
