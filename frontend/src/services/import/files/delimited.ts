import { holdsTransaction, type Sheet, type Steps } from '@evcek/core/src/rules/import';
import Papa from 'papaparse';
import { checkRowCount, Refusal } from '../refusal';

const DELIMITERS = [';', '\t', ',', '|'];
const SAMPLE_LENGTH = 20_000;
const CHUNK_LENGTH = 65_536;

/** Papa takes a quote for text if a space comes before it. */
const withTightQuotes = (text: string) =>
  text.replace(/([;,\t|]) {1,4}(?="(?:"")?[^";,\n])/g, '$1');

/** Papa's own guess goes by the first rows, which in a statement are its title. */
function chooseDelimiter(sample: string) {
  const scores = DELIMITERS.map(
    delimiter => Papa.parse<string[]>(sample, { delimiter }).data.filter(holdsTransaction).length
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** A download that stopped leaves a last row that starts like the others, and is shorter. */
function endsMidRow(text: string, rows: readonly string[][]) {
  const [last = [], ...before] = rows.slice(-4).reverse();
  return (
    !text.endsWith('\n') &&
    /^\d/.test(last[0] ?? '') &&
    before.length === 3 &&
    before.every(row => row.length > last.length && row[last.length] !== '')
  );
}

export function* readDelimited(given: string): Steps<Sheet> {
  const text = withTightQuotes(given.replace(/\r\n?/g, '\n'));
  const delimiter = chooseDelimiter(text.slice(0, SAMPLE_LENGTH));
  const rows: string[][] = [];
  for (let start = 0, length = CHUNK_LENGTH; start < text.length;) {
    yield;
    const lineEnd = text.indexOf('\n', start + length);
    const end = lineEnd < 0 ? text.length : lineEnd;
    const { data, errors } = Papa.parse<string[]>(text.slice(start, end), {
      delimiter,
      newline: '\n',
    });
    if (errors.some(({ code }) => code === 'MissingQuotes')) {
      if (end === text.length) throw new Refusal('damaged');
      // The piece ended inside a cell of several lines.
      length *= 2;
      continue;
    }
    for (const row of data) checkRowCount(rows.push(row));
    [start, length] = [end + 1, CHUNK_LENGTH];
  }
  if (endsMidRow(text, rows)) throw new Refusal('damaged');
  return rows;
}
