import fc from 'fast-check';
import { readBackup } from '../../src/services/export/backup/backupFormat';
import { KEPT_BACKUP, opened, read } from './support';

const changed = (from: string | RegExp, to: string) => KEPT_BACKUP.replace(from, to);

test.each([
  ['a byte order mark and Windows line ends', `\uFEFF${changed(/\n/g, '\r\n')}`],
  ['indentation', JSON.stringify(JSON.parse(KEPT_BACKUP), null, '\t')],
  ['decomposed letters', KEPT_BACKUP.normalize('NFD')],
  ['local times', changed(/09:00:00.000Z/g, '12:00:00+03:00')],
  ['escaped letters', changed(/ş/g, '\\u015f')],
])('a file saved again with %s reads the same', async (_, text) => {
  expect((await opened(text)).rows).toEqual((await opened(KEPT_BACKUP)).rows);
});

test.each([
  ['an empty file', '', 'foreign'],
  ['a spreadsheet', 'Tarih;Tutar\r\n', 'foreign'],
  ["another app's file", '{"version":1,"rows":[]}', 'foreign'],
  ['a later version', '{"format":"evcek-backup","version":2,"tables":{}}', 'newer'],
  ['half a file', KEPT_BACKUP.slice(0, 2000), 'damaged'],
  ['a file with no version', changed('"version":1,', ''), 'damaged'],
  ['a file that was read as Latin-1', Buffer.from(KEPT_BACKUP).toString('latin1'), 'encoding'],
])('%s is refused', async (_, text, problem) => {
  expect(await read(text)).toEqual({ problem });
});

test.each([
  ['an unknown kind', changed('"kind":"template"', '"kind":"loan"'), 3],
  ['half a kuruş', changed('"amountMinor":2800000', '"amountMinor":0.5'), 3],
  ['a day that does not exist', changed('"dueDate":"2027-01-31"', '"dueDate":"2027-02-30"'), 4],
  ["an id that is not its budget's", changed('"period":"2027-01"', '"period":"2027-02"'), 8],
  ['a repeated row', changed(/\n.*"kind":"template".*/, '$&$&'), 4],
])('%s is refused by its row', async (_, text, row) => {
  expect(await read(text)).toEqual({ problem: 'badRow', row });
});

test('a file above 100 MB is refused unread', async () => {
  const text = jest.fn();
  expect(await readBackup({ size: 100_000_001, text })).toEqual({ problem: 'tooLarge' });
  expect(text).not.toHaveBeenCalled();
});

test('a file spoiled anywhere is refused or read whole', async () => {
  const { length } = (await opened(KEPT_BACKUP)).rows;
  await fc.assert(
    fc.asyncProperty(fc.nat(KEPT_BACKUP.length), fc.nat(20), fc.string(), async (at, cut, junk) => {
      const { value, problem } = await read(
        KEPT_BACKUP.slice(0, at) + junk + KEPT_BACKUP.slice(at + cut)
      );
      expect(Boolean(problem) || value?.rows.length === length).toBe(true);
    }),
    { seed: 7, numRuns: 500 }
  );
});
