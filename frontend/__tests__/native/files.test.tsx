/** Statements, backups and reports on their way through the phone's picker, printer and share sheet. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import expected from '../import/fixtures/expected.json';
import { entry } from '../ledger/support';
import { install, startAccount, withoutBuffer } from './support';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const lastShared = () => new File(jest.mocked(shareAsync).mock.lastCall![0]);

function cached(name: string, content: string | Uint8Array) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

function willPick({ uri, name }: File) {
  const assets = [{ uri, name, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
}

async function importedLines(bytes: Uint8Array) {
  const { imports } = await startAccount();
  willPick(cached('ekstre.xls', new Uint8Array(bytes)));
  return withoutBuffer(async () => {
    const [file, importer] = [await imports.open((await imports.pick())!), await imports.load()];
    const choices = await importer.firstChoices(file);
    return (await importer.preview(file, choices)).items.map(({ line }) => line);
  });
}

beforeEach(install);

test("these tests run on the phone's own decoder, which reads only UTF-8", () => {
  expect(() => new TextDecoder('latin1')).toThrow('Unknown encoding');
});

test.each(Object.entries(expected))('reads the picked bytes of %s', async (name, { rows }) => {
  const lines = await importedLines(readFileSync(join(__dirname, '../import/fixtures', name)));
  for (const { date, amountMinor, text } of rows)
    expect(lines).toContainEqual(expect.objectContaining({ date, amountMinor, text }));
});

test.each([
  [
    'Windows-1254',
    Buffer.from('Tarih;A\xe7\xfdklama;Tutar\n14.01.2027;\xdei\xfeli;-12,50\n', 'latin1'),
  ],
  ['UTF-16', Buffer.from('\ufeffTarih;Açıklama;Tutar\n14.01.2027;Şişli;-12,50\n', 'utf16le')],
])('reads Turkish letters in %s', async (_, bytes) => {
  expect(await importedLines(bytes)).toMatchObject([{ text: 'Şişli', amountMinor: 1250 }]);
});

test('a shared backup restores on another phone, though reading cuts letters in half', async () => {
  const note = 'ğüşıöç'.repeat(30);
  const first = await startAccount();
  await first.transactions.add(Array.from({ length: 50 }, () => entry({ note })));
  await first.backups.share();
  willPick(cached('yedek.json', await lastShared().bytes()));

  await install();
  const { backups, ledger } = await startAccount();
  const { value } = await backups.open((await backups.pick())!);
  await backups.restore(value!, { withDeleted: false });
  const { rows } = await ledger.page({}, { size: 100 });
  expect(rows.map(row => row.note)).toEqual(Array(50).fill(note));
});

test('a report is printed with its font inside, and shared as a PDF', async () => {
  const font = { localUri: cached('font.ttf', 'font').uri };
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync: async () => font } as Asset);
  const { uri } = cached('printed.pdf', '%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });

  const { transactions, reports } = await startAccount();
  await transactions.add([entry({ note: 'Çay <b>' })]);
  await reports.share({ kind: 'monthly', period: '2027-01', scope: 'all' });

  const { html } = jest.mocked(printToFileAsync).mock.lastCall![0]!;
  expect(html).toContain(`data:font/ttf;base64,${btoa('font')}`);
  expect(html).toContain('Çay &lt;b&gt;');
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/evcek-.*2027-01.*\.pdf$/), {
    mimeType: 'application/pdf',
  });
});
