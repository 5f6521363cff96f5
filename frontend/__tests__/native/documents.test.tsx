/** The phone's documents over Expo's in-memory file system, with stand-ins for the system's sheets. */
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { documents } from '../../src/services/device/documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const lastShared = () => new File(jest.mocked(shareAsync).mock.lastCall![0]);

test('shares each file under its name, and keeps no copy but the last', async () => {
  const outgoing = documents.createFile('evcek-islemler', 'csv');
  outgoing.append('Açıklama\r\n');
  outgoing.append('Süt\r\n');
  await outgoing.share();
  const csv = lastShared();
  expect([csv.name, await csv.text()]).toEqual(['evcek-islemler.csv', 'Açıklama\r\nSüt\r\n']);

  const printed = new File(Paths.cache, 'random.pdf');
  printed.write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printed.uri, numberOfPages: 1 });
  await documents.sharePdf('evcek-rapor', '<p>Rapor</p>');
  const pdf = lastShared();
  expect([pdf.name, await pdf.text()]).toEqual(['evcek-rapor.pdf', '%PDF']);
  expect([csv.exists, printed.exists]).toEqual([false, false]);

  documents.eraseCopies();
  expect(pdf.exists).toBe(false);
});

test('reads a picked file where it lies', async () => {
  const original = new File(Paths.document, 'yedek.json');
  original.write('{}');
  const assets = [{ uri: original.uri, name: original.name, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  const picked = await documents.pickFile();
  expect(picked).toMatchObject({ name: 'yedek.json', size: 2 });
  expect(Buffer.from(await picked!.arrayBuffer()).toString()).toBe('{}');

  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await documents.pickFile()).toBeNull();
});
