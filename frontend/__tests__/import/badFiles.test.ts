import { CFB, utils, write } from '@e965/xlsx';
import { zipSync } from 'fflate';
import {
  MAX_FILE_MEGABYTES,
  MAX_ROWS,
  MAX_UNPACKED_MEGABYTES,
} from '../../src/services/import/refusal';
import { read, sample } from './reading';
import { account, aprilPhone } from './support';

function compoundFile(streams: Record<string, Buffer>) {
  const file = CFB.utils.cfb_new();
  for (const [name, content] of Object.entries(streams)) CFB.utils.cfb_add(file, name, content);
  return CFB.write(file, { type: 'buffer' });
}

const hex = (text: string) => Buffer.from(text.replaceAll(' ', ''), 'hex');
const half = (name: string) => sample(name).subarray(0, sample(name).length / 2);
const BEGIN = '0908 1000 0006 0500 0000 0000 0000 0000 0000 0000';

test.each<[string, string, () => string | Uint8Array]>([
  ['a PDF', 'pdf', () => '%PDF-1.7\n1 0 obj'],
  ['a PNG', 'picture', () => hex('89504e47 0d0a1a0a')],
  ['a JPEG', 'picture', () => hex('ffd8ffe0 0010')],
  ['an iPhone photo', 'picture', () => '\0\0\0\x18ftypheic'],
  [
    'a locked xlsx',
    'locked',
    () => compoundFile({ EncryptionInfo: hex('04000400'), EncryptedPackage: hex('00') }),
  ],
  [
    'a locked xls',
    'locked',
    () => compoundFile({ Workbook: hex(`${BEGIN} 2f00 0600 0000 1234 5678`) }),
  ],
  ['half an xlsx', 'damaged', () => half('halkbank-account.xlsx')],
  ['half an xls', 'damaged', () => half('garanti-account.xls')],
  ['half a page', 'damaged', () => half('kuveytturk-account.xls')],
  ['a CSV cut in a quote', 'damaged', () => account('01.03.2027;"MANAV')],
  [
    'a CSV cut in a row',
    'damaged',
    () => account(...Array(3).fill('01.03.2027;A;-5'), '02.03.2027;KAS'),
  ],
  ['an empty file', 'empty', () => ' \n'],
  ['a letter', 'noTable', () => 'Merhaba,\nekstreniz ektedir.'],
  ['a header alone', 'noTable', () => account()],
  ['a sign-in page', 'noTable', () => '<html><body>Oturumunuz sona erdi</body></html>'],
  ['another kind of zip', 'noTable', () => zipSync({ 'word/document.xml': hex('00') })],
  ['an old Word file', 'noTable', () => compoundFile({ WordDocument: hex('00') })],
  ['too many rows', 'tooManyRows', () => account() + '\n01.03.2027;A;-5'.repeat(MAX_ROWS + 200)],
  [
    'too much unpacked',
    'tooLargeUnpacked',
    () => zipSync({ a: new Uint8Array(MAX_UNPACKED_MEGABYTES * 1e6 + 1) }, { level: 1 }),
  ],
])('%s is refused as %s', async (_, reason, content) => {
  const phone = await aprilPhone();
  await expect(phone.imports.open(new File([content()], 'ekstre.xls'))).rejects.toMatchObject({
    reason,
  });
});

test('a file that is too large is not read', async () => {
  const file = { size: MAX_FILE_MEGABYTES * 1e6 + 1 } as File;
  await expect((await aprilPhone()).imports.open(file)).rejects.toMatchObject({
    reason: 'tooLarge',
  });
});

test('the check of an old xls passes shared strings that run over many records, and date cells', async () => {
  const texts = Array.from(
    { length: 900 },
    (_, index) => `${'ŞIK DÜKKÂN '.repeat(index % 7)}NO ${index}`
  );
  const day = { t: 'n', v: 46451.99, z: 'dd.mm.yyyy hh:mm' };
  const sheet = utils.aoa_to_sheet([
    ['Tarih', 'Açıklama', 'Tutar'],
    ...texts.map(text => [day, text, -1]),
  ]);
  const { lines } = await read(
    write(utils.book_new(sheet), { type: 'buffer', bookType: 'xls', bookSST: true })
  );
  expect(lines.map(({ date, text }) => [date, text])).toEqual(
    texts.map(text => ['2027-03-05', text])
  );
});
