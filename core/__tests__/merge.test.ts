import fc from 'fast-check';
import {
  cellsOf,
  differingCells,
  type Kind,
  mergeVersions,
  NO_BASE,
  type Origin,
  reconcile,
  rulesOf,
  skipMeantBy,
  stampsOfDelete,
  stampsOfEdit,
  upgraded,
  type Version,
} from '../src';

const RUNS = { seed: 11, numRuns: 300 };
const START = Date.UTC(2027, 2, 1);

const stored = (kind: Kind, data: object, stamp = START): Version => ({
  stamp,
  stamps: null,
  data: rulesOf(kind).schema.parse(data),
});
const BILL = stored('transaction', {
  type: 'expense',
  amountMinor: 80_000,
  categoryId: 'bills',
  date: '2027-03-20',
  status: 'planned',
});
const valuation = (day: number, valueMinor = day) => ({ date: `2027-01-1${day}`, valueMinor });
const FLAT = stored('holding', {
  assetClass: 'property',
  name: 'Ev',
  kind: 'house',
  valuations: [valuation(1), valuation(2)],
});

function edited(kind: Kind, row: Version, values: object, after: number, by: Origin = 'person') {
  const data = rulesOf(kind).schema.parse({ ...row.data, ...values });
  const cells = differingCells(cellsOf(kind, row.data), cellsOf(kind, data));
  return { ...stampsOfEdit({ by, clock: START + after }, cells, row), data };
}

const few = fc.integer({ min: 1, max: 3 });
const CHANGES: [Kind, Version, fc.Arbitrary<object>][] = [
  [
    'transaction',
    BILL,
    fc.oneof(
      fc.record({ amountMinor: few }),
      fc.record({ note: fc.constantFrom('a', 'b', '') }),
      fc.record({ status: fc.constantFrom('planned', 'realised') }),
      fc.record({ cardId: fc.constantFrom('bonus', undefined) }),
      fc.constant({ type: 'income', categoryId: 'salary' }),
      fc.constant({ type: 'expense', categoryId: 'food' })
    ),
  ],
  [
    'holding',
    FLAT,
    fc.oneof(
      fc.record({ note: fc.constantFrom('a', 'b') }),
      fc.tuple(fc.subarray([2, 3, 4]), few).map(([days, value]) => ({
        valuations: [valuation(1), ...days.map(day => valuation(day, value))],
      }))
    ),
  ],
];

describe.each(CHANGES)('merging versions of a %s', (kind, base, change) => {
  // Times are close, so that ties are common.
  const time = fc.integer({ min: 1, max: 6 });
  const history = (origin: fc.Arbitrary<Origin>) =>
    fc
      .array(fc.tuple(change, time, origin), { maxLength: 3 })
      .map(edits => edits.reduce<Version>((row, edit) => edited(kind, row, ...edit), base));
  const wholeRow = fc
    .tuple(change, time)
    .map(([values, after]) => stored(kind, { ...base.data, ...values }, START + after));
  const live = fc.oneof(history(fc.constantFrom('person', 'app', 'undo')), wholeRow);
  const tombstone = time.map(after => ({
    ...stampsOfDelete({ by: 'person', clock: START + after }, base),
    data: null,
  }));
  const mergeAll = (versions: Version[]) =>
    versions.reduce((a, b) => mergeVersions(kind, a, b), base);
  const reordered = (version: fc.Arbitrary<Version>) =>
    fc.array(version, { minLength: 2, maxLength: 4 }).chain(all => {
      const twice = fc.shuffledSubarray([...all, ...all], { minLength: all.length * 2 });
      return fc.tuple(fc.constant(all), twice);
    });

  it('gives one result in any order, however often each comes', () => {
    fc.assert(
      fc.property(reordered(live), ([once, twice]) => {
        expect(mergeAll(twice)).toEqual(mergeAll(once));
      }),
      RUNS
    );
  });

  it('agrees in any order on whether the row is deleted', () => {
    fc.assert(
      fc.property(reordered(fc.oneof(live, tombstone)), ([once, twice]) => {
        expect(!mergeAll(twice).data).toBe(!mergeAll(once).data);
      }),
      RUNS
    );
  });

  it('gives the same row on whichever phone two changes meet', () => {
    const any = fc.oneof(live, tombstone);
    fc.assert(
      fc.property(any, any, (a, b) => {
        expect(reconcile(kind, a, b, base).merged.data).toEqual(
          reconcile(kind, b, a, base).merged.data
        );
      }),
      RUNS
    );
  });

  it('keeps or lists each value that a person changed', () => {
    const typed = history(fc.constant('person'));
    fc.assert(
      fc.property(typed, typed, (a, b) => {
        const { merged, losses } = reconcile(kind, a, b, base);
        for (const { data } of [a, b]) {
          const cells = cellsOf(kind, data);
          const gone = differingCells(cells, cellsOf(kind, merged.data));
          const lost = differingCells(cells, cellsOf(kind, base.data)).filter(name =>
            gone.includes(name)
          );
          expect(losses).toEqual(expect.arrayContaining(lost.map(cell => ({ cell, data }))));
        }
      }),
      RUNS
    );
  });
});

