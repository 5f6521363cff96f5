import {
  type Advice,
  type AssistantFigures,
  type AssistantQuery,
  type Consultation,
  type Gist,
  isDefaultCategoryId,
  periodOf,
  readQuestion,
} from '@evcek/core';
import { budgetsIn, flowsIn, withRecords } from '../figures';
import { type Brief, linesOf } from './brief';
import { comparisonAnswer } from './comparison';
import { questionsNear } from './offers';
import {
  budgetsAnswer,
  estimateAnswer,
  savingAnswer,
  usualMonth,
  wealthAnswer,
} from './planAnswers';
import { suggestionFor } from './suggestions';
import {
  averageAnswer,
  byMonthAnswer,
  remainingAnswer,
  totalAnswer,
  unpaidAnswer,
} from './sumAnswers';
import { WORDING, type Wording } from './wording';

const OFFERS = 3;
const LONGEST_QUOTED_WORD = 40;

function sumAnswer(brief: Brief) {
  const { against, view, measure } = brief.query;
  if (against) return comparisonAnswer(brief, against);
  if (view === 'unpaid') return unpaidAnswer(brief);
  if (view === 'byMonth') return byMonthAnswer(brief);
  if (view === 'average' || view === 'daily') return averageAnswer(brief);
  return measure === 'remaining' ? remainingAnswer(brief) : totalAnswer(brief);
}

const ANSWERS: Record<AssistantQuery['measure'], (brief: Brief) => string> = {
  income: sumAnswer,
  expense: sumAnswer,
  remaining: sumAnswer,
  estimate: estimateAnswer,
  budget: budgetsAnswer,
  saving: savingAnswer,
  wealth: wealthAnswer,
};

/** What a well-read question needs and these figures lack. */
function lackingFor(query: AssistantQuery, figures: AssistantFigures) {
  const { measure, months, against, view } = query;
  if (measure === 'budget') return budgetsIn(figures, months, query).length === 0 && 'noBudget';
  if (measure === 'saving') return usualMonth(figures).incomeMinor === 0 && 'noIncome';
  const mayBeEmpty =
    view === 'unpaid' ||
    (months.includes(periodOf(figures.today)) &&
      !['byMonth', 'average', 'daily'].includes(view ?? ''));
  const isEmpty = (span?: string[]) =>
    span !== undefined && withRecords(figures, span).length === 0;
  return (isEmpty(against) || (!mayBeEmpty && isEmpty(months))) && 'noRecords';
}

type Outcome =
  | { query: AssistantQuery }
  | { query?: undefined; obstacle: keyof Wording['cannot']; word?: string; gist: Gist };

function consider(question: string, figures: AssistantFigures): Outcome {
  const reading = readQuestion(question, figures.today, flowsIn(figures));
  if (!reading.query) return reading;
  const merged = (codes: string[]) => [
    ...new Set(
      codes.map(code => (isDefaultCategoryId(code) ? (figures.merged?.[code] ?? code) : code))
    ),
  ];
  const query = {
    ...reading.query,
    only: merged(reading.query.only),
    except: merged(reading.query.except),
  };
  const obstacle = lackingFor(query, figures);
  if (!obstacle) return { query };
  return {
    obstacle,
    gist: { measure: query.measure, categories: query.only, month: query.months.at(-1) },
  };
}

/** The built-in adviser. It answers the question that was asked, or says why not and offers others. */
export function adviseByRules({ question, locale, figures }: Consultation): Advice {
  const say = WORDING[locale];
  const outcome = consider(question, figures);
  if (outcome.query) {
    const brief = { figures, query: outcome.query, say };
    return {
      text: `${ANSWERS[brief.query.measure](brief)}\n\n${suggestionFor(brief)}`,
      builtIn: true,
    };
  }

  const { obstacle, word = '', gist } = outcome;
  const offers: string[] = [];
  for (const offer of new Set(questionsNear(gist, figures, say))) {
    if (offers.length < OFFERS && consider(offer, figures).query) offers.push(offer);
  }
  return {
    text: linesOf(
      say.cannotAnswer,
      say.cannot[obstacle].replace('{word}', () => word.slice(0, LONGEST_QUOTED_WORD))
    ),
    builtIn: true,
    offers,
  };
}
