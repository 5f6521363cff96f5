import fc from 'fast-check';
import { MAX_AMOUNT_MINOR, paymentDate, splitPurchase, sumOf, transactionSchema } from '../src';

const purchase = (amountMinor: number) =>
  transactionSchema.parse({
    type: 'expense',
    amountMinor,
    categoryId: 'homeGoods',
    date: '2026-12-31',
    status: 'realised',
  });

test('₺24.999 over 9 months puts the odd kuruş first, and plans what is ahead', () => {
  const rows = splitPurchase(purchase(2_499_900), { planId: 'plan', count: 9 }, '2027-02-01');
  expect(rows.map(row => row.amountMinor)).toEqual([277_772, ...Array(8).fill(277_766)]);
  expect(rows.slice(0, 4).map(row => `${row.date} ${row.status}`)).toEqual([
    '2026-12-31 realised',
    '2027-01-31 realised',
    '2027-02-28 planned',
    '2027-03-31 planned',
  ]);
});

test('instalments always add up to the purchase', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 36, max: MAX_AMOUNT_MINOR }),
      fc.integer({ min: 2, max: 36 }),
      (total, count) => {
        const rows = splitPurchase(purchase(total), { planId: 'plan', count }, '2027-01-01');
        return sumOf(rows, row => transactionSchema.parse(row).amountMinor) === total;
      }
    ),
    { seed: 1 }
  );
});

test.each([
  ['2027-01-03', '2027-01-03'],
  ['2027-01-20', '2027-01-15'],
  ['2027-03-01', '2027-01-15'],
  ['2026-12-28', null],
])('a row planned for %s and ticked on 15 January takes %s', (planned, date) => {
  expect(paymentDate(planned, '2027-01-15')).toBe(date);
});
