import { categoryTag, type Flow, type Period, periodOf, writeLira } from '@evcek/core';
import { sumsIn } from '../figures';
import { type Brief, bullet, linesOf, nameMonths, SHORT_LIST, topOf } from './brief';
import { amountIn, flowOf, lateStart, subjectOf } from './sumAnswers';

/** The direction is a word, since a line can break between a sign and its amount. */
function step({ say }: Brief, before: number, after: number) {
  const size = writeLira(Math.abs(after - before));
  const change = after === before ? say.unchanged : (after > before ? say.rose : say.fell)(size);
  return `${change}\n   ${writeLira(before)} → ${writeLira(after)}`;
}

/** The categories that changed in the direction asked, or in either, by the size of the change. */
function changeLines(brief: Brief, against: readonly Period[]) {
  const { figures, query, say } = brief;
  const flow = flowOf(brief);
  const now = sumsIn(figures, query.months, query);
  const [before, after] = [sumsIn(figures, against, query).byCategory(flow), now.byCategory(flow)];
  const planned = now.byCategory(flow, 'planned');
  const lines = [...new Set([...before.keys(), ...after.keys()])]
    .map(code => ({ code, from: before.get(code) ?? 0, to: after.get(code) ?? 0 }))
    .filter(
      ({ from, to }) =>
        (to > from && query.view !== 'falls') || (to < from && query.view !== 'rises')
    )
    .sort((a, b) => Math.abs(b.to - b.from) - Math.abs(a.to - a.from))
    .map(
      ({ code, from, to }) =>
        `${categoryTag(code)}: ${step(brief, from, to)}${planned.has(code) ? `\n   ${say[flow].moreToCome}` : ''}`
    );
  return lines.length > 0
    ? topOf(brief, lines, query.view ? undefined : SHORT_LIST)
    : [query.view && say.noSuchChange];
}

export function comparisonAnswer(brief: Brief, against: readonly Period[]) {
  const { figures, query, say } = brief;
  const { months, measure, view, only } = query;
  const [before, after] = [amountIn(brief, against), amountIn(brief, months)];
  const flowLine = (flow: Flow) =>
    say[flow].total(
      step(
        brief,
        sumsIn(figures, against, query)[flow].realised,
        sumsIn(figures, months, query)[flow].realised
      )
    );
  const picked = view === 'rises' || view === 'falls' ? ` (${say.views[view]})` : '';
  const total = [
    flowLine(flowOf(brief)),
    before > 0 && say.change(say.percent(after - before, before, { signed: true })),
  ];
  const changes = only.length === 1 ? [] : changeLines(brief, against);
  const body =
    measure === 'remaining'
      ? [
          say.remaining(step(brief, before, after)),
          bullet(flowLine('income')),
          bullet(flowLine('expense')),
        ]
      : picked
        ? [...changes, ...total]
        : [...total, ...changes];

  return linesOf(
    say.compared(nameMonths(say, against), nameMonths(say, months), subjectOf(brief)) + picked,
    ...body,
    lateStart(brief, against),
    [...months, ...against].includes(periodOf(figures.today)) && say.monthNotOver
  );
}
