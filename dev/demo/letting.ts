import {
  addDays,
  addMonths,
  addMonthsToDay,
  dayIn,
  monthOf,
  periodOf,
  periodsFrom,
} from '@evcek/core';
import type { Draft } from '@evcek/frontend/src/services/database/recordWriter';
import type { Phone } from '../phone/nodePhone';

const RENT_DAY = 5;
const MONTHS_LET = 23;
const DAYS_TO_RENEWAL = 20;
const REPAIRS: Partial<Record<number, [note: string, lira: number]>> = {
  1: ['Boya badana', 14_000],
  17: ['Kombi tamiri', 8500],
};

/** Two years of rent and costs, a rent that is expected this month, and a renewal that is near. */
export async function seedLetting(phone: Phone, propertyId: string) {
  const today = phone.hardware.clock.today();
  const month = periodOf(today);
  const rows = periodsFrom(addMonths(month, -MONTHS_LET), MONTHS_LET).flatMap((period, index) => {
    const row = (
      categoryId: string,
      day: number,
      note: string,
      lira: number
    ): Draft<'transaction'> => ({
      id: phone.newId(),
      scope: 'personal',
      type: categoryId === 'rentalIncome' ? 'income' : 'expense',
      status: 'realised',
      date: dayIn(period, day),
      amountMinor: lira * 100,
      categoryId,
      note,
      propertyId,
    });
    const repair = REPAIRS[index];
    return [
      row('rentalIncome', RENT_DAY, 'Kira geliri', index < 12 ? 18_500 : 25_000),
      ...([5, 11].includes(monthOf(period)) ? [row('tax', 20, 'Emlak vergisi', 2100)] : []),
      ...(repair ? [row('repairs', 12, ...repair)] : []),
    ];
  });
  await phone.database.write(writer => writer.putMany('transaction', rows));

  await phone.properties.addTaxReminder(propertyId);
  await phone.leases.add({
    propertyId,
    title: 'Kira geliri',
    scope: 'personal',
    amountMinor: 25_000_00,
    dayOfMonth: RENT_DAY,
    leaseStart: addMonthsToDay(addDays(today, DAYS_TO_RENEWAL), -24),
    dueDate: dayIn(month, RENT_DAY),
  });
}
