import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import { importRules } from './scripts/importRules.mjs';

const TESTS = ['**/__tests__/**', 'test/**'];
const WORDED_PROPS = ['label', 'title', 'detail', 'text', 'hint', 'placeholder', 'aria-label'];

const forbid = (selector, message) => ({ selector, message });

/** What works in a browser and fails, or goes wrong, under Hermes. */
const PHONE_TRAPS = [
  forbid('Identifier[name="Intl"]', 'Hermes lacks parts of Intl. Use the writers in core.'),
  forbid(
    'MemberExpression > Identifier.property[name=/^(toLocale.*|localeCompare|toSorted|groupBy)$/]',
    'This differs or is missing under Hermes. Use the text and money helpers in core.'
  ),
  forbid('Property[key.name="textTransform"]', 'textTransform gets İ and ı wrong.'),
];
const LOOSE_COLOUR = forbid('Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', 'Use a colour token.');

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
    files: ['frontend/src/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: WORDED_PROPS },
          'object-properties': { include: WORDED_PROPS },
          callees: { exclude: ['.*'] },
        },
      ],
    },
  },
  // Playwright reads a fixture's needs from its first parameter, even when it has none.
  {
    files: ['test/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  importRules
);
