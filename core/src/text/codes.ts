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
