const ALPHABET = 'aAbBcCçÇdDeEfFgGğĞhHıIiİjJkKlLmMnNoOöÖpPqQrRsSşŞtTuUüÜvVwWxXyYzZ';
/** Spaces, digits and ASCII signs rank below this and so before the letters; emoji rank after. */
const FIRST_LETTER_RANK = 128;

/** Both cases of a letter rank alike, and â ranks as a. */
function rank(character: string): number {
  const letter = ALPHABET.includes(character) ? character : character.normalize('NFD').charAt(0);
  const index = ALPHABET.indexOf(letter);
  return index < 0 ? character.charCodeAt(0) : FIRST_LETTER_RANK + Math.floor(index / 2);
}

/** Orders days, periods and ids, whose plain order is their real one. */
export const comparePlain = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

/** Turkish order of composed text, on every engine: Çocuk before Diğer, Isınma before İnternet. */
export function compareTurkish(a: string, b: string): number {
  for (let place = 0; place < Math.min(a.length, b.length); place += 1) {
    const difference = rank(a.charAt(place)) - rank(b.charAt(place));
    if (difference !== 0) return difference;
  }
  return a.length - b.length;
}
