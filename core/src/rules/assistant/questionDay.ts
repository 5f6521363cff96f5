import { DateTime } from 'luxon';

/** When the free questions are renewed: at the next midnight in Istanbul, wherever the phone is. */
export const questionDayEnd = (now: Date) =>
  DateTime.fromJSDate(now, { zone: 'Europe/Istanbul' }).plus({ days: 1 }).startOf('day').toJSDate();
