import { MAX_NOTE_LENGTH, tidyText } from '../../../model';

const TURKISH_IBAN = /TR(?:[ .-]?\d){24}/gi;
const OTHER_IBAN = /\b[A-Z]{2}\d\d ?(?:[A-Z]{4})?(?: ?\d){10,30}/g;
const GROUPED_CARD = /\d{4}(?:[ .-]\d{4}){3}|\d{4}[ .-]\d{6}[ .-]\d{5}/g;
/** An identity number has eleven digits, and a card number more. */
const LONG_NUMBER = /\d{11,}/g;

function masked(number: string) {
  const digits = number.replace(/\D/g, '');
  return `****${digits.length > 11 ? digits.slice(-4) : ''}`;
}

/** A bank's text as a note: no full card number, IBAN or identity number, and not too long. */
export const noteOf = (text: string) =>
  tidyText(
    [TURKISH_IBAN, OTHER_IBAN, GROUPED_CARD, LONG_NUMBER]
      .reduce((note, pattern) => note.replace(pattern, masked), text)
      .normalize('NFC')
      .slice(0, MAX_NOTE_LENGTH)
  );
