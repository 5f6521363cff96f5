import { periodOf } from '../../calendar';
import type { Day, TransactionStatus } from '../../model';

export const statusOn = (date: Day, today: Day): TransactionStatus =>
  date > today ? 'planned' : 'realised';

/** The date that a planned row takes when ticked. `null` for an earlier month: the user decides. */
export function paymentDate(planned: Day, today: Day): Day | null {
  if (planned > today) return today;
  return periodOf(planned) === periodOf(today) ? planned : null;
}
