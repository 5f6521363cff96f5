import {
  type AssistantFigures,
  type AssistantQuery,
  categoryTag,
  monthsBetween,
  type Period,
} from '@evcek/core';
import type { Wording } from './wording';

/** What each part of an answer is written from. */
export interface Brief {
  figures: AssistantFigures;
  query: AssistantQuery;
  say: Wording;
}

/** Joins the lines that apply. */
export const linesOf = (...lines: (string | false | undefined)[]) =>
  lines.filter(Boolean).join('\n');

export const bullet = (text: string) => `• ${text}`;

/** How many categories an answer lists when the question did not ask for them. */
export const SHORT_LIST = 5;

/** The first of a ranking as a list, with a word on those that are left out. */
export const topOf = ({ say }: Brief, lines: readonly string[], most = 25) => [
  ...lines.slice(0, most).map(bullet),
  lines.length > most && bullet(say.andOthers),
];

/** "Aralık 2026", "Kasım 2026 – Ocak 2027", or a list of months that do not follow each other. */
export function nameMonths(say: Wording, months: readonly Period[]) {
  const [first = '', last = ''] = [months[0], months.at(-1)];
  const isRange = months.length > 1 && monthsBetween(first, last) === months.length - 1;
  return isRange ? `${say.month(first)} – ${say.month(last)}` : months.map(say.month).join(', ');
}

/** The categories that the query keeps to or leaves out, around a noun such as "giderler". */
export function nameSubject({ query: { only, except }, say }: Brief, noun: string) {
  const kept = only.length > 0 ? say.within(only.map(categoryTag), noun) : noun;
  return except.length > 0 ? say.without(except.map(categoryTag), kept) : kept;
}
