import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];
const SHIPPED = ['{app,dashboard,protocol,server}/**/*.{ts,tsx}'];

const devImports = {
  regex: '^(@earshot/(dev|preview)|(\\.\\./)+(dev|testing)/)',
  message: 'Shipped code never imports stand-ins. An entry point hands them in.',
};

/** Jest and the preview run these, so nothing else would notice that a phone may not. */
const NOT_ON_HERMES = [
  ...['toSorted', 'toWellFormed', 'isWellFormed', 'throwIfAborted', 'formatRange'].map(
    property => ({property}),
  ),
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    property => ({object: 'Intl', property}),
  ),
].map(builtIn => ({...builtIn, message: 'Phone code cannot count on this in Hermes.'}));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.dev-data/', 'app/ios/', 'app/android/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', {disallowTypeAnnotations: false}],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        {allowInterfaces: 'with-single-extends'},
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{app,dashboard,dev/preview}/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error'},
  },
  {
    files: SHIPPED,
    ignores: TESTS,
    rules: {
      'no-console': ['error', {allow: ['error']}],
      'no-restricted-imports': ['error', {patterns: [devImports]}],
    },
  },
  {
    files: ['{app,protocol}/src/**'],
    ignores: TESTS,
    rules: {'no-restricted-properties': ['error', ...NOT_ON_HERMES]},
  },
  {
    files: ['app/src/voice/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            devImports,
            {regex: '^(react|expo)', message: 'The voice path has no React and no native imports.'},
          ],
        },
      ],
    },
  },
);
