import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import { importRules } from './scripts/importRules.mjs';
import { phoneGlobals } from './scripts/phoneGlobals.mjs';

const TESTS = ['**/__tests__/**', 'test/**'];

const forbid = (selector, message) => ({ selector, message });

/** What works in a browser and fails, or goes wrong, under Hermes. */
const PHONE_TRAPS = [
  forbid('Identifier[name="Intl"]', 'Hermes lacks parts of Intl. Use the writers in core.'),
  forbid(
    'MemberExpression > Identifier.property[name=/^(toLocale.*|localeCompare|toSorted|groupBy)$/]',
    'This differs or is missing under Hermes. Use the text and money helpers in core.'
  ),
  forbid(
    'JSXElement:not([openingElement.name.name=/Text$|^Detail$/]) > JSXExpressionContainer > Literal[value=" "]',
    'On a phone, a string outside Text is an error.'
  ),
  forbid('Property[key.name="textTransform"]', 'textTransform gets İ and ı wrong.'),
];
const LOOSE_COLOUR = forbid('Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', 'Use a colour token.');

const WORDED =
  '/^(label|spokenLabel|aria-label|title|subtitle|detail|text|hint|error|placeholder|prompt)$/';
const WORDS = '[value=/[a-zçğıöşüİ]/i]';
/** A string with letters that is not a key of the catalogues. */
const PHRASE = `Literal[raw=/^['"]/]${WORDS}:not([value=/^\\w+(\\.\\w+)+$/])`;
const LITERAL_TEXT = [
  `JSXText${WORDS}`,
  `:matches(JSXElement, JSXFragment, JSXAttribute[name.name=${WORDED}]) > JSXExpressionContainer > ${PHRASE}`,
  `:matches(JSXElement, JSXAttribute[name.name=${WORDED}]) > JSXExpressionContainer > :matches(ConditionalExpression, LogicalExpression) > ${PHRASE}`,
  `:matches(JSXAttribute[name.name=${WORDED}], Property[key.name=${WORDED}]) > ${PHRASE}`,
].map(selector => forbid(selector, 'Words belong in the catalogues under i18n/.'));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'test/.output/', 'frontend/{ios,android}/']),
  js.configs.recommended,
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,tsx}'], extends: [tseslint.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // Services are closures over their context, and none of them uses `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['frontend/src/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['{core,frontend,adapters}/src/**'],
    ignores: ['frontend/src/styles/**'],
    rules: { 'no-restricted-syntax': ['error', ...PHONE_TRAPS, LOOSE_COLOUR] },
  },
  {
    files: ['frontend/src/{screens,components,navigation,bootstrap,hooks}/**'],
    rules: { 'no-restricted-syntax': ['error', ...PHONE_TRAPS, LOOSE_COLOUR, ...LITERAL_TEXT] },
  },
  // Playwright reads a fixture's needs from its first parameter, even when it has none.
  {
    files: ['test/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  phoneGlobals,
  importRules
);
