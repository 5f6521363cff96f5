import { MAX_NOTE_LENGTH, tidyText } from '../../../model';

const TURKISH_IBAN = /[Tt][Rr](?:[ .-]?\d){24}/;
const OTHER_IBAN = /\b[A-Z]{2}\d\d ?(?:[A-Z]{4})?(?: ?\d){10,30}/;
const GROUPED_CARD = /\d{4}(?:[ .-]\d{4}){3,}|\d{4}[ .-]\d{6}[ .-]\d{5}/;
/** An identity number has eleven digits, and a card number more. */
const LONG_NUMBER = /\d{11,}/;

const PRIVATE_NUMBER = new RegExp(
  [TURKISH_IBAN, OTHER_IBAN, LONG_NUMBER, GROUPED_CARD].map(({ source }) => source).join('|'),
  'g'
);

function masked(number: string) {
  const digits = number.replace(/\D/g, '');
  return `****${digits.length > 11 ? digits.slice(-4) : ''}`;
}

/** A bank's text as a note: no full card number, IBAN or identity number, and not too long. */
export const noteOf = (text: string) =>
  tidyText(text.replace(PRIVATE_NUMBER, masked).normalize('NFC').slice(0, MAX_NOTE_LENGTH));
