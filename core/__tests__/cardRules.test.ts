import {
  closingDateOf,
  parseDebt,
  parseSignedAmount,
  statementDueDate,
  statementPeriodOn,
} from '../src';

const calendarOf = (closingDay: number, dueDay: number) => ({
  card: { closingDay, dueDay },
  corrections: [],
});

test.each([
  [20, 30, '2027-03', '2027-03-20', '2027-03-30'],
  [20, 30, '2027-02', '2027-02-20', '2027-02-28'],
  [25, 5, '2027-12', '2027-12-25', '2028-01-05'],
  [31, 10, '2028-02', '2028-02-29', '2028-03-10'],
  [15, 15, '2027-03', '2027-03-15', '2027-04-15'],
])('closing day %d and due day %d in %s', (closingDay, dueDay, period, closes, due) => {
  const calendar = calendarOf(closingDay, dueDay);
  expect(closingDateOf(calendar, period)).toBe(closes);
  expect(statementDueDate(calendar, period)).toBe(due);
});

test('a statement holds its closing day, also when the bank moves it into the next month', () => {
  const calendar = calendarOf(31, 10);
  expect(statementPeriodOn(calendar, '2027-01-31')).toBe('2027-01');
  expect(statementPeriodOn(calendar, '2027-02-01')).toBe('2027-02');
  const corrections = [{ cardId: 'card', period: '2027-01', closingDate: '2027-02-01' }];
  expect(statementPeriodOn({ ...calendar, corrections }, '2027-02-01')).toBe('2027-01');
});

test('a debt may be zero, and money at hand below zero', () => {
  expect(['0', '-5'].map(parseDebt)).toEqual([{ value: 0 }, { problem: 'notPositive' }]);
  expect(['-1.250,50', '-₺12.500', '-0', '-1,234'].map(parseSignedAmount)).toEqual([
    { value: -125_050 },
    { value: -1_250_000 },
    { value: 0 },
    { problem: 'ambiguous' },
  ]);
});
