/** Drops spaces and invisible marks, and reads a Turkish keyboard's İ and ı as the plain letters. */
const plain = (text: string) =>
  text
    .normalize('NFC')
    .replace(/[\s\u200b-\u200f]|\u0307/g, '')
    .replace(/[İı]/g, 'i');

/** An invite code or a ticker as typed: "bimas" is BIMAS, never BİMAS. */
export const normaliseCode = (text: string) => plain(text).toUpperCase();

/** An address as typed: "INFO@" is info@, never ınfo@. */
export const normaliseEmail = (text: string) => plain(text).toLowerCase();

/**
 * The code in a message that was pasted whole. Ours put it after a colon, in capitals and digits,
 * and a chat app may add a time and a name before it. Text with no such word comes back as it is.
 */
export function codeIn(message: string, length: number) {
  const word = `([A-Z0-9]{${length}})(?![\\p{L}\\d])`;
  const afterColon = new RegExp(`:[^\\p{L}\\d]*${word}`, 'gu');
  const alone = new RegExp(`(?:^|[^\\p{L}\\d])${word}`, 'gu');
  const last = (pattern: RegExp) => [...message.matchAll(pattern)].at(-1)?.[1];
  return last(afterColon) ?? last(alone) ?? message;
}
