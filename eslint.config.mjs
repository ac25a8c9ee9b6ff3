import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.ts', 'e2e/**'];
const FOLDERS = ['app', 'native', 'core', 'backend', 'console', 'dev', 'e2e', 'bench'];

/** Lets a folder import `@shiftlark/core` and the named exception, and nothing else of ours. */
function confine(folder, { except, alsoBanned = [] } = {}) {
  const others = FOLDERS.filter((other) => other !== folder).join('|');
  const allowed = except ? `(?!${except}$)` : '';
  const patterns = [
    {
      regex: `^(\\.\\./)+${allowed}(${others})/|^@shiftlark/(?!core/)`,
      message: `${folder}/ may not import this. See docs/architecture.md.`,
    },
    ...alsoBanned,
  ];
  return {
    files: [`${folder}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const noReact = { regex: '^react($|-|/)', message: 'This code runs with no screen mounted.' };
const noIo = { regex: '^(node:|axios|pg$|expo)', message: 'core/ does no I/O.' };

export default defineConfig(
  globalIgnores(['**/.*/', '**/dist/', 'android/', 'ios/', 'test-results/']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  // Playwright reads a fixture's needs from its first parameter, which must be a pattern even when empty.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{app,native,console,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  confine('core', { alsoBanned: [noReact, noIo] }),
  confine('app'),
  { ...confine('app', { alsoBanned: [noReact] }), files: ['app/{outbox,tracking}/**'] },
  confine('backend'),
  confine('console'),
  confine('native', { except: 'app/device' }),
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'core/ does not read the clock: take the time as an argument.',
        },
      ],
    },
  },
);
