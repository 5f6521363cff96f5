import type { Sheet } from '@evcek/core/src/rules/import';
import { Refusal } from '../refusal';
import { runSteps } from '../runSteps';
import { decodeText } from './decodeText';
import { readDelimited } from './delimited';
import { readHtmlTables } from './htmlTables';
import { openWorkbook } from './openWorkbook';

const ZIP = 'PK\x03\x04';
const OLD_OFFICE = '\xd0\xcf\x11\xe0';
const PICTURE = /^(\x89PNG|\xff\xd8\xff|GIF8|II\*|MM.\*|RIFF....WEBP|....ftyp)/s;

async function readWorkbook(bytes: Uint8Array) {
  const result = await openWorkbook(bytes);
  if (typeof result === 'string') throw new Refusal(result);
  return result;
}

/** Tells the container by its first bytes, since banks call anything .xls. */
export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  const start = String.fromCharCode(...bytes.subarray(0, 16));
  if (start.includes('%PDF')) throw new Refusal('pdf');
  if (PICTURE.test(start)) throw new Refusal('picture');

  if (start.startsWith(ZIP) || start.startsWith(OLD_OFFICE)) return readWorkbook(bytes);

  const text = decodeText(bytes);
  if (!/\S/.test(text)) throw new Refusal('empty');
  if (!/^\s*</.test(text)) return [await runSteps(readDelimited(text))];
  if (/<(ss:)?Workbook\b/.test(text)) return readWorkbook(bytes);
  if (!/<tr\b/i.test(text)) throw new Refusal('noTable');
  return [await runSteps(readHtmlTables(text))];
}
