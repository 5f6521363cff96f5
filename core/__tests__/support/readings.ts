import { readFileSync } from 'node:fs';
import path from 'node:path';
import { type Flow, monthsBetween, readQuestion } from '../../src';

const TODAY = '2027-03-18';
const FLOWS = new Map<string, Flow>([
  ['rent', 'expense'],
  ['rentalIncome', 'income'],
  ['custom1', 'expense'],
]);

function spanOf(months: string[]) {
  const [first, last] = [months[0]!, months.at(-1)!];
  return months.length > 1 && monthsBetween(first, last) === months.length - 1
    ? `${first}..${last}`
    : months.join('+');
}

/**
 * How a question asked on 18 March 2027 is read: `no`, or the measure, the categories kept and
 * left out, the months unless they are the current one, those compared with, and the view. Every
 * total lists its largest categories, so the view that only makes that list longer is not named.
 */
export function readingOf(question: string) {
  const { query } = readQuestion(question, TODAY, FLOWS);
  if (!query) return 'no';
  const { measure, only, except, months, against, view } = query;
  return [
    measure,
    ...[...only].sort(),
    ...except.map(code => `-${code}`).sort(),
    spanOf(months) !== '2027-03' && spanOf(months),
    against && `vs ${spanOf(against)}`,
    view !== 'largest' && view,
  ]
    .filter(Boolean)
    .join(' ');
}

/** A set has a line for each question: `question => reading`, or `reading | reading` if both are right. */
export const questionSet = (name: string) =>
  readFileSync(path.join(__dirname, '../fixtures/questions', `${name}.txt`), 'utf8')
    .split('\n')
    .filter(line => line.includes(' => '))
    .map(line => {
      const [question = '', readings = ''] = line.split(' => ');
      return { question, readings: readings.split(' | ') };
    });
