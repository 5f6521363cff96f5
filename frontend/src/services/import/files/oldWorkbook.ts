/**
 * SheetJS trusts the links and lengths in an old xls, and one damaged byte can keep it in a loop
 * that a phone cannot stop. So it is given only the records that hold cells, and only once checked.
 */
import { CFB } from '@e965/xlsx';

/** SheetJS declares this as `any`. */
const compound = CFB as {
  read(bytes: Uint8Array, options: { type: 'buffer' }): unknown;
  find(file: unknown, path: string): { content: ArrayLike<number> } | null;
};

const RECORD = {
  begin: 0x809,
  end: 0x0a,
  password: 0x2f,
  codePage: 0x42,
  dateSystem: 0x22,
  format: 0x41e,
  style: 0xe0,
  sheet: 0x85,
  strings: 0xfc,
  continued: 0x3c,
  stringCell: 0xfd,
  textCell: 0x204,
  richTextCell: 0xd6,
  numberCell: 0x203,
  shortNumberCell: 0x27e,
  numberCells: 0xbd,
  errorCell: 0x205,
  formula: 0x06,
  formulaText: 0x207,
};
const NEEDED = new Set(Object.values(RECORD));
/** Printer settings, which no reader looks into. */
const UNUSED_RECORD = 0x4d;
const FORMULA_HEAD = 22;
const ONE_BYTE_TOKEN = 0x15;

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

function check(holds: boolean) {
  if (!holds) throw new Error('The workbook is damaged.');
}

/** In a sound file no two links lead to one sector or one directory entry, so none goes round. */
function checkLinks(file: DataView) {
  const at = (offset: number) => file.getInt32(offset, true);
  const size = 2 ** file.getUint16(30, true);
  const checkOnce = (links: number[]) => check(new Set(links).size === links.length);
  const wordsOf = (start: number, length: number) =>
    Array.from({ length }, (_, index) => at(start + index * 4));
  const sector = (number: number) => wordsOf((number + 1) * size, size / 4);
  const isLink = (link: number) => link >= 0;
  check(size === 512 || size === 4096);

  const sectors = Math.ceil(file.byteLength / size) - 1;
  const next = wordsOf(76, 109).filter(isLink).flatMap(sector).slice(0, sectors);
  checkOnce([at(48), ...next].filter(isLink));
  const entries = [0];
  for (let number = at(48); isLink(number); number = next[number] ?? -1)
    for (
      let entry = (number + 1) * size, end = entry + size;
      entry < end && entry < file.byteLength;
      entry += 128
    )
      if (file.getUint8(entry + 66) !== 0) entries.push(...wordsOf(entry + 68, 3));
  checkOnce(entries.filter(isLink));
}

/** Walks the shared strings, which run on over several records. A length past the end throws. */
function checkStrings(parts: readonly DataView[]) {
  let [index, offset] = [0, 8];
  function part() {
    for (let view; (view = parts[index]); index++) {
      if (offset < view.byteLength) return view;
      offset -= view.byteLength;
    }
    throw new RangeError('A string runs past its table.');
  }
  function take(bytes: number) {
    let value = 0;
    for (let byte = 0; byte < bytes; byte++) value += part().getUint8(offset++) * 256 ** byte;
    return value;
  }

  const total = parts.reduce((bytes, view) => bytes + view.byteLength, 0);
  for (let count = parts[0]?.getUint32(4, true) ?? 0; count > 0; count--) {
    let [letters, flags] = [take(2), take(1)];
    const trailing = (flags & 8 ? take(2) * 4 : 0) + (flags & 4 ? take(4) : 0);
    check(trailing < total);
    while (letters > 0) {
      const width = flags & 1 ? 2 : 1;
      const here = Math.min(letters, Math.ceil(((parts[index]?.byteLength ?? 0) - offset) / width));
      offset += here * width;
      letters -= here;
      if (letters > 0) flags = take(1);
    }
    offset += trailing;
    // Some writers count a repeated string each time, and store it once.
    if (index === parts.length - 1 && offset === parts[index]?.byteLength) return;
  }
}

/** The workbook's stream, with every record that is not needed made one that SheetJS passes over. */
export function checkedStream(bytes: Uint8Array) {
  checkLinks(viewOf(bytes));
  const file = compound.read(bytes, { type: 'buffer' });
  const content = (compound.find(file, '/Workbook') ?? compound.find(file, '/Book'))?.content;
  // A locked xlsx comes in this container too.
  if (!content) return compound.find(file, '/EncryptedPackage') ? 'locked' : 'noTable';

  const stream = Uint8Array.from(content);
  const view = viewOf(stream);
  const strings: DataView[] = [];
  let [open, sheets, current] = [0, 1, 0];
  for (let offset = 0; sheets > 0;) {
    const [type, length] = [view.getUint16(offset, true), view.getUint16(offset + 2, true)];
    const body = stream.subarray(offset + 4, offset + 4 + length);
    if (type === RECORD.password) return 'locked';
    if (type !== RECORD.continued) current = type;
    if (!NEEDED.has(current)) view.setUint16(offset, UNUSED_RECORD, true);
    if (current === RECORD.strings) strings.push(viewOf(body));
    if (type === RECORD.sheet) sheets++;
    if (type === RECORD.begin) open++;
    if (type === RECORD.end && --open === 0) sheets--;
    if (type === RECORD.formula) {
      // Only its last result is read.
      viewOf(body).setUint16(FORMULA_HEAD - 2, length - FORMULA_HEAD, true);
      body.fill(ONE_BYTE_TOKEN, FORMULA_HEAD);
    }
    offset += 4 + length;
    if (sheets === 0) stream.fill(0, offset);
  }
  checkStrings(strings);
  return stream;
}
