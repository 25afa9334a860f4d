import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = [
  '**/__tests__/**',
  '{server,mobile}/test/**',
  'test/{e2e,screenshots,integration}/**',
];

/** Imports run one way: test/e2e, bench → dev → test/fakes → mobile, server → core. */
const FORBIDDEN_IMPORTS = [
  { target: './core', from: ['./server', './mobile', './dev', './test', './bench'] },
  { target: './server', from: ['./mobile', './dev', './test', './bench'] },
  { target: './mobile', from: ['./server', './dev', './test', './bench'] },
  { target: './test/fakes', from: ['./dev', './test/e2e', './bench'] },
  { target: './dev', from: ['./test/e2e', './bench'] },
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/expo-env.d.ts',
    'mobile/{android,ios}',
    'test-results',
  ]),
  expoConfig,
  typescriptEslint.configs.strict,
  {
    linterOptions: { noInlineConfig: true },
    settings: {
      'import/resolver': { typescript: { project: 'dev/tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@kelok/**', group: 'external' },
            { pattern: '@/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
        },
      ],
      // The type checker covers these, and they are slow.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // Playwright requires a fixture's first parameter to be an object pattern, also when empty.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // React Query uses void as the type argument for "no value".
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: FORBIDDEN_IMPORTS }],
    },
  },
  {
    files: ['{core,mobile}/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import date-fns/<function>; Metro bundles the whole index.' },
      ],
    },
  },
  {
    files: ['mobile/src/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          'JSXText[value=/[A-Za-z]/]',
          'JSXElement > JSXExpressionContainer > Literal[value=/[A-Za-z]/]',
          'JSXAttribute[name.name=/^(aria-label|label|title|eyebrow|message|hint|placeholder|description)$/] > Literal',
        ].map((selector) => ({ selector, message: 'Text that a rider sees comes from t().' })),
      ],
    },
  },
);
