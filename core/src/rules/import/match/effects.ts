import { periodOf } from '../../../calendar';
import type { Day, Period } from '../../../model';
import { addTo } from '../lists';
import { type Charge, statementsOf } from '../../cards';
import { netAmount, signedAmount } from '../../ledger';
import type { Candidate, CardState } from './types';

type Counted = Pick<Candidate, 'type' | 'date' | 'status' | 'amountMinor' | 'cardId'>;

/** Adds up what an import does to each month's Kalan and to each card. */
export function createEffects(today: Day) {
  const months = new Map<Period, number>();
  const charges = new Map<string, Charge[]>();
  const move = (date: Day, minor: number) =>
    months.set(periodOf(date), (months.get(periodOf(date)) ?? 0) + minor);

  return {
    months,

    /** `sign` is -1 for a row as it was before the import changed it. */
    count({ type, date, status, cardId, amountMinor }: Counted, sign = 1) {
      const row = { type, amountMinor: sign * (amountMinor ?? 0) };
      if (status === 'realised') move(date, signedAmount(row));
      if (cardId)
        addTo(charges, cardId, {
          date,
          amountMinor: netAmount(row),
          planned: status === 'planned',
        });
    },

    /** A copy of a card's state, with the rows counted so far. */
    onCard: (state: CardState): CardState => ({
      ...state,
      run: { ...state.run, charges: [...state.run.charges, ...(charges.get(state.card.id) ?? [])] },
    }),

    /** Counts "Girilmemiş kart harcaması", which follows from a card's rows and bank totals. */
    countUnentered(after: CardState, before?: CardState) {
      if (after.corrections.length === 0) return;
      const earlier = before ? statementsOf(before, before.run, today) : [];
      statementsOf(after, after.run, today).forEach(({ closingDate, differenceMinor }, index) => {
        const change =
          Math.max(0, differenceMinor) - Math.max(0, earlier[index]?.differenceMinor ?? 0);
        if (change !== 0) move(closingDate, -change);
      });
    },
  };
}
