import { sumOf } from '@evcek/core';
import { openPhone, type Phone } from '@evcek/dev/phone/nodePhone';
import fc from 'fast-check';
import { allRows, entry, phoneOn, TODAY } from './support';

const planOn = async (phone: Phone) => (await phone.instalments.list())[0];
const partsOn = async (phone: Phone) => (await planOn(phone)).parts;
const schedule = async (phone: Phone) =>
  (await partsOn(phone)).map(part => `${part.date} ${part.status}`);

async function phoneWithPlan(count: number, fields = {}) {
  const phone = await phoneOn();
  await phone.instalments.add(entry({ amountMinor: 1_000_000, ...fields }), { count });
  return phone;
}

test('10.000 over 9 with two paid, corrected to 10.500 over 12, leaves 827,84 and 9 × 827,77', async () => {
  const phone = await phoneWithPlan(9, { date: '2026-12-15' });
  const undo = await phone.instalments.correct(await planOn(phone), {
    totalMinor: 1_050_000,
    count: 12,
  });
  const plan = await planOn(phone);
  expect(plan.parts.map(part => part.amountMinor)).toEqual([
    111_112,
    111_111,
    82_784,
    ...Array(9).fill(82_777),
  ]);
  expect(plan).toMatchObject({ totalMinor: 1_050_000, count: 12, paidCount: 2, autoPay: true });
  expect(plan.parts.at(-1)).toMatchObject({ date: '2027-11-15', status: 'planned' });
  await undo();
  expect(await planOn(phone)).toMatchObject({ totalMinor: 1_000_000, count: 9 });
});

test('a correction that the paid parts do not fit in is refused, with its cause', async () => {
  const phone = await phoneWithPlan(5, { date: '2026-11-15' });
  const plan = await planOn(phone);
  const correct = (totalMinor: number, count: number) =>
    phone.instalments.correct(plan, { totalMinor, count });
  await expect(correct(500_000, 5)).rejects.toThrow('belowPaid');
  await expect(correct(1_000_000, 3)).rejects.toThrow('tooFewParts');
  await expect(correct(600_000, 2)).rejects.toThrow('tooFewParts');
  expect(await planOn(phone)).toEqual(plan);
});

test('any corrections keep the paid parts and add up to the total', async () => {
  const terms = fc.record({
    totalMinor: fc.integer({ min: 36, max: 9_000_000 }),
    count: fc.integer({ min: 2, max: 36 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(terms, { minLength: 1, maxLength: 4 }), async corrections => {
      const phone = await phoneWithPlan(9, { date: '2026-10-31' });
      for (const wanted of corrections) {
        const before = await planOn(phone);
        const taken = await phone.instalments.correct(before, wanted).then(
          () => true,
          () => false
        );
        const { parts } = await planOn(phone);
        const { totalMinor, count } = taken ? wanted : before;
        expect([sumOf(parts, part => part.amountMinor), parts.length]).toEqual([totalMinor, count]);
        expect(parts.slice(0, 3).map(part => part.amountMinor)).toEqual([
          111_112, 111_111, 111_111,
        ]);
        expect(new Set(parts.map(part => part.date.slice(0, 7))).size).toBe(count);
      }
      await phone.database.close();
    }),
    { seed: 1, numRuns: 30 }
  );
});

test('a plan entered at 4/9 has rows from there on, and knows its whole total', async () => {
  const phone = await phoneOn();
  await phone.instalments.add(entry({ amountMinor: 277_766 * 9 }), { count: 9, firstNumber: 4 });
  const plan = await planOn(phone);
  expect(plan).toMatchObject({ totalMinor: 2_499_894, paidCount: 4, leftMinor: 5 * 277_766 });
  expect(plan.parts.map(part => part.instalment.number)).toEqual([4, 5, 6, 7, 8, 9]);
  expect((await phone.ledger.totals({})).expense.realised).toBe(277_766);
});

test('a plan pays itself after months away, but never a part that was set back to unpaid', async () => {
  let day = TODAY;
  const phone = await openPhone({ now: () => Date.parse(`${day}T08:00`) });
  await phone.instalments.add(entry(), { count: 5 });
  day = '2027-03-20';
  await phone.autoPay.run();
  const [, second] = await partsOn(phone);
  await phone.transactions.update(second, { ...second, status: 'planned' });
  await phone.autoPay.run();
  expect((await partsOn(phone)).map(part => part.status)).toEqual([
    'realised',
    'planned',
    'realised',
    'planned',
    'planned',
  ]);

  await phone.instalments.setAutoPay(second.instalment.planId, false);
  day = '2027-06-01';
  await phone.autoPay.run();
  expect((await planOn(phone)).paidCount).toBe(2);
});

test('paying off dates the rest today, and cancelling keeps what was paid', async () => {
  const phone = await phoneWithPlan(3);
  const { id } = await planOn(phone);
  const undo = await phone.instalments.payOff(id);
  expect(await schedule(phone)).toEqual(Array(3).fill(`${TODAY} realised`));
  await undo();
  await phone.instalments.cancel(id);
  expect(await schedule(phone)).toEqual([`${TODAY} realised`]);
});

test('fault, instalment: Ödendi for "this and later" pays the later ones, today', async () => {
  const phone = await phoneWithPlan(9);
  const [, second] = await partsOn(phone);
  await phone.transactions.update(second, { ...second, status: 'realised' }, 'later');
  expect(await schedule(phone)).toEqual(Array(9).fill(`${TODAY} realised`));
});

test('fault, instalment: deleting from 1/4 on keeps 4/4, which was paid early', async () => {
  const phone = await phoneWithPlan(4);
  const parts = await partsOn(phone);
  await phone.bills.pay(parts[3]);
  await phone.transactions.remove(parts[0], 'later');
  expect(await allRows(phone)).toMatchObject([{ instalment: { number: 4 }, status: 'realised' }]);
});

test('fault, instalment: moving the first date three months back pays the past parts', async () => {
  const phone = await phoneWithPlan(5);
  const move = async (date: string) => {
    const [first] = await partsOn(phone);
    await phone.transactions.update(first, { ...first, date }, 'later');
    return schedule(phone);
  };
  const asMade = await schedule(phone);
  expect(await move('2026-10-15')).toEqual(
    await schedule(await phoneWithPlan(5, { date: '2026-10-15' }))
  );
  expect(await move(TODAY)).toEqual(asMade);
});
