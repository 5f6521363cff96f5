import { budgetLevelOf, liraOf, parseAmountIn, remainingOf } from '@evcek/core';
import { lastShared } from '../export/support';
import { entry, phoneOn } from './support';

const MONTH = { kind: 'monthly', period: '2027-01', scope: 'all' } as const;
const textOf = (html: string) => html.split('<body>')[1].replace(/(<[^>]*>|\s)+/g, ' ');

test('fault, refund: lowers its category in every total, and is never income', async () => {
  const phone = await phoneOn();
  await phone.transactions.add([
    entry({ type: 'income', categoryId: 'salary', amountMinor: 4_000_000 }),
    entry({ categoryId: 'clothing', amountMinor: 320_000 }),
    entry({ type: 'refund', categoryId: 'clothing', amountMinor: 120_000 }),
  ]);
  await phone.budgets.save({
    categoryId: 'clothing',
    period: '2027-01',
    limitMinor: 250_000,
    scope: 'personal',
  });

  const totals = await phone.ledger.totals({});
  expect([totals.income.realised, remainingOf(totals)]).toEqual([4_000_000, 3_800_000]);
  const [budget] = await phone.budgets.list('2027-01');
  expect([budget.spentMinor, budgetLevelOf(budget)]).toEqual([200_000, 'near']);
  expect(await phone.ledger.categorySums({ type: 'expense', to: '2027-01-15' })).toMatchObject([
    { amountMinor: 200_000 },
  ]);
  expect((await phone.ledger.totals({ text: 'giyim' })).expense.realised).toBe(200_000);
  expect((await phone.ledger.page({ text: 'İADE' })).rows).toMatchObject([
    { amountMinor: 120_000 },
  ]);

  await phone.reports.share(MONTH);
  expect(textOf(lastShared(phone).text)).toMatch(
    /Giyim ve bakım %100,0 2 ₺2\.000,00.*İade Alındı \+₺1\.200,00/
  );
  await phone.csv.share('all');
  expect(lastShared(phone).text).toContain(';İade;Giyim ve bakım;;1.200,00;Alındı;');
});

test('a month with more refunds than spending gives that category no share in the PDF', async () => {
  const phone = await phoneOn();
  await phone.transactions.add([
    entry(),
    entry({ type: 'refund', categoryId: 'clothing', amountMinor: 120_000 }),
  ]);
  await phone.reports.share(MONTH);
  expect(textOf(lastShared(phone).text)).toContain(
    'Market %100,0 1 ₺100,00 Giyim ve bakım 1 -₺1.200,00 Toplam 2 -₺1.100,00'
  );
});

test('1.200 USD at 42,35 is stored as ₺50.820,00, and shows what was typed', async () => {
  const phone = await phoneOn();
  const foreign = {
    currency: 'USD',
    amountMinor: parseAmountIn('$1.200', 'USD').value!,
    rate: '42.35',
  };
  await phone.transactions.add([entry({ foreign, amountMinor: liraOf(foreign) })]);
  await phone.csv.share('all');
  expect(lastShared(phone).text).toMatch(/;50\.820,00;.*;1\.200,00 USD × 42,35\r\n/);
  expect(parseAmountIn('1.200 EUR', 'USD').problem).toBe('foreignCurrency');
  expect(parseAmountIn('1.200 TL', 'USD').problem).toBe('foreignCurrency');
});
