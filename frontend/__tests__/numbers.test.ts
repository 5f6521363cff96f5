import { createI18n } from '../src/i18n';

test('fault, language: a count in a sentence is grouped by language, and a year or a text is not', async () => {
  const i18n = createI18n('tr');
  const values = {
    defaultValue: '{{count}} {{year}} {{code}}',
    count: 1134,
    year: 2027,
    code: '1134',
  };
  expect(i18n.t('unlisted', values)).toBe('1.134 2027 1134');
  await i18n.changeLanguage('en');
  expect(i18n.t('unlisted', values)).toBe('1,134 2027 1134');
});
