import type { Consultation } from '@evcek/core';
import type { Brief } from './brief';
import { balanceAnswer, categoryAnswer, flowAnswer, risesAnswer } from './monthAnswers';
import { budgetsAnswer, savingAnswer, wealthAnswer } from './planAnswers';
import { type AskedCategory, readQuestion } from './readQuestion';
import { suggestions } from './suggestions';
import type { QuestionTopic } from './topics';
import { monthName, WORDING } from './wording';

const { onSaving, onSpending, onWealth } = suggestions;

/** Each topic's paragraphs: the answer, then what to do next. */
const REPLIES: Record<QuestionTopic | 'unknown', (brief: Brief) => string[]> = {
  spending: brief => [flowAnswer(brief, 'expense'), onSpending(brief)],
  income: brief => [flowAnswer(brief, 'income'), onSaving(brief)],
  balance: brief => [balanceAnswer(brief), onSpending(brief)],
  rises: brief => [risesAnswer(brief), onSpending(brief)],
  budgets: brief => [budgetsAnswer(brief), onSpending(brief)],
  saving: brief => [savingAnswer(brief), onSaving(brief)],
  wealth: brief => [wealthAnswer(brief), onWealth(brief)],
  markets: ({ say }) => [say.noForecasts, say.whatToAsk],
  otherRecords: ({ say }) => [say.notSent, say.whatToAsk],
  unknown: ({ say }) => [say.beyondMe, say.whatToAsk],
};

const categoryReply = (brief: Brief, categories: AskedCategory[]) => [
  ...categories.map(asked => categoryAnswer(brief, asked)),
  onSpending(
    brief,
    categories.map(({ category }) => category)
  ),
];

/** The built-in adviser: it answers the common questions from the figures, with no model. */
export function adviseByRules({ question, locale, figures }: Consultation): string {
  const { topic = 'unknown', categories, month, unseen } = readQuestion(question, figures);
  const say = WORDING[locale];
  const brief: Brief = { figures, month, say, nameOf: ({ period }) => monthName(period, locale) };
  const reply = categories.length > 0 ? categoryReply(brief, categories) : REPLIES[topic](brief);
  return [...unseen.map(part => say.unseen[part]), ...reply].join('\n\n');
}
