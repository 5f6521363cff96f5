import { DEFAULT_CATEGORIES, type Flow, isDefaultCategoryId } from '../../../model';
import { Unanswerable } from './query';
import { carries, cueFinder, type Token } from './tokens';
import type { Cue } from './vocabulary';

/** The direction of each category that the user has records in. */
export type CategoryFlows = ReadonlyMap<string, Flow>;

/** Categories that are payments by their very name. The others are things, which can also be sold or be unwell. */
const BILLED = ['bills', 'rent', 'dues', 'subscriptions', 'tax'];
export const isBilled = ({ categories }: Token) => categories.some(code => BILLED.includes(code));

const codesOf = ({ asset, categories }: Token) => (asset ? [asset] : categories);
export const isSubject = (token?: Token) => token !== undefined && codesOf(token).length > 0;

/** The list that a word such as "hariç" governs: "kira ve aidat giderleri hariç". */
function governedBy(cue: Cue, tokens: Token[], postpositions: boolean) {
  const governed: Token[] = [];
  let count: number | undefined;
  for (const token of postpositions ? [...tokens].reverse() : tokens) {
    if (carries(token, cue)) count = isSubject(token) ? governed.push(token) : 0;
    else if (count === undefined) continue;
    else if (isSubject(token)) count = governed.push(token);
    else if (count > 0 && !carries(token, 'and')) count = undefined;
    else if (!carries(token, 'and', 'filler', 'for', 'mine', 'spend', 'pay', 'earn')) break;
  }
  if (count === 0 && cue === 'except') throw new Unanswerable();
  return tokens.filter(token => governed.includes(token));
}

/**
 * Categories add up only where something joins them: "ve", a comparison, or the same ending in a
 * row. Otherwise one narrows the other, as in "araba vergisi" and "tatilde yemeğe".
 */
function isList(subjects: Token[], tokens: Token[]) {
  const weighs = cueFinder(tokens)('more', 'compare', 'than');
  return subjects.every((token, index) => {
    const next = subjects[index + 1];
    if (!next || codesOf(next).some(code => codesOf(token).includes(code))) return true;
    const gap = tokens.slice(tokens.indexOf(token) + 1, tokens.indexOf(next));
    if (carries(token, 'with') && gap.length === 0) return weighs || carries(next, 'to');
    return gap.length > 0
      ? weighs || cueFinder(gap)('and')
      : carries(token, 'to') && carries(next, 'to');
  });
}

/** The categories or asset classes that a question keeps to, and those that it leaves out. */
export function subjectsOf(tokens: Token[], postpositions: boolean) {
  const named = tokens.filter(isSubject);
  if (named.some(({ asset }) => asset) && named.some(({ asset }) => !asset))
    throw new Unanswerable();

  const except = governedBy('except', tokens, postpositions);
  const included = governedBy('including', tokens, postpositions);
  const only = named.filter(token => !except.includes(token));
  if (!isList(except, tokens) || !isList(only, tokens)) throw new Unanswerable('rows');
  return { only: only.every(token => included.includes(token)) ? [] : only, except };
}

export const flowOfCategory = (code: string, flows: CategoryFlows) =>
  isDefaultCategoryId(code) ? DEFAULT_CATEGORIES[code].type : flows.get(code);

/** Their codes. With a direction, each must have a category that goes that way. */
export function codesIn(subjects: Token[], flows: CategoryFlows, flow?: Flow) {
  const codes = subjects.map(token =>
    codesOf(token).filter(code => !flow || (flowOfCategory(code, flows) ?? flow) === flow)
  );
  if (codes.some(fitting => fitting.length === 0)) throw new Unanswerable();
  return [...new Set(codes.flat())];
}

/** From the verb, or else the categories, or else an ending: "kiradan" is the rent received. */
export function directionOf(tokens: Token[], flows: CategoryFlows): Flow | undefined {
  const has = cueFinder(tokens);
  const named = tokens.filter(({ categories }) => categories.length > 0);
  function soleFlow(codes: string[]) {
    const [flow, another] = new Set(codes.map(code => flowOfCategory(code, flows)));
    return another ? undefined : flow;
  }

  if (has('tenant')) return 'income';
  if (has('spend', 'pay')) return 'expense';
  if (has('earn') || (has('take') && (named.length > 0 || has('money')))) return 'income';
  const certain = named.map(({ categories }) => soleFlow(categories)).find(Boolean);
  if (certain) return certain;
  if (has('inward') || named.some(token => carries(token, 'from') && !has('except')))
    return 'income';
  if (named.length === 0) return has('outward') ? 'expense' : undefined;
  return (
    soleFlow(named.flatMap(({ categories }) => categories).filter(code => flows.has(code))) ??
    'expense'
  );
}
