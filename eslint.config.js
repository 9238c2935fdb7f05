import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = [
  '**/*.test.{ts,tsx}',
  '**/*.access.ts',
  '**/testing/**',
  'e2e/**',
  'bench/**',
  'simulation/**',
  'formats/**',
];
const SOURCE = ['apps/server/src/**/*.ts', 'packages/*/src/**/*.ts', 'apps/staff/{app,components,src}/**/*.{ts,tsx}'];

export default defineConfig(
  globalIgnores(['dist', '.cache', '**/.expo', 'test-results']),
  {
    files: ['apps/staff/**'],
    extends: [expo],
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
    rules: { 'no-undef': 'error', '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'off' } },
  {
    files: SOURCE,
    ignores: TESTS,
    languageOptions: {
      parserOptions: {
        project: ['apps/server/tsconfig.json', 'apps/staff/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['apps/server/src/features/**'],
    ignores: ['apps/server/src/features/accounts/**', '**/unscoped.ts', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name="unscoped"]',
          message: 'A query that crosses institutions belongs in the feature’s unscoped.ts.',
        },
      ],
    },
  },
  {
    files: ['apps/staff/{app,components,src}/**/*.tsx'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-text-only',
          words: { exclude: ['[^\\p{L}]+', 'Rollbook'].map((word) => new RegExp(`^${word}$`, 'u')) },
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colours come from the theme.' },
        {
          selector:
            'JSXAttribute[name.name=/^(label|title|text|detail|hint|placeholder|aria-label)$/] > Literal[value=/[a-z]{2}/]',
          message: 'Texts come from the catalogues in core.',
        },
        {
          selector: 'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > Literal',
          message: 'A phone draws a string only inside Text, even a space.',
        },
      ],
    },
  },
  {
    files: ['apps/staff/{app,components,src}/**'],
    ignores: ['apps/staff/components/ui/Text.tsx', ...TESTS],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert', 'Text'],
          message: 'Alert does nothing on the web. Use the components in components/ui.',
        },
        { name: 'date-fns', message: 'Import each function by its path, to keep the bundle small.' },
      ],
    },
  },
);
