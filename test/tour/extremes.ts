import {
  addDays,
  addMonths,
  addMonthsToDay,
  AT_HAND_ID,
  MAX_AMOUNT_MINOR,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  periodOf,
} from '@evcek/core';
import type { Phone } from '@evcek/dev/phone/nodePhone';

const longest = (length: number) =>
  'Büyükşehir belediyesi İSKİ ödemelerindekiler '.repeat(5).slice(0, length);

/** One of everything, with the largest amount and the longest name that it can have. */
export async function seedExtremes(phone: Phone) {
  await phone.premium.purchase('yearly');
  await phone.profile.rename(longest(MAX_NAME_LENGTH));
  await phone.household.create();

  const date = phone.hardware.clock.today();
  const most = MAX_AMOUNT_MINOR;
  const title = longest(MAX_TITLE_LENGTH);
  const big = {
    id: 'big',
    scope: 'household',
    type: 'expense',
    categoryId: 'big',
    amountMinor: most,
    title,
    date,
  } as const;
  const note = longest(MAX_NOTE_LENGTH);

  await phone.database.write(async writer => {
    await writer.put('category', { ...big, name: longest(MAX_NAME_LENGTH), icon: 'water' });
    await writer.put('template', { ...big, dayOfMonth: 31 });
    await writer.put('reminder', {
      ...big,
      dueDate: addDays(date, -3),
      repeat: 'monthly',
      leadDays: 7,
    });
    await writer.put('reminder', {
      ...big,
      id: 'lease',
      scope: 'personal',
      type: 'income',
      categoryId: 'rentalIncome',
      propertyId: 'big',
      dueDate: addMonthsToDay(date, -2),
      leaseStart: addMonthsToDay(date, -12),
      repeat: 'monthly',
      leadDays: 0,
    });
    await writer.put('card', { ...big, name: longest(MAX_NAME_LENGTH), closingDay: 28, dueDay: 8 });
    await writer.put('atHand', {
      id: AT_HAND_ID,
      scope: 'personal',
      amountMinor: -most,
      typedAt: date,
      whose: 'ours',
    });
    await writer.put('budget', {
      ...big,
      id: `${periodOf(date)}:big`,
      period: periodOf(date),
      limitMinor: most,
    });
    await writer.put('goal', { ...big, targetMinor: most, deadline: addDays(date, 400) });
    await writer.put('contribution', { ...big, goalId: 'big', amountMinor: (most - 1) / 2 });
    await writer.putMany('transaction', [
      { ...big, id: 'received', type: 'income', categoryId: 'salary', status: 'realised' },
      { ...big, id: 'expected', type: 'income', categoryId: 'salary', status: 'planned' },
      ...['a', 'b', 'c'].map(id => ({ ...big, id, status: 'realised' as const })),
      {
        ...big,
        id: 'charged',
        note,
        status: 'realised',
        date: `${addMonths(periodOf(date), -1)}-10`,
        cardId: 'big',
        propertyId: 'big',
      },
      {
        ...big,
        id: 'refunded',
        type: 'refund',
        status: 'realised',
        cardId: 'big',
        foreign: { currency: 'JPY', amountMinor: most, rate: '1' },
      },
      { ...big, note, status: 'planned', instalment: { planId: 'big', number: 35, count: 36 } },
    ]);
    await writer.putMany('holding', [
      {
        id: 'dollars',
        scope: 'personal',
        assetClass: 'fx',
        symbol: 'USD',
        quantity: '99999999.99',
        avgCost: '1',
      },
      {
        id: 'big',
        scope: 'personal',
        assetClass: 'property',
        kind: 'field',
        name: title,
        note,
        share: { owned: 123_455, of: 123_456 },
        area: { size: '12345.5', unit: 'donum' },
        purchaseMinor: 100_000,
        purchaseDate: '1999-05-19',
        valuations: [{ date: addDays(date, -400), valueMinor: most }],
      },
    ]);
  });
}
