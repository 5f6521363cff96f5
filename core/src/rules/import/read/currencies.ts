import { foldText } from '../../../text';

export const LIRA = 'TRY';

const SPELLINGS: Record<string, string> = {
  TRY: 'try|tl|ytl|trl|turk lirasi|turkish lira|lira|₺',
  USD: 'usd|dolari?|dollars?|\\$',
  EUR: 'euro?|avro|€',
  GBP: 'gbp|sterlini?|£',
  XAU: 'xau|altin hesabi',
};
const OTHER_CODES = 'chf|jpy|sar|aed|cad|aud|rub|sek|nok|dkk|cny|kwd|qar|azn|bgn|pln|czk|huf|xag';

/** Matches the folded name, code or symbol of a currency. */
export const CURRENCY = [...Object.values(SPELLINGS), OTHER_CODES].join('|');

const AS_A_WORD = new RegExp(`(?:^|[^a-z])(${CURRENCY})(?![a-z])`, 'g');
const BY_CODE = Object.entries(SPELLINGS).map(
  ([code, spellings]) => [code, new RegExp(`^(${spellings})$`)] as const
);

export const currencyCode = (spelling: string) =>
  BY_CODE.find(([, pattern]) => pattern.test(spelling))?.[0] ?? spelling.toUpperCase();

export const withoutCurrency = (folded: string) => folded.replace(AS_A_WORD, '');

/** The currency that a folded text names, if it names exactly one. */
export function currencyIn(folded: string): string | undefined {
  const codes = new Set(
    Array.from(folded.matchAll(AS_A_WORD), ([, name = '']) => currencyCode(name))
  );
  return codes.size === 1 ? [...codes][0] : undefined;
}

/** A cell of a currency column. Whatever is not known to be lira is not taken for it. */
export function currencyOfCell(cell: string): string | undefined {
  const folded = foldText(cell.normalize('NFKC')).replaceAll('.', '');
  return currencyIn(folded) ?? (/[a-z]/.test(folded) ? folded.toUpperCase() : undefined);
}
