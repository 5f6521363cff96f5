import type { AssistantFigures } from '@evcek/core';
import type { Month } from '../figures';
import type { Wording } from './wording';

/** What each part of an answer is written from. */
export interface Brief {
  figures: AssistantFigures;
  /** The month that was asked about. */
  month: Month;
  say: Wording;
  nameOf: (month: Month) => string;
}

/** Joins the lines that apply. */
export const linesOf = (...lines: (string | false | undefined)[]) =>
  lines.filter(Boolean).join('\n');

const LISTED = 5;

export const bullet = (text: string) => `• ${text}`;

/** The first few of a ranking, as a list. */
export const topOf = <Item>(items: readonly Item[], write: (item: Item) => string) =>
  items.slice(0, LISTED).map(item => bullet(write(item)));
