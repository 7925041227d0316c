import js from '@eslint/js'
import stylistic from '@stylistic/eslint-plugin'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const tests = ['**/__tests__/**', 'e2e/**', 'testing/**']

/** The app goes one way: screen → component → hook → service. Each layer lists what it may not import. */
const APP = {
  screens: { group: ['@/screens/*'], message: 'Only navigation/ shows screens.' },
  components: { group: ['@/components/*', '@/navigation/*'], message: 'This layer lies below components.' },
  hooks: { group: ['@/hooks/*', '@/context/*', 'react'], message: 'Services and utils know nothing of React.' },
  api: {
    group: ['@/services/data/api', 'axios', 'socket.io-client'],
    allowTypeImports: true,
    message: "Add the call to its resource's file in services/.",
  },
  cache: {
    group: ['@/services/data/read', '@/services/data/write', '@/services/data/refetch'],
    allowTypeImports: true,
    message: "A resource's file in services/ owns its keys, and what makes them stale.",
  },
  queries: {
    group: ['@tanstack/react-query'],
    importNames: ['useQuery', 'useInfiniteQuery', 'useMutation', 'useQueryClient'],
    message: 'Use useRead, usePagedRead or useWrite.',
  },
}

const appLayer = (folders, ...patterns) => ({
  files: folders.map((folder) => `mobile/${folder}/**`),
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
})

export default [
  { ignores: ['**/dist/', '**/.expo/', '**/test-results/', 'data/', 'demo-data/', 'mobile/android/', 'mobile/ios/'] },
  js.configs.recommended,
  ...tseslint.configs.recommended,
  stylistic.configs.customize({ braceStyle: '1tbs', arrowParens: true, quoteProps: 'as-needed' }),
  {
    languageOptions: { globals: globals.node },
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'func-style': ['error', 'expression'],
      '@stylistic/quotes': ['error', 'single', { avoidEscape: true }],
      '@stylistic/jsx-one-expression-per-line': 'off',
      '@stylistic/multiline-ternary': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: tests,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['mobile/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    // The types allow all of ES2023, and the phones' engine has all of it but this.
    files: ['mobile/**', 'packages/*/src/**'],
    ignores: tests,
    rules: { 'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it: sort a copy.' }] },
  },
  appLayer(['navigation'], APP.api, APP.cache),
  appLayer(['screens'], APP.api, APP.cache, APP.queries),
  appLayer(['components'], APP.screens, APP.api, APP.cache, APP.queries),
  appLayer(['hooks', 'context'], APP.screens, { ...APP.components, allowTypeImports: true }, APP.api, APP.cache),
  appLayer(['services'], APP.screens, APP.components, APP.hooks),
  appLayer(['utils'], APP.screens, APP.components, APP.hooks, APP.api, APP.cache),
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: tests, languageOptions: { globals: { ...globals.jest, ...globals.browser } } },
]
