const ALPHABET = 'abcçdefgğhıijklmnoöpqrsştuüvwxyz';
/** Spaces, digits and ASCII signs rank below this and so before the letters; emoji rank after. */
const FIRST_LETTER_RANK = 128;

const lowerTurkish = (text: string) =>
  text.normalize('NFC').replaceAll('İ', 'i').replaceAll('I', 'ı').toLowerCase();

function rank(character: string): string {
  const letter = ALPHABET.includes(character) ? character : character.normalize('NFD').charAt(0);
  const index = ALPHABET.indexOf(letter);
  return index < 0 ? character : String.fromCharCode(FIRST_LETTER_RANK + index);
}

const sortKey = (text: string) => Array.from(lowerTurkish(text), rank).join('');

/** Orders days, periods and ids, whose plain order is their real one. */
export const comparePlain = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

/** Turkish dictionary order, the same on every engine: Çocuk before Diğer, Isınma before İnternet. */
export const compareTurkish = (a: string, b: string) => comparePlain(sortKey(a), sortKey(b));
