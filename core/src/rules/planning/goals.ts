import { addMonthsToDay } from '../../calendar';
import type { Contribution, Day, Goal } from '../../model';
import { sumOf } from '../../money';
import { comparePlain } from '../../text';

const PACE_MONTHS = 3;

export interface GoalProgress<Step extends Contribution> {
  status: 'active' | 'reached' | 'archived';
  savedMinor: number;
  remainingMinor: number;
  /** Newest first, each with what remained after it. */
  steps: (Step & { remainingMinor: number })[];
}

/** Contributions of one day stay in the order given. The opening amount comes before them all. */
export function goalProgressOf<Step extends Contribution>(
  { targetMinor, archived }: Pick<Goal, 'targetMinor' | 'archived'>,
  contributions: readonly Step[]
): GoalProgress<Step> {
  let savedMinor = 0;
  const remaining = () => Math.max(0, targetMinor - savedMinor);
  const steps = [...contributions]
    .sort((a, b) => Number(b.opening) - Number(a.opening) || comparePlain(a.date, b.date))
    .map(step => {
      savedMinor += step.amountMinor;
      return { ...step, remainingMinor: remaining() };
    })
    .reverse();
  const status = archived ? 'archived' : savedMinor >= targetMinor ? 'reached' : 'active';
  return { status, savedMinor, remainingMinor: remaining(), steps };
}

/** Whole months to the target at the pace of the last three, or `null` if they added nothing. */
export function monthsToGoal({ steps, remainingMinor }: GoalProgress<Contribution>, today: Day) {
  const since = addMonthsToDay(today, -PACE_MONTHS);
  const recentMinor = sumOf(
    steps.filter(({ opening, date }) => !opening && date > since),
    step => step.amountMinor
  );
  return recentMinor === 0 ? null : Math.ceil((PACE_MONTHS * remainingMinor) / recentMinor);
}
