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

const WORD = '/\\p{L}{2}/u';
const TEXT_NAME =
  '/(^|-)(label|title|eyebrow|message|hint|placeholder|description|caption|accessibilityHint)$|(Label|Title|Message)$/';
const TEXT_POSITIONS = [
  ':matches(JSXElement, JSXFragment) > JSXExpressionContainer',
  `JSXAttribute[name.name=${TEXT_NAME}]`,
  `JSXAttribute[name.name=${TEXT_NAME}] > JSXExpressionContainer`,
  // A lower-case value is an identifier, such as an icon name.
  `Property[key.name=${TEXT_NAME}]:not([value.value=/^[a-z-]+$/])`,
  'CallExpression[callee.name="showToast"]',
];
const WORD_LITERAL = `:matches(Literal[value=${WORD}], TemplateLiteral:has(> TemplateElement[value.cooked=${WORD}]))`;
const LITERAL_TEXT_SELECTORS = [
  `JSXText[value=${WORD}]`,
  ...TEXT_POSITIONS.flatMap((position) => [
    `${position} > ${WORD_LITERAL}`,
    `${position} > :matches(ConditionalExpression, LogicalExpression) > ${WORD_LITERAL}`,
  ]),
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
    files: ['mobile/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...LITERAL_TEXT_SELECTORS.map((selector) => ({
          selector,
          message: 'Text that a rider sees comes from t().',
        })),
      ],
    },
  },
);
