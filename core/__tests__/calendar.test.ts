import fc from 'fast-check';
import {
  addDays,
  addMonths,
  addMonthsToDay,
  dayAt,
  daysBetween,
  localTimeOn,
  parseDay,
  weekdayOf,
} from '../src';

fc.configureGlobal({ seed: 1, numRuns: 300 });
const MONTHS = 'Ocak Şubat Mart Nisan Mayıs Haziran Temmuz Ağustos Eylül Ekim Kasım Aralık'.split(
  ' '
);
const days = fc.integer({ min: 0, max: 50_000 }).map(count => addDays('1950-01-01', count));

describe('a typed date', () => {
  test.each([
    '5.3.2019',
    '05/03/2019',
    '5 mart 2019',
    '5 MAR 2019',
    ' 5-3-2019 ',
    '5,3,2019',
    '05032019',
    '2019-03-05',
  ])('%s', text => expect(parseDay(text, MONTHS)).toEqual({ value: '2019-03-05' }));

  test.each([
    ['1 SUBAT 2020', { value: '2020-02-01' }],
    ['19 MAYIS 1999', { value: '1999-05-19' }],
    ['', { problem: 'empty' }],
    ['12 ocak', { problem: 'shortYear' }],
    ['5.3.19', { problem: 'shortYear' }],
    ['29.2.2027', { problem: 'noSuchDay' }],
    ['3/25/2019', { problem: 'noSuchDay' }],
    ['5 ma 2019', { problem: 'notADate' }],
    ['yarın', { problem: 'notADate' }],
  ])('"%s"', (text, reading) => expect(parseDay(text, MONTHS)).toEqual(reading));

  test('reads back any day written day first', () => {
    fc.assert(
      fc.property(days, day => parseDay(day.split('-').reverse().join('.'), MONTHS).value === day)
    );
  });
});

test('whatever repeats keeps its anchor day', () => {
  expect([1, 2, 3].map(months => addMonthsToDay('2027-01-31', months))).toEqual([
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
  expect([12, 48].map(months => addMonthsToDay('2028-02-29', months))).toEqual([
    '2029-02-28',
    '2032-02-29',
  ]);
});

test('months step over the turn of the year, and weeks start on Monday', () => {
  expect([addMonths('2027-01', -1), addMonths('2026-12', 14)]).toEqual(['2026-12', '2028-02']);
  expect([weekdayOf('2027-01-18'), weekdayOf('2027-01-17')]).toEqual([1, 7]);
});

test('day arithmetic agrees with itself and with the local clock', () => {
  fc.assert(
    fc.property(days, fc.integer({ min: -900, max: 900 }), (day, count) => {
      expect(daysBetween(day, addDays(day, count))).toBe(count);
      expect(dayAt(localTimeOn(day, 23))).toBe(day);
    })
  );
});
