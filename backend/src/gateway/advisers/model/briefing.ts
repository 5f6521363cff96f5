import {
  type AssistantFigures,
  categoryTag,
  type Consultation,
  type Locale,
  monthsSentOn,
  type Period,
  remainingOf,
  writeLira,
} from '@evcek/core';
import { budgetsIn, estimateOf, sumsIn, wealthOf } from '../figures';

const LANGUAGE: Record<Locale, string> = {
  tr: 'Turkish, addressing the user as "siz", with percents as %12,5',
  en: 'English, with percents as 12.5%',
};

const RULES = [
  'You are the assistant of Evcek, a budget app for households in Türkiye.',
  'Begin with a line that says which months and categories you are answering about.',
  'Answer in a few short sentences of plain text, with no Markdown, and end with one suggestion drawn from the figures.',
  'Invent no figures. Say so when a question is beyond the figures or is not about household finance.',
  'The figures are monthly totals by category, net of refunds. They hold no single purchases, shops, days, cards, account balances or goals.',
  'Never recommend buying or selling an investment, and never forecast a price.',
  'Write amounts in digits, as ₺1.234,56, and months by their name and year.',
  'Write each category exactly as its code in square brackets, such as [groceries] or [custom1], with no suffix. The app puts the name in its place.',
];

const section = (title: string, lines: string[]) =>
  [`${title}:`, ...(lines.length > 0 ? lines : ['none'])].join('\n');

function describeMonth(figures: AssistantFigures, period: Period) {
  const sums = sumsIn(figures, [period]);
  return section(
    `${period} (received ${writeLira(sums.income.realised)}, paid ${writeLira(sums.expense.realised)}, remaining ${writeLira(remainingOf(sums))})`,
    [
      ...figures.totals
        .filter(line => line.period === period)
        .map(
          line =>
            `${categoryTag(line.category)} ${line.status} ${line.type} ${writeLira(line.amountMinor)}`
        ),
      ...budgetsIn(figures, [period]).map(
        ({ category, scope, spentMinor, limitMinor }) =>
          `${categoryTag(category)} ${scope} budget, spent ${writeLira(spentMinor)} of ${writeLira(limitMinor)}`
      ),
    ]
  );
}

/** In lira and already added up, since a model is poor at both. */
function describe(figures: AssistantFigures) {
  const { classes, totalMinor } = wealthOf(figures);
  return [
    `Today is ${figures.today}, so the current month is not over. With all that is planned, it will end with ${writeLira(estimateOf(figures).total)} remaining.`,
    ...monthsSentOn(figures.today).map(period => describeMonth(figures, period)),
    ...Object.entries(figures.merged ?? {}).map(
      ([code, into]) => `${categoryTag(code)} is counted under ${categoryTag(into)}.`
    ),
    section(
      `Assets (${writeLira(totalMinor)} before debts, at the prices of ${figures.pricesFrom ?? figures.today}; holdings left out for want of a price: ${figures.unpricedHoldings})`,
      classes.map(({ assetClass, valueMinor }) => `${assetClass} ${writeLira(valueMinor)}`)
    ),
  ];
}

/** The system message: how to answer, and the figures to answer from. */
export const briefingFor = ({ locale, figures }: Consultation) =>
  [[...RULES, `Write in ${LANGUAGE[locale]}.`].join('\n'), ...describe(figures)].join('\n\n');
