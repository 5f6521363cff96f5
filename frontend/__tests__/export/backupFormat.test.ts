import fc from 'fast-check';
import { type BackupRow, readBackup } from '../../src/services/export/backup/backupFormat';
import { phoneOn } from '../ledger/support';
import { KEPT_BACKUP, withRows } from './support';

const changed = (from: string | RegExp, to: string) => KEPT_BACKUP.replace(from, to);

/** In pieces of 1,024 bytes, as a phone reads it, so that some letters are split in two. */
function fileOf(text: string, onRead?: (bytes: number) => void) {
  const bytes = new TextEncoder().encode(text);
  function stream() {
    let at = 0;
    return new ReadableStream({
      pull(controller) {
        if (at >= bytes.length) controller.close();
        else controller.enqueue(bytes.subarray(at, (at += 1024)));
        onRead?.(at);
      },
    });
  }
  return { size: bytes.length, stream };
}

async function read(text: string) {
  const rows: BackupRow[] = [];
  const reading = await readBackup(fileOf(text), async step => rows.push(...step));
  return { rows, reading };
}

const NOTES = ['İzmir 🐈 çğş', '},{"kind":"goal"', 'a\\', '"rows":[ ]}'];

const longBackup = (count: number) =>
  withRows(KEPT_BACKUP, () => {
    const row = JSON.parse(KEPT_BACKUP).rows[15];
    return Array.from({ length: count }, (_, index) => ({
      ...row,
      id: `row-${index}`,
      data: { ...row.data, note: NOTES[index % NOTES.length] },
    }));
  });

const reverseKeys = (_: string, value: unknown) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

describe.each([
  ['the file kept from 1.0', KEPT_BACKUP, 21],
  ['a long file', longBackup(2500), 2500],
])('%s, saved again', (_, original, count) => {
  test.each<[string, (text: string) => string]>([
    ['a byte order mark and Windows line ends', text => `\uFEFF${text.replaceAll('\n', '\r\n')}`],
    ['indentation', text => JSON.stringify(JSON.parse(text), null, '\t')],
    ['its keys in another order', text => JSON.stringify(JSON.parse(text), reverseKeys)],
    ['decomposed letters', text => text.normalize('NFD')],
    ['local times', text => text.replaceAll('09:00:00.000Z', '12:00:00+03:00')],
    ['escaped letters', text => text.replaceAll('ş', '\\u015f')],
  ])('with %s reads the same', async (_, saveAgain) => {
    const again = await read(saveAgain(original));
    expect(again.rows).toHaveLength(count);
    expect(JSON.stringify(again)).toBe(JSON.stringify(await read(original)));
  });
});

test.each([
  ['an empty file', '', 'foreign'],
  ['a spreadsheet', 'Tarih;Tutar\r\n', 'foreign'],
  ["another app's file", '{"version":1,"rows":[]}', 'foreign'],
  ['a later version', '{"format":"evcek-backup","version":3,"tables":{}}', 'newer'],
  ['half a file', KEPT_BACKUP.slice(0, 2000), 'damaged'],
  ['a long file cut short', longBackup(2500).slice(0, -2), 'damaged'],
  ['a file with no version', changed('"version":1,', ''), 'damaged'],
  ['a file that was read as Latin-1', Buffer.from(KEPT_BACKUP).toString('latin1'), 'encoding'],
])('%s is refused', async (_, text, problem) => {
  expect((await read(text)).reading).toEqual({ problem });
});

test.each([
  ['an unknown kind', changed('"kind":"template"', '"kind":"loan"'), 3],
  ['half a kuruş', changed('"amountMinor":2800000', '"amountMinor":0.5'), 3],
  ['a day that does not exist', changed('"dueDate":"2027-01-31"', '"dueDate":"2027-02-30"'), 4],
  ["an id that is not its budget's", changed('"period":"2027-01"', '"period":"2027-02"'), 8],
  ['a repeated row', changed(/\n.*"kind":"template".*/, '$&$&'), 4],
  ['a row repeated far from its twin', longBackup(2500).replace('"row-1999"', '"row-3"'), 2000],
])('%s is refused by its row', async (_, text, row) => {
  const { backups } = await phoneOn();
  expect(await backups.open(fileOf(text))).toEqual({ problem: 'badRow', row });
});

test('fault, restore: a file of any size is read, and never held whole', async () => {
  const text = longBackup(8000);
  let [bytesRead, rowsKept, mostHeld] = [0, 0, 0];
  const file = fileOf(text, bytes => (bytesRead = bytes));
  const reading = await readBackup({ ...file, size: 2_000_000_000 }, async ({ length }) => {
    mostHeld = Math.max(mostHeld, bytesRead - (rowsKept * file.size) / 8000);
    rowsKept += length;
  });
  expect([reading.problem, rowsKept]).toEqual([undefined, 8000]);
  expect(mostHeld).toBeLessThan(700_000);
});

test('a huge file of another kind is refused before its end', async () => {
  let mostRead = 0;
  const film = fileOf('x'.repeat(8_000_000), bytes => (mostRead = Math.max(mostRead, bytes)));
  expect(await readBackup(film, jest.fn())).toEqual({ problem: 'foreign' });
  expect(mostRead).toBeLessThan(5_000_000);
});

test.each([
  [KEPT_BACKUP, 21, 300],
  [longBackup(1500), 1500, 15],
])('a file spoiled anywhere is refused or read whole (%#)', (text, count, numRuns) =>
  fc.assert(
    fc.asyncProperty(fc.nat(text.length), fc.nat(20), fc.string(), async (at, cut, junk) => {
      const { rows, reading } = await read(text.slice(0, at) + junk + text.slice(at + cut));
      expect(Boolean(reading.problem) || rows.length === count).toBe(true);
    }),
    { seed: 7, numRuns }
  )
);
