import {
  compareTurkish,
  emailSchema,
  foldText,
  inviteCodeSchema,
  normaliseCode,
  textSchema,
} from '../src';

test.each([
  ['SAGLIK', 'Sağlık'],
  ['kagit', 'Kâğıt'],
  ['iski', 'İSKİ'],
  ['ışık', 'IŞIK'],
  ['cig kofte', 'Çiğ  köfte'.normalize('NFD')],
])('%s finds %s', (query, text) => expect(foldText(query)).toBe(foldText(text)));

test('lists sort in Turkish order', () => {
  const sorted = [
    '2. el',
    'cam',
    'Çocuk',
    'Diğer',
    'Isınma',
    'İnternet',
    'Kâğıt',
    'Kahve',
    'Okul',
    'Ödeme',
    'Su',
    'Şarj',
    'Ulaşım',
    'Ütü',
  ];
  expect([...sorted].reverse().sort(compareTurkish)).toEqual(sorted);
});

test('codes and addresses typed on a Turkish keyboard still work', () => {
  expect(['bimas', 'BİMAS', 'bımas'].map(normaliseCode)).toEqual(['BIMAS', 'BIMAS', 'BIMAS']);
  expect(inviteCodeSchema.parse(' abcd-2345 ')).toBe('ABCD2345');
  for (const typed of ['INFO@Example.com ', 'İnfo@example.com', 'ınfo@example.com']) {
    expect(emailSchema.parse(typed)).toBe('info@example.com');
  }
});

test('stored text is composed, and keeps whole emoji only', () => {
  expect(textSchema(10).parse(` ${'şeker'.normalize('NFD')}\0 🍬\ud83c `)).toBe('şeker 🍬');
});
