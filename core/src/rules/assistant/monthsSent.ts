import { addMonths, periodOf, periodsFrom } from '../../calendar';
import type { Day } from '../../model';

const EARLIER_MONTHS = 12;

/** The months whose figures go with a question, in order. The last is the current one. */
export const monthsSentOn = (today: Day) =>
  periodsFrom(addMonths(periodOf(today), -EARLIER_MONTHS), EARLIER_MONTHS + 1);
