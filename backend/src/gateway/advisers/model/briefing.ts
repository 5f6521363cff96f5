import {
  type AssistantFigures,
  categoryTag,
  type Consultation,
  type Locale,
  remainingOf,
  writeLira,
} from '@evcek/core';
import { monthsOf, wealthOf } from '../figures';

const LANGUAGE: Record<Locale, string> = {
  tr: 'Turkish, addressing the user as "siz"',
  en: 'English',
};

const RULES = [
  'You are the assistant of Evcek, a budget app for households in Türkiye.',
  'Answer in a few short sentences of plain text, with no Markdown, and end with one suggestion drawn from the figures.',
  'Invent no figures. Say so when a question is beyond the figures or is not about household finance.',
  'Never recommend buying or selling an investment, and never forecast a price.',
  'Write amounts in digits, as ₺1.234,56, and months by their name alone.',
  'Write each category exactly as its code in square brackets, such as [groceries] or [custom1], with no suffix. The app puts the name in its place.',
];

const section = (title: string, lines: string[]) =>
  [`${title}:`, ...(lines.length > 0 ? lines : ['none'])].join('\n');

/** In lira and already added up, since a model is poor at both. */
function describe(figures: AssistantFigures) {
  const { classes, totalMinor } = wealthOf(figures);
  return [
    `Today is ${figures.today}, so the current month is not over.`,
    ...monthsOf(figures).map(({ period, lines, totals }) =>
      section(
        `${period} (received ${writeLira(totals.income.realised)}, paid ${writeLira(totals.expense.realised)}, remaining ${writeLira(remainingOf(totals))})`,
        lines.map(
          line =>
            `${categoryTag(line.category)} ${line.status} ${line.type} ${writeLira(line.amountMinor)}`
        )
      )
    ),
    section(
      "This month's budgets",
      figures.budgets.map(
        ({ category, scope, spentMinor, limitMinor }) =>
          `${categoryTag(category)} ${scope}, spent ${writeLira(spentMinor)} of ${writeLira(limitMinor)}`
      )
    ),
    section(
      `Assets (${writeLira(totalMinor)} before debts; holdings left out for want of a price: ${figures.unpricedHoldings})`,
      classes.map(({ assetClass, valueMinor }) => `${assetClass} ${writeLira(valueMinor)}`)
    ),
  ];
}

/** The system message: how to answer, and the figures to answer from. */
export const briefingFor = ({ locale, figures }: Consultation) =>
  [[...RULES, `Write in ${LANGUAGE[locale]}.`].join('\n'), ...describe(figures)].join('\n\n');
