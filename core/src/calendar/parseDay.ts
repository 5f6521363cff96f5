import { type Day, daySchema } from '../model/fields';
import type { Reading } from '../reading';
import { foldText } from '../text';
import { dayFrom } from './days';

export type DayProblem = 'empty' | 'notADate' | 'shortYear' | 'noSuchDay';

const SHORTEST_MONTH_NAME = 3;

/** The day, month and year as typed, whichever of the accepted layouts holds them. */
function split(text: string): string[] | undefined {
  const dayFirst =
    /^(\d{1,2})[ .,/-]+(\d{1,2})(?:[ .,/-]+(\d{2,4}))?\.?$/.exec(text) ??
    /^(\d{1,2})[ .,/-]*([a-z]+)[ .,/-]*(\d{0,4})\.?$/.exec(text) ??
    /^(\d\d)(\d\d)(\d{4})$/.exec(text);
  return dayFirst?.slice(1) ?? /^(\d{4})-(\d\d)-(\d\d)$/.exec(text)?.slice(1).reverse();
}

function readMonth(text: string, monthNames: readonly string[]): number | undefined {
  if (/^\d/.test(text)) return Number(text);
  if (text.length < SHORTEST_MONTH_NAME) return undefined;
  const index = monthNames.findIndex(name => foldText(name).startsWith(text));
  return index < 0 ? undefined : (index % 12) + 1;
}

/**
 * Reads a typed date, day first: 5.3.2019, 05/03/2019, 5 mart 2019, 05032019.
 * `monthNames` holds twelve names for each language that is understood.
 */
export function parseDay(typed: string, monthNames: readonly string[]): Reading<Day, DayProblem> {
  const text = foldText(typed);
  if (text === '') return { problem: 'empty' };
  const [dayText = '', monthText = '', yearText = ''] = split(text) ?? [];
  const month = readMonth(monthText, monthNames);
  if (month === undefined) return { problem: 'notADate' };
  if (yearText.length < 4) return { problem: 'shortYear' };
  const day = dayFrom(Number(yearText), month, Number(dayText));
  return daySchema.safeParse(day).success ? { value: day } : { problem: 'noSuchDay' };
}
