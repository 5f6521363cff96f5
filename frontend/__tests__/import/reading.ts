import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { type Line, type ReadOptions, readStatement } from '@evcek/core/src/rules/import';
import { readSheets } from '../../src/services/import/files/readSheets';
import { runSteps } from '../../src/services/import/runSteps';

export const sample = (name: string) => readFileSync(join(__dirname, 'fixtures', name));

/** Lines of a file, written with the test's own indentation. */
export const unindented = (text: string) => `${text.trim().replace(/^ +/gm, '')}\n`;

export async function read(file: string | Uint8Array, options?: ReadOptions) {
  const bytes = typeof file === 'string' ? Buffer.from(unindented(file)) : file;
  return runSteps(readStatement(await readSheets(new Uint8Array(bytes)), options));
}

export const movesMoney = ({ kind }: Line) => !['total', 'carried', 'zero'].includes(kind);

/** Each line as "kind date kuruş". */
export const linesOf = async (...request: Parameters<typeof read>) =>
  (await read(...request)).lines.map(
    ({ kind, date, amountMinor }) => `${kind} ${date} ${amountMinor}`
  );

const TURKISH = { Ğ: 0xd0, İ: 0xdd, Ş: 0xde, ğ: 0xf0, ı: 0xfd, ş: 0xfe } as Record<string, number>;

export const ENCODINGS = {
  'UTF-8': (text: string) => Buffer.from(text),
  'UTF-8 with a mark': (text: string) => Buffer.from(`\ufeff${text}`),
  'UTF-16': (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le'),
  'UTF-16, big-endian': (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
  'Windows-1254': (text: string) =>
    Buffer.from(Array.from(text, letter => TURKISH[letter] ?? letter.charCodeAt(0))),
};