describe('two unaware changes', () => {
  const meet = (mine: Version, theirs: Version, base = BILL) =>
    reconcile('transaction', mine, theirs, base);
  const edit = (values: object, after: number, by?: Origin) =>
    edited('transaction', BILL, values, after, by);

  it("give a cell to a person's earlier write over the app's, and list nothing", () => {
    expect(meet(edit({ amountMinor: 1 }, 900, 'app'), edit({ amountMinor: 2 }, 5))).toMatchObject({
      merged: { data: { amountMinor: 2 } },
      losses: [],
    });
  });

  it('keep a type with its category', () => {
    const income = edit({ type: 'income', categoryId: 'salary' }, 5);
    expect(meet(income, edit({ categoryId: 'food' }, 9))).toMatchObject({
      merged: { data: { type: 'expense', categoryId: 'food' } },
      losses: [{ cell: 'categoryId', data: income.data }],
    });
  });

  it('do not let an absent field clear a value where both made the row', () => {
    const withCard = stored('transaction', { ...BILL.data, cardId: 'bonus', note: 'Su' });
    expect(meet({ ...BILL, stamp: START + 9 }, withCard, NO_BASE)).toMatchObject({
      merged: { data: withCard.data },
      losses: [],
    });
  });

  it('let the later row win whole if the merged one would break its rules', () => {
    const [first, second] = [1, 2].map(day =>
      edited('holding', FLAT, { valuations: [valuation(day)] }, day)
    );
    expect(reconcile('holding', first, second, FLAT)).toMatchObject({
      merged: { data: second.data },
      losses: [{ cell: null, data: first.data }],
    });
    const merged = mergeVersions('holding', second, first);
    expect(mergeVersions('holding', first, merged).data).toEqual(second.data);
  });
});

describe('a format 1 row', () => {
  const row = (id: string, values = {}) =>
    ({ kind: 'transaction', id, data: { ...BILL.data, ...values } }) as const;

  it.each([
    [row('template:a:b:2027-02', { templateId: 'a:b' }), { billPeriod: '2027-02' }],
    [row('reminder:su:2027-02-28'), { reminderId: 'su', billPeriod: '2027-02' }],
    [row('plan:3'), {}],
  ])('gets the bill link that its id held (%#)', (old, link) => {
    expect(upgraded(upgraded(old))).toEqual({ ...old, data: { ...old.data, ...link } });
  });

  it('is left alone once format 2 has changed it', () => {
    const unlinked = { ...row('reminder:su:2027-02-28'), stamps: { billPeriod: START } };
    expect(upgraded(unlinked)).toBe(unlinked);
  });

  it("means a skip if it is the tombstone of a template's row", () => {
    const gone = { ...row('template:kira:2027-02'), data: null };
    expect(skipMeantBy(gone)).toMatchObject({ templateId: 'kira', period: '2027-02' });
    expect(
      skipMeantBy({ ...gone, ...stampsOfDelete({ by: 'person', clock: START }) })
    ).toBeUndefined();
  });
});
