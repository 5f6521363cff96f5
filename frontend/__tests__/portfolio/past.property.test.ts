import { addDays, changeOver, type Day, type Property, withShare } from '@evcek/core';
import fc from 'fast-check';
import { CorrectionNeeded, type HoldingWrites } from '../../src/services/portfolio/holdingService';
import { type Diary, openDiary } from './diary';
import { flat, money, valued } from './support';

interface Given {
  writes: HoldingWrites;
  /** Picks one of two properties or currencies. */
  which: number;
  size: number;
  date: Day;
}
type Held = Property & { id: string };

const CURRENCIES = ['USD', 'EUR'];
const sixteenths = (size: number) => ({ owned: (size % 16) + 1, of: 16 });

/** These add or remove, and move no price. */
const FLOWS = {
  hold: ({ writes, which, size }: Given) => writes.save(money(CURRENCIES[which], String(size))),
  drop: ({ writes, which }: Given) => writes.remove(CURRENCIES[which]),
  save: ({ writes, size }: Given) =>
    writes.save({ id: 'savings', assetClass: 'deposit', symbol: 'Vadeli', quantity: String(size) }),
  holdUnpriced: ({ writes, size }: Given) => writes.save(money('XYZ', String(size))),
};

const PROPERTY_FLOWS = {
  changeShare: ({ writes, size, date }: Given, held: Held) =>
    writes.editProperty(held.id, withShare(held, sixteenths(size), date)),
  correctShare: ({ writes, size }: Given, held: Held) =>
    writes.editProperty(held.id, withShare(held, sixteenths(size))),
  datePurchase: ({ writes, date }: Given, { id }: Held) =>
    writes.editProperty(id, { purchaseDate: date }),
  putAway: ({ writes }: Given, { id }: Held) => writes.putAway(id),
  putBack: ({ writes }: Given, { id }: Held) =>
    writes.editProperty(id, { sale: null, removedOn: undefined }),
  remove: ({ writes }: Given, { id }: Held) => writes.remove(id),
};

const REVALUATIONS = {
  revalue: ({ writes, size, date }: Given, { id }: Held) =>
    writes.putValuation(id, valued(date, size)),
  correct: ({ writes, size, date }: Given, { id, valuations }: Held) =>
    writes.putValuation(id, valued(date, size), valuations[0].date),
  sell: ({ writes, size, date }: Given, { id }: Held) =>
    writes.editProperty(id, { sale: valued(date, size) }),
};

const ON_PROPERTY = { ...PROPERTY_FLOWS, ...REVALUATIONS };

const stepsOf = (...actions: string[]) =>
  fc.array(
    fc.record({
      action: fc.constantFrom(...actions),
      which: fc.nat(1),
      size: fc.integer({ min: 1, max: 5000 }),
      daysAgo: fc.constantFrom(0, 0, 1, 4, 40),
      confirms: fc.boolean(),
      daysAfter: fc.nat(2),
    }),
    { minLength: 12, maxLength: 24 }
  );
type Step = ReturnType<typeof stepsOf> extends fc.Arbitrary<(infer One)[]> ? One : never;

/** Acts as the forms do. Says whether the user confirmed a correction. */
async function act(diary: Diary, { action, daysAgo, confirms, which, size }: Step) {
  const id = `flat${which}`;
  const held = (await diary.phone.portfolio.find(id)) as Held | null;
  const date = addDays(diary.today(), -daysAgo);
  async function work(writes: HoldingWrites) {
    const given = { writes, which, size, date };
    if (action === 'quote') diary.prices[CURRENCIES[which]] = size / 100;
    else if (action in FLOWS) await FLOWS[action as keyof typeof FLOWS](given);
    else if (held) await ON_PROPERTY[action as keyof typeof ON_PROPERTY](given, held);
    else await writes.save({ ...flat(valued(date, size)), id });
  }
  try {
    await work(diary.holdings);
    return false;
  } catch (error) {
    if (!(error instanceof CorrectionNeeded)) throw error;
    if (confirms) await work(diary.holdings.correcting);
    return confirms;
  }
}

const RUNS = { seed: 13, numRuns: 40 };

test('only a confirmed correction changes a past point, and the two parts add up', () =>
  fc.assert(
    fc.asyncProperty(
      stepsOf('quote', 'quote', ...Object.keys({ ...FLOWS, ...ON_PROPERTY })),
      async steps => {
        const diary = await openDiary();
        let past: Record<Day, string> = {};
        for (const step of steps) {
          const corrected = await act(diary, step);
          await diary.record();
          const points = await diary.points();
          const chart = Object.fromEntries(points.map(one => [one.date, String(one.valueMinor)]));
          if (corrected) past = Object.fromEntries(Object.keys(past).map(day => [day, chart[day]]));
          expect(chart).toMatchObject(past);

          const { totalMinor } = await diary.phone.portfolio.netWorth();
          for (const [index, first] of points.slice(0, -1).entries()) {
            const { valueMinor, addedMinor } = changeOver(points.slice(index))!.parts!;
            expect(String(valueMinor + addedMinor)).toBe(String(totalMinor - first.valueMinor));
          }
          if (step.daysAfter > 0 && totalMinor > 0n) past[diary.today()] = String(totalMinor);
          await diary.nextDay(step.daysAfter);
        }
      }
    ),
    RUNS
  ));

test('while no price or valuation moves, nothing is a change in value', () =>
  fc.assert(
    fc.asyncProperty(stepsOf(...Object.keys({ ...FLOWS, ...PROPERTY_FLOWS })), async steps => {
      const diary = await openDiary();
      Object.assign(diary.prices, { USD: 42.3517, EUR: 49.0009 });
      await diary.holdings.save(money('TRY', '1'));
      await diary.nextDay();
      for (const step of steps) {
        await act(diary, step);
        await diary.nextDay(step.daysAfter);
      }
      expect((await diary.parts())?.[0]).toBe(0);
    }),
    RUNS
  ));
