import js from '@eslint/js'
import stylistic from '@stylistic/eslint-plugin'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const tests = ['**/__tests__/**', 'e2e/**', 'testing/**']

const MOST_COLUMNS = 120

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

/** The server goes one way: route → controller → rules and model → database. */
const SERVER = {
  entry: { group: ['**/setup/**', '**/server', '**/app'], message: 'Only the commands start or assemble the server.' },
  routes: { group: ['**/routes', '**/routes/**'], message: 'This layer lies below the routes.' },
  controllers: {
    group: ['**/controllers/**', '**/middlewares/**', '**/realtime/**', '**/jobs/**', '**/services', 'express'],
    message: 'This layer lies below the controllers, and knows nothing of calls, sockets or jobs.',
  },
  models: { group: ['**/models/**'], message: 'This layer lies below the models.' },
  sql: {
    group: ['kysely', 'pg', '@electric-sql/*', '**/database/prepared', '**/database/json'],
    allowTypeImports: true,
    message: 'SQL belongs in models/, database/ or setup/.',
  },
  io: {
    group: ['node:*', '@rental/contract', '**/backend/**', '**/mobile/**'],
    message: 'Rules are pure, and lie below everything.',
  },
}

const QUERY_BUILDERS = /^(selectFrom|insertInto|updateTable|deleteFrom|executeQuery|transaction)$/

const layer = (files, ...patterns) => ({
  files,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
})

const appLayer = (folders, ...patterns) => layer(folders.map((folder) => `mobile/${folder}/**`), ...patterns)

const serverLayer = (folders, ...patterns) => layer(folders.map((folder) => `backend/src/${folder}/**`), ...patterns)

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
    files: ['backend/{src,scripts}/**', 'packages/*/src/**', 'mobile/**'],
    // A released migration is never edited.
    ignores: [...tests, 'backend/src/database/migrations/0001-initial.ts'],
    rules: { '@stylistic/max-len': ['error', { code: MOST_COLUMNS }] },
  },
  {
    // A sentence stays whole, to be searched for and translated.
    files: ['mobile/lang/{en,id}/**'],
    rules: { '@stylistic/max-len': ['error', { code: MOST_COLUMNS, ignoreStrings: true }] },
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
    rules: {
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it: sort a copy.' }],
    },
  },
  appLayer(['navigation'], APP.api, APP.cache),
  appLayer(['screens'], APP.api, APP.cache, APP.queries),
  appLayer(['components'], APP.screens, APP.api, APP.cache, APP.queries),
  appLayer(['hooks', 'context'], APP.screens, { ...APP.components, allowTypeImports: true }, APP.api, APP.cache),
  appLayer(['services'], APP.screens, APP.components, APP.hooks),
  appLayer(['utils'], APP.screens, APP.components, APP.hooks, APP.api, APP.cache),
  layer(['backend/src/*.ts'], SERVER.sql),
  serverLayer(['routes'], SERVER.entry, SERVER.sql),
  serverLayer(['controllers', 'middlewares', 'realtime', 'jobs'], SERVER.entry, SERVER.routes, SERVER.sql),
  serverLayer(['models'], SERVER.entry, SERVER.routes, SERVER.controllers),
  serverLayer(['database'], SERVER.entry, SERVER.routes, SERVER.controllers, SERVER.models),
  serverLayer(['utils', 'lang', 'config'], SERVER.entry, SERVER.routes, SERVER.controllers, SERVER.models, SERVER.sql),
  layer(['packages/rules/src/**'], SERVER.io),
  {
    files: ['backend/src/**'],
    ignores: ['backend/src/{models,database,setup}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: `CallExpression[callee.property.name=${QUERY_BUILDERS}]`, message: SERVER.sql.message },
      ],
    },
  },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: tests, languageOptions: { globals: { ...globals.jest, ...globals.browser } } },
]
