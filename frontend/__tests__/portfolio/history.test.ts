import { addDays, changeOver, FIRST_DAY } from '@evcek/core';
import { seedPortfolio } from '@evcek/dev/demo/portfolio';
import { openPhone, type Phone } from '@evcek/dev/phone/nodePhone';
import { type PastDay, recordPastDays } from '@evcek/dev/phone/pastSnapshots';
import fc from 'fast-check';
import { axisTicks } from '../../src/components/DateChart/scale';
import { flat, money, totalOf, valued } from './support';

const TODAY = '2027-03-10';
let phone: Phone;
beforeEach(async () => {
  phone = await openPhone({ now: () => Date.parse(`${TODAY}T12:00:00`) });
});

const record = (...days: PastDay[]) => recordPastDays(phone, days);
const history = (withProperty = true, from = FIRST_DAY) =>
  phone.portfolio.history({ from, today: TODAY, withProperty });
const lines = async (...range: Parameters<typeof history>) =>
  (await history(...range)).map(({ date, valueMinor, events }) =>
    [date.slice(5), valueMinor / 100n, ...events.map(event => event.type)].join(' ')
  );

test('correcting a mistyped valuation corrects the chart', async () => {
  await phone.holdings.save(flat(valued('2026-03-01', 20_000)));
  await record(['2027-03-01', 50]);
  await phone.holdings.correcting.putValuation('flat', valued('2027-03-05', 2500));
  await phone.holdings.correcting.putValuation('flat', valued('2026-03-02', 2000), '2026-03-01');
  expect(await lines()).toEqual(['03-01 2050', '03-10 2500']);
  expect(await lines(false)).toEqual(['03-01 50', '03-10 0']);
  expect(await lines(true, '2027-03-02')).toEqual(['03-10 2500']);
});

test('the days a property starts and stops counting are marked', async () => {
  await phone.holdings.save({
    ...flat(valued('2027-02-10', 2000), valued('2027-02-15', 2100)),
    sale: valued('2027-03-01', 2300),
  });
  await phone.holdings.save(money('TRY', '70'));
  await record(['2027-02-01', 50], ['2027-02-20', 60]);
  expect(await lines()).toEqual([
    '02-01 50',
    '02-09 50',
    '02-10 2050 added',
    '02-20 2160',
    '02-28 2160',
    '03-01 60 sold',
    '03-10 70',
  ]);
});

test('a day that lacks a price is not drawn as a fall, while the rest still moves', async () => {
  await phone.holdings.save(money('TRY', '800'));
  await record(
    ['2027-03-01', 900],
    ['2027-03-02', 100, 1],
    ['2027-03-03', 130, 1],
    ['2027-03-04', 880]
  );
  expect((await history()).map(point => Number(point.levelMinor) / 100)).toEqual([
    900, 900, 930, 880, 800,
  ]);
});

test('a range that starts on a day stored by 1.0 has a difference and no parts', async () => {
  await phone.holdings.save(money('TRY', '800'));
  await record(['2027-03-01', 900]);
  const change = changeOver(await history());
  expect([Number(change?.differenceMinor), change?.parts]).toEqual([-100_00, undefined]);
});

test('ten years are thinned to real days that keep both ends, and a month keeps every day', async () => {
  await record(...Array.from({ length: 3650 }, (_, ago): PastDay => [addDays(TODAY, -ago), ago]));
  const points = await history();
  expect(points).toHaveLength(63);
  expect([points[0]?.date, points.at(-1)?.date]).toEqual([addDays(TODAY, -3649), TODAY]);
  for (const { date, valueMinor } of points)
    expect(addDays(date, Number(valueMinor) / 100)).toBe(TODAY);
  expect(await history(true, '2027-02-10')).toHaveLength(29);
});

test('the last point is the total, even with a valuation from a phone whose date is ahead', async () => {
  await seedPortfolio(phone);
  await phone.holdings.save(flat(valued(addDays(TODAY, 1), 1000)));
  await record([TODAY, 1], [addDays(TODAY, 1), 2]);
  expect(Number((await history()).at(-1)?.valueMinor) / 100).toBe(await totalOf(phone));
});

test('the axis takes in any values, in a few rising steps', () => {
  const levels = fc.array(fc.maxSafeNat(), { minLength: 1 });
  fc.assert(
    fc.property(levels, values => {
      const ticks = axisTicks(values);
      expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values));
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
      expect([3, 4, 5, 6]).toContain(new Set(ticks).size);
    }),
    { seed: 1, numRuns: 1000 }
  );
});
