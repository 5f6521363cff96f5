import { foldText } from '../../text';
import { matchWord } from './reading/endings';

/** Latin letters with their accents, for use inside a character class. */
export const LETTERS = 'a-zA-ZÀ-ÖØ-öø-ž';

const WORD = new RegExp(`[${LETTERS}\\d]+(?:['’][${LETTERS}]+)?`, 'g');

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

/** With Turkish endings, or as an English plural. */
const isFormOf = (noun: string, word = '') =>
  Boolean(matchWord(`${noun}+`, word) ?? matchWord(`${noun}*`, word));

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
