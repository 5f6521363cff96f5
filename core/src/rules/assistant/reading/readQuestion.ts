import { periodOf } from '../../../calendar';
import type { Day, Period } from '../../../model';
import { monthsSentOn } from '../monthsSent';
import { doubtAbout } from './doubts';
import { ENGLISH } from './english';
import { ACCOUNTED, type Clues, HARMLESS, measureOf, viewOf } from './measures';
import { type Query, type QuestionReading, Unanswerable } from './query';
import { inContext } from './senses';
import { monthsCompared, monthsNamed, type SpanToken, withSpans } from './spans';
import { type CategoryFlows, codesIn, directionOf, subjectsOf } from './subjects';
import { carries, cueFinder, tokeniser } from './tokens';
import { TURKISH } from './turkish';
import type { Cue } from './vocabulary';

const LANGUAGES = [TURKISH, ENGLISH].map(vocabulary => ({
  tokenise: tokeniser(vocabulary),
  postpositions: vocabulary.postpositions,
}));

interface Sentence {
  tokens: SpanToken[];
  postpositions: boolean;
  now: Period;
  flows: CategoryFlows;
}

const cluesIn = ({ tokens, now, flows }: Sentence): Clues => ({
  has: cueFinder(tokens),
  direction: directionOf(tokens, flows),
  namesAsset: tokens.some(({ asset }) => asset),
  namesCategory: tokens.some(({ categories }) => categories.length > 0),
  namesMonths: tokens.some(({ months }) => months),
  isAboutNow: tokens.every(({ months = [] }) => months.every(month => month === now)),
});

/** The months and the view of a sum, with the cues that these account for. */
function shapeOfSum({ tokens, now, postpositions }: Sentence, clues: Clues, sides: number) {
  const { has } = clues;
  const spans = tokens.flatMap(({ months }) => (months ? [months] : []));
  const weighs: Cue[] = ['compare', 'than', 'more'];
  // "Markete mi yemeğe mi daha çok" weighs two things in the same months.
  const weighsSides =
    sides > 1 &&
    spans.length < 2 &&
    !tokens.some(
      (token, index) =>
        token.months &&
        (carries(token, 'from') || carries(tokens[index + (postpositions ? 1 : -1)], 'than'))
    );
  const isTrend =
    has('byMonth') ||
    (spans.length === 1 && spans.flat().length > 1 && !has('than', 'which', 'what', 'more'));
  const compares = !isTrend && (has('rise', 'fall', 'change') || (has(...weighs) && !weighsSides));
  const named = compares ? undefined : monthsNamed(tokens, now);
  const [view, accounted] = viewOf(clues, { compares, oneMonth: named?.length === 1 });
  if (weighsSides || isTrend) accounted.push(...weighs);
  if (compares) return { view, accounted, ...monthsCompared(tokens, now, postpositions) };

  const sent = monthsSentOn(now);
  const usual = view === 'average' ? sent.slice(0, -1) : view === 'byMonth' ? sent : [now];
  return { view, accounted, months: named ?? usual };
}

/** Only a sum of what has happened can stop at today, as "bu yıl" does. */
function monthsSeen({ measure, view, months, against }: Query, { has }: Clues, now: Period) {
  const seen = months.filter(month => month <= now);
  const isNow = months.join() === now;
  if (measure === 'wealth' && !isNow) throw new Unanswerable('wealthHistory');
  if (seen.length === 0 || (view === 'unpaid' && seen.length < months.length))
    throw new Unanswerable('future');
  if (!isNow && (has('future', 'can') || measure === 'estimate' || measure === 'saving'))
    throw new Unanswerable('future');
  if ([...seen, ...(against ?? [])].some(month => month < (monthsSentOn(now)[0] ?? now)))
    throw new Unanswerable('tooEarly');
  if (
    against &&
    (against.length !== seen.length || against.some(month => month > now || seen.includes(month)))
  )
    throw new Unanswerable();
  return seen;
}

function queryIn(sentence: Sentence): Query {
  const { tokens, now, flows, postpositions } = sentence;
  const clues = cluesIn(sentence);
  const { has } = clues;
  if (has('number')) throw new Unanswerable('ownNumber');
  const measure = measureOf(clues);
  if (!measure)
    throw new Unanswerable(has('have') && has('money', 'howMuch') ? 'atHand' : 'unclear');

  const subjects = subjectsOf(tokens, postpositions);
  const flow = measure === 'wealth' ? undefined : measure === 'income' ? measure : 'expense';
  const only = codesIn(subjects.only, flows, flow);
  const except = codesIn(subjects.except, flows, flow);

  const isSum = measure === 'income' || measure === 'expense' || measure === 'remaining';
  const sides = measure === 'remaining' && has('earn') ? 2 : only.length;
  const { accounted, ...shape } = isSum
    ? shapeOfSum(sentence, clues, sides)
    : { accounted: [], months: monthsNamed(tokens, now) ?? [now] };
  const known = new Set([...HARMLESS, ...ACCOUNTED[measure], ...accounted]);
  if (tokens.some(({ cues, months }) => !months && cues.some(cue => !known.has(cue)))) {
    const isHistory = measure === 'wealth' && has('rise', 'fall', 'change', 'than', 'earn');
    throw new Unanswerable(
      isHistory ? 'wealthHistory' : has('can') && has('spend') ? 'atHand' : 'unclear'
    );
  }

  const query = { measure, only, except, ...shape };
  const doubt = doubtAbout(query, tokens);
  if (doubt) throw new Unanswerable(doubt);
  return { ...query, months: monthsSeen(query, clues, now) };
}

/**
 * Reads a Turkish or English question into a query. Every word must be known, and every piece of
 * meaning must have its place in the query. Otherwise the reading says what stood in the way.
 */
export function readQuestion(question: string, today: Day, flows: CategoryFlows): QuestionReading {
  const now = periodOf(today);
  const { words, unknown, postpositions } = LANGUAGES.map(language => {
    const all = language.tokenise(question);
    return { ...language, words: all, unknown: all.filter(token => token.unknown) };
  }).reduce((best, next) => (next.unknown.length < best.unknown.length ? next : best));
  const sentence: Sentence = { tokens: words, postpositions, now, flows };

  const topics = words.flatMap(token => token.unseen ?? []);
  const unseen = topics.includes('markets') ? 'markets' : topics[0];

  try {
    sentence.tokens = inContext(withSpans(words, now));
    if (unseen || unknown.length > 0) throw new Unanswerable(unseen ?? 'unknownWord');
    return { query: queryIn(sentence) };
  } catch (error) {
    if (!(error instanceof Unanswerable)) throw error;
    const gist = {
      measure:
        unseen === 'markets' || unseen === 'holdings' ? 'wealth' : measureOf(cluesIn(sentence)),
      categories: words.flatMap(({ partOf, categories }) => partOf ?? categories),
      month: sentence.tokens.find(({ months }) => months?.length === 1)?.months?.[0],
    };
    return { obstacle: error.obstacle, word: unknown[0]?.typed, gist };
  }
}
