import Big from 'big.js';
import { addMonthsToDay } from '../../calendar';
import {
  type Day,
  LAST_DAY,
  MAX_AMOUNT_MINOR,
  type Property,
  type Share,
  type Valuation,
} from '../../model';
import { type AmountProblem, sumOf } from '../../money';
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

const lastUpTo = <Item extends { date: Day }>(items: readonly Item[], day: Day) =>
  items.filter(({ date }) => date <= day).at(-1);

export const latestValuation = ({ valuations }: Property) => valuations.at(-1) ?? valuations[0];

/** The whole property's value by the valuation in force on a day, or else by the first. */
export const wholeValueOn = ({ valuations }: Property, day: Day) =>
  (lastUpTo(valuations, day) ?? valuations[0]).valueMinor;

export const shareOn = ({ share, shareChanges = [] }: Property, day: Day) =>
  lastUpTo(shareChanges, day)?.share ?? share;

/** The first day on which it no longer counts: that of its sale, or else of being put away. */
export const leavingDay = ({ sale, removedOn }: Property) => sale?.date ?? removedOn;

export const currentShare = (property: Property) =>
  shareOn(property, leavingDay(property) ?? LAST_DAY);

/** Each change of share while it was owned, with the share that it replaced. */
export const shareStepsOf = (property: Property) =>
  (property.shareChanges ?? [])
    .map((change, index, all) => ({ ...change, before: all[index - 1]?.share ?? property.share }))
    .filter(({ date }) => date <= (leavingDay(property) ?? LAST_DAY));

/** The fields that give a new share from a day on or, with no day, correct the current one. */
export function withShare({ shareChanges = [] }: Property, share: Share, from?: Day) {
  const date = from ?? shareChanges.at(-1)?.date;
  if (!date) return { share };
  return { shareChanges: [...shareChanges.filter(change => change.date < date), { date, share }] };
}

/** A property counts once it is both valued and owned. An appraisal may precede the purchase. */
export const firstCountedDay = ({ valuations: [first], purchaseDate, countedFrom }: Property) =>
  [purchaseDate, countedFrom].reduce<Day>(
    (last, day) => (day && day > last ? day : last),
    first.date
  );

export const needsValuation = (property: Property, today: Day) =>
  !leavingDay(property) && addMonthsToDay(latestValuation(property).date, FRESH_MONTHS) < today;

/** What the owner's share added to net worth on a day. */
export function propertyValueOn(property: Property, day: Day): number {
  const left = leavingDay(property);
  if (day < firstCountedDay(property) || (left && day >= left)) return 0;
  return shareOf(wholeValueOn(property, day), shareOn(property, day));
}

/**
 * What the current share cost, and when. The first part is at the purchase price, or else at the
 * first valuation. A part gained later is at that day's value, and one given up takes its cost away.
 */
export function outlaysOf(property: Property): Valuation[] {
  const { purchaseDate, purchaseMinor, valuations } = property;
  const first = {
    date: purchaseDate ?? valuations[0].date,
    valueMinor: shareOf(purchaseMinor ?? valuations[0].valueMinor, property.share),
  };
  return shareStepsOf(property).reduce(
    (outlays, { date, share, before }) => {
      const wholeMinor = wholeValueOn(property, date);
      const kept = { owned: shareOf(wholeMinor, share), of: shareOf(wholeMinor, before) };
      return kept.owned >= kept.of
        ? [...outlays, { date, valueMinor: kept.owned - kept.of }]
        : outlays.map(outlay => ({ ...outlay, valueMinor: shareOf(outlay.valueMinor, kept) }));
    },
    [first]
  );
}

/** Where a property stands: at its latest valuation, or at its price once sold. */
export function propertyFigures(property: Property) {
  const { area, sale } = property;
  const wholeMinor = sale?.valueMinor ?? wholeValueOn(property, property.removedOn ?? LAST_DAY);
  const shareMinor = shareOf(wholeMinor, currentShare(property));
  const basisMinor = sumOf(outlaysOf(property), outlay => outlay.valueMinor);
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

/** What a value typed for `day` is compared with: the valuation before it, or else the purchase. */
export function priceToCompare(property: Property, day: Day, correcting?: Day) {
  const { valuations, purchaseDate, purchaseMinor } = property;
  const earlier = lastUpTo(
    valuations.filter(({ date }) => date !== correcting),
    day
  );
  if (earlier) return { ...earlier, type: 'valuation' } as const;
  if (!purchaseMinor || (purchaseDate && purchaseDate > day)) return undefined;
  return { type: 'purchase', date: purchaseDate, valueMinor: purchaseMinor } as const;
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
