import {
  type AssistantFigures,
  categoryTag,
  flowOfCategory,
  type Gist,
  monthsSentOn,
  periodOf,
} from '@evcek/core';
import { flowsIn } from '../figures';
import type { Wording } from './wording';

/** Questions that keep as much as they can of one that had no answer, nearest first. */
export function questionsNear(
  { measure, categories, month }: Gist,
  figures: AssistantFigures,
  say: Wording
) {
  const { ask } = say;
  const isEarlier =
    month && month !== periodOf(figures.today) && monthsSentOn(figures.today).includes(month);
  const whens = [...(isEarlier ? [ask.inMonth(say.month(month))] : []), ask.thisMonth];
  const flowOf = (code: string) => flowOfCategory(code, flowsIn(figures)) ?? 'expense';
  const named = categories
    .slice(0, 2)
    .sort((a, b) => Number(flowOf(b) === measure) - Number(flowOf(a) === measure));
  const general = (['expense', 'remaining', 'estimate', 'wealth'] as const).filter(
    one => one !== measure
  );

  return [
    ...whens.flatMap(when => [
      ...named.map(code =>
        ask[flowOf(code) === 'income' ? 'receivedAs' : 'paidFor'](when, categoryTag(code))
      ),
      ...(measure ? [ask[measure](when)] : []),
    ]),
    ...whens.flatMap(when => general.map(one => ask[one](when))),
  ];
}
