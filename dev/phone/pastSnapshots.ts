import type { Day } from '@evcek/core';
import type { Phone } from './nodePhone';

export type PastDay = [date: Day, lira: number, unpriced?: number];

/** Records days with no property, as if 1.0 had been opened on each. */
export const recordPastDays = (phone: Phone, days: readonly PastDay[]) =>
  phone.database.write(writer =>
    writer.putMany(
      'snapshot',
      days.map(([date, lira, unpriced]) => ({
        id: date,
        scope: 'personal',
        date,
        totalMinor: String(lira * 100),
        withoutPropertyMinor: String(lira * 100),
        unpriced,
      }))
    )
  );
