import Big from 'big.js';
import { addMonthsToDay } from '../../calendar';
import { type Day, MAX_AMOUNT_MINOR, type Property, type Share, type Valuation } from '../../model';
import type { AmountProblem } from '../../money';
import type { Reading } from '../../reading';
import { comparePlain } from '../../text';
import { roundedQuotient } from './rounding';

const FRESH_MONTHS = 6;
const SQUARE_METRES = { m2: 1, donum: 1000 };
const SURPRISING_FACTOR = 10;

export const isWhole = ({ owned, of }: Share) => owned === of;
export const writeShare = ({ owned, of }: Share) => `${owned}/${of}`;

export const shareOf = (wholeMinor: number, { owned, of }: Share) =>
  Number(roundedQuotient(new Big(wholeMinor).times(owned), of));

const lastUpTo = (valuations: readonly Valuation[], day: Day) =>
  valuations.filter(({ date }) => date <= day).at(-1);

export const latestValuation = ({ valuations }: Property) => valuations.at(-1) ?? valuations[0];

export const needsValuation = (property: Property, today: Day) =>
  !property.sale && addMonthsToDay(latestValuation(property).date, FRESH_MONTHS) < today;

/** A property counts once it is both valued and owned. An appraisal may precede the purchase. */
export const firstCountedDay = ({ valuations: [first], purchaseDate }: Property) =>
  purchaseDate && purchaseDate > first.date ? purchaseDate : first.date;

/** What the owner's share added to net worth on a day. */
export function propertyValueOn(property: Property, day: Day): number {
  if (day < firstCountedDay(property) || (property.sale && day >= property.sale.date)) return 0;
  return shareOf(lastUpTo(property.valuations, day)?.valueMinor ?? 0, property.share);
}

/** Where a property stands: at its latest valuation, or at its price once sold. */
export function propertyFigures(property: Property) {
  const { share, area, purchaseMinor, valuations, sale } = property;
  const wholeMinor = (sale ?? latestValuation(property)).valueMinor;
  const shareMinor = shareOf(wholeMinor, share);
  const basisMinor = shareOf(purchaseMinor ?? valuations[0].valueMinor, share);
  const squareMetres = area && new Big(area.size).times(SQUARE_METRES[area.unit]);
  return {
    wholeMinor,
    shareMinor,
    basisMinor,
    gainMinor: shareMinor - basisMinor,
    perSquareMetreMinor: squareMetres && roundedQuotient(new Big(wholeMinor), squareMetres),
  };
}

export interface Milestone extends Valuation {
  type: 'purchase' | 'valuation' | 'sale';
}

/** Every dated price of the whole property, oldest first. */
export function milestonesOf({ purchaseDate, purchaseMinor, valuations, sale }: Property) {
  const all = valuations.map((valuation): Milestone => ({ ...valuation, type: 'valuation' }));
  if (purchaseDate && purchaseMinor) {
    all.unshift({ type: 'purchase', date: purchaseDate, valueMinor: purchaseMinor });
  }
  if (sale) all.push({ ...sale, type: 'sale' });
  return all.sort((a, b) => comparePlain(a.date, b.date));
}

/** What a value typed for `day` is compared with: the valuation before it, or else the nearest. */
export function valuationToCompare({ valuations }: Property, day: Day, correcting?: Day) {
  const others = valuations.filter(({ date }) => date !== correcting);
  return lastUpTo(others, day) ?? others[0] ?? valuations[0];
}

/** Ten times or a tenth is more often a slipped zero than a real change. */
export const isSurprising = (valueMinor: number, earlierMinor: number) =>
  valueMinor >= earlierMinor * SURPRISING_FACTOR || valueMinor * SURPRISING_FACTOR <= earlierMinor;

export function changedByPercent(
  valueMinor: number,
  percent: string
): Reading<number, AmountProblem> {
  const value = Number(roundedQuotient(new Big(percent).plus(100).times(valueMinor), 100));
  if (value < 1) return { problem: 'notPositive' };
  return value > MAX_AMOUNT_MINOR ? { problem: 'tooLarge' } : { value };
}
