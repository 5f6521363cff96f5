import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { catalogues, createI18n } from '../src/i18n';
import { dateWords } from '../src/i18n/dateWords';

const flatten = (words: object, prefix = ''): [key: string, text: string][] =>
  Object.entries(words).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name.replace(/_(one|other)$/, ''), value]]
      : flatten(value, `${prefix}${name}.`)
  );
const turkish = new Map(flatten(catalogues.tr));
const english = flatten(catalogues.en);
const keysWhere = (wrong: (text: string, key: string) => boolean) =>
  [...turkish].filter(([key, text]) => wrong(text, key)).map(([key]) => key);

const source = ['../src', '../../core/src']
  .map(folder => join(__dirname, folder))
  .flatMap(folder =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' }).map(file => join(folder, file))
  )
  .filter(file => /\.tsx?$/.test(file) && !/i18n.(tr|en)./.test(file))
  .map(file => readFileSync(file, 'utf8'))
  .join('\n');

test('both languages have the same keys', () => {
  expect([...new Set(english.map(([key]) => key))].sort()).toEqual([...turkish.keys()].sort());
});

test('both languages have the same placeholders', () => {
  const placeholders = (text = '') => [...new Set(text.match(/{{\w+}}/g))].sort().join();
  expect(
    english.filter(([key, text]) => placeholders(text) !== placeholders(turkish.get(key)))
  ).toEqual([]);
});

test('every key is used', () => {
  const built = [...source.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)]
    .map(([, template]) => template.replace(/\$\{[^}]*\}/g, '*'))
    .filter(template => /^[\w.*]+$/.test(template) && template !== 'validation.*')
    .map(template => new RegExp(`^${template.replaceAll('.', '\\.').replaceAll('*', '[\\w-]+')}$`));
  const quoted = (text: string) => source.includes(`'${text}'`);
  /** A schema or a parser gives the last part as a code, and its field names the group. */
  function isCode(key: string) {
    const [, group, code] = /^(.*)\.([\w-]+)$/.exec(key)!;
    return quoted(code) && (group === 'validation' || quoted(group));
  }
  expect(
    keysWhere((_, key) => !quoted(key) && !isCode(key) && !built.some(pattern => pattern.test(key)))
  ).toEqual([]);
});

test('no suffix or question particle follows a placeholder, whose vowels cannot be known', () => {
  expect(keysWhere(text => /\}\}(['’]?\p{L}| m[ıiuü](?!\p{L}))/u.test(text))).toEqual([]);
});

test('the Turkish keeps one voice and one term per thing', () => {
  expect(
    keysWhere(
      text =>
        /!|başarıyla|lütfen|bakiye|ev sahibi|^(evet|hayır)$/i.test(text) ||
        text !== text.normalize('NFC')
    )
  ).toEqual([]);
});

test('dates are written the Turkish way', () => {
  const dates = dateWords(createI18n('tr').t, '2027-01-15');
  expect(
    [dates.long, dates.short, dates.numeric, dates.month, dates.heading].map(write =>
      write('2026-03-05')
    )
  ).toEqual(['5 Mart 2026', '5 Mar 2026', '05.03.2026', 'Mart 2026', '5 Mart 2026, Perşembe']);
  expect(['2027-01-12', '2027-01-15', '2027-01-16', '2027-02-03'].map(dates.due)).toEqual([
    '3 gün gecikti',
    'Bugün',
    'Yarın',
    '3 Şub',
  ]);
  expect(
    ['2027-01-15T21:05', '2027-01-14T09:00'].map(time => dates.moment(Date.parse(time)))
  ).toEqual(['21:05', '14 Oca 09:00']);
});
