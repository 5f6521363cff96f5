import {
  addMonths,
  type AssistantFigures,
  DEFAULT_CATEGORIES,
  type Flow,
  isDefaultCategoryId,
  mentionFinder,
  type Period,
  periodOf,
  periodsFrom,
  plainWords,
  taggedCategories,
  yearOf,
} from '@evcek/core';
import { monthIn, monthsOf } from '../figures';
import { defaultCategoriesIn } from './categoryWords';
import { type QuestionTopic, topicOf } from './topics';
import { monthName } from './wording';

/** "Geçen aya göre" and "than last month" ask about this month, so they are left out. */
const LAST_MONTH =
  /\b(gecen|gectigimiz|onceki) ?ay(ki|in|da|i)?\b(?! ile)|(?<!(than|to|with|from|since) )(last|previous) month/;
const COMPARED = /\b(gore\b|kiyas|karsilastir|than\b|since|compar)/;
const LAST_YEAR = /gecen (yil|sene)|last year/;
const OTHER_SPAN =
  /\b(yil(?!bas)|sene|hafta|bugun|dun(ku)?\b|yarin|(gelecek|onumuzdeki) ay|son \w+ (ay|gun)|year|week|today|yesterday|tomorrow|next month|\w+ (months|days)|20\d\d(?! ?(tl|lira)))/;
const HOW_MUCH = /\b(ne ?kadar|kac|tut|cok|fazla|yuksek|nasil|ne durumda|much|high)|^\w+( \w+)?$/;
/** "Sigaraya ne kadar", "spend on cigarettes": the question has a subject of its own. */
const ON_SOMETHING =
  /([^dt ][ae]|[aeiou][dt][ae]| icin) (\w+ ay )?(ne ?kadar|kac)|spen[dt] on (?!average)/;
/** In "tatil için ne kadar biriktirebilirim" the category is the aim, not what is asked about. */
const FOR_SOMETHING = /\b(icin|for|afford)\b/;

const MAX_CATEGORIES = 5;

export interface AskedCategory {
  category: string;
  type: Flow;
}

const isBeyond = (topic?: QuestionTopic) => topic === 'markets' || topic === 'otherRecords';

function periodNamedIn(words: string, current: Period) {
  if (LAST_MONTH.test(words)) return addMonths(current, -1);
  if (COMPARED.test(words)) return current;
  const mentionsOf = mentionFinder(words);
  const named = periodsFrom(addMonths(current, -11), 12).find(period =>
    // "May" alone is a verb.
    [monthName(period, 'tr'), monthName(period, 'en').replace('May', 'in May')].some(
      name => mentionsOf(name).length > 0
    )
  );
  const year = LAST_YEAR.test(words)
    ? String(yearOf(current) - 1)
    : (/\b20\d\d/.exec(words)?.[0] ?? '');
  if (named?.startsWith(year)) return named;
  return OTHER_SPAN.test(words) ? undefined : current;
}

function categoriesAskedAbout(
  question: string,
  topic: QuestionTopic | undefined,
  { totals }: AssistantFigures
) {
  const words = plainWords(question);
  if (isBeyond(topic) || (topic === 'saving' && FOR_SOMETHING.test(words))) return [];
  if (!topic && !HOW_MUCH.test(words)) return [];

  const typeOf = (category: string): Flow =>
    isDefaultCategoryId(category)
      ? DEFAULT_CATEGORIES[category].type
      : (totals.find(line => line.category === category)?.type ??
        (topic === 'income' ? 'income' : 'expense'));
  // "Maaşım nereye gitti" is about the spending, not about the salary.
  const aboutOutgoings =
    topic === 'spending' || topic === 'saving' || topic === 'balance' || topic === 'budgets';
  return [...new Set([...taggedCategories(question), ...defaultCategoriesIn(question)])]
    .map((category): AskedCategory => ({ category, type: typeOf(category) }))
    .filter(({ type }) => type === 'expense' || !aboutOutgoings)
    .slice(0, MAX_CATEGORIES);
}

/** What a question asks about, and which part of it the figures cannot show. */
export function readQuestion(question: string, figures: AssistantFigures) {
  const words = plainWords(question);
  const topic = topicOf(words);
  const categories = categoriesAskedAbout(question, topic, figures);
  const current = periodOf(figures.today);
  const period = periodNamedIn(words, current);
  const month = monthsOf(figures).find(one => one.period === period);
  const isMonthly = categories.length > 0 || (topic && topic !== 'wealth' && !isBeyond(topic));

  const unseen: ('span' | 'subject')[] = [];
  if (!month && isMonthly) unseen.push('span');
  if (topic === 'spending' && categories.length === 0 && ON_SOMETHING.test(words))
    unseen.push('subject');
  return { topic, categories, month: month ?? monthIn(figures, current), unseen };
}
