import {
  addMonths,
  type AssistantFigures,
  EARLIER_MONTHS_SENT,
  type Flow,
  type Period,
  periodOf,
  periodsFrom,
  sumOf,
  totalsOf,
} from '@evcek/core';

export function monthIn(figures: AssistantFigures, period: Period) {
  const lines = figures.totals
    .filter(line => line.period === period)
    .sort((a, b) => b.amountMinor - a.amountMinor);
  const realised = lines.filter(({ status }) => status === 'realised');
  return {
    period,
    lines,
    totals: totalsOf(lines),
    isCurrent: period === periodOf(figures.today),
    /** What was received or paid, by category, largest first. */
    realised: (type: Flow) => realised.filter(line => line.type === type),
    realisedIn: (category: string) =>
      sumOf(realised, line => (line.category === category ? line.amountMinor : 0)),
  };
}

export type Month = ReturnType<typeof monthIn>;

/** The months that the app sends, from the current one back. */
export function monthsOf(figures: AssistantFigures) {
  const first = addMonths(periodOf(figures.today), -EARLIER_MONTHS_SENT);
  return periodsFrom(first, EARLIER_MONTHS_SENT + 1)
    .map(period => monthIn(figures, period))
    .reverse();
}

/** Largest class first. */
export function wealthOf({ wealth }: AssistantFigures) {
  const classes = wealth
    .map(({ assetClass, valueMinor }) => ({ assetClass, valueMinor: BigInt(valueMinor) }))
    .sort((a, b) => Number(b.valueMinor - a.valueMinor));
  return { classes, totalMinor: classes.reduce((total, one) => total + one.valueMinor, 0n) };
}
