const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const STAND_INS = {
  regex: '(^|/)(dev|test|e2e|bench)/',
  message: 'Nothing that ships may use a stand-in.',
};
const SERVER = { regex: '(^|/)server/', message: 'The app and the server share only domain/.' };
const APP = { regex: '^(\\.\\./)+src/', message: 'The app and the server share only domain/.' };

/** Layers point one way: screens, then hooks and stores, then services, then the database. */
function forbid(files, ...patterns) {
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [STAND_INS, ...patterns] }],
    },
  };
}

module.exports = defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'test-results/', 'playwright-report/']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // The compiler checks these, and does so far faster.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'test/**', 'e2e/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright's fixtures call a function named `use`, which is not React's.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  forbid(['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'], SERVER),
  forbid(['src/{screens,components}/**/*.{ts,tsx}'], SERVER, {
    regex: '/db/|^axios$|^expo-sqlite$',
    allowTypeImports: true,
    message: 'Screens and components reach data through hooks.',
  }),
  forbid(['src/{services,db}/**/*.ts'], SERVER, {
    regex: '/(screens|components|hooks|navigation)/',
    message: 'Services know nothing of the interface.',
  }),
  forbid(['server/**/*.ts'], APP),
  forbid(['domain/**/*.ts'], SERVER, APP, {
    regex: '^(node:|react|expo)',
    message: 'domain/ is pure TypeScript.',
  }),
);
